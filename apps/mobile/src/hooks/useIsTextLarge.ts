import { useWindowDimensions } from "react-native";

const LEAST_ROOMY_WIDTH = 250;

/** Whether the system's text is so large for this screen that a row's words need all its width. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
