import type { ContentItem, ContentSummary } from "@savana/core";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Downloads } from "../../services/downloads/downloads";
import type { DownloadProgress } from "../../services/downloads/downloadStatus";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";

/** Draws again only when what `read` returns has changed, compared one level deep. */
export function useDownloads<Value>(read: (downloads: Downloads) => Value): Value {
  const { downloads } = useServices();
  return useStore(
    downloads.changes,
    useShallow(() => read(downloads)),
  );
}

export function useDownloadProgress(items: ContentSummary[]): DownloadProgress {
  return useDownloads((downloads) => downloads.progressOf(items));
}

export function useDownloadedItems(): ContentItem[] {
  return useDownloads((downloads) => downloads.downloaded());
}

/** What can be opened now: offline, only downloads. A download has the length of its own copy. */
export function useAvailableItems(items: ContentSummary[] | undefined): ContentSummary[] {
  const { downloads } = useServices();
  const isOnline = useIsOnline();
  const downloaded = useDownloadedItems();
  return useMemo(() => {
    const downloadedIds = new Set(downloaded.map((item) => item.id));
    return (items ?? [])
      .filter((item) => isOnline || downloadedIds.has(item.id))
      .map((item) => downloads.asKept(item));
  }, [downloaded, downloads, isOnline, items]);
}
