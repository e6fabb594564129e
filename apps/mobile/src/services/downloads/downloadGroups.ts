import type { ContentSummary } from "@savana/core";
import { allDownloads, type DownloadsState } from "./downloadsState";

export interface DownloadGroup {
  /** "unfinished", a series' id, or "other". */
  key: string;
  items: ContentSummary[];
}

/** The unfinished downloads, then each series in its own order, then everything else. */
export function groupDownloads(state: DownloadsState): DownloadGroup[] {
  const all = allDownloads(state);
  const unfinished = all.slice(0, state.queued.length);
  const finished = all.slice(state.queued.length);
  const seriesIds = new Set(finished.flatMap(({ seriesId }) => seriesId ?? []));
  const series = Array.from(seriesIds, (key) => ({
    key,
    items: finished
      .filter(({ seriesId }) => seriesId === key)
      .sort((first, second) => (first.seriesPosition ?? 0) - (second.seriesPosition ?? 0)),
  }));
  return [
    { key: "unfinished", items: unfinished },
    ...series,
    { key: "other", items: finished.filter(({ seriesId }) => seriesId === null) },
  ].filter(({ items }) => items.length > 0);
}
