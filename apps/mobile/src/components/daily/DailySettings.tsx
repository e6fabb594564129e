import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { asDate } from "../../services/daily/reminder";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { ToggleRow } from "../common/ToggleRow";
import { ReminderHint } from "./ReminderHint";
import { ReminderTimeRow } from "./ReminderTimeRow";

export function DailySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { daily, settings } = useServices();
  const time = useStoredValue(settings.reminderTime);

  return (
    <RowGroup title={t("daily.title")}>
      <ToggleRow
        icon="bell-outline"
        label={t("reminder.name")}
        hint={t("reminder.hint")}
        isOn={time !== null}
        onChange={(isOn) => (isOn ? void daily.reminder.switchOn() : daily.reminder.switchOff())}
      />
      <ReminderHint />
      {time !== null && <ReminderTimeRow time={asDate(time)} />}
      <ListRow
        icon="widgets-outline"
        label={t("widgets.title")}
        onPress={() => navigation.navigate("WidgetHelp")}
      />
    </RowGroup>
  );
}
