import type { ContentItem } from "@savana/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchContentItem } from "../../services/api/contentApi";
import { useServices } from "../useServices";

export function useContentItem(itemId: string): UseQueryResult<ContentItem> {
  const { api, playback, savedQueries } = useServices();
  return useQuery({
    ...savedQueries.options<ContentItem>(["content", "item", itemId]),
    queryFn: async () => {
      const item = await fetchContentItem(api, itemId);
      playback.refresh(item);
      return item;
    },
  });
}
