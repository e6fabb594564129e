import { createContext, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

const MOST_TEXT_GROWTH = 1.4;

export const TextGrowthLimit = createContext(Infinity);

/**
 * A view whose text follows the system's size only so far. It is for bars and controls, which
 * would otherwise leave no room for the page, or push their own buttons off the screen.
 */
export function CompactView(props: ViewProps): ReactNode {
  return (
    <TextGrowthLimit value={MOST_TEXT_GROWTH}>
      <View {...props} />
    </TextGrowthLimit>
  );
}
