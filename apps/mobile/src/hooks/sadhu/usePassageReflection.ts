import type { ContentSummary, Post } from "@savana/core";
import { useEffect } from "react";
import { useFeed } from "../community/useFeed";
import { usePosition } from "../player/usePlayer";

const SHOWN_FOR_SEC = 60;

interface PassageReflection {
  /** The reflection on the latest moment of the last minute, if there is one. */
  post: Post | undefined;
  /** Whether any moment of the talk has a reflection. */
  hasAny: boolean;
}

export function usePassageReflection(item: ContentSummary): PassageReflection {
  const positionSec = usePosition(item);
  const {
    items = [],
    hasMore,
    error,
    loadMore,
  } = useFeed({ linkedItemId: item.id, order: "moment" });
  const secondsSince = (post: Post): number => positionSec - (post.linkedPositionSec ?? Infinity);
  const reached = items.filter((post) => secondsSince(post) >= 0);

  const needsNextPage = hasMore && !error && reached.length === items.length;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  return {
    post: reached.filter((post) => secondsSince(post) < SHOWN_FOR_SEC).at(-1),
    hasAny: items.some((post) => post.linkedPositionSec !== null),
  };
}
