import { formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useColors } from "../../hooks/useTheme";
import { Text } from "../common/Text";

interface TimePillProps {
  positionSec: number;
  isBusy?: boolean;
}

export function TimePill({ positionSec, isBusy }: TimePillProps): ReactNode {
  const colors = useColors();
  return (
    <View className="rounded-full bg-selected px-2.5 py-1">
      <Text variant="secondary" strong tone="accentText" style={{ fontVariant: ["tabular-nums"] }}>
        {formatClock(positionSec)}
      </Text>
      {isBusy && (
        <ActivityIndicator
          color={colors.accentText}
          className="absolute inset-0 rounded-full bg-selected"
        />
      )}
    </View>
  );
}
