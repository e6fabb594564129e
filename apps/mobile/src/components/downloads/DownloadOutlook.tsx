import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { hasPendingDownloads, isDownloading } from "../../services/downloads/downloadsState";
import { isSounding } from "../../services/playback/playerState";
import { Notice } from "../common/Notice";

const ICONS = { waiting: "clock-outline", playing: "lock-outline", open: "cellphone" } as const;

/** Says what will happen to unfinished downloads if the phone is put down now. */
export function DownloadOutlook({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const isPlaying = useStore(useServices().playback.player.store, ({ status }) =>
    isSounding(status),
  );
  const isPending = useDownloads(hasPendingDownloads);
  const isRunning = useDownloads(isDownloading);
  if (!isPending) return null;

  const whileRunning = isPlaying ? "playing" : "open";
  const outlook = isRunning ? whileRunning : "waiting";
  return (
    <Notice
      variant="neutral"
      icon={ICONS[outlook]}
      title={t(`downloadOutlook.${outlook}`)}
      message={t("downloadOutlook.otherwise")}
      className={className}
    />
  );
}
