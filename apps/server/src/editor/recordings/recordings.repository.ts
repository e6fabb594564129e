import { Injectable } from "@nestjs/common";
import type { ConversionFailure } from "@savana/core";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";

export interface StoredRecording {
  id: string;
  itemId: string;
}

const COLUMNS = `id, item_id AS "itemId"`;

@Injectable()
export class RecordingsRepository {
  constructor(private readonly database: Database) {}

  /** Holds off a repeat of the same request, whether or not the recording exists yet. */
  async lock(sql: Sql, id: string): Promise<StoredRecording | undefined> {
    await sql.run("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [id]);
    return sql.firstRow(`SELECT ${COLUMNS} FROM recordings WHERE id = $1`, [id]);
  }

  async addAsCurrent(sql: Sql, { id, itemId }: StoredRecording, fileName: string): Promise<void> {
    await sql.run(
      `UPDATE recordings SET state = 'replaced', failure = NULL
       WHERE item_id = $1 AND state <> 'replaced'`,
      [itemId],
    );
    await sql.run("INSERT INTO recordings (id, item_id, file_name) VALUES ($1, $2, $3)", [
      id,
      itemId,
      fileName,
    ]);
  }

  async isConverting(id: string): Promise<boolean> {
    const recording = await this.database.firstRow(
      "SELECT 1 FROM recordings WHERE id = $1 AND state = 'converting'",
      [id],
    );
    return recording !== undefined;
  }

  allConverting(): Promise<StoredRecording[]> {
    return this.database.rows(`SELECT ${COLUMNS} FROM recordings WHERE state = 'converting'`);
  }

  async allIds(): Promise<Set<string>> {
    const recordings = await this.database.rows<{ id: string }>("SELECT id FROM recordings");
    return new Set(recordings.map(({ id }) => id));
  }

  /** False if a newer upload has replaced it, or another instance finished it first. */
  async markReady(sql: Sql, id: string): Promise<boolean> {
    const marked = await sql.run(
      "UPDATE recordings SET state = 'ready' WHERE id = $1 AND state = 'converting'",
      [id],
    );
    return marked > 0;
  }

  async markFailed(id: string, failure: ConversionFailure): Promise<void> {
    await this.database.run(
      "UPDATE recordings SET state = 'failed', failure = $2 WHERE id = $1 AND state = 'converting'",
      [id, failure],
    );
  }

  /** A missing ffmpeg fails a whole batch of uploads, so one retry takes them all up. */
  reopenFailed(sql: Sql, itemId: string): Promise<StoredRecording[]> {
    return sql.rows(
      `UPDATE recordings SET state = 'converting', failure = NULL
       WHERE state = 'failed' AND (item_id = $1 OR failure = 'ffmpeg_missing') RETURNING ${COLUMNS}`,
      [itemId],
    );
  }

  async mediaKeysWithoutSmallCopy(): Promise<string[]> {
    const items = await this.database.rows<{ mediaKey: string }>(
      `SELECT media_key AS "mediaKey" FROM content_items
       WHERE media_key LIKE '%.mp3' AND small_media_key IS NULL`,
    );
    return items.map(({ mediaKey }) => mediaKey);
  }

  async needsSmallCopy(mediaKey: string): Promise<boolean> {
    const item = await this.database.firstRow(
      "SELECT 1 FROM content_items WHERE media_key = $1 AND small_media_key IS NULL",
      [mediaKey],
    );
    return item !== undefined;
  }

  /** False if no item has that audio any more. */
  async setSmallCopy(mediaKey: string, smallKey: string): Promise<boolean> {
    const changed = await this.database.run(
      "UPDATE content_items SET small_media_key = $2 WHERE media_key = $1",
      [mediaKey, smallKey],
    );
    return changed > 0;
  }

  async forgetSmallCopiesExcept(storedKeys: string[]): Promise<void> {
    await this.database.run(
      `UPDATE content_items SET small_media_key = NULL
       WHERE small_media_key IS NOT NULL AND small_media_key NOT IN (SELECT unnest($1::text[]))`,
      [storedKeys],
    );
  }
}
