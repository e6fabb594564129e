import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTalkStatus } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { DownloadInsteadButton } from "../downloads/DownloadInsteadButton";

export function PlaybackFailure({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  if (useTalkStatus(item.id) !== "failed") return null;
  return (
    <Notice
      icon="cloud-alert-outline"
      title={t("player.cannotPlay")}
      message={t("player.cannotPlayHint")}
    >
      <Button
        size="small"
        icon="refresh"
        label={t("common.retry")}
        className="grow"
        onPress={() => player.play(item)}
      />
      <DownloadInsteadButton item={item} />
    </Notice>
  );
}
