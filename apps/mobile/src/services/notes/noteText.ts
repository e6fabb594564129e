import { formatClock, inLanguage, type Language, type Note } from "@savana/core";
import type { NoteGroup } from "./noteGroups";

export function talkTitleOf(
  note: Pick<Note, "itemTitleSi" | "itemTitleEn">,
  language: Language,
): string {
  const { itemTitleSi = null, itemTitleEn = null } = note;
  return inLanguage({ itemTitleSi, itemTitleEn }, "itemTitle", language);
}

/** What is shared with another app: the talk's title, then each note under its time. */
export function notesAsText(
  { newest, notes }: Omit<NoteGroup, "moments">,
  language: Language,
): string {
  const paragraphs = notes.map((note) => `${formatClock(note.positionSec)}\n${note.text}`);
  return [talkTitleOf(newest, language), ...paragraphs].join("\n\n");
}
