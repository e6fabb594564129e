import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Text } from "./Text";

/** A titled card of rows, for a grouped background. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" variant="secondary" strong tone="muted" className="px-1">
        {title}
      </Text>
      <Card className="py-1">{children}</Card>
    </View>
  );
}
