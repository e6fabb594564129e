import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";

// The list guesses the height of rows that it has not drawn, so the target moves as it draws them.
// An animation would end in the wrong place, and a first jump may fall short.
const JUMPS = 3;
const ROOM_ABOVE = 120;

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
    if (!isLaidOut || index < 0) return;
    let isCurrent = true;
    async function approach(): Promise<void> {
      for (let jump = 0; jump < JUMPS && isCurrent && key !== releasedKey.current; jump += 1) {
        await ref.current?.scrollToIndex({ index, viewOffset: -ROOM_ABOVE, animated: false });
      }
    }
    // The list measures a new row after this effect has run.
    requestAnimationFrame(() => void approach());
    return () => {
      isCurrent = false;
    };
  }, [isLaidOut, index, key]);

  return {
    ref,
    onLoad: () => setIsLaidOut(true),
    onTouchStart() {
      if (index >= 0) releasedKey.current = key;
    },
  };
}
