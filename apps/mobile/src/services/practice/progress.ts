import {
  countTalksCompleted,
  type DailyTotals,
  dailyTotals,
  findRuns,
  type PracticeTime,
  type Run,
  totalPractice,
} from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { Records } from "../../stores/records";
import type { ReadableStore } from "../../stores/slice";

export interface Progress {
  days: DailyTotals;
  total: PracticeTime;
  runs: Run[];
  talksCompleted: number;
}

/** The owner's practice in figures, worked out again whenever the records change. */
export function createProgressStore(records: Records): ReadableStore<Progress> {
  const { listeningLogs, meditationSessions, playbackStates } = records;

  function countTime(): Omit<Progress, "talksCompleted"> {
    const days = dailyTotals(listeningLogs.all(), meditationSessions.all());
    return { days, total: totalPractice(days), runs: findRuns(days) };
  }

  function countTalks(): Pick<Progress, "talksCompleted"> {
    return { talksCompleted: countTalksCompleted(playbackStates.all()) };
  }

  const store = createStore<Progress>(() => ({ ...countTime(), ...countTalks() }));
  listeningLogs.store.subscribe(() => store.setState(countTime()));
  meditationSessions.store.subscribe(() => store.setState(countTime()));
  playbackStates.store.subscribe(() => store.setState(countTalks()));
  return store;
}
