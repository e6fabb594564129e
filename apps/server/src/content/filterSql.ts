import { type ContentFilter, LENGTH_MINUTES, parseSearch } from "@savana/core";
import type { SqlValues } from "../database/sql";

/** The index content_by_length holds this expression. */
const LENGTH_SEC = "coalesce(duration_sec, reading_minutes * 60, 0)";

/** More than any title's length, so that the length only decides between equal ranks. */
const RANK_STEP = 10_000;

function holdsAny(column: string, texts: string[], values: SqlValues): string {
  return `${column} LIKE ANY (${values.add(texts.map((text) => `%${text}%`))})`;
}

/** In a key, a space stands before each field of a title and each word of a description. */
function atStart(texts: string[]): string[] {
  return texts.map((text) => ` ${text}`);
}

/** Whether a column made by `searchKey` matches a query. A query with no terms matches nothing. */
export function keyMatches(column: string, query: string, values: SqlValues): string {
  const { terms } = parseSearch(query);
  return terms.map((spellings) => holdsAny(column, spellings, values)).join(" AND ") || "false";
}

function itemMatches(query: string, values: SqlValues): string {
  const conditions = parseSearch(query).terms.map(
    (spellings) => `(
      ${holdsAny("search_key", spellings, values)}
      OR ${holdsAny("search_description_key", atStart(spellings), values)}
    )`,
  );
  return conditions.join(" AND ") || "false";
}

/** Lower is better. Core's `searchItems` ranks downloads by the same rule. */
export function searchRank(query: string, values: SqlValues): string {
  const { phrases } = parseSearch(query);
  return `search_title_length + ${RANK_STEP} * CASE
    WHEN ${holdsAny("search_title_key", atStart(phrases), values)} THEN 0
    WHEN ${holdsAny("search_title_key", phrases, values)} THEN 1
    WHEN ${holdsAny("search_key", phrases, values)} THEN 2
    WHEN ${keyMatches("search_key", query, values)} THEN 3
    ELSE 4
  END`;
}

/** The WHERE condition that picks a filter's items from content_items. */
export function filterCondition(filter: ContentFilter, values: SqlValues): string {
  const { kind, q, topic, speaker, seriesId, year, length, spokenLanguage } = filter;
  const conditions = ["status = 'published'"];
  if (kind) conditions.push(`kind = ${values.add(kind)}`);
  if (q) conditions.push(itemMatches(q, values));
  if (topic) conditions.push(`topics @> ARRAY[${values.add(topic)}]`);
  if (speaker) conditions.push(`speaker = ${values.add(speaker)}`);
  if (seriesId) conditions.push(`series_id = ${values.add(seriesId)}`);
  if (spokenLanguage) conditions.push(`spoken_language = ${values.add(spokenLanguage)}`);
  if (year) {
    conditions.push(`listed_at >= ${values.add(`${year}-01-01T00:00Z`)}`);
    conditions.push(`listed_at < ${values.add(`${year + 1}-01-01T00:00Z`)}`);
  }
  if (length) {
    const { min, max } = LENGTH_MINUTES[length];
    conditions.push(
      `round(${LENGTH_SEC} / 60.0) BETWEEN ${values.add(min)} AND ${values.add(max)}`,
    );
  }
  return conditions.join(" AND ");
}

export interface Sorting {
  expression: string;
  type: "instant" | "integer";
  direction: "ASC" | "DESC";
}

export function sortingOf({ q, order = "newest" }: ContentFilter, values: SqlValues): Sorting {
  if (q) return { expression: searchRank(q, values), type: "integer", direction: "ASC" };
  switch (order) {
    case "newest":
      return { expression: "listed_at", type: "instant", direction: "DESC" };
    case "oldest":
      return { expression: "listed_at", type: "instant", direction: "ASC" };
    case "shortest":
      return { expression: LENGTH_SEC, type: "integer", direction: "ASC" };
    case "longest":
      return { expression: LENGTH_SEC, type: "integer", direction: "DESC" };
  }
}
