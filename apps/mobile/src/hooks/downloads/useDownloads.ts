import type { ContentItem, ContentSummary } from "@savana/core";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import {
  downloadedItems,
  type DownloadsState,
  progressOf,
  withDownloadedMedia,
} from "../../services/downloads/downloadsState";
import type { DownloadProgress } from "../../services/downloads/downloadStatus";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";

/** Draws again only when the selected value has changed, compared one level deep. */
export function useDownloads<Value>(select: (state: DownloadsState) => Value): Value {
  return useStore(useServices().downloads.store, useShallow(select));
}

export function useDownloadProgress(items: ContentSummary[]): DownloadProgress {
  return useDownloads((state) => progressOf(state, items));
}

export function useDownloadedItems(): ContentItem[] {
  return useDownloads(downloadedItems);
}

/** What can be opened now: offline, only downloads. A download has the length of its own file. */
export function useAvailableItems(items: ContentSummary[] | undefined): ContentSummary[] {
  const isOnline = useIsOnline();
  const finished = useDownloads((state) => state.finished);
  return useMemo(
    () =>
      (items ?? [])
        .filter((item) => isOnline || item.id in finished)
        .map((item) => withDownloadedMedia({ finished }, item)),
    [finished, isOnline, items],
  );
}
