import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";

// The list guesses the height of rows that it has not drawn, so the target moves as it draws them.
// An animation would end in the wrong place, and a first jump may fall short.
const JUMPS = 3;
const ROOM_ABOVE = 150;

interface RowScrolling<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  onLoad(): void;
  release(): void;
}

/** Brings one row into view, and follows it as others arrive above it, until it is released. */
export function useScrollToRow<Row extends { id: string }>(
  rows: Row[] | undefined,
  /** A new object scrolls again, even to the same row. */
  target: { id: string } | undefined,
): RowScrolling<Row> {
  const ref = useRef<FlashListRef<Row>>(null);
  const released = useRef<object>(undefined);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const index = rows?.findIndex((row) => row.id === target?.id) ?? -1;

  useEffect(() => {
    if (!isLaidOut || index < 0) return;
    let isCurrent = true;
    async function approach(): Promise<void> {
      for (let jump = 0; jump < JUMPS && isCurrent && target !== released.current; jump += 1) {
        await ref.current?.scrollToIndex({ index, viewOffset: -ROOM_ABOVE, animated: false });
      }
    }
    // The list measures a new row after this effect has run.
    requestAnimationFrame(() => void approach());
    return () => {
      isCurrent = false;
    };
  }, [isLaidOut, index, target]);

  return {
    ref,
    onLoad: () => setIsLaidOut(true),
    release() {
      if (index >= 0) released.current = target;
    },
  };
}
