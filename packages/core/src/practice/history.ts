import type { ListeningLog, MeditationSession } from "../sync/records";

/** One recording on one day, with the time of every phone and every listen added up. */
export interface HeardEntry {
  type: "heard";
  day: string;
  itemId: string;
  seconds: number;
}

export interface SittingEntry {
  type: "sitting";
  day: string;
  session: MeditationSession;
}

export type PracticeEntry = HeardEntry | SittingEntry;

/** What was heard and sat, the latest day first. */
export function practiceHistory(
  logs: readonly ListeningLog[],
  sessions: readonly MeditationSession[],
): PracticeEntry[] {
  const heard = new Map<string, HeardEntry>();
  const sittings: SittingEntry[] = [];

  function addHeard(day: string, itemId: string, seconds: number): void {
    const key = `${day} ${itemId}`;
    const earlierSec = heard.get(key)?.seconds ?? 0;
    heard.set(key, { type: "heard", day, itemId, seconds: earlierSec + seconds });
  }

  for (const log of logs) addHeard(log.day, log.itemId, log.seconds);
  for (const session of sessions.filter(({ deletedAt }) => !deletedAt)) {
    if (session.itemId) addHeard(session.day, session.itemId, session.actualSec);
    else sittings.push({ type: "sitting", day: session.day, session });
  }
  return [...heard.values(), ...sittings].sort(
    (first, second) => Date.parse(second.day) - Date.parse(first.day),
  );
}
