import { Injectable } from "@nestjs/common";
import type { ContentFilter, Facets, SeriesSummary, Teacher, Topic } from "@savana/core";
import { Database } from "../database/database";
import { SqlValues } from "../database/sql";
import { JOIN_TOPIC_LABEL, TOPIC_COLUMNS } from "./contentSql";
import { filterCondition } from "./filterSql";

/** Counts a filter's items by kind, teacher, topic, series and year. */
@Injectable()
export class FacetsRepository {
  constructor(private readonly database: Database) {}

  async all(filter: ContentFilter): Promise<Facets> {
    const [kinds, teachers, topics, series, years] = await Promise.all([
      this.kinds(filter),
      this.teachers(filter),
      this.topics(filter),
      this.series(filter),
      this.years(filter),
    ]);
    return { kinds, teachers, topics, series, years };
  }

  topics(filter: ContentFilter): Promise<Topic[]> {
    return this.rows(
      filter,
      `SELECT ${TOPIC_COLUMNS}, count
       FROM (SELECT unnest(topics) AS topic, count(*) FROM filtered GROUP BY topic) counted
       ${JOIN_TOPIC_LABEL}
       ORDER BY count DESC, topic`,
    );
  }

  private kinds(filter: ContentFilter): Promise<Facets["kinds"]> {
    return this.rows(
      filter,
      "SELECT kind, count(*) FROM filtered GROUP BY kind ORDER BY count DESC, kind",
    );
  }

  private teachers(filter: ContentFilter): Promise<Teacher[]> {
    return this.rows(
      filter,
      `SELECT speaker AS name, coalesce(name_si, speaker) AS "nameSi",
         coalesce(name_en, speaker) AS "nameEn",
         description_si AS "descriptionSi", description_en AS "descriptionEn", count
       FROM (SELECT speaker, count(*) FROM filtered WHERE speaker <> '' GROUP BY speaker) counted
       LEFT JOIN labels ON type = 'speaker' AND name = speaker
       ORDER BY count DESC, speaker`,
    );
  }

  private series(filter: ContentFilter): Promise<SeriesSummary[]> {
    return this.rows(
      filter,
      `SELECT id, title_si AS "titleSi", title_en AS "titleEn", cover_key AS "coverKey", speaker, count
       FROM (
         SELECT series_id AS id, count(*), max(listed_at) AS latest,
           CASE WHEN min(speaker) = max(speaker) THEN min(speaker) END AS speaker
         FROM filtered WHERE series_id IS NOT NULL GROUP BY series_id
       ) counted JOIN series USING (id)
       ORDER BY latest DESC, id`,
    );
  }

  private years(filter: ContentFilter): Promise<Facets["years"]> {
    return this.rows(
      filter,
      `SELECT date_part('year', listed_at AT TIME ZONE 'UTC') AS year, count(*)
       FROM filtered GROUP BY year ORDER BY year DESC`,
    );
  }

  /** Runs a statement in which `filtered` names the filter's items. */
  private rows<Row>(filter: ContentFilter, statement: string): Promise<Row[]> {
    const values = new SqlValues();
    return this.database.rows(
      `WITH filtered AS (SELECT * FROM content_items WHERE ${filterCondition(filter, values)})
       ${statement}`,
      values.list,
    );
  }
}
