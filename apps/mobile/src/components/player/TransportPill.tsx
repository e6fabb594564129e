import type { ReactNode } from "react";
import { Icon, type IconName } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

interface TransportPillProps {
  icon?: IconName;
  label?: string;
  spokenLabel: string;
  isOn?: boolean;
  onPress(): void;
}

/** The button at each end of the transport. Its width is fixed, which keeps Play in the middle. */
export function TransportPill({
  icon,
  label,
  spokenLabel,
  isOn,
  onPress,
}: TransportPillProps): ReactNode {
  const tone = isOn ? "accentText" : "ink";
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={`h-target w-14 flex-row items-center justify-center gap-0.5 rounded-full px-1 ${isOn ? "bg-selected" : "bg-control"}`}
    >
      {icon && <Icon name={icon} size={label ? 18 : 22} tone={tone} />}
      {label !== undefined && (
        <Text
          variant="secondary"
          strong
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          className="shrink"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
