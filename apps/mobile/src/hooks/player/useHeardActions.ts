import type { ContentSummary } from "@savana/core";
import { useTranslation } from "react-i18next";
import type { Action } from "../action";
import { useServices } from "../useServices";
import { useTalkProgress } from "./useTalkProgress";

/** "Mark as heard" and "Mark as unheard", where each would change something. */
export function useHeardActions(item: ContentSummary): Action[] {
  const { t } = useTranslation();
  const { overlays, playback } = useServices();
  const { isCompleted, isUnderWay } = useTalkProgress(item);
  const markHeard: Action = {
    icon: "check-circle-outline",
    label: t("listening.markFinished"),
    onPress: () => {
      playback.player.markHeard(item);
      overlays.toast(t("listening.markedFinished"));
    },
  };
  const markUnheard: Action = {
    icon: "circle-outline",
    label: t("listening.markUnheard"),
    onPress: () => {
      playback.player.markUnheard(item);
      overlays.toast(t("listening.markedUnheard"));
    },
  };
  if (isUnderWay) return [markHeard, markUnheard];
  return [isCompleted ? markUnheard : markHeard];
}
