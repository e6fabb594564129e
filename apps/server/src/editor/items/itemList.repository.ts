import { Injectable } from "@nestjs/common";
import type {
  CatalogueItem,
  EditorFilter,
  EditorItem,
  EditorOrder,
  EditorQuery,
  EditorSummary,
} from "@savana/core";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "../../content/contentSql";
import { keyMatches } from "../../content/filterSql";
import { Database } from "../../database/database";
import { SqlValues } from "../../database/sql";
import { ItemFiles } from "./itemFiles";

export type WithoutLinks<Item> = Omit<Item, "audioUrl" | "coverUrl" | "isFileMissing">;

const LACKS_TRANSLATION = `1 IN (
  num_nulls(title_si, title_en), num_nulls(description_si, description_en), num_nulls(body_si, body_en)
)`;
const FROM_RECORDING = "FROM recordings WHERE item_id = item.id AND state <> 'replaced'";
const FILE_NAME = `(SELECT file_name ${FROM_RECORDING})`;
const MINUTES_HEARD =
  "(SELECT coalesce(sum(seconds), 0)::bigint / 60 FROM seconds_heard WHERE item_id = item.id)";
const SHOWN_DATE = "coalesce(given_on, published_at::date, created_at::date)";

const EDITOR_COLUMNS = `
  ${SUMMARY_COLUMNS}, status, version, created_at AS "createdAt", scheduled_for AS "scheduledFor",
  ${LACKS_TRANSLATION} AS "lacksTranslation", ${MINUTES_HEARD} AS "minutesHeard",
  (SELECT json_build_object('fileName', file_name, 'state', state, 'failure', failure)
   ${FROM_RECORDING}) AS recording`;

/** Pads each number to nine digits, so that "Part 2" sorts before "Part 10". */
function naturalOrder(text: string): string {
  return String.raw`regexp_replace(
    regexp_replace(lower(${text}), '\d+', '00000000\&', 'g'), '0*(\d{9,})', '\1', 'g'
  )`;
}

const ORDER_BY: Record<EditorOrder, string> = {
  added: "created_at DESC",
  newest: `${SHOWN_DATE} DESC`,
  oldest: SHOWN_DATE,
  titleSi: naturalOrder("coalesce(title_si, title_en)"),
  titleEn: naturalOrder("coalesce(title_en, title_si)"),
  fileName: naturalOrder(FILE_NAME),
  mostHeard: `${MINUTES_HEARD} DESC`,
};

/** Reads items as editors see them, drafts included. */
@Injectable()
export class ItemListRepository {
  constructor(
    private readonly database: Database,
    private readonly files: ItemFiles,
  ) {}

  async page(query: EditorQuery, offset: number): Promise<WithoutLinks<EditorSummary>[]> {
    const values = new SqlValues();
    const condition = await this.conditionOf(query, values);
    return this.database.rows(
      `SELECT ${EDITOR_COLUMNS} FROM ${SUMMARY_TABLES} WHERE ${condition}
       ORDER BY ${ORDER_BY[query.order ?? "added"]}, id DESC
       LIMIT ${values.add(query.limit)} OFFSET ${values.add(offset)}`,
      values.list,
    );
  }

  async count(filter: EditorFilter): Promise<number> {
    const values = new SqlValues();
    const condition = await this.conditionOf(filter, values);
    const { count } = await this.database.oneRow<{ count: number }>(
      `SELECT count(*) FROM content_items item WHERE ${condition}`,
      values.list,
    );
    return count;
  }

  async catalogue(filter: EditorFilter): Promise<CatalogueItem[]> {
    const values = new SqlValues();
    const condition = await this.conditionOf(filter, values);
    return this.database.rows(
      `SELECT id, version, status, scheduled_for AS "scheduledFor", kind, speaker, topics,
         title_si AS "titleSi", title_en AS "titleEn",
         description_si AS "descriptionSi", description_en AS "descriptionEn",
         given_on AS "givenOn", spoken_language AS "spokenLanguage",
         series_id AS "seriesId", series_position AS "seriesPosition", ${FILE_NAME} AS "fileName"
       FROM content_items item WHERE ${condition}
       ORDER BY ${ORDER_BY[filter.order ?? "added"]}, id DESC`,
      values.list,
    );
  }

  item(id: string): Promise<WithoutLinks<EditorItem> | undefined> {
    return this.database.firstRow(
      `SELECT ${EDITOR_COLUMNS}, description_si AS "descriptionSi", description_en AS "descriptionEn",
         body_si AS "bodySi", body_en AS "bodyEn"
       FROM ${SUMMARY_TABLES} WHERE id = $1`,
      [id],
    );
  }

  async years(): Promise<number[]> {
    const rows = await this.database.rows<{ year: number }>(
      `SELECT DISTINCT extract(year FROM ${SHOWN_DATE})::integer AS year FROM content_items ORDER BY 1 DESC`,
    );
    return rows.map(({ year }) => year);
  }

  private async conditionOf(filter: EditorFilter, values: SqlValues): Promise<string> {
    const { q, kind, status, missing, speaker, topic, seriesId, year } = filter;
    const conditions = [];
    if (q) {
      conditions.push(`(
        ${keyMatches("search_key", q, values)} OR strpos(lower(${FILE_NAME}), lower(${values.add(q)})) > 0
      )`);
    }
    if (kind) conditions.push(`kind = ${values.add(kind)}`);
    if (status === "scheduled") conditions.push("scheduled_for IS NOT NULL");
    else if (status) conditions.push(`status = ${values.add(status)} AND scheduled_for IS NULL`);
    if (missing === "translation") conditions.push(LACKS_TRANSLATION);
    if (missing === "audio") {
      const storedKeys = values.add([...(await this.files.storedKeys())]);
      conditions.push(`(
        (SELECT state ${FROM_RECORDING}) = 'failed'
        OR (media_key LIKE '%.mp3' AND media_key NOT IN (SELECT unnest(${storedKeys}::text[])))
      )`);
    }
    if (speaker) conditions.push(`item.speaker = ${values.add(speaker)}`);
    if (topic) conditions.push(`topics @> ARRAY[${values.add(topic)}]`);
    if (seriesId) conditions.push(`series_id = ${values.add(seriesId)}`);
    if (year) conditions.push(`extract(year FROM ${SHOWN_DATE}) = ${values.add(year)}`);
    return conditions.join(" AND ") || "true";
  }
}
