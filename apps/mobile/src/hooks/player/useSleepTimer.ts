import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { SleepChoice } from "../../services/playback/sleepTimer";
import { useNow } from "../useNow";
import { useServices } from "../useServices";

interface SleepTimerView {
  choice: SleepChoice | "off";
  minutesLeft?: number;
  summary: string;
}

export function useSleepTimer(): SleepTimerView {
  const { t } = useTranslation();
  const setting = useStore(useServices().playback.sleepTimer.store);
  const minutesLeft = useNow((nowMs) =>
    setting ? Math.ceil((setting.endsAtMs - nowMs) / 60_000) : 0,
  );

  // The time can run out during a pause, when no tick comes to clear the setting.
  const choice = setting && minutesLeft > 0 ? setting.choice : "off";
  if (typeof choice !== "number") return { choice, summary: t(`sleep.${choice}`) };
  return { choice, minutesLeft, summary: t("common.minutesLeft", { count: minutesLeft }) };
}
