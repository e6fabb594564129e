import { matchesSearch, type Note, parseSearch, searchKey } from "@savana/core";

const NOTES_AT_A_TIME = 10;

interface NoteKeys {
  exact: string;
  loose: string;
}

/** Drops case, joiners and emoji presentation marks. Numbers are fenced, so 10 is not found in 110. */
function exactKey(text: string): string {
  return text
    .replace(/[\u200B-\u200D]|\uFE0F/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/\d+/g, "\0$&\0");
}

/** Finds notes by their text or their talk's title. */
export class NoteSearch {
  // Making keys is the costly part. An edit replaces the note's object, and so drops its keys.
  private readonly keys = new WeakMap<Note, NoteKeys>();

  /** Makes the missing keys a few at a time, so that the screen responds. Returns a way to stop. */
  prepare(notes: readonly Note[], onReady: () => void): () => void {
    const waiting = notes.filter((note) => !this.keys.has(note));
    const step = (): void => {
      for (const note of waiting.splice(0, NOTES_AT_A_TIME)) this.keysOf(note);
      if (waiting.length === 0) onReady();
      else timer = setTimeout(step, 0);
    };
    let timer = setTimeout(step, 0);
    return () => clearTimeout(timer);
  }

  /** The notes that hold every word as typed or, if there are none, in another spelling. */
  find(notes: readonly Note[], query: string): Note[] {
    const words = exactKey(query).match(/\S+/g);
    if (!words) return [];
    const exactMatches = notes.filter((note) => this.holdsAll(note, words));
    if (exactMatches.length > 0) return exactMatches;

    // Only Sinhala and Latin words have other spellings.
    const otherWords = words.filter((word) => searchKey([word]) === "");
    const search = parseSearch(query);
    return notes.filter(
      (note) => matchesSearch(this.keysOf(note).loose, search) && this.holdsAll(note, otherWords),
    );
  }

  private holdsAll(note: Note, words: string[]): boolean {
    return words.every((word) => this.keysOf(note).exact.includes(word));
  }

  private keysOf(note: Note): NoteKeys {
    let keys = this.keys.get(note);
    if (!keys) {
      const fields = [note.itemTitleSi ?? null, note.itemTitleEn ?? null, note.text];
      keys = { exact: exactKey(fields.join(" ")), loose: searchKey(fields) };
      this.keys.set(note, keys);
    }
    return keys;
  }
}
