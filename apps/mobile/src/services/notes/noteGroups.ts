import type { Note } from "@savana/core";

/** One talk's notes. */
export interface NoteGroup {
  /** The note written last, whose copy of the talk's title is the freshest. */
  newest: Note;
  notes: Note[];
}

export function inTalkOrder(first: Note, second: Note): number {
  return (
    first.positionSec - second.positionSec ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** The talk with the newest note comes first. Editing a note moves nothing. */
export function groupByTalk(notes: readonly Note[]): NoteGroup[] {
  const groups = new Map<string, NoteGroup>();
  for (const note of notes) {
    const group = groups.get(note.itemId) ?? { newest: note, notes: [] };
    if (note.createdAt > group.newest.createdAt) group.newest = note;
    group.notes.push(note);
    groups.set(note.itemId, group);
  }
  for (const group of groups.values()) group.notes.sort(inTalkOrder);
  return Array.from(groups.values()).sort(
    (first, second) => Date.parse(second.newest.createdAt) - Date.parse(first.newest.createdAt),
  );
}

/** Where a talk's notes fall, in whole percents of its length. Notes close together share a mark. */
export function markPercents(notes: readonly Note[], durationSec: number | null): number[] {
  if (!durationSec) return [];
  const percents = notes.map((note) =>
    Math.round(Math.min(note.positionSec / durationSec, 1) * 100),
  );
  return Array.from(new Set(percents));
}
