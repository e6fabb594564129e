import { Injectable } from "@nestjs/common";
import type { EditorItem, EditorQuery, EditorSummary } from "@savana/core";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "../../content/contentSql";
import { refreshSearchKeys, waitForTurnToChange } from "../../content/searchIndex";
import { Database } from "../../database/database";
import { type Sql, SqlValues } from "../../database/sql";
import type { StoredItem } from "./storedItem";

export type WithoutLinks<Item> = Omit<Item, "audioUrl" | "coverUrl" | "isFileMissing">;

const COLUMN_OF: Record<keyof StoredItem, string> = {
  id: "id",
  kind: "kind",
  status: "status",
  titleSi: "title_si",
  titleEn: "title_en",
  descriptionSi: "description_si",
  descriptionEn: "description_en",
  bodySi: "body_si",
  bodyEn: "body_en",
  speaker: "speaker",
  topics: "topics",
  durationSec: "duration_sec",
  mediaKey: "media_key",
  mediaBytes: "media_bytes",
  coverKey: "cover_key",
  seriesId: "series_id",
  seriesPosition: "series_position",
  givenOn: "given_on",
  publishedAt: "published_at",
  version: "version",
};
const FIELDS = Object.keys(COLUMN_OF) as (keyof StoredItem)[];
const COLUMNS = Object.values(COLUMN_OF).join(", ");
const PLACEHOLDERS = FIELDS.map((_field, index) => `$${index + 1}`).join(", ");

function select(fields: (keyof StoredItem)[]): string {
  return fields.map((field) => `item.${COLUMN_OF[field]} AS "${field}"`).join(", ");
}

const LACKS_TRANSLATION = `1 IN (
  num_nulls(title_si, title_en), num_nulls(description_si, description_en), num_nulls(body_si, body_en)
)`;

const EDITOR_COLUMNS = `
  ${SUMMARY_COLUMNS}, item.status, item.version, item.created_at AS "createdAt",
  ${LACKS_TRANSLATION} AS "lacksTranslation",
  (SELECT coalesce(sum(seconds), 0)::bigint / 60 FROM seconds_heard WHERE item_id = item.id) AS "minutesHeard",
  (SELECT json_build_object('fileName', file_name, 'state', state, 'failure', failure)
   FROM recordings WHERE item_id = item.id AND state <> 'replaced') AS recording`;

@Injectable()
export class ItemsRepository {
  constructor(private readonly database: Database) {}

  /** Terms hold only letters and digits, so none of them can act as a LIKE wildcard. */
  list(
    query: EditorQuery,
    terms: string[],
    after?: [createdAt: string, id: string],
  ): Promise<WithoutLinks<EditorSummary>[]> {
    const values = new SqlValues();
    const conditions = terms.map((term) => `search_key LIKE ${values.add(`%${term}%`)}`);
    if (query.kind) conditions.push(`kind = ${values.add(query.kind)}`);
    if (query.status) conditions.push(`status = ${values.add(query.status)}`);
    if (query.missing) conditions.push(LACKS_TRANSLATION);
    if (after) {
      conditions.push(`(created_at, id) < (${values.add(after[0])}, ${values.add(after[1])})`);
    }
    return this.database.rows(
      `SELECT ${EDITOR_COLUMNS} FROM ${SUMMARY_TABLES}
       WHERE ${conditions.join(" AND ") || "true"}
       ORDER BY created_at DESC, id DESC LIMIT ${values.add(query.limit + 1)}`,
      values.list,
    );
  }

  item(id: string): Promise<WithoutLinks<EditorItem> | undefined> {
    return this.database.firstRow(
      `SELECT ${EDITOR_COLUMNS}, ${select(["descriptionSi", "descriptionEn", "bodySi", "bodyEn"])}
       FROM ${SUMMARY_TABLES} WHERE id = $1`,
      [id],
    );
  }

  /** Holds off other editors until the transaction ends. Listeners' writes are not held. */
  async lock(sql: Sql, id: string): Promise<StoredItem | undefined> {
    await waitForTurnToChange(sql, "item");
    return sql.firstRow(
      `SELECT ${select(FIELDS)} FROM content_items item WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  /** False if the id is taken. */
  async insert(sql: Sql, item: StoredItem): Promise<boolean> {
    await waitForTurnToChange(sql, "item");
    const inserted = await sql.run(
      `INSERT INTO content_items (${COLUMNS}) VALUES (${PLACEHOLDERS}) ON CONFLICT DO NOTHING`,
      FIELDS.map((field) => item[field]),
    );
    return inserted > 0;
  }

  async save(sql: Sql, item: StoredItem): Promise<void> {
    await sql.run(
      `UPDATE content_items SET (${COLUMNS}) = (${PLACEHOLDERS}) WHERE id = $1`,
      FIELDS.map((field) => item[field]),
    );
    await refreshSearchKeys(sql, [item.id]);
  }

  /** Gives nothing for an item that was ever published, or that does not exist. */
  deleteDraft(id: string): Promise<Pick<StoredItem, "mediaKey" | "coverKey"> | undefined> {
    return this.database.firstRow(
      `DELETE FROM content_items item WHERE id = $1 AND published_at IS NULL
       RETURNING ${select(["mediaKey", "coverKey"])}`,
      [id],
    );
  }

  /** The place after a series' last item. Undefined if there is no such series. */
  async endOfSeries(sql: Sql, seriesId: string, itemId: string): Promise<number | undefined> {
    const end = await sql.firstRow<{ position: number }>(
      `SELECT (SELECT coalesce(max(series_position), 0) + 1 FROM content_items
               WHERE series_id = $1 AND id <> $2) AS position
       FROM series WHERE id = $1`,
      [seriesId, itemId],
    );
    return end?.position;
  }

  async isFileInUse(key: string): Promise<boolean> {
    const owner = await this.database.firstRow(
      "SELECT 1 FROM content_items WHERE media_key = $1 OR cover_key = $1 LIMIT 1",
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
