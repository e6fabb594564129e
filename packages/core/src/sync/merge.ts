// How two versions of one record become one. No result depends on the order of arrival.
import {
  completionStamp,
  type Favourite,
  type ListeningLog,
  type MeditationSession,
  type Note,
  type PlaybackState,
  type ReadingPosition,
  type ReturnPoint,
  type SadhuMark,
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
  const winner = higher(held, incoming, (note) => [
    note.updatedAt,
    note.deletedAt !== null,
    note.positionSec,
    note.text,
  ]);
  return { ...winner, itemId: held.itemId, createdAt: held.createdAt };
}

export function mergeLogs(held: ListeningLog, incoming: ListeningLog): ListeningLog {
  return { ...held, seconds: Math.max(held.seconds, incoming.seconds) };
}

export function mergeSessions(
  held: MeditationSession,
  incoming: MeditationSession,
): MeditationSession {
  const winner = higher(held, incoming, (session) => [session.deletedAt ?? "", session.actualSec]);
  return { ...winner, day: held.day };
}

/** The position and `completed` each follow their own stamp, so listening again clears nothing. */
export function mergePlaybackStates(held: PlaybackState, incoming: PlaybackState): PlaybackState {
  const position = higher(held, incoming, (state) => [state.updatedAt, state.positionSec]);
  const completion = higher(held, incoming, (state) => [
    completionStamp(state) ?? "",
    state.completed,
  ]);
  return {
    ...position,
    completed: completion.completed,
    completedChangedAt: completionStamp(completion),
    kind: held.kind ?? incoming.kind,
  };
}

export function mergeReturnPoints(held: ReturnPoint, incoming: ReturnPoint): ReturnPoint {
  return higher(held, incoming, (point) => [
    point.updatedAt,
    point.cleared,
    point.positionSec,
    point.reason,
  ]);
}

export function mergeReadingPositions(
  held: ReadingPosition,
  incoming: ReadingPosition,
): ReadingPosition {
  return higher(held, incoming, (position) => [position.updatedAt, position.locator]);
}

export function mergeFavourites(held: Favourite, incoming: Favourite): Favourite {
  return higher(held, incoming, (favourite) => [favourite.updatedAt, favourite.isFavourite]);
}

export function mergeSadhuMarks(held: SadhuMark, incoming: SadhuMark): SadhuMark {
  return higher(held, incoming, (mark) => [mark.updatedAt, mark.isMarked, mark.positionSec]);
}
