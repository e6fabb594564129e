import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { IconButton } from "../common/IconButton";
import { TalkMenu } from "../listening/TalkMenu";

export function ItemMenuButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const title = inLanguage(item, "title", useLanguage());
  // A list may reuse this row for another item while the menu is open.
  const [menuItem, setMenuItem] = useState<ContentSummary | null>(null);
  if (!isAudioKind(item.kind)) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        iconSize={22}
        tone="muted"
        label={`${t("common.more")}: ${title}`}
        onPress={() => setMenuItem(item)}
      />
      {menuItem && <TalkMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </>
  );
}
