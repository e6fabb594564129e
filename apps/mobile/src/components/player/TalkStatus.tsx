import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTalkStatus } from "../../hooks/player/usePlayer";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

export function TalkProgressBar({ item }: { item: ContentSummary }): ReactNode {
  return <ProgressBar fraction={useTalkProgress(item).fraction} />;
}

/** The line under the title in the mini player and the slim bar. */
export function TalkStatus({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const status = useTalkStatus(item.id);
  const { isAtEnd, label } = useTalkProgress(item);

  function words(): string {
    if (status === "failed") return t("player.cannotPlay");
    if (status === "buffering") return t("player.buffering");
    return isAtEnd ? t("library.completed") : label;
  }

  return (
    <Text variant="caption" tone={status === "failed" ? "danger" : "muted"} numberOfLines={1}>
      {words()}
    </Text>
  );
}
