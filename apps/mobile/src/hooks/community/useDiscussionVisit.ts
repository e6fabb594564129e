import type { Comment, Post } from "@savana/core";
import { useState } from "react";
import { type Discussion, useDiscussion } from "./useDiscussion";
import { type NewComments, type NumberedComment, useNewComments } from "./useNewComments";

interface ScrollTarget {
  id: string;
  isHighlighted: boolean;
}

interface DiscussionVisit {
  discussion: Discussion;
  newComments: NewComments;
  target: ScrollTarget | undefined;
  /** Whether the comment that the visit was opened for can no longer be seen. */
  isTargetGone: boolean;
  /** What the floating button offers, if anything. */
  shortcut: { name: "nextNew" | "latest"; go(): void } | undefined;
  goTo(comment: NumberedComment): void;
  showEarlier(): void;
  setOnScreen(comments: Comment[]): void;
}

/** Where a discussion opens, and how the reader moves about in it. */
export function useDiscussionVisit(post: Post, commentId: string | undefined): DiscussionVisit {
  const [since] = useState(post.readUpTo);
  const at = commentId ?? (since === null ? "first" : "new");
  const discussion = useDiscussion(post.id, { at, since: since ?? undefined });
  const newComments = useNewComments(post, since);
  const [onScreen, setOnScreen] = useState<Comment[]>([]);
  // Undefined until the new comments are known. Any that arrive later must not move the reader.
  const [target, setTarget] = useState<ScrollTarget | null | undefined>(
    commentId ? { id: commentId, isHighlighted: true } : undefined,
  );
  const { firstId, nextUnseen } = newComments;
  if (target === undefined && newComments.isKnown)
    setTarget(firstId ? { id: firstId, isHighlighted: false } : null);
  const { items = [], hasMore } = discussion.list;
  const isListed = (id: string): boolean =>
    items.some((each) => each.id === id && each.status !== "deleted");

  function goTo(comment: NumberedComment): void {
    const choose = (): void => {
      setTarget({ id: comment.id, isHighlighted: true });
      // It may have been removed meanwhile, and would then be offered for ever.
      newComments.markSeen([comment]);
    };
    if (isListed(comment.id)) choose();
    else discussion.jump(comment.id, choose);
  }

  function scrollToLast(comments: Comment[]): void {
    const last = comments.at(-1);
    if (last) setTarget({ id: last.id, isHighlighted: false });
  }

  function showLatest(comments: Comment[]): void {
    scrollToLast(comments);
    newComments.markAllRead();
  }

  function shortcut(): DiscussionVisit["shortcut"] {
    if (items.length === 0) return undefined;
    const lowest = onScreen.at(-1);
    const isAtEnd = !hasMore && lowest?.id === items.at(-1)?.id;
    const isAboveOld = lowest !== undefined && !newComments.isNew(lowest);
    // While the list scrolls to that comment by itself, the button must not change under a finger.
    if (nextUnseen && nextUnseen.id !== target?.id && (isAtEnd || isAboveOld)) {
      return { name: "nextNew", go: () => goTo(nextUnseen) };
    }
    if (isAtEnd) return undefined;
    return {
      name: "latest",
      go: () => (hasMore ? discussion.jump("latest", showLatest) : showLatest(items)),
    };
  }

  return {
    discussion,
    newComments,
    target: target ?? undefined,
    isTargetGone:
      discussion.isFresh &&
      commentId !== undefined &&
      target?.id === commentId &&
      !isListed(commentId),
    shortcut: shortcut(),
    goTo,
    showEarlier: () => void discussion.earlier?.load().then(scrollToLast),
    setOnScreen(comments) {
      setOnScreen(comments);
      newComments.markSeen(comments);
    },
  };
}
