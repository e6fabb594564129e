import type { Comment, Post } from "@savana/core";
import { useMemo, useState } from "react";
import { type Discussion, useDiscussion } from "./useDiscussion";
import { type NewComments, useNewComments } from "./useNewComments";

interface DiscussionVisit {
  discussion: Discussion;
  newComments: NewComments;
  /** The comment to scroll to. */
  target: { id: string; isHighlighted: boolean } | undefined;
  /** Whether the comment that the visit was opened for can no longer be seen. */
  isTargetGone: boolean;
  /** What the floating button offers, if anything. */
  shortcut: { name: "nextNew" | "latest"; go(): void } | undefined;
  goTo(commentId: string): void;
  setOnScreen(comments: Comment[]): void;
}

/** Where a discussion opens, and how the reader moves about in it. */
export function useDiscussionVisit(post: Post, commentId: string | undefined): DiscussionVisit {
  const [since] = useState(post.readUpTo);
  const at = commentId ?? (since === null ? "first" : "new");
  const discussion = useDiscussion(post.id, { at, since: since ?? undefined });
  const newComments = useNewComments(post, since);
  const [onScreen, setOnScreen] = useState<Comment[]>([]);
  const [chosen, setChosen] = useState(
    commentId ? { id: commentId, isHighlighted: true } : undefined,
  );
  const { firstId, nextUnseenId } = newComments;
  const firstNew = useMemo(
    () => (firstId ? { id: firstId, isHighlighted: false } : undefined),
    [firstId],
  );
  const { items = [], hasMore } = discussion.list;
  const isListed = (id: string): boolean =>
    items.some((each) => each.id === id && each.status !== "deleted");

  function goTo(id: string): void {
    const choose = (): void => setChosen({ id, isHighlighted: true });
    if (isListed(id)) choose();
    else discussion.jump(id, choose);
  }

  function showLast(comments: Comment[]): void {
    const last = comments.at(-1);
    setChosen(last && { id: last.id, isHighlighted: false });
    newComments.markAllRead();
  }

  function shortcut(): DiscussionVisit["shortcut"] {
    const isAtEnd = !hasMore && onScreen.some(({ id }) => id === items.at(-1)?.id);
    if (items.length === 0) return undefined;
    const isAmongOld = onScreen.length > 0 && !onScreen.some(newComments.isNew);
    if (nextUnseenId && (isAtEnd || isAmongOld)) {
      return { name: "nextNew", go: () => goTo(nextUnseenId) };
    }
    if (isAtEnd) return undefined;
    return {
      name: "latest",
      go: () => (hasMore ? discussion.jump("latest", showLast) : showLast(items)),
    };
  }

  return {
    discussion,
    newComments,
    target: chosen ?? firstNew,
    isTargetGone:
      discussion.isFresh &&
      commentId !== undefined &&
      chosen?.id === commentId &&
      !isListed(commentId),
    shortcut: shortcut(),
    goTo,
    setOnScreen(comments) {
      setOnScreen(comments);
      newComments.markSeen(comments);
    },
  };
}
