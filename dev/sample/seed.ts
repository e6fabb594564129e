import { createPool } from "../../apps/server/src/database/pool";
import { Sql } from "../../apps/server/src/database/sql";
import { insertRow } from "../../apps/server/test/support/builders";
import { LOGINS } from "../logins";
import { seedCommunity } from "./community/seedCommunity";
import { seedSadhuMarks } from "./community/seedSadhuMarks";
import { seedLibrary } from "./library/seedLibrary";

/** Fills a migrated database with the test logins and sample content, unless it has accounts. */
export async function seedOnce(databaseUrl: string, mediaDirectory: string): Promise<void> {
  const pool = createPool(databaseUrl);
  const client = await pool.connect();
  const sql = new Sql(client);
  try {
    if (await sql.firstRow("SELECT 1 FROM users LIMIT 1")) return;
    // One transaction, so that an interrupted start leaves nothing half seeded.
    await client.query("BEGIN");
    for (const login of Object.values(LOGINS)) {
      await insertRow(sql, "users", { ...login, language: "en" });
    }
    await seedLibrary(sql, mediaDirectory);
    await seedCommunity(sql);
    await seedSadhuMarks(sql);
    await client.query("COMMIT");
  } finally {
    client.release();
    await pool.end();
  }
}
