import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../hooks/useStored";
import { asDate } from "../../services/daily/reminder";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { ToggleRow } from "../common/ToggleRow";
import { ReminderHint } from "./ReminderHint";
import { ReminderTimeRow } from "./ReminderTimeRow";

export function DailySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, reminder } = useServices();
  const time = useSettings((settings) => settings.reminderTime);

  return (
    <RowGroup title={t("daily.title")}>
      <ToggleRow
        icon="bell-outline"
        label={t("reminder.name")}
        hint={t("reminder.hint")}
        isOn={time !== null}
        onChange={(isOn) => (isOn ? void reminder.switchOn() : reminder.switchOff())}
      />
      <ReminderHint />
      {time !== null && <ReminderTimeRow time={asDate(time)} />}
      {time !== null && device.reminders.openAlarmSettings && (
        <ListRow
          icon="alarm"
          label={t("reminder.onTime")}
          hint={t("reminder.onTimeHint")}
          onPress={device.reminders.openAlarmSettings}
        />
      )}
      <ListRow
        icon="widgets-outline"
        label={t("widgets.title")}
        onPress={() => navigation.navigate("WidgetHelp")}
      />
    </RowGroup>
  );
}
