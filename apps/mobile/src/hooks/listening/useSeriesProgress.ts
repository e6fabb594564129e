import { type Series, type SeriesProgress, seriesProgress } from "@savana/core";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../useServices";

export function useSeriesProgress(series: Series): SeriesProgress {
  const states = useServices().records.playbackStates;
  const read = useShallow(() => seriesProgress(series.items, (itemId) => states.get(itemId)));
  return useStore(states.store, read);
}
