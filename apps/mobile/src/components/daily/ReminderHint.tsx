import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

/** Says why the reminder will not ring on this phone, and offers the way to mend it. */
export function ReminderHint(): ReactNode {
  const { t } = useTranslation();
  const { device, reminder } = useServices();
  const problem = useStore(reminder.problem);
  if (!problem) return null;

  const remedies = {
    unasked: () => void reminder.askPermission(),
    denied: () => void device.reminders.openSystemSettings(),
    failed: () => reminder.update(),
  };
  return (
    <Notice
      icon="bell-off-outline"
      title={t("reminder.cannotRing")}
      message={t(`reminder.${problem}.reason`)}
      className="mx-4 my-1"
    >
      <Button
        size="small"
        label={t(`reminder.${problem}.remedy`)}
        onPress={remedies[problem]}
        className="flex-1"
      />
    </Notice>
  );
}
