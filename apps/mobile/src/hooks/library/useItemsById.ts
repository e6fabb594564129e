import { type ContentSummary, contentSummarySchema } from "@savana/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchItemsById } from "../../services/api/contentApi";
import { useDownloads } from "../downloads/useDownloads";
import { useServices } from "../useServices";

const itemsSchema = contentSummarySchema.array();

export interface ItemsById {
  /** In the order of the ids, without those that are unpublished or not known yet. */
  items: ContentSummary[];
  status: "pending" | "error" | "success";
  error: Error | null;
  refresh(): Promise<unknown>;
}

/** The details of items that records name. Those on the phone show until the server answers. */
export function useItemsById(ids: string[]): ItemsById {
  const { api, playback, savedQueries } = useServices();
  const downloads = useDownloads(({ finished }) => finished);
  const { data, error, isPlaceholderData, refetch, status } = useQuery({
    ...savedQueries.options(["content", "byId", [...ids].sort()], itemsSchema),
    queryFn: () => fetchItemsById(api, ids),
    placeholderData: keepPreviousData,
  });
  const hasAnswer = data !== undefined && !isPlaceholderData;

  const items = useMemo(() => {
    const fetched = new Map(data?.map((item) => [item.id, item]));
    return ids.flatMap((id) => {
      const recent = hasAnswer ? undefined : playback.recentTalks.get(id);
      return downloads[id]?.item ?? fetched.get(id) ?? recent ?? [];
    });
  }, [data, downloads, hasAnswer, ids, playback]);

  return { items, error, status: isPlaceholderData ? "pending" : status, refresh: refetch };
}
