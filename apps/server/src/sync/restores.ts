import type { Sql } from "../database/sql";

/** Called after a backup is restored. Every phone's next pull then tells it to send everything. */
export async function recordRestore(sql: Sql): Promise<void> {
  await sql.run("INSERT INTO restores DEFAULT VALUES");
  // A missing account that is newer than all of the backup's was lost, and must not read as deleted.
  await sql.run(
    `UPDATE unrecorded_deletions
     SET created_before = least(created_before, (SELECT max(created_at) FROM users))`,
  );
}
