import { type Comment, type Thread, threadPageSchema } from "@savana/core";
import { useQueries } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { hasStatus } from "../../services/api/apiError";
import { fetchThreadAround, fetchThreads } from "../../services/api/communityApi";
import { type DiscussionRow, discussionRows } from "../../services/community/discussionRows";
import { communityKeys } from "../../services/community/queryKeys";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";
import { type ReplyPages, useReplyPages } from "./useReplyPages";

export interface Discussion {
  list: PagedItems<DiscussionRow>;
  /** The comment landed on, or the one last written. */
  highlightedId: string | undefined;
  isLandingGone: boolean;
  showSent(comment: Comment): void;
  loadThreads(): void;
  replies: ReplyPages;
}

/** What the server would give as this comment's thread, as far as the phone can tell. */
function threadOf(comment: Comment, known: Thread[]): Thread | undefined {
  const alone = { replies: [], replyCount: 0, repliesCursor: null, hasEarlierReplies: false };
  if (!comment.parentId)
    return { ...alone, ...known.find(({ id }) => id === comment.id), ...comment };
  const thread = known.find(({ id }) => id === comment.parentId);
  return thread && { ...thread, replies: [comment], hasEarlierReplies: true };
}

export function useDiscussion(postId: string, landingId?: string): Discussion {
  const { api, community, queryClient } = useServices();
  const [soughtIds, setSoughtIds] = useState(landingId ? [landingId] : []);
  const replies = useReplyPages(postId);
  const threads = usePagedQuery({
    queryKey: communityKeys.threads(postId),
    fetchPage: (cursor) => fetchThreads(api, { postId, cursor }),
    savedAs: threadPageSchema,
  });
  const soughtQueries = useQueries({
    queries: soughtIds.map((commentId) => ({
      queryKey: communityKeys.threadAround(postId, commentId),
      queryFn: () => fetchThreadAround(api, commentId),
    })),
  });

  // A discussion moves on, so the next visit asks for it again.
  useEffect(
    () => () => community.cache.refreshWhenNextShown(communityKeys.discussion(postId)),
    [community, postId],
  );

  const sought = soughtQueries.flatMap(({ data, error }) =>
    data && !hasStatus(error, 404) ? [data] : [],
  );
  const rows =
    threads.items &&
    discussionRows({
      threads: threads.items,
      hasMoreThreads: threads.hasMore,
      sought,
      replyPage: replies.pageOf,
    });
  // Filling a gap unasked would push the highlighted comment off the screen.
  const hasGap = rows?.some(({ kind }) => kind === "moreThreads");

  return {
    list: {
      ...threads,
      items: rows,
      hasMore: threads.hasMore && !hasGap,
      loadMore: () => !hasGap && threads.loadMore(),
      refresh: () =>
        Promise.all(
          [communityKeys.post(postId), communityKeys.discussion(postId)].map((queryKey) =>
            queryClient.invalidateQueries({ queryKey }),
          ),
        ),
    },
    highlightedId: soughtIds.at(-1),
    isLandingGone: soughtIds[0] === landingId && hasStatus(soughtQueries[0]?.error, 404),
    replies,
    loadThreads: threads.loadMore,
    showSent(comment) {
      const thread = threadOf(comment, [...(threads.items ?? []), ...sought]);
      queryClient.setQueryData(communityKeys.threadAround(postId, comment.id), thread);
      setSoughtIds((ids) => [...ids.filter((id) => id !== comment.id), comment.id]);
    },
  };
}
