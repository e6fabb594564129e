import { inLanguage, type Series } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNextParts } from "../../hooks/listening/useSeriesProgress";
import { useCurrentTalk } from "../../hooks/player/usePlayer";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { DownloadControl } from "../downloads/DownloadControl";

const A_WEEK_OF_PARTS = 7;

/** Packs for a journey in one tap. The part in the player is downloaded, and needs no queueing. */
export function QueueNextPartsButton({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const { overlays, playback } = useServices();
  const title = inLanguage(series, "title", useLanguage());
  const parts = useNextParts(series, A_WEEK_OF_PARTS);
  const current = useCurrentTalk();
  if (!useIsOnline() || parts.length < 2) return null;

  return (
    <DownloadControl items={parts} title={title}>
      {({ start }) => (
        <Button
          variant="soft"
          size="small"
          icon="playlist-plus"
          label={t("upNext.queueNextParts", { count: parts.length })}
          className="grow"
          onPress={() => {
            const isAdded = playback.upNext.addAll(parts.filter(({ id }) => id !== current?.id));
            overlays.toast(t(isAdded ? "upNext.added" : "upNext.full"));
            if (isAdded) start();
          }}
        />
      )}
    </DownloadControl>
  );
}
