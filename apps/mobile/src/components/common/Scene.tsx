import { type SceneName } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SCENES } from "../../constants/scenes";

/** Fills the box that `className` gives it, cropping the drawing's edges. */
export function Scene({ name, className }: { name: SceneName; className: string }): ReactNode {
  const { Drawing } = SCENES[name];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <View className="absolute inset-0">
        <Drawing width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
      </View>
    </View>
  );
}
