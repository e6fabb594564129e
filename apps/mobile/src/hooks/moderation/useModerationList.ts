import type { Page } from "@savana/core";
import type { QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { z } from "zod";
import type { ApiClient } from "../../services/api/apiClient";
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
