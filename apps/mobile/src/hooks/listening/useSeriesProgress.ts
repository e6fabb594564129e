import {
  type ContentSummary,
  isAudioKind,
  type Series,
  type SeriesProgress,
  seriesProgress,
} from "@savana/core";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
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

/** The unfinished parts from where the listener is in a series. */
export function useNextParts(series: Series, count: number): ContentSummary[] {
  const unfinished = useUnfinishedParts(series);
  const { next } = useSeriesProgress(series);
  return next ? unfinished.slice(unfinished.indexOf(next)).slice(0, count) : [];
}
