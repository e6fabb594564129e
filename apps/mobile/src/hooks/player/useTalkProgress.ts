import { type ContentSummary, isNearEnd } from "@savana/core";
import { useServices } from "../useServices";
import { useRecord } from "../useStored";

export interface TalkProgress {
  isCompleted: boolean;
  /** Begun and not at its end. A completed talk is under way again during a second listen. */
  isUnderWay: boolean;
  fraction: number;
  secondsLeft: number;
}

/** From the saved place, which moves every ten seconds and not with each tick. */
export function useTalkProgress(item: ContentSummary): TalkProgress {
  const state = useRecord(useServices().records.playbackStates, item.id);
  const positionSec = state?.positionSec ?? 0;
  const durationSec = item.durationSec ?? 0;
  return {
    isCompleted: state?.completed ?? false,
    isUnderWay: positionSec > 0 && !isNearEnd(positionSec, durationSec),
    fraction: durationSec > 0 ? positionSec / durationSec : 0,
    secondsLeft: durationSec - positionSec,
  };
}
