import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/action";
import { useQueueActions } from "../../hooks/listening/useUpNext";
import { useIsAtEnd } from "../../hooks/player/useTalkProgress";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";

export function TalkMenu({ item, onClose }: { item: ContentSummary; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { overlays, playback } = useServices();
  const queueActions = useQueueActions(item);
  const isAtEnd = useIsAtEnd(item);
  const fromStart: Action = {
    icon: "restart",
    label: t("player.fromStart"),
    onPress: () => playback.player.play(item, 0),
  };
  const markFinished: Action = {
    icon: "check-circle-outline",
    label: t("listening.markFinished"),
    onPress: () => {
      playback.markFinished(item);
      overlays.toast(t("listening.markedFinished"));
    },
  };
  return (
    <ActionSheet
      title={inLanguage(item, "title", useLanguage())}
      actions={[...queueActions, fromStart, ...(isAtEnd ? [] : [markFinished])]}
      onClose={onClose}
    />
  );
}
