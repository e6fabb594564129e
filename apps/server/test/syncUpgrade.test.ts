import { randomUUID } from "node:crypto";
import { runner } from "node-pg-migrate";
import { expect, onTestFinished, test } from "vitest";
import { migrate } from "../src/database/migrate";
import { createPool } from "../src/database/pool";
import { Sql } from "../src/database/sql";
import { MIGRATIONS_DIRECTORY } from "../src/paths";
import { insertRow } from "./support/builders";
import { aPosition } from "./support/records";
import { createThrowawayDatabase } from "./support/throwawayDatabase";

const MIGRATIONS_OF_RELEASE_1 = 7;

async function databaseOfRelease1() {
  const { url, drop } = await createThrowawayDatabase(process.env.DATABASE_URL);
  const pool = createPool(url);
  onTestFinished(() => pool.end().then(drop));
  await runner({
    databaseUrl: url,
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    count: MIGRATIONS_OF_RELEASE_1,
    migrationsTable: "migrations",
    log: () => undefined,
  });
  return { url, sql: new Sql(pool) };
}

test("a position of 20 s or more from release 1 becomes a return point that phones will pull", async () => {
  const { url, sql } = await databaseOfRelease1();
  const userId = randomUUID();
  await insertRow(sql, "users", { id: userId, email: "a@example.org", displayName: "A listener" });
  await insertRow(sql, "sync_counters", { userId, version: 5 });
  for (const positionSec of [19, 750]) {
    const position = aPosition(randomUUID(), { positionSec });
    await insertRow(sql, "content_items", { id: position.itemId, kind: "talk" });
    await insertRow(sql, "playback_states", { userId, ...position });
  }

  await migrate(url);

  expect(await sql.rows("SELECT position_sec, version FROM return_points")).toEqual([
    { position_sec: 750, version: 6 },
  ]);
  expect(await sql.rows("SELECT version FROM sync_counters")).toEqual([{ version: 6 }]);
});
