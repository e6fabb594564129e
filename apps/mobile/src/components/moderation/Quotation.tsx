import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../common/Text";

interface QuotationProps {
  label: string;
  text: string;
  /** Shortens it to this many. */
  lines?: number;
}

export function Quotation({ label, text, lines }: QuotationProps): ReactNode {
  return (
    <View className="border-l-2 border-line pl-2.5">
      <Text variant="caption" strong tone="muted">
        {label}
      </Text>
      <Text variant="secondary" tone="muted" numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}
