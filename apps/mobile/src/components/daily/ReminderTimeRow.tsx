import { formatDate } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { CompactView } from "../common/CompactView";
import { ListRow } from "../common/ListRow";
import { Text } from "../common/Text";

export function ReminderTimeRow({ time }: { time: Date }): ReactNode {
  const { t } = useTranslation();
  const { device, reminder } = useServices();
  const language = useLanguage();
  const picker = device.reminders.timePicker;
  /** Null while the wheel is not showing. */
  const [wheelTime, setWheelTime] = useState<Date | null>(null);
  const buttons = { save: t("common.save"), cancel: t("common.cancel") };

  function openPicker(): void {
    if (picker.kind === "wheel") setWheelTime(time);
    else void picker.ask(time, buttons).then(closePicker);
  }

  function closePicker(picked: Date | null): void {
    setWheelTime(null);
    if (picked) reminder.setTime(picked);
  }

  return (
    <>
      <ListRow
        icon="clock-outline"
        label={t("reminder.time")}
        onPress={openPicker}
        trailing={
          <CompactView className="rounded-full bg-soft px-3.5 py-1.5">
            <Text strong tone="accentText">
              {formatDate(time, language, "time")}
            </Text>
          </CompactView>
        }
      />
      {picker.kind === "wheel" && wheelTime && (
        <View className="gap-2 px-4 pb-3">
          <Text variant="secondary" tone="muted" className="text-center">
            {t("reminder.chooseTime")}
          </Text>
          <View className="-mx-4 items-center overflow-hidden">
            <picker.Wheel time={wheelTime} language={language} onChange={setWheelTime} />
          </View>
          <Button label={buttons.save} onPress={() => closePicker(wheelTime)} />
          <Button variant="neutral" label={buttons.cancel} onPress={() => closePicker(null)} />
        </View>
      )}
    </>
  );
}
