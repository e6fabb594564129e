import {
  addTime,
  countTalksCompleted,
  type DailyTotals,
  dailyTotals,
  findRuns,
  isDayCounted,
  practiceOn,
  practiceSeconds,
  type PracticeTime,
  type Run,
  totalPractice,
} from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { Records } from "../../stores/records";
import type { SyncedRecords, SyncEntry } from "../../stores/syncedRecords";

export interface Figures {
  /** It changes in place, so select from it and never the map itself. */
  days: DailyTotals;
  firstDay: string | undefined;
  total: PracticeTime;
  runs: Run[];
  talksCompleted: number;
}

/** The figures that take a look at every day to work out. */
function survey(days: DailyTotals): Pick<Figures, "firstDay" | "runs"> {
  return { firstDay: Array.from(days.keys()).sort()[0], runs: findRuns(days) };
}

/** Reports only the records that have changed, as they were and as they are. */
function onChange<Value>(
  records: SyncedRecords<Value>,
  listener: (before: Value[], after: Value[]) => void,
): void {
  const recordsIn = (entries: SyncEntry<Value>[]): Value[] => entries.map(({ record }) => record);
  records.entries.changed.subscribe(({ before, after }) =>
    listener(recordsIn(before), recordsIn(after)),
  );
}

/**
 * The owner's practice in figures. A log is saved every ten seconds of a talk, so each change adds
 * only its difference, and streaks are looked for again only when a day begins to count.
 */
export class Progress {
  private readonly days = new Map<string, PracticeTime>();
  readonly store = createStore<Figures>(() => ({
    days: this.days,
    total: totalPractice(this.days),
    talksCompleted: 0,
    ...survey(this.days),
  }));

  constructor({ listeningLogs, meditationSessions, playbackStates }: Records) {
    onChange(listeningLogs, (before, after) =>
      this.replaceTime(dailyTotals(before, []), dailyTotals(after, [])),
    );
    onChange(meditationSessions, (before, after) =>
      this.replaceTime(dailyTotals([], before), dailyTotals([], after)),
    );
    onChange(playbackStates, (before, after) => {
      const more = countTalksCompleted(after) - countTalksCompleted(before);
      if (more !== 0) this.store.setState((now) => ({ talksCompleted: now.talksCompleted + more }));
    });
  }

  private replaceTime(before: DailyTotals, after: DailyTotals): void {
    let { total } = this.store.getState();
    let needsSurvey = false;
    for (const day of new Set([...before.keys(), ...after.keys()])) {
      const [old, added] = [practiceOn(before, day), practiceOn(after, day)];
      const difference = {
        listeningSec: added.listeningSec - old.listeningSec,
        meditationSec: added.meditationSec - old.meditationSec,
      };
      const held = this.days.get(day);
      const time = addTime(practiceOn(this.days, day), difference);
      if (practiceSeconds(time) > 0) this.days.set(day, time);
      else this.days.delete(day);
      needsSurvey ||= !held || !this.days.has(day) || isDayCounted(held) !== isDayCounted(time);
      total = addTime(total, difference);
    }
    this.store.setState({ total, ...(needsSurvey && survey(this.days)) });
  }
}
