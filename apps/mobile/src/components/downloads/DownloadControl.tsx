import { type ContentSummary, formatBytes } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStartDownload } from "../../hooks/downloads/useDownloadActions";
import { useDownloadProgress } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { type DownloadStatus, percentOf } from "../../services/downloads/downloadStatus";
import type { IconName } from "../common/Icon";
import { DownloadSheet } from "./DownloadSheet";
import { STATUS_ICONS } from "./statusIcons";

export interface DownloadFace {
  status: DownloadStatus;
  icon: IconName;
  /** What is still to be fetched. */
  size: string;
  percent: number;
  spokenLabel: string;
  /** Starts or retries the download, or else opens its sheet. */
  onPress(): void;
  start(): void;
  openSheet(): void;
}

interface DownloadControlProps {
  items: ContentSummary[];
  title: string;
  children(face: DownloadFace): ReactNode;
}

/** What every download button does. Its child draws the button. */
export function DownloadControl({ items, title, children }: DownloadControlProps): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const start = useStartDownload(items, () => setIsSheetOpen(true));
  const progress = useDownloadProgress(items);
  const { status } = progress;
  const size = formatBytes(progress.bytes - progress.receivedBytes);
  if (progress.bytes === 0) return null;

  function onPress(): void {
    if (status === "none") start();
    else if (status === "failed") downloads.retry(items);
    else setIsSheetOpen(true);
  }

  return (
    <>
      {children({
        status,
        size,
        onPress,
        start,
        icon: STATUS_ICONS[status],
        percent: percentOf(progress),
        spokenLabel:
          status === "none" ? t("downloads.download", { size }) : t(`downloads.status.${status}`),
        openSheet: () => setIsSheetOpen(true),
      })}
      {isSheetOpen && (
        <DownloadSheet items={items} title={title} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
