import { type ModerationItem, moderationPageSchema, type Page } from "@savana/core";
import type { QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { z } from "zod";
import type { ApiClient } from "../../services/api/apiClient";
import { fetchItemList, type ItemListName } from "../../services/api/moderationApi";
import { moderationKeys } from "../../services/moderation/queryKeys";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

/** A list that is saved for reading offline, and fetched afresh at each visit. */
export function useModerationList<Item>(
  queryKey: QueryKey,
  savedAs: z.ZodType<Page<Item>>,
  fetchPage: (api: ApiClient, cursor?: string) => Promise<Page<Item>>,
): PagedItems<Item> {
  const { api, community } = useServices();
  const endVisit = useEffectEvent(() => community.cache.refreshWhenNextShown(queryKey));
  useEffect(() => () => endVisit(), []);
  return usePagedQuery({ queryKey, fetchPage: (cursor) => fetchPage(api, cursor), savedAs });
}

export function useItemList(name: ItemListName): PagedItems<ModerationItem> {
  const { cache } = useServices().community;
  const queryKey = moderationKeys.itemList(name);
  const list = useModerationList(queryKey, moderationPageSchema, (api, cursor) =>
    fetchItemList(api, name, cursor),
  );

  // The waiting count stands right above the list, so a visit or a pull renews both.
  useEffect(() => cache.refresh(moderationKeys.waitingCount), [cache]);
  return {
    ...list,
    refresh() {
      cache.refresh(moderationKeys.waitingCount);
      return list.refresh();
    },
  };
}
