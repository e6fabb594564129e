import { type ContentItem, contentItemSchema, type ContentSummary } from "@savana/core";
import { z } from "zod";
import type { ByKey } from "../../stores/storage/storedCollection";
import { sizeOf } from "./downloadFiles";
import { combineProgress, type DownloadProgress, FAILURES } from "./downloadStatus";

export const finishedDownloadSchema = z.object({
  item: contentItemSchema,
  hasCover: z.boolean(),
  savedAtMs: z.number(),
  /** The size of the media that an editor has since put in its place. */
  newerBytes: z.int().nullable(),
});
export type FinishedDownload = z.infer<typeof finishedDownloadSchema>;

export interface QueuedDownload extends DownloadProgress {
  item: ContentSummary;
}

export interface DownloadsState {
  finished: ByKey<FinishedDownload>;
  /** In the order they will run. */
  queued: QueuedDownload[];
}

/** The latest download first. */
export function downloadedItems({ finished }: DownloadsState): ContentItem[] {
  return Object.values(finished)
    .sort((first, second) => second.savedAtMs - first.savedAtMs)
    .map(({ item }) => item);
}

/** One series' downloads, in the series' order. */
export function downloadedParts(state: DownloadsState, seriesId: string): ContentItem[] {
  return downloadedItems(state)
    .filter((item) => item.seriesId === seriesId)
    .sort((first, second) => (first.seriesPosition ?? 0) - (second.seriesPosition ?? 0));
}

/** The queued in their order, then the finished. */
export function allDownloads(state: DownloadsState): ContentSummary[] {
  const queued = state.queued.map(({ item }) => item);
  const queuedIds = new Set(queued.map(({ id }) => id));
  return [...queued, ...downloadedItems(state).filter(({ id }) => !queuedIds.has(id))];
}

export function usedBytes(state: DownloadsState): number {
  const partBytes = combineProgress(state.queued).receivedBytes;
  return downloadedItems(state).reduce((sum, item) => sum + sizeOf(item), partBytes);
}

/** An editor may replace an item's media. Its download keeps the key, size and length it had. */
export function withDownloadedMedia<Item extends ContentSummary>(
  { finished }: Pick<DownloadsState, "finished">,
  item: Item,
): Item {
  const downloaded = finished[item.id]?.item;
  if (!downloaded || downloaded.mediaKey === item.mediaKey) return item;
  const { mediaKey, mediaBytes, durationSec } = downloaded;
  return { ...item, mediaKey, mediaBytes, durationSec };
}

export function progressOf(state: DownloadsState, items: ContentSummary[]): DownloadProgress {
  return combineProgress(
    items.map((item) => {
      const queued = state.queued.find((download) => download.item.id === item.id);
      if (queued) return queued;
      const bytes = sizeOf(withDownloadedMedia(state, item));
      if (state.finished[item.id]) return { status: "done", bytes, receivedBytes: bytes };
      return { status: "none", bytes, receivedBytes: 0 };
    }),
  );
}

/** Whether a download is running, or is free to start now. */
export function isDownloading({ queued }: DownloadsState): boolean {
  return queued.some(({ status }) => ["downloading", "retrying", "queued"].includes(status));
}

/** Whether a download is running, or will start by itself once the network allows. */
export function hasPendingDownloads({ queued }: DownloadsState): boolean {
  return queued.some(({ status }) => FAILURES.every((failure) => failure !== status));
}
