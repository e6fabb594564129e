import { searchEntry } from "@savana/core";
import type { Sql } from "../database/sql";

interface SearchableItem {
  id: string;
  titles: (string | null)[];
  names: string[];
}

// The key is held whole in an index, whose rows may not pass 2,700 bytes. Titles come first in it.
const MOST_KEY_LENGTH = 2500;

// A speaker may have thousands of talks, and one statement for them all would pass its time limit.
const ITEMS_PER_STATEMENT = 200;

/**
 * A key is made from an item and its labels, so a label changes alone, while items may change side
 * by side. Call it before the transaction locks any item or label. Readers are never held.
 */
export async function waitForTurnToChange(sql: Sql, subject: "item" | "label"): Promise<void> {
  await sql.run(`LOCK TABLE labels IN ${subject === "label" ? "EXCLUSIVE" : "ROW SHARE"} MODE`);
}

/** Call it, in the same transaction, after changing items' titles, speaker, topics or labels. */
export async function refreshSearchKeys(sql: Sql, itemIds: string[]): Promise<void> {
  for (let start = 0; start < itemIds.length; start += ITEMS_PER_STATEMENT) {
    await writeSearchKeys(sql, itemIds.slice(start, start + ITEMS_PER_STATEMENT));
  }
}

async function writeSearchKeys(sql: Sql, itemIds: string[]): Promise<void> {
  const items = await sql.rows<SearchableItem>(
    `SELECT id, ARRAY[title_si, title_en] AS titles,
       speaker || topics || ARRAY(
         SELECT shown FROM labels, unnest(ARRAY[name_si, name_en]) AS shown
         WHERE shown IS NOT NULL
           AND ((type = 'speaker' AND name = speaker) OR (type = 'topic' AND name = ANY (topics)))
       ) AS names
     FROM content_items WHERE id = ANY ($1)`,
    [itemIds],
  );
  const entries = items.map(({ id, titles, names }) => ({ id, ...searchEntry(titles, names) }));
  await sql.run(
    `UPDATE content_items item
     SET search_key = ' ' || left(entry.key, ${MOST_KEY_LENGTH}),
       search_title_length = entry."titleLength"
     FROM json_to_recordset($1) AS entry (id uuid, key text, "titleLength" integer)
     WHERE item.id = entry.id`,
    [JSON.stringify(entries)],
  );
}
