import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PillProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** "radio" is one choice among several, and "checkbox" is on or off by itself. */
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
  /** The page's colour in place of grey, for a pill on a tinted card. */
  isOnTint?: boolean;
  /** Less padding, where a row of pills must fit one line. */
  isTight?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
  className?: string;
}

/** Drawn 38 high inside a 48 target. */
export function Pill({
  label,
  onPress,
  isSelected = false,
  role = "radio",
  icon,
  isOnTint,
  isTight,
  disabled,
  spokenLabel,
  className = "",
}: PillProps): ReactNode {
  const restingFill = isOnTint ? "bg-surface" : "bg-control";
  const spacing = isTight ? "gap-1 px-2.5" : "gap-1.5 px-3.5";
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-target min-w-target max-w-full justify-center py-1 ${className}`}
    >
      <View
        className={`min-h-[38px] flex-row items-center justify-center rounded-full py-1 ${spacing} ${isSelected ? "bg-selected" : restingFill}`}
      >
        {icon && <Icon name={icon} size={18} tone={isSelected ? "accentText" : "muted"} />}
        <Text
          variant="secondary"
          strong={isSelected}
          tone={isSelected ? "accentText" : "ink"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
