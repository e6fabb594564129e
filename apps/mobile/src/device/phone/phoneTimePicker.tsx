import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { TimePicker, TimeWheelProps } from "../reminders";

function Wheel({ time, language, onChange }: TimeWheelProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale={language}
      value={time}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

export function createPhoneTimePicker(): TimePicker {
  if (Platform.OS === "ios") return { kind: "wheel", Wheel };
  return {
    kind: "dialog",
    ask: (time, buttons) =>
      new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
          mode: "time",
          value: time,
          positiveButton: { label: buttons.save },
          negativeButton: { label: buttons.cancel },
          onValueChange: (_event, picked) => resolve(picked),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
