import {
  type ContentSummary,
  normaliseText,
  type Note,
  NOTE_LIMITS,
  type SadhuMark,
  textSchema,
  textsSeenIn,
} from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";
import { NoteSearch } from "./noteSearch";
import type { SadhuMarks } from "./sadhuMarks";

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
  /** As of when the editor opened, so that an edit which arrives meanwhile counts as unseen. */
  seenTexts: z.array(z.string()).nullish(),
  /** Saving the note removes the Sadhu mark at its moment. */
  replacesSadhu: z.boolean().optional(),
});
type NoteDraft = z.infer<typeof draftSchema>;

/** Which note is being written, and for which moment of which talk. */
export type NoteAnchor = Omit<NoteDraft, "text">;

export class Notes {
  /** What was typed but not saved, by the note's id. It stays on this phone. */
  readonly drafts: StoredCollection<NoteDraft>;
  readonly search = new NoteSearch();

  constructor(
    private readonly notes: SyncedRecords<"notes">,
    readonly sadhuMarks: SadhuMarks,
    ownerStorage: StorageArea,
    private readonly clock: Clock,
    private readonly newId: () => string,
  ) {
    this.drafts = ownerStorage.collection("noteDrafts", draftSchema);
  }

  /** Stores nothing until there is some text. */
  begin(talk: ContentSummary, positionSec: number): NoteAnchor {
    return {
      id: this.newId(),
      itemId: talk.id,
      itemTitleSi: talk.titleSi,
      itemTitleEn: talk.titleEn,
      positionSec: Math.floor(positionSec),
    };
  }

  beginInPlaceOf({ itemId, itemTitleSi, itemTitleEn, positionSec }: SadhuMark): NoteAnchor {
    return { id: this.newId(), itemId, itemTitleSi, itemTitleEn, positionSec, replacesSadhu: true };
  }

  edit(note: Note): NoteAnchor {
    return this.drafts.get(note.id) ?? draftSchema.parse({ ...note, seenTexts: textsSeenIn(note) });
  }

  keepDraft(draft: NoteDraft): void {
    const savedText = this.notes.get(draft.id)?.text ?? "";
    if (normaliseText(draft.text) === savedText) this.drafts.remove([draft.id]);
    else this.drafts.put(draft.id, draft);
  }

  /** This also brings back a note that another phone deleted while it was being edited here. */
  save({ replacesSadhu, ...draft }: NoteDraft): void {
    const previous = this.notes.get(draft.id);
    const now = this.clock.stamp(previous?.updatedAt);
    this.notes.save({
      ...draft,
      text: normaliseText(draft.text),
      seenTexts: draft.seenTexts ?? [],
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
      deletedAt: null,
    });
    if (replacesSadhu) this.sadhuMarks.remove(draft);
    this.drafts.remove([draft.id]);
  }

  remove(note: Note): void {
    const now = this.clock.stamp(this.notes.get(note.id)?.updatedAt);
    const seenTexts = textsSeenIn(note);
    this.notes.save({ ...note, text: "", seenTexts, updatedAt: now, deletedAt: now });
    this.drafts.remove([note.id]);
  }
}
