import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** The base of all that can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ className = "", ...props }: PressableProps): ReactNode {
  const state = props.disabled ? "opacity-40" : "";
  return (
    <Pressable role="button" className={`active:opacity-60 ${state} ${className}`} {...props} />
  );
}
