import type { MaterialDesignIconsIconName as IconName } from "@react-native-vector-icons/material-design-icons/static";
import type { HistoryEntry } from "@savana/core";

export const ACTION_ICONS: Record<HistoryEntry["action"], IconName> = {
  approve: "check-circle-outline",
  hide: "eye-off-outline",
  restore: "restore",
  remove: "close-circle-outline",
  close: "archive-check-outline",
  auto_hide: "flag-outline",
  suspend: "pause-circle-outline",
  lift_suspension: "account-check-outline",
};
