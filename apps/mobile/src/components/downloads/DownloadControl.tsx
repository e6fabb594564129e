import { type ContentSummary, formatBytes } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDownloadProgress } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { progressOf } from "../../services/downloads/downloadsState";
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
  const progress = useDownloadProgress(items);
  const { status } = progress;
  const size = formatBytes(progress.bytes - progress.receivedBytes);
  if (progress.bytes === 0) return null;

  async function start(): Promise<void> {
    await downloads.add(items);
    // Many listeners never have Wi-Fi, so the way round is shown without another tap.
    const outcome = progressOf(downloads.state, items).status;
    setIsSheetOpen(outcome === "waitingForWifi" || outcome === "noSpace");
  }

  function onPress(): void {
    if (status === "none") void start();
    else if (status === "failed") downloads.retry(items);
    else setIsSheetOpen(true);
  }

  return (
    <>
      {children({
        status,
        size,
        onPress,
        icon: STATUS_ICONS[status],
        percent: percentOf(progress),
        spokenLabel:
          status === "none" ? t("downloads.download", { size }) : t(`downloads.status.${status}`),
        openSheet: () => setIsSheetOpen(true),
      })}
      {isSheetOpen && (
        <DownloadSheet
          items={items}
          title={title}
          onStart={start}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
