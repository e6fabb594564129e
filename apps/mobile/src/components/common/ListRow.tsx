import type { ReactNode } from "react";
import { type PressableProps, View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps extends Pick<PressableProps, "role" | "aria-checked" | "disabled"> {
  label: string;
  hint?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress(): void;
  /** What stands at the right. It is a chevron unless given; pass null for nothing. */
  trailing?: ReactNode;
}

/** A row of a settings card, or of a sheet of actions. */
export function ListRow({
  label,
  hint,
  icon,
  isDestructive,
  onPress,
  trailing = <Icon name="chevron-right" tone="idle" />,
  ...props
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-button flex-row items-center gap-3.5 px-4 py-2.5"
      {...props}
    >
      {icon && !isTextLarge && <Icon name={icon} tone={isDestructive ? "danger" : "accentText"} />}
      <View className="flex-1">
        <Text tone={isDestructive ? "danger" : "ink"}>{label}</Text>
        {hint !== undefined && (
          <Text variant="secondary" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
