import { type RefObject, useCallback, useEffect, useRef } from "react";
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from "react-native";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

interface RevealSelected<Key> {
  scroller: RefObject<ScrollView | null>;
  /** Call it from the `onLayout` of each of the scroller's children. */
  onChoiceLayout(key: Key, event: LayoutChangeEvent): void;
}

/** Keeps the selected choice in the middle of a row that scrolls sideways across the screen. */
export function useRevealSelected<Key>(selected: Key): RevealSelected<Key> {
  const scroller = useRef<ScrollView>(null);
  const frames = useRef(new Map<Key, LayoutRectangle>());
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const reveal = useCallback(() => {
    const frame = frames.current.get(selected);
    if (!frame) return;
    const x = Math.max(frame.x + (frame.width - width) / 2, 0);
    scroller.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selected, width]);
  useEffect(reveal, [reveal]);

  return {
    scroller,
    onChoiceLayout(key, { nativeEvent }) {
      frames.current.set(key, nativeEvent.layout);
      if (key === selected) reveal();
    },
  };
}
