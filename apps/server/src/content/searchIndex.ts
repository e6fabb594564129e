import { itemSearchEntry, type SearchableItem } from "@savana/core";
import type { Sql } from "../database/sql";
import { DETAIL_COLUMNS, SUMMARY_TABLES } from "./contentSql";

// A speaker may have thousands of talks, and one statement for them all would pass its time limit.
const ITEMS_PER_STATEMENT = 200;

/**
 * An item's keys hold its labels and its series' title. Changes to items may overlap, but a change
 * to a label or a series must run alone. Call this before the transaction locks any row.
 */
export async function waitForTurnToChange(sql: Sql, subject: "item" | "label"): Promise<void> {
  await sql.run(`LOCK TABLE labels IN ${subject === "label" ? "EXCLUSIVE" : "ROW SHARE"} MODE`);
}

/** Call it, in the same transaction, after changing items, their labels or their series. */
export async function refreshSearchKeys(sql: Sql, itemIds: string[]): Promise<void> {
  for (let start = 0; start < itemIds.length; start += ITEMS_PER_STATEMENT) {
    await writeSearchKeys(sql, itemIds.slice(start, start + ITEMS_PER_STATEMENT));
  }
}

async function writeSearchKeys(sql: Sql, itemIds: string[]): Promise<void> {
  const items = await sql.rows<SearchableItem>(
    `SELECT ${DETAIL_COLUMNS} FROM ${SUMMARY_TABLES} WHERE id = ANY ($1)`,
    [itemIds],
  );
  const entries = items.map((item) => ({ id: item.id, ...itemSearchEntry(item) }));
  await sql.run(
    `UPDATE content_items item
     SET search_key = entry.key, search_title_key = entry."titleKey",
       search_description_key = entry."descriptionKey", search_title_length = entry."titleLength"
     FROM json_to_recordset($1)
       AS entry (id uuid, key text, "titleKey" text, "descriptionKey" text, "titleLength" integer)
     WHERE item.id = entry.id`,
    [JSON.stringify(entries)],
  );
}
