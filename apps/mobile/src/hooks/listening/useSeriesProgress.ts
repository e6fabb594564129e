import {
  type ContentSummary,
  isAudioKind,
  type Series,
  type SeriesProgress,
  seriesProgress,
} from "@savana/core";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useCurrentTalk } from "../player/usePlayer";
import { useServices } from "../useServices";

export function useSeriesProgress(series: Series): SeriesProgress {
  const states = useServices().records.playbackStates;
  const read = useShallow(() => seriesProgress(series.items, (itemId) => states.get(itemId)));
  return useStore(states.store, read);
}

export function useUnfinishedParts(series: Series): ContentSummary[] {
  return useStore(
    useServices().records.playbackStates.store,
    useShallow((states) =>
      series.items.filter(({ id, kind }) => isAudioKind(kind) && !states[id]?.record.completed),
    ),
  );
}

/** The unheard parts from where the listener is in a series, without the one in the player. */
export function useNextParts(series: Series, count: number): ContentSummary[] {
  const unfinished = useUnfinishedParts(series);
  const { next } = useSeriesProgress(series);
  const current = useCurrentTalk();
  if (!next) return [];
  return unfinished
    .slice(unfinished.indexOf(next))
    .filter(({ id }) => id !== current?.id)
    .slice(0, count);
}
