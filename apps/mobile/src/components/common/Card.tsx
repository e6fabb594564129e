import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { CARD_SHADOW } from "../../constants/colors";

/** A white card for a grouped background. It has no padding of its own. */
export function Card({ className = "", ...props }: Omit<ViewProps, "style">): ReactNode {
  return <View className={`rounded-card bg-surface ${className}`} style={CARD_SHADOW} {...props} />;
}
