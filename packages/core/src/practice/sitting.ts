import { z } from "zod";

export const SITTING_MINUTES = { min: 1, max: 120 };
/** In minutes. Zero is off. */
export const BELL_INTERVALS = [0, 5, 10, 15] as const;
/** A sitting that ends sooner than this is not saved. */
export const SHORTEST_SITTING_SEC = 60;
/** The closing bell rings for this long after the planned time. */
export const CLOSING_BELL_SEC = 24;

export const sittingPlanSchema = z.object({
  minutes: z.int().min(SITTING_MINUTES.min).max(SITTING_MINUTES.max),
  intervalMinutes: z.literal(BELL_INTERVALS),
  hasStartBell: z.boolean(),
});
export type SittingPlan = z.infer<typeof sittingPlanSchema>;

/** A minute that begins with a bell, a silent minute, or the closing bell. */
export type SittingBlock = "bell" | "quiet" | "closing";

/** The blocks of audio that make up a sitting, in order. */
export function sittingBlocks(plan: SittingPlan): SittingBlock[] {
  const ringsAt = (minute: number): boolean =>
    minute === 0
      ? plan.hasStartBell
      : plan.intervalMinutes > 0 && minute % plan.intervalMinutes === 0;
  const minutes = Array.from({ length: plan.minutes }, (_block, minute) =>
    ringsAt(minute) ? "bell" : "quiet",
  );
  return [...minutes, "closing"];
}

/** Null when only the closing bell is still to come. */
export function secondsToIntervalBell(plan: SittingPlan, elapsedSec: number): number | null {
  const minute = sittingBlocks(plan).indexOf("bell", Math.floor(elapsedSec / 60) + 1);
  return minute === -1 ? null : minute * 60 - elapsedSec;
}
