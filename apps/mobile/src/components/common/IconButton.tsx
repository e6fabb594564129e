import type { ReactNode } from "react";
import type { ColorName } from "../../constants/colors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  plain: { fill: "", tone: "ink" },
  primary: { fill: "bg-accent", tone: "onAccent" },
  soft: { fill: "bg-soft", tone: "accentText" },
  neutral: { fill: "bg-control", tone: "ink" },
  surface: { fill: "bg-surface", tone: "ink" },
  overScene: { fill: "bg-scrim/60", tone: "onScene" },
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
  iconSize?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  iconSize = 26,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-target w-target items-center justify-center rounded-full ${VARIANTS[variant].fill}`}
    >
      <Icon name={icon} size={iconSize} tone={tone ?? VARIANTS[variant].tone} />
    </Touchable>
  );
}
