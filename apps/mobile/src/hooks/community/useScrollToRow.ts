import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";

interface ScrollingListProps<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  onLoad(): void;
  onTouchStart(): void;
}

/**
 * Props for a list that brings one row into view. It follows that row as others arrive above it,
 * until the reader touches the list.
 */
export function useScrollToRow<Row extends { key: string }>(
  rows: Row[] | undefined,
  key: string | undefined,
): ScrollingListProps<Row> {
  const ref = useRef<FlashListRef<Row>>(null);
  const releasedKey = useRef<string>(undefined);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const index = rows?.findIndex((row) => row.key === key) ?? -1;

  useEffect(() => {
    if (!isLaidOut || index < 0 || key === releasedKey.current) return;
    // The list measures a new row after this effect has run.
    const frame = requestAnimationFrame(
      () => void ref.current?.scrollToIndex({ index, viewPosition: 0.4 }),
    );
    return () => cancelAnimationFrame(frame);
  }, [isLaidOut, index, key]);

  return {
    ref,
    onLoad: () => setIsLaidOut(true),
    onTouchStart() {
      if (index >= 0) releasedKey.current = key;
    },
  };
}
