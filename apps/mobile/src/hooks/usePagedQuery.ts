import type { Page } from "@savana/core";
import { type InfiniteData, type QueryKey, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { z } from "zod";
import { useServices } from "./useServices";

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>;

/** What `PagedList` draws. */
export interface PagedItems<Item> {
  /** Undefined until the first page is here. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

/** A list that arrives in one piece. */
export function wholeList<Item>(
  items: Item[] | undefined,
  refresh: () => Promise<unknown>,
  error: Error | null = null,
): PagedItems<Item> {
  return { items, error, refresh, hasMore: false, loadMore: () => undefined };
}

interface PagedQuery<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  /** Given a page's schema, it keeps the first page to show at the next start and offline. */
  savedAs?: z.ZodType<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchOnMount?: "always";
}

function firstPageSchema<Item>(pageSchema: z.ZodType<Page<Item>>): z.ZodType<Pages<Item>> {
  return z
    .object({ pages: z.tuple([pageSchema]) })
    .transform(({ pages }) => ({ pages, pageParams: [undefined] }));
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  savedAs,
  ...options
}: PagedQuery<Item>): PagedItems<Item> {
  const { queryClient, savedQueries } = useServices();
  const savedSchema = useMemo(() => savedAs && firstPageSchema(savedAs), [savedAs]);
  const query = useInfiniteQuery<Page<Item>, Error, Pages<Item>, QueryKey, string | undefined>({
    queryKey,
    ...(savedSchema && savedQueries.options(queryKey, savedSchema)),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  return {
    items,
    error: query.error,
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refresh() {
      // Back to one page first, or every page scrolled through would be fetched again.
      queryClient.setQueryData<Pages<Item>>(
        queryKey,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: [undefined] },
      );
      return query.refetch();
    },
  };
}
