import { type Note, searchKey, searchTerms } from "@savana/core";

const NOTES_AT_A_TIME = 10;

/** Finds notes by their text or their talk's title, however the Sinhala is spelt. */
export class NoteSearch {
  // Making a key is the costly part. An edit replaces the note's object, and so drops its key.
  private readonly keys = new WeakMap<Note, string>();

  /** Makes the missing keys a few at a time, so that the screen stays alive. Returns a way to stop. */
  prepare(notes: readonly Note[], onReady: () => void): () => void {
    const waiting = notes.filter((note) => !this.keys.has(note));
    const step = (): void => {
      for (const note of waiting.splice(0, NOTES_AT_A_TIME)) this.keyOf(note);
      if (waiting.length === 0) onReady();
      else timer = setTimeout(step, 0);
    };
    let timer = setTimeout(step, 0);
    return () => clearTimeout(timer);
  }

  find(notes: readonly Note[], query: string): Note[] {
    const terms = searchTerms(query);
    if (terms.length === 0) return [];
    return notes.filter((note) => terms.every((term) => this.keyOf(note).includes(term)));
  }

  private keyOf(note: Note): string {
    let key = this.keys.get(note);
    if (key === undefined) {
      key = searchKey([note.itemTitleSi ?? null, note.itemTitleEn ?? null, note.text]);
      this.keys.set(note, key);
    }
    return key;
  }
}
