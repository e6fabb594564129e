import { Injectable } from "@nestjs/common";
import {
  type ContentItem,
  type ContentKind,
  type ContentQuery,
  type ContentSummary,
  INNER_MATCH_PENALTY,
  type Label,
  type Series,
} from "@savana/core";
import { Database } from "../database/database";
import { SqlValues } from "../database/sql";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "./contentSql";

const TOPIC_COLUMNS = `
  topic AS name, coalesce(label.name_si, topic) AS "nameSi", coalesce(label.name_en, topic) AS "nameEn"`;
const JOIN_TOPIC_LABEL = `LEFT JOIN labels label ON label.type = 'topic' AND label.name = topic`;

const PUBLISHED_ITEM = `
  SELECT ${SUMMARY_COLUMNS}, status,
    description_si AS "descriptionSi", description_en AS "descriptionEn",
    CASE WHEN kind = 'article' THEN body_si END AS "bodySi",
    CASE WHEN kind = 'article' THEN body_en END AS "bodyEn",
    (SELECT coalesce(json_agg(labelled), '[]') FROM (
       SELECT ${TOPIC_COLUMNS}
       FROM unnest(item.topics) WITH ORDINALITY AS listed (topic, place) ${JOIN_TOPIC_LABEL}
       ORDER BY place
     ) labelled) AS "topicLabels"
  FROM ${SUMMARY_TABLES} WHERE id = $1 AND status = 'published'`;

type SearchPlace = [rank: number, id: string];
type Match = ContentSummary & { rank: number };

function filterConditions({ kind, topic }: ContentQuery, values: SqlValues): string[] {
  const conditions = ["status = 'published'"];
  if (kind) conditions.push(`kind = ${values.add(kind)}`);
  if (topic) conditions.push(`topics @> ARRAY[${values.add(topic)}]`);
  return conditions;
}

@Injectable()
export class ContentRepository {
  constructor(private readonly database: Database) {}

  list(query: ContentQuery, after?: [listedAt: string, id: string]): Promise<ContentSummary[]> {
    const values = new SqlValues();
    const conditions = filterConditions(query, values);
    if (after) {
      conditions.push(`(listed_at, id) < (${values.add(after[0])}, ${values.add(after[1])})`);
    }
    return this.database.rows(
      `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES}
       WHERE ${conditions.join(" AND ")}
       ORDER BY listed_at DESC, id DESC LIMIT ${values.add(query.limit + 1)}`,
      values.list,
    );
  }

  /** Prefix matches rank before all others, so the others are read only to fill the page. */
  async search(terms: string[], query: ContentQuery, after?: SearchPlace): Promise<Match[]> {
    const isPastPrefixes = after !== undefined && after[0] >= INNER_MATCH_PENALTY;
    if (isPastPrefixes) return this.matches("inner", terms, query, after);
    const prefixMatches = await this.matches("prefix", terms, query, after);
    if (prefixMatches.length > query.limit) return prefixMatches;
    return [...prefixMatches, ...(await this.matches("inner", terms, query))];
  }

  /**
   * A rare term is best found by its trigrams, and a common one by reading the shortest titles until
   * the page is full. Terms hold only letters and digits, so none can act as a LIKE wildcard.
   */
  private matches(
    type: "prefix" | "inner",
    terms: string[],
    query: ContentQuery,
    after?: SearchPlace,
  ): Promise<Match[]> {
    const values = new SqlValues();
    const penalty = type === "prefix" ? 0 : INNER_MATCH_PENALTY;
    const holds = (text: string): string => `search_key LIKE ${values.add(`%${text}%`)}`;
    const [first = "", ...others] = terms;
    const conditions = [
      ...filterConditions(query, values),
      type === "prefix" ? holds(` ${first}`) : `${holds(first)} AND NOT ${holds(` ${first}`)}`,
      ...others.map(holds),
    ];
    if (after) {
      const place = `${values.add(after[0] - penalty)}, ${values.add(after[1])}`;
      conditions.push(`(search_title_length, id) > (${place})`);
    }
    return this.database.rows(
      `SELECT ${SUMMARY_COLUMNS}, search_title_length + ${penalty} AS rank
       FROM (
         SELECT id FROM content_items WHERE ${conditions.join(" AND ")}
         ORDER BY search_title_length, id LIMIT ${values.add(query.limit + 1)}
       ) found JOIN (${SUMMARY_TABLES}) USING (id)
       ORDER BY search_title_length, id`,
      values.list,
    );
  }

  item(id: string): Promise<ContentItem | undefined> {
    return this.database.firstRow(PUBLISHED_ITEM, [id]);
  }

  /** The topics in use, most used first. */
  topics(kind: ContentKind | undefined): Promise<Label[]> {
    return this.database.rows(
      `SELECT ${TOPIC_COLUMNS}
       FROM (
         SELECT topic, count(*) AS uses FROM content_items, unnest(topics) AS topic
         WHERE status = 'published' AND kind = coalesce($1, kind) GROUP BY topic
       ) used ${JOIN_TOPIC_LABEL}
       ORDER BY uses DESC, topic`,
      [kind],
    );
  }

  seriesHeading(id: string): Promise<Omit<Series, "items">> {
    return this.database.oneRow(
      `SELECT id, title_si AS "titleSi", title_en AS "titleEn",
         description_si AS "descriptionSi", description_en AS "descriptionEn", cover_key AS "coverKey"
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
