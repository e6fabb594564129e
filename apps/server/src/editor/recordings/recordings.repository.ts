import { Injectable } from "@nestjs/common";
import type { ContentKind, ConversionFailure } from "@savana/core";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";

export interface StoredRecording {
  id: string;
  itemId: string;
}

interface UploadedRecording extends StoredRecording {
  fileName: string;
  titleTag: string | null;
}

const COLUMNS = `id, item_id AS "itemId"`;

@Injectable()
export class RecordingsRepository {
  constructor(private readonly database: Database) {}

  /** Makes a repeat of the same request wait, whether or not the recording exists yet. */
  async lock(sql: Sql, id: string): Promise<StoredRecording | undefined> {
    await sql.run("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [id]);
    return sql.firstRow(`SELECT ${COLUMNS} FROM recordings WHERE id = $1`, [id]);
  }

  async addAsCurrent(sql: Sql, recording: UploadedRecording): Promise<void> {
    const { id, itemId, fileName, titleTag } = recording;
    await sql.run(
      `UPDATE recordings SET state = 'replaced', failure = NULL
       WHERE item_id = $1 AND state <> 'replaced'`,
      [itemId],
    );
    await sql.run(
      "INSERT INTO recordings (id, item_id, file_name, title_tag) VALUES ($1, $2, $3, $4)",
      [id, itemId, fileName, titleTag],
    );
  }

  async isTagOnOtherFile(sql: Sql, titleTag: string | null, fileName: string): Promise<boolean> {
    const other = await sql.firstRow(
      "SELECT 1 FROM recordings WHERE title_tag = $1 AND file_name <> $2 LIMIT 1",
      [titleTag, fileName],
    );
    return other !== undefined;
  }

  /** Leaves out a draft whose title an editor has changed or translated. */
  otherDraftsTitledByTag(
    titleTag: string | null,
    fileName: string,
  ): Promise<{ itemId: string; fileName: string }[]> {
    return this.database.rows(
      `SELECT item_id AS "itemId", file_name AS "fileName"
       FROM recordings JOIN content_items item ON item.id = item_id
       WHERE title_tag = $1 AND file_name <> $2 AND state <> 'replaced'
         AND status = 'draft' AND concat(title_si, title_en) = title_tag`,
      [titleTag, fileName],
    );
  }

  /** False if the recording is no longer to be converted. */
  async renewHeartbeat(id: string): Promise<boolean> {
    const renewed = await this.database.run(
      "UPDATE recordings SET heartbeat_at = now() WHERE id = $1 AND state = 'converting'",
      [id],
    );
    return renewed > 0;
  }

  /** Marks the conversions whose heartbeat has stopped as waiting again, and returns them. */
  releaseStalled(sql: Sql, stalledSec: number): Promise<StoredRecording[]> {
    return sql.rows(
      `UPDATE recordings SET heartbeat_at = NULL
       WHERE state = 'converting' AND heartbeat_at < now() - make_interval(secs => $1)
       RETURNING ${COLUMNS}`,
      [stalledSec],
    );
  }

  allConverting(): Promise<StoredRecording[]> {
    return this.database.rows(`SELECT ${COLUMNS} FROM recordings WHERE state = 'converting'`);
  }

  async allIds(): Promise<Set<string>> {
    const recordings = await this.database.rows<{ id: string }>("SELECT id FROM recordings");
    return new Set(recordings.map(({ id }) => id));
  }

  /** False if a newer upload has replaced it, or another instance finished it first. */
  async markReady(sql: Sql, id: string, mediaKey: string): Promise<boolean> {
    const marked = await sql.run(
      "UPDATE recordings SET state = 'ready', media_key = $2 WHERE id = $1 AND state = 'converting'",
      [id, mediaKey],
    );
    return marked > 0;
  }

  async markFailed(id: string, failure: ConversionFailure): Promise<void> {
    await this.database.run(
      "UPDATE recordings SET state = 'failed', failure = $2 WHERE id = $1 AND state = 'converting'",
      [id, failure],
    );
  }

  /** A missing ffmpeg or a full disk fails a whole batch, so one retry reopens all of those. */
  reopenFailed(sql: Sql, itemId: string): Promise<StoredRecording[]> {
    return sql.rows(
      `UPDATE recordings SET state = 'converting', failure = NULL, heartbeat_at = NULL
       WHERE state = 'failed' AND (item_id = $1 OR failure IN ('ffmpeg_missing', 'disk_full'))
       RETURNING ${COLUMNS}`,
      [itemId],
    );
  }

  reopenReady(sql: Sql, itemId: string): Promise<StoredRecording[]> {
    return sql.rows(
      `UPDATE recordings SET state = 'converting', heartbeat_at = NULL
       WHERE state = 'ready' AND item_id = $1 RETURNING ${COLUMNS}`,
      [itemId],
    );
  }

  /** Sets a failed upload aside, and makes the one that gave `mediaKey` current again. */
  async revertFailed(sql: Sql, itemId: string, mediaKey: string): Promise<void> {
    const setAside = await sql.run(
      "UPDATE recordings SET state = 'replaced', failure = NULL WHERE item_id = $1 AND state = 'failed'",
      [itemId],
    );
    if (setAside === 0) return;
    await sql.run("UPDATE recordings SET state = 'ready' WHERE item_id = $1 AND media_key = $2", [
      itemId,
      mediaKey,
    ]);
  }

  allMediaFiles(): Promise<{ itemId: string; kind: ContentKind; mediaKey: string }[]> {
    return this.database.rows(
      `SELECT id AS "itemId", kind, media_key AS "mediaKey" FROM content_items
       WHERE media_key IS NOT NULL`,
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

  /** One item at a time, because one statement for a whole archive would pass its time limit. */
  async forgetSmallCopiesExcept(storedKeys: string[]): Promise<void> {
    const items = await this.database.rows<{ id: string }>(
      `SELECT id FROM content_items
       WHERE small_media_key IS NOT NULL AND small_media_key NOT IN (SELECT unnest($1::text[]))`,
      [storedKeys],
    );
    for (const { id } of items) {
      await this.database.run("UPDATE content_items SET small_media_key = NULL WHERE id = $1", [
        id,
      ]);
    }
  }
}
