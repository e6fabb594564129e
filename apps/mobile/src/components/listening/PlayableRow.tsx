import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useLanguage } from "../../hooks/useLanguage";
import { IconButton } from "../common/IconButton";
import { PlayItemButton } from "../library/PlayItemButton";
import { TalkRow } from "./TalkRow";

export interface PlayableRowProps {
  item: ContentSummary;
  number?: number;
  /** Rows are recycled, so the list and not the row remembers whose menu is open. */
  onMenu(item: ContentSummary): void;
}

export function PlayableRow({ item, number, onMenu }: PlayableRowProps): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const title = inLanguage(item, "title", useLanguage());
  return (
    <TalkRow item={item} number={number} onPress={() => openItem(item)}>
      {isAudioKind(item.kind) && (
        <>
          <PlayItemButton item={item} />
          <IconButton
            icon="dots-horizontal"
            tone="muted"
            label={`${t("common.more")}: ${title}`}
            onPress={() => onMenu(item)}
          />
        </>
      )}
    </TalkRow>
  );
}
