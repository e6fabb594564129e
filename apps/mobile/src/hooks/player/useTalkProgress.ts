import { type ContentSummary, isNearEnd, isUnderWay } from "@savana/core";
import { useStore } from "zustand";
import { useServices } from "../useServices";
import { useRecord } from "../useStored";

export interface TalkProgress {
  isCompleted: boolean;
  isUnderWay: boolean;
  positionSec: number;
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
    isUnderWay: isUnderWay(positionSec, durationSec),
    positionSec,
    fraction: durationSec > 0 ? positionSec / durationSec : 0,
    secondsLeft: durationSec - positionSec,
  };
}

export function useIsAtEnd(item: ContentSummary): boolean {
  const states = useServices().records.playbackStates;
  return useStore(states.store, () =>
    isNearEnd(states.get(item.id)?.positionSec ?? 0, item.durationSec ?? 0),
  );
}
