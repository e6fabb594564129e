import type { Sql } from "../database/sql";

/** Called after a backup is restored. Every phone's next pull then tells it to send everything. */
export async function recordRestore(sql: Sql): Promise<void> {
  await sql.run("INSERT INTO restores DEFAULT VALUES");
}
