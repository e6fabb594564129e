import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "../common/Button";

/** A round button over a list. `className` says where it floats. */
export function FloatingPill({ className, ...button }: ButtonProps): ReactNode {
  return (
    <View className={`absolute overflow-hidden rounded-full bg-accent px-1 ${className}`}>
      <Button size="small" {...button} />
    </View>
  );
}
