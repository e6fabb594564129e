import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow, type ListRowProps } from "./ListRow";

interface ToggleRowProps extends Pick<ListRowProps, "label" | "hint" | "icon"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a large target. */
export function ToggleRow({ isOn, onChange, ...props }: ToggleRowProps): ReactNode {
  const knob = (
    <View
      className={`h-[30px] w-[50px] rounded-full p-[3px] ${isOn ? "items-end bg-progress" : "items-start bg-idle"}`}
    >
      <View className="h-6 w-6 rounded-full bg-onScene" />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={knob}
      {...props}
    />
  );
}
