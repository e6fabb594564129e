import type { HistoryEntry } from "@savana/core";
import type { IconName } from "../common/Icon";

export const ACTION_ICONS: Record<HistoryEntry["action"], IconName> = {
  approve: "check-circle-outline",
  hide: "eye-off-outline",
  restore: "restore",
  remove: "close-circle-outline",
  auto_hide: "flag-outline",
  suspend: "pause-circle-outline",
  lift_suspension: "account-check-outline",
};
