import type { Comment, DiscussionPage, DiscussionQuery } from "@savana/core";
import { type InfiniteData, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { errorMessage } from "../../i18n/errorMessage";
import { savedDiscussionSchema } from "../../services/community/comments";
import { communityKeys } from "../../services/community/queryKeys";
import type { PagedItems } from "../usePagedQuery";
import { useServices } from "../useServices";

/** Null is the page at which this visit opens. */
type PageParam = Partial<DiscussionQuery> | null;
type Pages = InfiniteData<DiscussionPage, PageParam>;

export interface Discussion {
  /** An unbroken run of comments, which grows at either end. */
  list: PagedItems<Comment>;
  /** False while the list is the one that was saved at the last visit. */
  isFresh: boolean;
  /** Null when the list starts at the first comment. */
  earlier: {
    count: number;
    isLoading: boolean;
    hasFailed: boolean;
    load(): Promise<Comment[]>;
  } | null;
  /** Replaces the list with the page around a comment, or the "latest" one. */
  jump(at: string, onShown: (comments: Comment[]) => void): void;
  isJumping: boolean;
}

export function useDiscussion(postId: string, opening: Partial<DiscussionQuery> = {}): Discussion {
  const { community, i18n, overlays, queryClient, savedQueries } = useServices();
  const queryKey = communityKeys.discussion(postId);
  const query = useInfiniteQuery({
    ...savedQueries.options<Pages>(queryKey, savedDiscussionSchema),
    queryFn: ({ pageParam }) => community.comments.fetchPage(postId, pageParam ?? opening),
    initialPageParam: null as PageParam,
    getNextPageParam: ({ nextCursor: cursor }) => (cursor ? { cursor } : undefined),
    getPreviousPageParam: ({ previousCursor: cursor }) => (cursor ? { cursor } : undefined),
    refetchOnMount: "always",
    gcTime: 0,
  });
  const jumping = useMutation({
    mutationFn: (at: string) => community.comments.fetchPage(postId, { at }),
    onError: (error) => overlays.toast(errorMessage(error, i18n)),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  function jump(at: string, onShown: (comments: Comment[]) => void): void {
    jumping.mutate(at, {
      async onSuccess(page) {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<Pages>(queryKey, { pages: [page], pageParams: [{ at }] });
        onShown(page.items);
      },
    });
  }

  const earlier = {
    count: query.data?.pages[0]?.earlierCount ?? 0,
    isLoading: query.isFetchingPreviousPage,
    hasFailed: query.isFetchPreviousPageError,
    async load() {
      const { data, isError } = await query.fetchPreviousPage();
      return isError ? [] : (data?.pages[0]?.items ?? []);
    },
  };
  return {
    list: {
      items,
      error: query.error,
      hasMore: query.hasNextPage,
      loadMore() {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      },
      refresh() {
        community.cache.refreshPost(postId);
        return query.refetch();
      },
    },
    isFresh: query.dataUpdatedAt > 0,
    earlier: query.hasPreviousPage ? earlier : null,
    jump,
    isJumping: jumping.isPending,
  };
}
