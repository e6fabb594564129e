import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Gives an `onLayout` that calls back when the view loses height, as it does to the keyboard. */
export function useOnShrink(onShrink: () => void): (event: LayoutChangeEvent) => void {
  const lastHeight = useRef(0);
  return ({ nativeEvent: { layout } }) => {
    if (layout.height < lastHeight.current) onShrink();
    lastHeight.current = layout.height;
  };
}
