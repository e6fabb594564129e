import type { DownloadStatus } from "../../services/downloads/downloadStatus";
import type { IconName } from "../common/Icon";

export const STATUS_ICONS: Record<DownloadStatus, IconName> = {
  none: "tray-arrow-down",
  downloading: "progress-download",
  retrying: "progress-download",
  queued: "progress-clock",
  waitingForWifi: "wifi-off",
  waitingForConnection: "cloud-off-outline",
  noSpace: "alert-circle-outline",
  failed: "alert-circle-outline",
  withdrawn: "alert-circle-outline",
  done: "arrow-down-circle",
};
