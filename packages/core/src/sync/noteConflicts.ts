import { mergeNotes } from "./merge";
import { MOST_SEEN_TEXTS, type Note } from "./records";

/** Eight hex digits: the 32-bit FNV-1a hash of the note's id and text. Stored, so never changed. */
export function textHash({ id, text }: Note): string {
  let hash = 0x811c9dc5;
  for (const character of id + text) {
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(8, "0");
}

/** The `seenTexts` of an edit or a deletion that starts from this version. */
export function textsSeenIn(note: Note): string[] {
  return [...(note.seenTexts ?? []), textHash(note)].slice(-MOST_SEEN_TEXTS);
}

/** A second note for the words that lose a merge, unless the winner's writer had seen them. */
export function copyOfLosingText(held: Note, incoming: Note): Note | undefined {
  if (held.text === incoming.text) return undefined;
  const incomingWins = mergeNotes(held, incoming).text === incoming.text;
  const [winner, loser] = incomingWins ? [incoming, held] : [held, incoming];
  // Only a first version, or one that release 1 stored, has no `seenTexts`.
  const wasSeen = winner.seenTexts?.includes(textHash(loser)) ?? true;
  if (wasSeen || loser.deletedAt) return undefined;

  // The id follows from the words, so a repeated push makes no further copy.
  const id = loser.id.slice(0, -8) + textHash(loser);
  return { ...loser, id, seenTexts: [], isConflictCopy: true };
}
