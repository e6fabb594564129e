import { randomUUID } from "node:crypto";
import { runner } from "node-pg-migrate";
import { afterAll, expect, test } from "vitest";
import { migrate } from "../../src/database/migrate";
import { createPool } from "../../src/database/pool";
import { Sql } from "../../src/database/sql";
import { MIGRATIONS_DIRECTORY } from "../../src/paths";
import { insertRow } from "../support/builders";
import { createThrowawayDatabase } from "../support/throwawayDatabase";

const RELEASE_1_MIGRATIONS = 7;

const database = await createThrowawayDatabase(process.env.DATABASE_URL);
const pool = createPool(database.url);
const sql = new Sql(pool);
afterAll(async () => {
  await pool.end();
  await database.drop();
});

await runner({
  databaseUrl: database.url,
  dir: MIGRATIONS_DIRECTORY,
  direction: "up",
  migrationsTable: "migrations",
  count: RELEASE_1_MIGRATIONS,
  log: () => undefined,
});
const seriesId = randomUUID();
await insertRow(sql, "series", { id: seriesId, titleEn: "Rains" });
for (const [index, seriesPosition] of [1, 2, 3, 4, 1, 9].entries()) {
  const part = { titleEn: "ABCDEF"[index], givenOn: `2020-01-0${index + 1}` };
  await insertRow(sql, "content_items", { ...part, kind: "talk", seriesId, seriesPosition });
}
await insertRow(sql, "quotes", { showOn: "2027-01-01", textEn: "One", source: "ධම්මපදය 1" });
await insertRow(sql, "quotes", { showOn: "2027-01-02", textEn: "Two", source: "Dhammapada 2" });
await migrate(database.url);

test("tied positions are separated, keeping the order and the gaps that listeners saw", async () => {
  const parts = await sql.rows(
    "SELECT series_position || title_en AS part FROM content_items ORDER BY 1",
  );
  expect(parts.map(({ part }) => part)).toEqual(["1A", "2E", "3B", "4C", "5D", "9F"]);
});

test("a quote's source in Sinhala letters becomes its Sinhala source", async () => {
  expect(await sql.rows("SELECT source, source_si FROM quotes ORDER BY show_on")).toEqual([
    { source: "ධම්මපදය 1", source_si: "ධම්මපදය 1" },
    { source: "Dhammapada 2", source_si: null },
  ]);
});
