import { randomUUID } from "node:crypto";
import { refreshSearchKeys } from "../../src/content/searchIndex";
import type { Sql } from "../../src/database/sql";

type Fields = Record<string, unknown>;

/** Inserts a row whose fields are named as in the API: `titleEn` fills `title_en`. */
export async function insertRow(sql: Sql, table: string, fields: Fields): Promise<void> {
  const columns = Object.keys(fields).map((field) => field.replace(/[A-Z]/g, "_$&").toLowerCase());
  const placeholders = columns.map((_column, index) => `$${index + 1}`);
  await sql.run(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${placeholders.join(", ")})`,
    Object.values(fields),
  );
}

/** A published hour-long talk, unless `fields` say otherwise. Its media key has no file. */
export async function insertItem(sql: Sql, fields: Fields = {}): Promise<Fields & { id: string }> {
  const item = {
    id: randomUUID(),
    kind: "talk",
    status: "published",
    titleEn: "A talk",
    speaker: "The Abbot",
    durationSec: 3600,
    mediaKey: `${randomUUID()}.mp3`,
    mediaBytes: 1000,
    publishedAt: new Date().toISOString(),
    ...fields,
  };
  await insertRow(sql, "content_items", item);
  await refreshSearchKeys(sql, [item.id]);
  return item;
}

export function anAddress(): string {
  return `${randomUUID()}@example.org`;
}
