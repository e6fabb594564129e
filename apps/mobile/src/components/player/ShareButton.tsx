import { type ContentSummary, formatClock } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShareTalk } from "../../hooks/listening/useShareTalk";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";
import { IconButton } from "../common/IconButton";

export function ShareButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const share = useShareTalk(item);
  const { playback } = useServices();
  // Taken at the press, because the talk goes on while the listener chooses.
  const [momentSec, setMomentSec] = useState<number | null>(null);

  function begin(): void {
    const positionSec = Math.floor(playback.player.positionOf(item));
    if (positionSec > 0 && positionSec < (item.durationSec ?? 0)) setMomentSec(positionSec);
    else share();
  }

  return (
    <>
      <IconButton
        variant="overScene"
        icon="share-variant-outline"
        iconSize={22}
        label={t("common.share")}
        onPress={begin}
      />
      {momentSec !== null && (
        <ActionSheet
          title={t("common.share")}
          onClose={() => setMomentSec(null)}
          actions={[
            { icon: "share-variant-outline", label: t("shareTalk.whole"), onPress: () => share(0) },
            {
              icon: "clock-outline",
              label: t("shareTalk.from", { time: formatClock(momentSec) }),
              hint: t("shareTalk.momentHint"),
              onPress: () => share(momentSec),
            },
          ]}
        />
      )}
    </>
  );
}
