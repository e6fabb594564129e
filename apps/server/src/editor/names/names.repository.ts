import { Injectable } from "@nestjs/common";
import type {
  EditorLabel,
  EditorSeries,
  LabelChange,
  SeriesChange,
  SeriesFields,
} from "@savana/core";
import { refreshSearchKeys, waitForTurnToChange } from "../../content/searchIndex";
import { Database } from "../../database/database";
import { requireUnchanged } from "../versions";

/** One row for each speaker or topic that an item names. */
const USES = `(
  SELECT id, 'speaker' AS type, speaker AS name FROM content_items WHERE speaker <> ''
  UNION ALL SELECT id, 'topic', unnest(topics) FROM content_items
) uses`;

@Injectable()
export class NamesRepository {
  constructor(private readonly database: Database) {}

  labels(): Promise<EditorLabel[]> {
    return this.database.rows(
      `SELECT type, name, name_si AS "nameSi", name_en AS "nameEn",
         coalesce(version, 0) AS version, coalesce(count, 0) AS "itemCount"
       FROM labels
       FULL JOIN (SELECT type, name, count(*) FROM ${USES} GROUP BY type, name) used USING (type, name)
       ORDER BY "itemCount" DESC, name`,
    );
  }

  saveLabel({ type, name, nameSi, nameEn, version }: LabelChange): Promise<void> {
    return this.database.transaction(async (sql) => {
      await waitForTurnToChange(sql, "label");
      const replaced = await sql.oneRow<{ version: number }>(
        `INSERT INTO labels (type, name, name_si, name_en) VALUES ($1, $2, $3, $4)
         ON CONFLICT (type, name) DO UPDATE SET name_si = $3, name_en = $4, version = labels.version + 1
         RETURNING version - 1 AS version`,
        [type, name, nameSi, nameEn],
      );
      requireUnchanged(replaced, version);

      const items = await sql.rows<{ id: string }>(
        `SELECT id FROM ${USES} WHERE type = $1 AND name = $2`,
        [type, name],
      );
      const itemIds = items.map(({ id }) => id);
      await refreshSearchKeys(sql, itemIds);
    });
  }

  series(): Promise<EditorSeries[]> {
    return this.database.rows(
      `SELECT id, title_si AS "titleSi", title_en AS "titleEn", version,
         description_si AS "descriptionSi", description_en AS "descriptionEn",
         (SELECT count(*) FROM content_items WHERE series_id = series.id) AS "itemCount"
       FROM series ORDER BY "itemCount" DESC, title_en, title_si`,
    );
  }

  addSeries(series: SeriesFields): Promise<{ id: string }> {
    return this.database.oneRow(
      `INSERT INTO series (title_si, title_en, description_si, description_en)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [series.titleSi, series.titleEn, series.descriptionSi, series.descriptionEn],
    );
  }

  saveSeries(id: string, series: SeriesChange): Promise<void> {
    return this.database.transaction(async (sql) => {
      const replaced = await sql.firstRow<{ version: number }>(
        `UPDATE series
         SET title_si = $2, title_en = $3, description_si = $4, description_en = $5, version = version + 1
         WHERE id = $1 RETURNING version - 1 AS version`,
        [id, series.titleSi, series.titleEn, series.descriptionSi, series.descriptionEn],
      );
      requireUnchanged(replaced, series.version);
    });
  }
}
