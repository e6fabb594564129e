import { readFile } from "node:fs/promises";
import path from "node:path";
import { pullReplySchema } from "@savana/core";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { migrate } from "../src/database/migrate";
import { createPool } from "../src/database/pool";
import { Sql } from "../src/database/sql";
import { createClient } from "./support/client";
import { makeRelease1Database } from "./support/release1Database";
import { startInstance, startTestServer } from "./support/testServer";
import { createThrowawayDatabase } from "./support/throwawayDatabase";

const { settings } = await startTestServer();
const ROWS = await readFile(path.join(import.meta.dirname, "fixtures/database-1.0.0.sql"), "utf8");

async function filledRelease1Database() {
  const { url, drop } = await createThrowawayDatabase(settings.databaseUrl);
  await makeRelease1Database(url);
  const pool = createPool(url);
  await pool.query(ROWS);
  return { url, sql: new Sql(pool), drop: () => pool.end().then(drop) };
}

async function rowsByTable(sql) {
  const tables = await sql.rows(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rows: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) rows[name] = await sql.rows(`SELECT * FROM ${name} ORDER BY 1`);
  return rows;
}

/** A database from 1.0.0 that is migrated after `statement` has run on it. */
async function migratedAfter(statement, value) {
  const { url, sql, drop } = await filledRelease1Database();
  onTestFinished(drop);
  await sql.run(statement, [value]);
  await migrate(url);
  return sql;
}

describe("a server that starts on a database from 1.0.0", () => {
  let database, before, after, instance, guest;
  beforeAll(async () => {
    database = await filledRelease1Database();
    before = await rowsByTable(database.sql);
    await migrate(database.url);
    after = await rowsByTable(database.sql);
    instance = await startInstance({ ...settings, databaseUrl: database.url });
    guest = createClient(await instance.getUrl());
  });
  afterAll(() => instance.close().then(database.drop));

  test("is tried with rows in every table", () => {
    expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);
  });

  test("keeps every value of every row", () => {
    const comments = before.comments.map(({ place, ...comment }) => ({
      ...comment,
      number: place,
    }));
    // The position has become a return point too, which took the next version.
    expect(after).toMatchObject({ ...before, comments, sync_counters: [{ version: 7 }] });
  });

  test("finds a Sinhala title by its Latin spelling", async () => {
    const { items } = (await guest.get("/content?q=satipatthana")).body;
    expect(items).toMatchObject([{ titleSi: "සතිපට්ඨානය" }]);
  });

  test("gives a phone that was signed in all its records", async () => {
    const refreshToken = "a refresh token from 1.0.0";
    const { accessToken } = (await guest.post("/auth/refresh", { refreshToken })).body;
    const { body } = await createClient(await instance.getUrl(), accessToken).get("/sync/pull");
    expect(pullReplySchema.parse(body)).toMatchObject({
      notes: [{ text: "impermanence" }],
      listeningLogs: [{ seconds: 1310 }],
      meditationSessions: [{ actualSec: 540 }],
      playbackStates: [{ positionSec: 1310 }],
      returnPoints: [{ positionSec: 1310 }],
      readingPositions: [{ locator: "chapter 2" }],
      milestones: [{ code: before.user_milestones[0].code }],
    });
  });
});

test.each([
  ["Two\nlines", "Two lines"],
  ["\u200B\u3164", "දහම් මිතුරෙක්"],
])("the name %j from 1.0.0 becomes %j", async (oldName, name) => {
  const sql = await migratedAfter("UPDATE users SET display_name = $1", oldName);
  expect(await sql.rows("SELECT DISTINCT display_name AS name FROM users")).toEqual([{ name }]);
});

test("a note from 1.0.0 with nothing visible keeps its moment, as an ellipsis", async () => {
  const sql = await migratedAfter("UPDATE notes SET text = $1", "\u200B");
  expect(await sql.rows("SELECT text, position_sec FROM notes")).toEqual([
    { text: "…", position_sec: 310 },
  ]);
});
