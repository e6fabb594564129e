import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { CARD_SHADOW } from "../../constants/colors";

/** A card has no padding of its own. */
export function Card({ className = "", ...props }: Omit<ViewProps, "style">): ReactNode {
  return <View className={`rounded-card bg-card ${className}`} style={CARD_SHADOW} {...props} />;
}
