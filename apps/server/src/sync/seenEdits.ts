import { Injectable } from "@nestjs/common";
import { type Note, textHash, textsSeenIn } from "@savana/core";
import type { Caller } from "../access/access";
import { Database } from "../database/database";
import { SyncRepository } from "./sync.repository";

function isEdit(note: Note): boolean {
  return Boolean(note.seenTexts?.length);
}

/**
 * Release 1 of the app sends no `seenTexts`, so they are worked out for it. A phone has seen a
 * note's first text, and the edits that it had pulled or made before it made this one.
 */
@Injectable()
export class SeenEdits {
  constructor(
    private readonly database: Database,
    private readonly repository: SyncRepository,
  ) {}

  recordPull(caller: Caller, notes: Note[]): Promise<void> {
    return this.record(caller, notes, () => new Date().toISOString());
  }

  async withSeenTexts(caller: Caller, pushed: Note[]): Promise<Note[]> {
    const ids = pushed.filter((note) => !note.seenTexts).map(({ id }) => id);
    if (ids.length === 0) return pushed;
    const stored = await this.repository.find(this.database, caller.id, "notes", ids);
    const storedById = new Map(stored.map((note) => [note.id, note]));
    const seenAtByHash = await this.seenAtByHash(caller, stored);

    const notes = pushed.map((note) => {
      const held = storedById.get(note.id);
      if (note.seenTexts || !held) return note;
      const seenAt = isEdit(held) ? seenAtByHash.get(textHash(held)) : held.createdAt;
      const replacesSeenText = note.text !== held.text && seenAt && seenAt <= note.updatedAt;
      return { ...note, seenTexts: replacesSeenText ? textsSeenIn(held) : held.seenTexts };
    });
    await this.record(caller, notes, (note) => note.updatedAt);
    return notes;
  }

  private async seenAtByHash({ signInId }: Caller, notes: Note[]): Promise<Map<string, string>> {
    const rows = await this.database.rows<{ hash: string; seenAt: string }>(
      `SELECT text_hash AS hash, seen_at AS "seenAt" FROM seen_edits
       WHERE sign_in_id = $1 AND text_hash = ANY ($2)`,
      [signInId, notes.map(textHash)],
    );
    return new Map(rows.map(({ hash, seenAt }) => [hash, seenAt]));
  }

  /** The sign-in is locked and joined, because a sign-out may have removed it meanwhile. */
  private async record(
    { signInId }: Caller,
    notes: Note[],
    seenAt: (note: Note) => string,
  ): Promise<void> {
    const edits = notes.filter(isEdit);
    if (edits.length === 0) return;
    await this.database.run(
      `INSERT INTO seen_edits
       SELECT id, edit.* FROM refresh_tokens, unnest($2::text[], $3::timestamptz[]) AS edit
       WHERE id = $1 FOR KEY SHARE OF refresh_tokens
       ON CONFLICT DO NOTHING`,
      [signInId, edits.map(textHash), edits.map(seenAt)],
    );
  }
}
