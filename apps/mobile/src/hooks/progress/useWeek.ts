import { localDay, practiceOn, type PracticeTime, totalPractice } from "@savana/core";
import dayjs from "dayjs";
import { useStore } from "zustand";
import { useNow } from "../useNow";
import { useServices } from "../useServices";

export interface Week {
  days: { day: string; time: PracticeTime }[];
  firstDay: string;
  lastDay: string;
  total: PracticeTime;
  hasEarlier: boolean;
}

/** The seven days that end today, or that ended a number of weeks ago. */
export function useWeek(weeksAgo: number): Week {
  const today = dayjs(useNow(localDay));
  const totals = useStore(useServices().practice.progress, (progress) => progress.days);
  const dayAt = (index: number): string =>
    localDay(today.subtract(weeksAgo * 7 + 6 - index, "day").valueOf());
  const days = Array.from({ length: 7 }, (_day, index) => ({
    day: dayAt(index),
    time: practiceOn(totals, dayAt(index)),
  }));
  const firstDay = dayAt(0);
  return {
    days,
    firstDay,
    lastDay: dayAt(6),
    total: totalPractice(new Map(days.map(({ day, time }) => [day, time]))),
    hasEarlier: Array.from(totals.keys()).some((day) => day < firstDay),
  };
}
