import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useColors } from "../../hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { fill: "bg-accent", tone: "onAccent" },
  soft: { fill: "bg-soft", tone: "accentText" },
  neutral: { fill: "bg-control", tone: "ink" },
  plain: { fill: "", tone: "accentText" },
  danger: { fill: "bg-danger", tone: "surface" },
} as const;

const SIZES = { large: "min-h-button px-5", small: "min-h-target px-3" };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** For a screen reader, when the label alone does not say enough. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isBusy,
  disabled,
  spokenLabel,
  className = "",
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 ${SIZES[size]} ${fill} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={22} tone={tone} />
      )}
      <Text
        strong
        tone={tone}
        variant={size === "large" ? "body" : "secondary"}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
