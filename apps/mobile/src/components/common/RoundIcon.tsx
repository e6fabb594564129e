import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";

/** An icon on a tinted disc, the size of a member's avatar. */
export function RoundIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-soft">
      <Icon name={name} size={22} tone="accentText" />
    </View>
  );
}
