import { Injectable } from "@nestjs/common";
import { refreshSearchKeys, waitForTurnToChange } from "../../content/searchIndex";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import type { StoredItem } from "./storedItem";

// One statement for a whole catalogue would pass its time limit.
const ITEMS_PER_STATEMENT = 200;

@Injectable()
export class ItemsRepository {
  constructor(private readonly database: Database) {}

  /** Other editors wait until the transaction ends. Listeners' writes do not. */
  async lock(sql: Sql, ids: string[], turn: "item" | "label"): Promise<StoredItem[]> {
    await waitForTurnToChange(sql, turn);
    return sql.rows(
      `SELECT id, kind, status, version, speaker, topics, title_si AS "titleSi", title_en AS "titleEn",
         description_si AS "descriptionSi", description_en AS "descriptionEn",
         body_si AS "bodySi", body_en AS "bodyEn", spoken_language AS "spokenLanguage",
         duration_sec AS "durationSec", media_key AS "mediaKey", media_bytes AS "mediaBytes",
         cover_key AS "coverKey", series_id AS "seriesId", series_position AS "seriesPosition",
         given_on AS "givenOn", published_at AS "publishedAt", scheduled_for AS "scheduledFor"
       FROM content_items WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
      [ids],
    );
  }

  /** False if the id is taken. */
  async insertBlank(sql: Sql, { id, kind }: StoredItem): Promise<boolean> {
    const inserted = await sql.run(
      "INSERT INTO content_items (id, kind) VALUES ($1, $2) ON CONFLICT DO NOTHING",
      [id, kind],
    );
    return inserted > 0;
  }

  async save(sql: Sql, items: StoredItem[]): Promise<void> {
    for (let start = 0; start < items.length; start += ITEMS_PER_STATEMENT) {
      await sql.run(
        `UPDATE content_items item
         SET kind = saved.kind, status = saved.status, version = saved.version, speaker = saved.speaker,
           topics = saved.topics, title_si = "titleSi", title_en = "titleEn",
           description_si = "descriptionSi", description_en = "descriptionEn",
           body_si = "bodySi", body_en = "bodyEn", spoken_language = "spokenLanguage",
           duration_sec = "durationSec", media_key = "mediaKey", media_bytes = "mediaBytes",
           cover_key = "coverKey", series_id = "seriesId", series_position = "seriesPosition",
           given_on = "givenOn", published_at = "publishedAt", scheduled_for = "scheduledFor"
         FROM json_to_recordset($1) AS saved (
           id uuid, kind text, status text, version integer, speaker text, topics text[],
           "titleSi" text, "titleEn" text, "descriptionSi" text, "descriptionEn" text,
           "bodySi" text, "bodyEn" text, "spokenLanguage" text, "durationSec" integer,
           "mediaKey" text, "mediaBytes" integer, "coverKey" text, "seriesId" uuid,
           "seriesPosition" integer, "givenOn" date, "publishedAt" timestamptz, "scheduledFor" timestamptz
         )
         WHERE item.id = saved.id`,
        [JSON.stringify(items.slice(start, start + ITEMS_PER_STATEMENT))],
      );
    }
    const ids = items.map(({ id }) => id);
    await refreshSearchKeys(sql, ids);
  }

  /** Returns nothing for an item that was ever published, or that does not exist. */
  deleteDraft(id: string): Promise<Pick<StoredItem, "mediaKey" | "coverKey"> | undefined> {
    return this.database.firstRow(
      `DELETE FROM content_items WHERE id = $1 AND published_at IS NULL
       RETURNING media_key AS "mediaKey", cover_key AS "coverKey"`,
      [id],
    );
  }

  dueForPublishing(): Promise<Pick<StoredItem, "id" | "version">[]> {
    return this.database.rows(
      `SELECT id, version FROM content_items WHERE scheduled_for <= now()
       ORDER BY scheduled_for, series_position`,
    );
  }

  async isFileInUse(key: string): Promise<boolean> {
    const owner = await this.database.firstRow(
      `SELECT id FROM content_items WHERE media_key = $1 OR cover_key = $1
       UNION ALL SELECT id FROM series WHERE cover_key = $1 LIMIT 1`,
      [key],
    );
    return owner !== undefined;
  }

  async foldSecondsHeard(): Promise<void> {
    await this.database.run(
      `WITH folded AS (DELETE FROM seconds_heard RETURNING item_id, seconds)
       INSERT INTO seconds_heard SELECT item_id, sum(seconds) FROM folded GROUP BY item_id`,
    );
  }
}
