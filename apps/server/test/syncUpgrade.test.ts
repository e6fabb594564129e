import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test } from "vitest";
import { migrate } from "../src/database/migrate";
import { createPool } from "../src/database/pool";
import { Sql } from "../src/database/sql";
import { recordRestore } from "../src/sync/restores";
import { SyncRepository } from "../src/sync/sync.repository";
import { insertRow } from "./support/builders";
import { aPosition, at } from "./support/records";
import { makeRelease1Database } from "./support/release1Database";
import { createThrowawayDatabase } from "./support/throwawayDatabase";

async function databaseOfRelease1() {
  const { url, drop } = await createThrowawayDatabase(process.env.DATABASE_URL);
  const pool = createPool(url);
  onTestFinished(() => pool.end().then(drop));
  await makeRelease1Database(url);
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

describe("an account that is missing from a database of release 1", () => {
  const present = { id: randomUUID(), createdAt: at(0) };
  const missing = { id: randomUUID(), createdAt: at(1) };
  const deletedIn = (sql) => new SyncRepository(sql).deletedAmong([present, missing]);

  async function upgradedWith(...users) {
    const { url, sql } = await databaseOfRelease1();
    for (const user of users) {
      await insertRow(sql, "users", { ...user, email: "a@example.org", displayName: "A listener" });
    }
    await migrate(url);
    return sql;
  }

  test("counts as deleted", async () => {
    expect(await deletedIn(await upgradedWith(present))).toEqual([missing.id]);
  });

  test("does not count as deleted if that database was restored from a backup", async () => {
    const sql = await upgradedWith(present);
    await recordRestore(sql);
    expect(await deletedIn(sql)).toEqual([]);
  });

  test("does not count as deleted if that database is empty", async () => {
    expect(await deletedIn(await upgradedWith())).toEqual([]);
  });
});
