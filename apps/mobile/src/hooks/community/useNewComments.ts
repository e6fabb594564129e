import { type Comment, HIGHEST_COUNT, type Post } from "@savana/core";
import { keepPreviousData, skipToken, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { fetchNewComments } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { useProfile } from "../account/useProfile";
import { useServices } from "../useServices";

const SAVE_DELAY_MS = 2000;

export type NumberedComment = Pick<Comment, "id" | "number">;

export interface NewComments {
  isKnown: boolean;
  count: number;
  firstId: string | undefined;
  /** The oldest that has not been on the screen yet. */
  nextUnseen: NumberedComment | undefined;
  isNew(comment: Comment): boolean;
  markSeen(comments: NumberedComment[]): void;
  markAllRead(): void;
}

function numbersOf(comments: NumberedComment[]): number[] {
  return comments.map(({ number }) => number);
}

/**
 * Tracks which of the comments that came after `since` have been on the screen. The post is read up
 * to the oldest that has not, so a new reply in an early thread is not passed over.
 */
export function useNewComments(post: Post, since: number | null): NewComments {
  const { api, community } = useServices();
  const readerId = useProfile()?.id;
  const [seenNumbers, setSeenNumbers] = useState<ReadonlySet<number>>(new Set());
  const savedMark = post.readUpTo ?? 0;
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...communityKeys.newComments(post.id, since), post.commentCount],
    placeholderData: keepPreviousData,
    queryFn:
      since === null ? skipToken : ({ pageParam }) => fetchNewComments(api, post.id, pageParam),
    initialPageParam: since ?? 0,
    getNextPageParam: ({ items }) =>
      items.length < HIGHEST_COUNT ? null : Math.max(savedMark, ...numbersOf(items)),
    gcTime: 0,
  });
  const listed = data?.pages.flatMap((page) => page.items) ?? [];
  const nextUnseen = listed.find(({ number }) => number > savedMark && !seenNumbers.has(number));
  const isKnown = since === null || data !== undefined;
  const lastKnown = Math.max(0, ...(hasNextPage ? numbersOf(listed) : seenNumbers));
  const readUpTo = nextUnseen ? nextUnseen.number - 1 : lastKnown;

  useEffect(() => {
    if (hasNextPage && !nextUnseen) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, nextUnseen, fetchNextPage]);

  const save = useEffectEvent(() => {
    if (!readerId || !isKnown) return;
    // At a first visit nothing is new, however little of it is read.
    if (post.readUpTo === null) void community.posts.markRead(post.id);
    else if (readUpTo > post.readUpTo) void community.posts.markRead(post.id, readUpTo);
  });
  useEffect(() => {
    const timer = setTimeout(() => save(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [readUpTo, isKnown]);
  useEffect(() => () => save(), []);

  function markSeen(comments: NumberedComment[]): void {
    setSeenNumbers((seen) => new Set([...seen, ...numbersOf(comments)]));
  }

  return {
    isKnown,
    count: listed.length,
    firstId: listed[0]?.id,
    nextUnseen,
    isNew: ({ number, author }) => since !== null && number > since && author.id !== readerId,
    markSeen,
    markAllRead() {
      markSeen(listed);
      if (readerId) void community.posts.markRead(post.id);
    },
  };
}
