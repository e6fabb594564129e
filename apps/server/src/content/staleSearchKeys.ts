import { hash } from "node:crypto";
import { describeFolding } from "@savana/core";
import type { Database } from "../database/database";
import type { Sql } from "../database/sql";

const ROWS_PER_TRANSACTION = 200;

/**
 * Makes a table's search keys again if another folding made them. Call it when the server starts.
 * The folding is recorded last, so a refresh that is cut short runs again at the next start.
 */
export async function refreshStaleSearchKeys(
  database: Database,
  table: "content_items" | "posts",
  writeKeys: (sql: Sql, ids: string[]) => Promise<void>,
): Promise<void> {
  const foldingHash = hash("sha256", describeFolding());
  const current = await database.firstRow(
    "SELECT FROM search_foldings WHERE table_name = $1 AND folding_hash = $2",
    [table, foldingHash],
  );
  if (current) return;

  const rows = await database.rows<{ id: string }>(`SELECT id FROM ${table}`);
  for (let start = 0; start < rows.length; start += ROWS_PER_TRANSACTION) {
    const ids = rows.slice(start, start + ROWS_PER_TRANSACTION).map(({ id }) => id);
    await database.transaction(async (sql) => {
      // Another instance may be saving one of these rows.
      await sql.run(`SELECT FROM ${table} WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`, [
        ids,
      ]);
      await writeKeys(sql, ids);
    });
  }
  await database.run(
    `INSERT INTO search_foldings VALUES ($1, $2)
     ON CONFLICT (table_name) DO UPDATE SET folding_hash = $2`,
    [table, foldingHash],
  );
}
