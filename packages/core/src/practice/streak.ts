import { DAY_MS } from "../time";
import { type DailyTotals, practiceOn, practiceSeconds, type PracticeTime } from "./totals";

/** A day counts towards a streak from this much listening and meditation together. */
export const DAILY_GOAL_SEC = 300;

export interface Streak {
  current: number;
  best: number;
  secondsNeededToday: number;
}

/** Counted days in a row, from one day number to another. */
export interface Run {
  first: number;
  last: number;
}

// A bare date parses as midnight in UTC, where no clock change makes a day longer or shorter.
function dayNumber(day: string): number {
  return Date.parse(day) / DAY_MS;
}

export function isDayCounted(time: PracticeTime): boolean {
  return practiceSeconds(time) >= DAILY_GOAL_SEC;
}

export function findRuns(totals: DailyTotals): Run[] {
  const countedDays = Array.from(totals)
    .filter(([, time]) => isDayCounted(time))
    .map(([day]) => dayNumber(day))
    .sort((first, second) => first - second);

  const runs: Run[] = [];
  for (const day of countedDays) {
    const run = runs.at(-1);
    if (run?.last === day - 1) run.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

export function longestRun(runs: Run[]): number {
  return runs.reduce((best, { first, last }) => Math.max(best, last - first + 1), 0);
}

/** Finding the runs reads every day, so a caller that asks often keeps them and passes them in. */
export function streakOn(totals: DailyTotals, today: string, runs = findRuns(totals)): Streak {
  const yesterday = dayNumber(today) - 1;
  // After flying west, a day that is tomorrow here may have been counted already.
  const tomorrow = dayNumber(today) + 1;
  return {
    current: longestRun(runs.filter(({ first, last }) => last >= yesterday && first <= tomorrow)),
    best: longestRun(runs),
    secondsNeededToday: Math.max(0, DAILY_GOAL_SEC - practiceSeconds(practiceOn(totals, today))),
  };
}
