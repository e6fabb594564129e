import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDownloadAction } from "../../hooks/downloads/useDownloadActions";
import { useNameActions } from "../../hooks/library/useNameActions";
import { useFavouriteAction } from "../../hooks/listening/useFavourites";
import { useShareTalk } from "../../hooks/listening/useShareTalk";
import { useQueueActions } from "../../hooks/listening/useUpNext";
import { useHeardActions } from "../../hooks/player/useHeardActions";
import { useLanguage } from "../../hooks/useLanguage";
import { ActionSheet } from "../common/ActionSheet";
import { IconButton } from "../common/IconButton";
import { DownloadSheet } from "../downloads/DownloadSheet";

interface ItemMenuProps {
  item: ContentSummary;
  onClose(): void;
  onOpenDownload(): void;
}

function ItemMenu({ item, onClose, onOpenDownload }: ItemMenuProps): ReactNode {
  const { t } = useTranslation();
  const share = useShareTalk(item);
  const download = useDownloadAction(item, onOpenDownload);
  const nameActions = Object.values(useNameActions(item));
  const talkActions = [
    ...useQueueActions(item),
    download,
    useFavouriteAction(item),
    ...useHeardActions(item),
    { icon: "share-variant-outline", label: t("common.share"), onPress: () => share() } as const,
  ];
  return (
    <ActionSheet
      title={inLanguage(item, "title", useLanguage())}
      actions={[...(isAudioKind(item.kind) ? talkActions : [download]), ...nameActions]}
      onClose={onClose}
    />
  );
}

/** The one menu that every row has. */
export function ItemMenuButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // The item is kept too, because a list may reuse this row for another while a sheet is open.
  const [open, setOpen] = useState<{ sheet: "menu" | "download"; item: ContentSummary }>();
  const close = (): void => setOpen(undefined);
  if (!item.mediaKey) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        iconSize={22}
        tone="muted"
        label={`${t("common.more")}: ${inLanguage(item, "title", language)}`}
        onPress={() => setOpen({ sheet: "menu", item })}
      />
      {open?.sheet === "menu" && (
        <ItemMenu
          item={open.item}
          onClose={close}
          onOpenDownload={() => setOpen({ ...open, sheet: "download" })}
        />
      )}
      {open?.sheet === "download" && (
        <DownloadSheet
          items={[open.item]}
          title={inLanguage(open.item, "title", language)}
          onClose={close}
        />
      )}
    </>
  );
}
