import { z } from "zod";
import { instantSchema } from "../api/values";
import { findRuns, longestRun, type Run } from "./streak";
import { type DailyTotals, practiceSeconds, type PracticeTime, totalPractice } from "./totals";

export type MilestoneType = "streak" | "minutes" | "talks";

export interface Milestone {
  /** Such as "streak_3". */
  code: string;
  type: MilestoneType;
  threshold: number;
}

function milestonesAt(type: MilestoneType, thresholds: number[]): Milestone[] {
  return thresholds.map((threshold) => ({ code: `${type}_${threshold}`, type, threshold }));
}

export const MILESTONES: readonly Milestone[] = [
  ...milestonesAt("streak", [3, 7, 30, 100, 365]),
  ...milestonesAt("minutes", [60, 600, 3000]),
  ...milestonesAt("talks", [10, 50]),
];

/** `code` is any text, so that a phone can still sync with a server that knows more milestones. */
export const earnedMilestoneSchema = z.object({ code: z.string(), earnedAt: instantSchema });
export type EarnedMilestone = z.infer<typeof earnedMilestoneSchema>;

/** The figure that each type's thresholds are held against. */
export type MilestoneProgress = Record<MilestoneType, number>;

export function wholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** An owner's practice in figures. */
export interface Progress {
  days: DailyTotals;
  total: PracticeTime;
  runs: Run[];
  talksCompleted: number;
}

export function progressFrom(days: DailyTotals, talksCompleted: number): Progress {
  return { days, total: totalPractice(days), runs: findRuns(days), talksCompleted };
}

export function milestoneProgress(progress: Progress): MilestoneProgress {
  return {
    streak: longestRun(progress.runs),
    minutes: wholeMinutes(practiceSeconds(progress.total)),
    talks: progress.talksCompleted,
  };
}

export function lockedMilestones(earnedCodes: readonly string[]): Milestone[] {
  return MILESTONES.filter(({ code }) => !earnedCodes.includes(code));
}

/** The milestones that have been reached and not yet awarded. */
export function milestonesDue(
  progress: MilestoneProgress,
  earnedCodes: readonly string[],
): Milestone[] {
  return lockedMilestones(earnedCodes).filter(({ type, threshold }) => progress[type] >= threshold);
}
