import { type ContentSummary, isNearEnd } from "@savana/core";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";

/** The talks begun and not finished, the one heard last first. */
export function useTalksUnderWay(): ContentSummary[] {
  const { playback, records } = useServices();
  const states = useRecords(records.playbackStates);
  const recentTalks = useStore(playback.recentTalks.talks.store);

  return useMemo(
    () =>
      states
        .flatMap(({ itemId, positionSec, updatedAt }) => {
          const item = recentTalks.get(itemId)?.item;
          if (!item || positionSec === 0 || isNearEnd(positionSec, item.durationSec ?? 0))
            return [];
          return [{ item, updatedAt }];
        })
        .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
        .map(({ item }) => item),
    [states, recentTalks],
  );
}
