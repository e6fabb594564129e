import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceProps {
  label: string;
  /** Quieter words beside the label. */
  detail?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One large option among a few. */
export function Choice({ label, detail, isSelected, onPress }: ChoiceProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-button flex-row items-center gap-3 rounded-control border-[1.5px] px-4 py-2 ${isSelected ? "border-progress bg-faint" : "border-line bg-card"}`}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text strong className="shrink">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        tone={isSelected ? "accentIcon" : "idle"}
      />
    </Touchable>
  );
}
