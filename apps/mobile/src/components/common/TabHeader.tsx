import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

/** The large title of a tab's first screen. Its children are the buttons on the right. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center pl-gutter pr-2 pt-2">
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.2} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
