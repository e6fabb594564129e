import { type ContentSummary, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { Text } from "../common/Text";
import { DownloadBadge } from "../downloads/DownloadBadge";

/** One line under a row's title, for lists of what the listener has chosen already. */
export function ShortDetails({ item, size }: { item: ContentSummary; size?: string }): ReactNode {
  const { t } = useTranslation();
  const { label } = useTalkProgress(item);
  const part = item.seriesPosition && t("library.part", { number: item.seriesPosition });
  return (
    <View className="flex-row items-center gap-x-1.5">
      <Text variant="secondary" tone="muted" className="shrink">
        {[part, isAudioKind(item.kind) && label, size].filter(Boolean).join(" · ")}
      </Text>
      {size === undefined && <DownloadBadge item={item} />}
    </View>
  );
}
