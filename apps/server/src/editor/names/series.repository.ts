import { Injectable } from "@nestjs/common";
import type { EditorSeries, SeriesChange, SeriesFields } from "@savana/core";
import { refreshSearchKeys, waitForTurnToChange } from "../../content/searchIndex";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { conflict } from "../../http/refusal";
import { requireUnchanged } from "../versions";

type Cover = Pick<EditorSeries, "coverKey">;

async function itemIdsOf(sql: Sql, seriesId: string): Promise<string[]> {
  const items = await sql.rows<{ id: string }>(
    "SELECT id FROM content_items WHERE series_id = $1",
    [seriesId],
  );
  return items.map(({ id }) => id);
}

@Injectable()
export class SeriesRepository {
  constructor(private readonly database: Database) {}

  all(): Promise<Omit<EditorSeries, "coverUrl">[]> {
    return this.database.rows(
      `SELECT id, title_si AS "titleSi", title_en AS "titleEn", version, cover_key AS "coverKey",
         description_si AS "descriptionSi", description_en AS "descriptionEn",
         (SELECT count(*) FROM content_items WHERE series_id = series.id) AS "itemCount"
       FROM series ORDER BY "itemCount" DESC, title_en, title_si`,
    );
  }

  add(series: SeriesFields): Promise<{ id: string }> {
    return this.database.oneRow(
      `INSERT INTO series (title_si, title_en, description_si, description_en)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [series.titleSi, series.titleEn, series.descriptionSi, series.descriptionEn],
    );
  }

  save(id: string, series: SeriesChange): Promise<void> {
    return this.database.transaction(async (sql) => {
      await waitForTurnToChange(sql, "label");
      const replaced = await sql.firstRow<{ version: number }>(
        `UPDATE series
         SET title_si = $2, title_en = $3, description_si = $4, description_en = $5, version = version + 1
         WHERE id = $1 RETURNING version - 1 AS version`,
        [id, series.titleSi, series.titleEn, series.descriptionSi, series.descriptionEn],
      );
      requireUnchanged(replaced, series.version);
      await refreshSearchKeys(sql, await itemIdsOf(sql, id));
    });
  }

  /** Returns the cover that it had, or nothing if there is no such series. */
  replaceCover(id: string, coverKey: string | null): Promise<Cover | undefined> {
    return this.database.firstRow(
      `UPDATE series SET cover_key = $2 FROM series before
       WHERE series.id = $1 AND before.id = $1 RETURNING before.cover_key AS "coverKey"`,
      [id, coverKey],
    );
  }

  /** Returns the cover that it had, or nothing if there is no such series. */
  deleteEmpty(id: string): Promise<Cover | undefined> {
    return this.database.transaction(async (sql) => {
      await waitForTurnToChange(sql, "label");
      if ((await itemIdsOf(sql, id)).length > 0) {
        throw conflict("series_not_empty", "Only a series with no items can be deleted.");
      }
      return sql.firstRow(`DELETE FROM series WHERE id = $1 RETURNING cover_key AS "coverKey"`, [
        id,
      ]);
    });
  }
}
