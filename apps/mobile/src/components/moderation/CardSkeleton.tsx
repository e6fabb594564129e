import type { ReactNode } from "react";
import { View } from "react-native";
import { WritingSkeleton } from "../community/WritingSkeleton";

export function CardSkeleton(): ReactNode {
  return (
    <View className="px-gutter pt-3">
      <WritingSkeleton count={3} />
    </View>
  );
}
