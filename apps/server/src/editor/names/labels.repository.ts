import { Injectable } from "@nestjs/common";
import type { EditorLabel, LabelChange, LabelMerge, LabelType } from "@savana/core";
import { refreshSearchKeys, waitForTurnToChange } from "../../content/searchIndex";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { requireUnchanged } from "../versions";

/** One row for each speaker or topic that an item names. */
const USES = `(
  SELECT id, 'speaker' AS type, speaker AS name FROM content_items WHERE speaker <> ''
  UNION ALL SELECT id, 'topic', unnest(topics) FROM content_items
) uses`;

/** Replaces the name $1 with $2 in every item. */
const RENAME_IN_ITEMS: Record<LabelType, string> = {
  speaker: "UPDATE content_items SET speaker = $2, version = version + 1 WHERE speaker = $1",
  topic: `
    UPDATE content_items
    SET version = version + 1,
      topics = CASE WHEN $2 = ANY (topics) THEN array_remove(topics, $1) ELSE array_replace(topics, $1, $2) END
    WHERE $1 = ANY (topics)`,
};

async function refreshItemsNamed(sql: Sql, type: LabelType, name: string): Promise<void> {
  const items = await sql.rows<{ id: string }>(
    `SELECT id FROM ${USES} WHERE type = $1 AND name = $2`,
    [type, name],
  );
  const itemIds = items.map(({ id }) => id);
  await refreshSearchKeys(sql, itemIds);
}

@Injectable()
export class LabelsRepository {
  constructor(private readonly database: Database) {}

  all(): Promise<EditorLabel[]> {
    return this.database.rows(
      `SELECT type, name, name_si AS "nameSi", name_en AS "nameEn",
         description_si AS "descriptionSi", description_en AS "descriptionEn",
         coalesce(version, 0) AS version, coalesce(count, 0) AS "itemCount"
       FROM labels
       FULL JOIN (SELECT type, name, count(*) FROM ${USES} GROUP BY type, name) used USING (type, name)
       ORDER BY "itemCount" DESC, name`,
    );
  }

  save({ type, name, version, ...label }: LabelChange): Promise<void> {
    return this.database.transaction(async (sql) => {
      await waitForTurnToChange(sql, "label");
      const replaced = await sql.oneRow<{ version: number }>(
        `INSERT INTO labels (type, name, name_si, name_en, description_si, description_en)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (type, name) DO UPDATE
         SET name_si = $3, name_en = $4, description_si = $5, description_en = $6, version = labels.version + 1
         RETURNING version - 1 AS version`,
        [type, name, label.nameSi, label.nameEn, label.descriptionSi, label.descriptionEn],
      );
      requireUnchanged(replaced, version);
      await refreshItemsNamed(sql, type, name);
    });
  }

  /** The name that stays takes any Sinhala name or description that it lacks from the other. */
  merge({ type, from, into }: LabelMerge): Promise<void> {
    return this.database.transaction(async (sql) => {
      await waitForTurnToChange(sql, "label");
      await sql.run(RENAME_IN_ITEMS[type], [from, into]);
      await sql.run(
        `WITH removed AS (DELETE FROM labels WHERE type = $1 AND name = $2 RETURNING *)
         INSERT INTO labels (type, name, name_si, description_si, description_en)
         SELECT type, $3, name_si, description_si, description_en FROM removed
         ON CONFLICT (type, name) DO UPDATE
         SET name_si = coalesce(labels.name_si, excluded.name_si),
           description_si = coalesce(labels.description_si, excluded.description_si),
           description_en = coalesce(labels.description_en, excluded.description_en),
           version = labels.version + 1`,
        [type, from, into],
      );
      await refreshItemsNamed(sql, type, into);
    });
  }
}
