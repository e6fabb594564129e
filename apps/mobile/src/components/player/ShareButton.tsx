import { type ContentSummary, formatClock, inLanguage, talkPagePath } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";
import { IconButton } from "../common/IconButton";

export function ShareButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api, device, overlays, playback } = useServices();
  // Taken at the press, because the talk goes on while the listener chooses.
  const [momentSec, setMomentSec] = useState<number | null>(null);

  function share(atSec?: number): void {
    const heading = [
      inLanguage(item, "title", language),
      inLanguage(item, "speaker", language),
      atSec && t("shareTalk.from", { time: formatClock(atSec) }),
    ];
    const url = api.urlOf(talkPagePath(item.id, language, atSec));
    device
      .shareText(`${heading.filter(Boolean).join(" · ")}\n${url}`)
      .catch(() => overlays.toast(t("errors.unknown")));
  }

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
