import { formatDate } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import { useUnsynced } from "../../hooks/account/useUnsynced";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLanguage } from "../../hooks/useLanguage";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { useColors } from "../../hooks/useTheme";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";

const ICONS = {
  saved: "cloud-check-outline",
  partlySaved: "cloud-alert-outline",
  waiting: "cloud-clock-outline",
  waitingForConnection: "cloud-clock-outline",
} as const;

function useLastSynced(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const syncedAtMs = useStoredValue(useServices().sync.lastSyncedAtMs);
  const today = useNow((nowMs) => formatDate(nowMs, language));
  if (syncedAtMs === null) return t("sync.never");
  const date = formatDate(syncedAtMs, language);
  const time = formatDate(syncedAtMs, language, "time");
  return date === today ? t("sync.lastToday", { time }) : t("sync.lastOn", { date });
}

/** When the account last synced and what is waiting. Pressing it syncs now. */
export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { connection, overlays, sync } = useServices();
  const status = useStore(sync.status);
  const isOnline = useIsOnline();
  const lastSynced = useLastSynced();
  const { waitingNotes, waitingOthers, refused } = useUnsynced();
  const waiting = isOnline ? "waiting" : "waitingForConnection";
  const saved = refused > 0 ? "partlySaved" : "saved";
  const state = waitingNotes + waitingOthers > 0 ? waiting : saved;

  const lines = [
    waitingNotes > 0 && t("sync.waitingNotes", { count: waitingNotes }),
    waitingOthers > 0 && t("sync.waitingOthers", { count: waitingOthers }),
    refused > 0 && t("sync.refused", { count: refused }),
    lastSynced,
  ];

  async function syncNow(): Promise<void> {
    await sync.now();
    if (!connection.isOnline) overlays.toast(t("errors.unreachable"));
    else if (sync.status.getState() === "failed") overlays.toast(t("errors.unavailable"));
  }

  return (
    <ListRow
      icon={ICONS[state]}
      label={t(`sync.${state}`)}
      hint={lines.filter(Boolean).join("\n")}
      trailing={
        status === "syncing" ? (
          <ActivityIndicator color={colors.progress} accessibilityLabel={t("sync.syncing")} />
        ) : (
          <Icon name="refresh" tone="muted" label={t("sync.now")} />
        )
      }
      onPress={() => void syncNow()}
    />
  );
}
