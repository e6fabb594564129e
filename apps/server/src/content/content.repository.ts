import { Injectable } from "@nestjs/common";
import {
  type ContentCount,
  type ContentFilter,
  type ContentIds,
  type ContentItem,
  type ContentQuery,
  type ContentSummary,
  idSchema,
  instantSchema,
  type Page,
  type Series,
} from "@savana/core";
import { z } from "zod";
import { Database } from "../database/database";
import { prepared, SqlValues } from "../database/sql";
import { readCursor, toPage } from "../http/paging";
import { DETAIL_COLUMNS, SUMMARY_COLUMNS, SUMMARY_TABLES } from "./contentSql";
import { filterCondition, keyMatches, sortingOf } from "./filterSql";

const CURSOR_SCHEMAS = {
  instant: z.tuple([instantSchema, idSchema]),
  integer: z.tuple([z.int32(), idSchema]),
};

/** The published library. Drafts and unpublished items do not exist here. */
@Injectable()
export class ContentRepository {
  constructor(private readonly database: Database) {}

  async page(query: ContentQuery): Promise<Page<ContentSummary>> {
    if (query.q) {
      // Descriptions rank last and are slow to search, so first try to fill the page without them.
      const page = await this.readPage(query, query.q);
      if (page.nextCursor) return page;
    }
    return this.readPage(query);
  }

  private async readPage(
    query: ContentQuery,
    inShortFields?: string,
  ): Promise<Page<ContentSummary>> {
    const values = new SqlValues();
    const { expression, type, direction } = sortingOf(query, values);
    const conditions = [filterCondition(query, values)];
    if (inShortFields) conditions.push(keyMatches("search_key", inShortFields, values));
    if (query.ids) conditions.push(`id = ANY (${values.add(query.ids.split(","))})`);
    const after = readCursor<unknown[]>(query.cursor, CURSOR_SCHEMAS[type]);
    if (after) {
      const lastRow = `(${values.add(after[0])}, ${values.add(after[1])})`;
      conditions.push(`(${expression}, id) ${direction === "ASC" ? ">" : "<"} ${lastRow}`);
    }
    const rows = await this.database.rows<ContentSummary & { sortValue: unknown }>(
      `SELECT ${SUMMARY_COLUMNS}, "sortValue"
       FROM (
         SELECT id, ${expression} AS "sortValue" FROM content_items WHERE ${conditions.join(" AND ")}
         ORDER BY "sortValue" ${direction}, id ${direction} LIMIT ${values.add(query.limit + 1)}
       ) page JOIN (${SUMMARY_TABLES}) USING (id)
       ORDER BY "sortValue" ${direction}, id ${direction}`,
      values.list,
    );
    const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.sortValue, row.id]);
    return { items: items.map(({ sortValue: _sortValue, ...item }) => item), nextCursor };
  }

  count(filter: ContentFilter): Promise<ContentCount> {
    const values = new SqlValues();
    return this.database.oneRow(
      `SELECT count(*) FROM content_items WHERE ${filterCondition(filter, values)}`,
      values.list,
    );
  }

  ids(filter: ContentFilter): Promise<ContentIds> {
    const values = new SqlValues();
    const { expression, direction } = sortingOf(filter, values);
    return this.database.oneRow(
      `SELECT to_json(ARRAY(
         SELECT id FROM content_items WHERE ${filterCondition(filter, values)}
         ORDER BY ${expression} ${direction}, id ${direction}
       )) AS ids`,
      values.list,
    );
  }

  item(id: string): Promise<ContentItem | undefined> {
    return this.database.firstRow(
      prepared(`SELECT ${DETAIL_COLUMNS}, status,
         CASE WHEN kind = 'article' THEN body_si END AS "bodySi",
         CASE WHEN kind = 'article' THEN body_en END AS "bodyEn"
       FROM ${SUMMARY_TABLES} WHERE id = $1 AND status = 'published'`),
      [id],
    );
  }

  seriesHeading(id: string): Promise<Omit<Series, "items">> {
    return this.database.oneRow(
      `SELECT id, title_si AS "titleSi", title_en AS "titleEn", cover_key AS "coverKey",
         description_si AS "descriptionSi", description_en AS "descriptionEn"
       FROM series WHERE id = $1`,
      [id],
    );
  }

  seriesItems(seriesId: string): Promise<ContentSummary[]> {
    return this.database.rows(
      `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES}
       WHERE series_id = $1 AND status = 'published' ORDER BY series_position, listed_at, id`,
      [seriesId],
    );
  }
}
