import { type SceneName } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SCENES } from "../../constants/scenes";
import { useIsDark } from "../../hooks/useTheme";

/** Fills the box that `className` gives it, cropping the edges. The dark theme dims a day scene. */
export function Scene({ name, className }: { name: SceneName; className: string }): ReactNode {
  const { Drawing, isDark } = SCENES[name];
  const isDimmed = useIsDark() && !isDark;
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <View className="absolute inset-0">
        <Drawing width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
      </View>
      {isDimmed && <View className="absolute inset-0 bg-scrim/50" />}
    </View>
  );
}
