import { localDay, type Streak, streakOn } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useNow } from "../useNow";
import { useServices } from "../useServices";

interface WordedStreak extends Pick<Streak, "current" | "best"> {
  /** Such as "12-day streak". */
  title: string;
  /** What today still needs, or that it is counted. */
  today: string;
}

export function useStreak(): WordedStreak {
  const { t } = useTranslation();
  const day = useNow(localDay);
  const { current, best, secondsNeededToday } = useStore(
    useServices().practice.progress,
    useShallow(({ days, runs }) => streakOn(days, day, runs)),
  );
  return {
    current,
    best,
    title: current > 0 ? t("progress.streak", { count: current }) : t("progress.noStreak"),
    today:
      secondsNeededToday > 0
        ? t("progress.todayNeeds", { count: Math.ceil(secondsNeededToday / 60) })
        : t("progress.todayCounts"),
  };
}
