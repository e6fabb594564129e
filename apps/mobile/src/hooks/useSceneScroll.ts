import { useState } from "react";
import type { ScrollViewProps } from "react-native";

const SCROLL_BEFORE_COVERING = 12;

interface SceneScroll {
  /** Once the scene has moved, the status bar needs a ground, or text would run under the clock. */
  isScrolled: boolean;
  scrollProps: ScrollViewProps;
}

/** For a page that opens with a scene under the status bar. */
export function useSceneScroll(): SceneScroll {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    scrollProps: {
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > SCROLL_BEFORE_COVERING),
      scrollEventThrottle: 16,
    },
  };
}
