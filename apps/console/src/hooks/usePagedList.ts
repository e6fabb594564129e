import type { Page, PageQuery } from "@savana/core";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

const PAGE_SIZE = 50;
export const POLL_MS = 2000;

/** The rows of every page loaded so far. They are polled while the server is busy with one. */
export function usePagedList<Row>(
  queryKey: unknown[],
  loadPage: (page: PageQuery) => Promise<Page<Row>>,
  isBusy: (row: Row) => boolean = () => false,
): UseInfiniteQueryResult<Row[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isBusy)) ? POLL_MS : false,
  });
}
