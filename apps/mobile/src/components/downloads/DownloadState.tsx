import { type ContentSummary, formatBytes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ColorName } from "../../constants/colors";
import { useDownloadProgress } from "../../hooks/downloads/useDownloads";
import { SPARE_BYTES } from "../../services/downloads/downloadFiles";
import type { DownloadStatus } from "../../services/downloads/downloadStatus";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { STATUS_ICONS } from "./statusIcons";

const TONES: Partial<Record<DownloadStatus, ColorName>> = {
  noSpace: "danger",
  failed: "danger",
  withdrawn: "danger",
  done: "done",
};

interface DownloadStateProps {
  items: ContentSummary[];
  className?: string;
}

/** In words: what a download is doing or waiting for, and how far it has come. */
export function DownloadState({ items, className = "" }: DownloadStateProps): ReactNode {
  const { t } = useTranslation();
  const { status, bytes, receivedBytes } = useDownloadProgress(items);
  const tone = TONES[status] ?? "accentText";
  const isPartial = status === "downloading" || (receivedBytes > 0 && receivedBytes < bytes);

  function describeSize(): string {
    const size = formatBytes(bytes);
    if (status === "none") return t("downloads.whyDownload");
    if (status === "noSpace") {
      return t("downloads.spaceNeeded", { size: formatBytes(bytes - receivedBytes + SPARE_BYTES) });
    }
    return isPartial ? t("downloads.partOf", { part: formatBytes(receivedBytes), size }) : size;
  }

  return (
    <View className={`gap-0.5 ${className}`}>
      <View className="flex-row items-center gap-1.5">
        <Icon name={STATUS_ICONS[status]} size={18} tone={tone} />
        <Text variant="secondary" strong tone={tone} className="shrink">
          {t(`downloads.status.${status}`)}
        </Text>
      </View>
      <Text variant="secondary" tone="muted">
        {describeSize()}
      </Text>
      {isPartial && <ProgressBar fraction={receivedBytes / bytes} className="mt-0.5" />}
    </View>
  );
}
