import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  accent: { fill: "bg-soft", tone: "accentText" },
  neutral: { fill: "bg-control", tone: "ink" },
  danger: { fill: "bg-dangerSoft", tone: "danger" },
} as const;

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  variant?: keyof typeof VARIANTS;
  className?: string;
  /** Buttons, shown under the words. */
  children?: ReactNode;
}

/** A tinted box that says how things stand. */
export function Notice({
  icon,
  title,
  message,
  variant = "accent",
  className = "",
  children,
}: NoticeProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const { fill, tone } = VARIANTS[variant];
  return (
    <View aria-live="polite" className={`gap-2 rounded-control p-3 ${fill} ${className}`}>
      <View className="flex-row gap-3">
        {!isTextLarge && <Icon name={icon} tone={tone} />}
        <View className="flex-1 justify-center">
          <Text variant="secondary" strong tone={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="secondary">{message}</Text>}
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
