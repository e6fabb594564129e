import {
  addTime,
  countTalksCompleted,
  type DailyTotals,
  dailyTotals,
  findRuns,
  isDayCounted,
  practiceOn,
  type PracticeTime,
  type Run,
  totalPractice,
} from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { Owner } from "../../stores/owner";
import type { Records } from "../../stores/records";
import { Signal } from "../../stores/signal";
import type { SyncedRecords } from "../../stores/syncedRecords";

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

/**
 * The owner's practice in figures. The records are counted once, when they are opened. After that
 * each change adds only its difference, because a log is saved every ten seconds of a talk.
 */
export class Progress {
  private days = new Map<string, PracticeTime>();
  /** False between two owners, when the figures and the records may be different people's. */
  private isOpen = false;
  readonly store = createStore<Figures>(() => this.figuresWith(0));
  readonly counted = new Signal<{ wasPractisedHere: boolean }>();

  constructor({ listeningLogs, meditationSessions, playbackStates }: Records, owner: Owner) {
    owner.leaving.subscribe(() => (this.isOpen = false));
    owner.opened.subscribe(() => {
      this.isOpen = true;
      this.days = new Map(dailyTotals(listeningLogs.all(), meditationSessions.all()));
      this.store.setState(this.figuresWith(countTalksCompleted(playbackStates.all())));
      this.counted.send({ wasPractisedHere: false });
    });

    this.follow(listeningLogs, (before, after) =>
      this.replaceTime(dailyTotals(before, []), dailyTotals(after, [])),
    );
    this.follow(meditationSessions, (before, after) =>
      this.replaceTime(dailyTotals([], before), dailyTotals([], after)),
    );
    this.follow(playbackStates, (before, after) => {
      const more = countTalksCompleted(after) - countTalksCompleted(before);
      if (more !== 0) this.store.setState((now) => ({ talksCompleted: now.talksCompleted + more }));
    });
  }

  private figuresWith(talksCompleted: number): Figures {
    const { days } = this;
    return { days, total: totalPractice(days), ...survey(days), talksCompleted };
  }

  private follow<Value>(
    records: SyncedRecords<Value>,
    recount: (before: Value[], after: Value[]) => void,
  ): void {
    records.entries.changed.subscribe((changes) => {
      if (!this.isOpen) return;
      recount(
        changes.flatMap(({ before }) => (before ? [before.record] : [])),
        changes.flatMap(({ after }) => (after ? [after.record] : [])),
      );
      // What another phone did arrives by a pull, and so is not queued.
      this.counted.send({ wasPractisedHere: changes.every(({ after }) => after?.queued) });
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
      needsSurvey ||= !held || isDayCounted(held) !== isDayCounted(time);
      this.days.set(day, time);
      total = addTime(total, difference);
    }
    this.store.setState({ total, ...(needsSurvey && survey(this.days)) });
  }
}
