import { Injectable } from "@nestjs/common";
import {
  type ContentSummary,
  ITEMS_PER_SEARCH_GROUP,
  MOST_NEAR_MATCHES,
  searchKey,
  type SearchResults,
} from "@savana/core";
import { Database } from "../database/database";
import { SqlValues } from "../database/sql";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "./contentSql";
import { filterCondition, searchRank } from "./filterSql";

const LEAST_SIMILARITY = 0.3;

@Injectable()
export class SearchRepository {
  constructor(private readonly database: Database) {}

  async groups(query: string): Promise<SearchResults["groups"]> {
    const values = new SqlValues();
    const rows = await this.database.rows<ContentSummary & { count: number }>(
      `WITH matches AS (
         SELECT id, kind, ${searchRank(query, values)} AS rank
         FROM content_items WHERE ${filterCondition({ q: query }, values)}
       ), kinds AS (
         SELECT count(*), min(rank) AS best_rank,
           (array_agg(id ORDER BY rank, id))[:${ITEMS_PER_SEARCH_GROUP}] AS best_ids
         FROM matches GROUP BY kind
       )
       SELECT ${SUMMARY_COLUMNS}, count FROM kinds JOIN (${SUMMARY_TABLES}) ON id = ANY (best_ids)
       ORDER BY best_rank, best_ids, array_position(best_ids, id)`,
      values.list,
    );
    const counts = new Map(rows.map(({ kind, count }) => [kind, count]));
    const items = rows.map(({ count: _count, ...item }) => item);
    return Array.from(counts, ([kind, count]) => ({
      kind,
      count,
      items: items.filter((item) => item.kind === kind),
    }));
  }

  /** The titles with a stretch that is most like the query, by pg_trgm's measure. */
  nearMatches(query: string): Promise<ContentSummary[]> {
    return this.database.transaction(async (sql) => {
      await sql.run(`SET LOCAL pg_trgm.word_similarity_threshold = ${LEAST_SIMILARITY}`);
      return sql.rows(
        `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES}
         WHERE status = 'published' AND $1 <% search_title_key
         ORDER BY word_similarity($1, search_title_key) DESC, search_title_length, id
         LIMIT ${MOST_NEAR_MATCHES}`,
        [searchKey([query])],
      );
    });
  }
}
