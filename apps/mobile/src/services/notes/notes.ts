import { type ContentSummary, normaliseText, NOTE_LIMITS, textSchema } from "@savana/core";
import { z } from "zod";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Foundation } from "../foundation";
import { NoteSearch } from "./noteSearch";

export const noteFormSchema = z.object({ text: textSchema(NOTE_LIMITS) });
export type NoteForm = z.infer<typeof noteFormSchema>;

/** A draft's text is kept as it was typed, even when it is too long to be saved. */
const draftSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemTitleSi: z.string().nullish(),
  itemTitleEn: z.string().nullish(),
  positionSec: z.int(),
  text: z.string(),
});
type NoteDraft = z.infer<typeof draftSchema>;

/** Which note is being written, and for which moment of which talk. */
export type NoteAnchor = Omit<NoteDraft, "text">;

export interface Notes {
  /** What was typed but not saved, by the note's id. It stays on this phone. */
  drafts: StoredCollection<NoteDraft>;
  search: NoteSearch;
  /** Stores nothing until there is some text. */
  begin(talk: ContentSummary, positionSec: number): NoteAnchor;
  keepDraft(draft: NoteDraft): void;
  save(draft: NoteDraft): void;
  remove(noteId: string): void;
}

export function createNotes({ clock, device, ownerStorage, records }: Foundation): Notes {
  const drafts = ownerStorage.collection("noteDrafts", draftSchema);

  return {
    drafts,
    search: new NoteSearch(),

    begin: (talk, positionSec) => ({
      id: device.newId(),
      itemId: talk.id,
      itemTitleSi: talk.titleSi,
      itemTitleEn: talk.titleEn,
      positionSec: Math.floor(positionSec),
    }),

    keepDraft(draft) {
      const savedText = records.notes.get(draft.id)?.text ?? "";
      if (normaliseText(draft.text) === savedText) drafts.remove([draft.id]);
      else drafts.put(draft.id, draft);
    },

    // This also brings back a note that another phone deleted while it was being edited here.
    save(draft) {
      const previous = records.notes.get(draft.id);
      const now = clock.stamp(previous?.updatedAt);
      records.notes.save({
        ...draft,
        text: normaliseText(draft.text),
        createdAt: previous?.createdAt ?? now,
        updatedAt: now,
        deletedAt: null,
      });
      drafts.remove([draft.id]);
    },

    remove(noteId) {
      const note = records.notes.get(noteId);
      if (!note) return;
      const now = clock.stamp(note.updatedAt);
      records.notes.save({ ...note, text: "", updatedAt: now, deletedAt: now });
      drafts.remove([noteId]);
    },
  };
}
