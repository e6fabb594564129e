import { formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../common/Text";

export function TimePill({ positionSec }: { positionSec: number }): ReactNode {
  return (
    <View className="rounded-full bg-selected px-2.5 py-1">
      <Text variant="secondary" strong tone="accentText" style={{ fontVariant: ["tabular-nums"] }}>
        {formatClock(positionSec)}
      </Text>
    </View>
  );
}
