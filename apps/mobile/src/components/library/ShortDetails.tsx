import { type ContentSummary, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { Facts } from "./ItemFacts";

/** One line under a row's title, for lists of what the listener has chosen already. */
export function ShortDetails({ item, size }: { item: ContentSummary; size?: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompleted, label } = useTalkProgress(item);
  const part = item.seriesPosition ? t("library.part", { number: item.seriesPosition }) : "";
  return (
    <Facts
      item={item}
      facts={[part, isAudioKind(item.kind) ? label : "", size ?? ""]}
      finishedLabel={isCompleted ? t("library.completed") : undefined}
    />
  );
}
