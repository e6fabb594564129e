import {
  type ContentKind,
  contentPageSchema,
  type ContentSummary,
  type Label,
  labelSchema,
} from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchContentPage, fetchTopics } from "../../services/api/contentApi";
import { filterItems, type LibraryFilter, topicsOf } from "../../services/library/offlineLibrary";
import { useAvailableItems, useDownloadedItems } from "../downloads/useDownloads";
import { useIsOnline } from "../useIsOnline";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

/** The server's library, or while offline the downloads. */
export function useLibrary({ kind, q, topic }: LibraryFilter): PagedItems<ContentSummary> {
  const { api, connection } = useServices();
  const isOnline = useIsOnline();
  const published = usePagedQuery({
    queryKey: ["content", "list", { kind, q, topic }],
    fetchPage: (cursor) => fetchContentPage(api, { kind, q, topic, cursor }),
    savedAs: q || topic ? undefined : contentPageSchema,
    enabled: isOnline,
  });
  const publishedItems = useAvailableItems(published.items);
  const downloaded = useDownloadedItems();
  const offlineItems = useMemo(
    () => (isOnline ? [] : filterItems(downloaded, { kind, q, topic })),
    [downloaded, isOnline, kind, q, topic],
  );

  if (isOnline) return { ...published, items: published.items && publishedItems };
  return {
    items: offlineItems,
    error: null,
    hasMore: false,
    loadMore: () => undefined,
    refresh: () => connection.check(),
  };
}

export function useTopics(kind: ContentKind): Label[] {
  const { api, savedQueries } = useServices();
  const isOnline = useIsOnline();
  const downloaded = useDownloadedItems();
  const { data } = useQuery({
    ...savedQueries.options(["content", "topics", kind], labelSchema.array()),
    queryFn: () => fetchTopics(api, kind),
    enabled: isOnline,
  });
  return isOnline ? (data ?? []) : topicsOf(downloaded, kind);
}
