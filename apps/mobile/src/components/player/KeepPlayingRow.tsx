import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { Card } from "../common/Card";
import { ToggleRow } from "../common/ToggleRow";

export function KeepPlayingRow({ seriesId }: { seriesId: string }): ReactNode {
  const { t } = useTranslation();
  const { keepPlaying } = useServices().playback.autoplay;
  const isOn = useStore(keepPlaying.store, (bySeries) => bySeries[seriesId] ?? false);
  return (
    <Card>
      <ToggleRow
        icon="playlist-play"
        label={t("series.keepPlaying")}
        hint={t("series.keepPlayingHint")}
        isOn={isOn}
        onChange={(isNowOn) => keepPlaying.put(seriesId, isNowOn)}
      />
    </Card>
  );
}
