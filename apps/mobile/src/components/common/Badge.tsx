import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

const VARIANTS = {
  accent: { fill: "bg-selected", tone: "accentText" },
  neutral: { fill: "bg-control", tone: "muted" },
  done: { fill: "bg-mint", tone: "done" },
  danger: { fill: "bg-dangerSoft", tone: "danger" },
} as const;

export function Badge({
  label,
  variant = "accent",
}: {
  label: string;
  variant?: keyof typeof VARIANTS;
}): ReactNode {
  return (
    <View className={`rounded-full px-2 py-0.5 ${VARIANTS[variant].fill}`}>
      <Text variant="caption" strong tone={VARIANTS[variant].tone}>
        {label}
      </Text>
    </View>
  );
}
