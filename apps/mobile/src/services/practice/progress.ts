import { countTalksCompleted, dailyTotals, type Progress, progressFrom } from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { Records } from "../../stores/records";
import type { ReadableStore } from "../../stores/slice";

/** The owner's practice in figures, worked out again whenever the records change. */
export function createProgressStore(records: Records): ReadableStore<Progress> {
  const { listeningLogs, meditationSessions, playbackStates } = records;
  const countTalks = (): number => countTalksCompleted(playbackStates.all());
  const countAll = (): Progress =>
    progressFrom(dailyTotals(listeningLogs.all(), meditationSessions.all()), countTalks());

  const store = createStore<Progress>(countAll);
  listeningLogs.store.subscribe(() => store.setState(countAll()));
  meditationSessions.store.subscribe(() => store.setState(countAll()));
  playbackStates.store.subscribe(() => store.setState({ talksCompleted: countTalks() }));
  return store;
}
