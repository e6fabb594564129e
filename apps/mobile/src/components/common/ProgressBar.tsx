import type { ReactNode } from "react";
import { View } from "react-native";

/** Decoration: put the same fact in words beside it. */
export function ProgressBar({
  fraction,
  className = "",
}: {
  fraction: number;
  className?: string;
}): ReactNode {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden className={`h-1 overflow-hidden rounded-full bg-selected ${className}`}>
      <View className="h-full rounded-full bg-progress" style={{ width: `${percent}%` }} />
    </View>
  );
}
