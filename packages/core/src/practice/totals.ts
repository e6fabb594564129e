import type { ContentKind } from "../content/schemas";
import type { ListeningLog, MeditationSession, PlaybackState } from "../sync/records";

export interface PracticeTime {
  listeningSec: number;
  meditationSec: number;
}

/** Practice by local day, such as "2027-01-03". A day without any has no entry. */
export type DailyTotals = ReadonlyMap<string, PracticeTime>;

const NO_PRACTICE: PracticeTime = { listeningSec: 0, meditationSec: 0 };

export function addTime(time: PracticeTime, more: Partial<PracticeTime>): PracticeTime {
  return {
    listeningSec: time.listeningSec + (more.listeningSec ?? 0),
    meditationSec: time.meditationSec + (more.meditationSec ?? 0),
  };
}

export function practiceOn(totals: DailyTotals, day: string): PracticeTime {
  return totals.get(day) ?? NO_PRACTICE;
}

export function dailyTotals(
  logs: readonly Pick<ListeningLog, "day" | "seconds">[],
  sessions: readonly Pick<MeditationSession, "day" | "actualSec">[],
): DailyTotals {
  const totals = new Map<string, PracticeTime>();
  for (const { day, seconds } of logs) {
    totals.set(day, addTime(practiceOn(totals, day), { listeningSec: seconds }));
  }
  for (const { day, actualSec } of sessions) {
    totals.set(day, addTime(practiceOn(totals, day), { meditationSec: actualSec }));
  }
  return totals;
}

export function totalPractice(totals: DailyTotals): PracticeTime {
  return Array.from(totals.values()).reduce(addTime, NO_PRACTICE);
}

export function practiceSeconds({ listeningSec, meditationSec }: PracticeTime): number {
  return listeningSec + meditationSec;
}

/** A guided meditation that was heard to its end is not a completed talk. */
export const TALK_KINDS: readonly ContentKind[] = ["talk", "short_talk"];

export function countTalksCompleted(states: readonly PlaybackState[]): number {
  const talks = states.filter(
    ({ completed, kind }) => completed && kind && TALK_KINDS.includes(kind),
  );
  return new Set(talks.map((talk) => talk.itemId)).size;
}

/** Both languages write thousands alike: "1,284". */
export function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}
