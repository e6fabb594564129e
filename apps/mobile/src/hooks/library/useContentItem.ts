import { type ContentItem, contentItemSchema, type ContentSummary } from "@savana/core";
import { type QueryClient, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { ApiError, hasStatus } from "../../services/api/apiError";
import { fetchContentItem } from "../../services/api/contentApi";
import type { Services } from "../../services/services";
import { useDownloads } from "../downloads/useDownloads";
import type { Pages } from "../usePagedQuery";
import { useServices } from "../useServices";

const WITHDRAWN = new ApiError(404, { code: "not_found", message: "This item is not published." });

interface ContentItemResult {
  data: ContentItem | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

function dropFromLists(queryClient: QueryClient, itemId: string): void {
  queryClient.setQueriesData<Pages<ContentSummary>>({ queryKey: ["content", "list"] }, (list) => {
    if (!list?.pages.some((page) => page.items.some(({ id }) => id === itemId))) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== itemId),
    }));
    return { ...list, pages };
  });
}

/** Its data is null for an item that is not published. */
export function contentItemQuery(
  services: Services,
  itemId: string,
): UseQueryOptions<ContentItem | null> {
  const { api, playback, queryClient, savedQueries } = services;
  return {
    ...savedQueries.options(["content", "item", itemId], contentItemSchema.nullable()),
    queryFn: async () => {
      try {
        const item = await fetchContentItem(api, itemId);
        playback.checks.notePublished(item);
        return item;
      } catch (thrown) {
        if (!hasStatus(thrown, 404)) throw thrown;
        dropFromLists(queryClient, itemId);
        playback.checks.noteUnpublished(itemId);
        // Null replaces the saved reply. An error would leave that reply showing.
        return null;
      }
    },
  };
}

/** A downloaded item is answered from its copy, whatever the server says. */
export function useContentItem(itemId: string): ContentItemResult {
  const downloaded = useDownloads(({ finished }) => finished[itemId]?.item);
  const { data, error, refetch } = useQuery(contentItemQuery(useServices(), itemId));

  if (downloaded) return { data: downloaded, error: null, refetch };
  return data === null ? { data: undefined, error: WITHDRAWN, refetch } : { data, error, refetch };
}
