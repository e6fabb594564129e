import type { Page, PageQuery } from "@savana/core";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

const PAGE_SIZE = 50;
export const POLL_MS = 2000;

/** The pages loaded so far, joined into one. They are polled while the server is busy with a row. */
export function usePagedList<Reply extends Page<unknown>>(
  queryKey: unknown[],
  loadPage: (page: PageQuery) => Promise<Reply>,
  isBusy: (row: Reply["items"][number]) => boolean = () => false,
): UseInfiniteQueryResult<Reply> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.reduce((joined, page) => ({ ...page, items: [...joined.items, ...page.items] })),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isBusy)) ? POLL_MS : false,
  });
}
