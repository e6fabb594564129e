import type { Note, SadhuMark } from "@savana/core";

/** A row of My notes: a note, or a Sadhu mark with the two fields that list it like one. */
export type Moment = Note | (SadhuMark & Pick<Note, "id" | "createdAt">);

export function isNote(moment: Moment): moment is Note {
  return "text" in moment;
}

/** One talk's notes and marks. */
export interface NoteGroup {
  /** The one made last, whose copy of the talk's title is the freshest. */
  newest: Moment;
  moments: Moment[];
  /** The moments that are notes. */
  notes: Note[];
}

export function inTalkOrder(first: Moment, second: Moment): number {
  return (
    first.positionSec - second.positionSec ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** The talk with the newest note or mark comes first. Editing a note moves nothing. */
export function groupByTalk(moments: readonly Moment[]): NoteGroup[] {
  const groups = new Map<string, NoteGroup>();
  for (const moment of [...moments].sort(inTalkOrder)) {
    const group = groups.get(moment.itemId) ?? { newest: moment, moments: [], notes: [] };
    if (moment.createdAt > group.newest.createdAt) group.newest = moment;
    group.moments.push(moment);
    if (isNote(moment)) group.notes.push(moment);
    groups.set(moment.itemId, group);
  }
  return Array.from(groups.values()).sort(
    (first, second) => Date.parse(second.newest.createdAt) - Date.parse(first.newest.createdAt),
  );
}

/** Where a talk's notes fall, in whole percents of its length. Notes close together share a mark. */
export function markPercents(notes: readonly Moment[], durationSec: number | null): number[] {
  if (!durationSec) return [];
  const percents = notes.map((note) =>
    Math.round(Math.min(note.positionSec / durationSec, 1) * 100),
  );
  return Array.from(new Set(percents));
}
