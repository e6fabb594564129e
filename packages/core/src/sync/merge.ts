// How two versions of one record become one. No result depends on the order of arrival.
import type {
  ListeningLog,
  MeditationSession,
  Note,
  PlaybackState,
  ReadingPosition,
} from "./records";

/** The version with the higher rank. Ranks compare by their first value that differs. */
function higher<Version>(
  held: Version,
  incoming: Version,
  rank: (version: Version) => (string | number | boolean)[],
): Version {
  const heldRank = rank(held);
  for (const [index, value] of rank(incoming).entries()) {
    const heldValue = heldRank[index] ?? value;
    if (value !== heldValue) return value > heldValue ? incoming : held;
  }
  return held;
}

export function mergeNotes(held: Note, incoming: Note): Note {
  const { positionSec, text, updatedAt, deletedAt } = higher(held, incoming, (note) => [
    note.updatedAt,
    note.deletedAt !== null,
    note.positionSec,
    note.text,
  ]);
  return { ...held, positionSec, text, updatedAt, deletedAt };
}

export function mergeLogs(held: ListeningLog, incoming: ListeningLog): ListeningLog {
  return { ...held, seconds: Math.max(held.seconds, incoming.seconds) };
}

export function mergeSessions(
  held: MeditationSession,
  incoming: MeditationSession,
): MeditationSession {
  const { actualSec, endedAt } = higher(held, incoming, (session) => [session.actualSec]);
  return { ...held, actualSec, endedAt };
}

export function mergePlaybackStates(held: PlaybackState, incoming: PlaybackState): PlaybackState {
  return {
    ...higher(held, incoming, (state) => [state.updatedAt, state.positionSec]),
    completed: held.completed || incoming.completed,
    kind: held.kind ?? incoming.kind,
  };
}

export function mergeReadingPositions(
  held: ReadingPosition,
  incoming: ReadingPosition,
): ReadingPosition {
  return higher(held, incoming, (position) => [position.updatedAt, position.locator]);
}
