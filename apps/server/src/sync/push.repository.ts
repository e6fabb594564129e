import { Injectable } from "@nestjs/common";
import type { RecordKind, Rejection, SyncRecord } from "@savana/core";
import { Database } from "../database/database";
import { unauthorized } from "../http/refusal";
import { RECORD_TABLES, type RecordTable } from "./recordTables";
import { TAKE_VERSIONS } from "./versionSql";

// A scalar subquery, because the planner may answer an EXISTS here by hashing the whole library.
const ITEM_IS_KNOWN = `
  sent.item_id IS NOT DISTINCT FROM (SELECT id FROM content_items WHERE id = sent.item_id)`;

/** Names a record's fields as its table does: `itemId` becomes `item_id`. */
function toRow(record: SyncRecord): Record<string, unknown> {
  const toColumn = (field: string): string => field.replace(/[A-Z]/g, "_$&").toLowerCase();
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [toColumn(field), value]),
  );
}

/**
 * A row gets a new version whenever the pushed one differs from it, even if the pushed one loses:
 * that is how the pusher's next pull brings the winner. An exact repeat touches nothing.
 */
function mergeStatement({ name, key, columns, merge }: RecordTable): string {
  const columnsOf = (row: string): string => columns.map((column) => `${row}.${column}`).join(", ");
  return `
    WITH ${TAKE_VERSIONS}, written AS (
      INSERT INTO ${name} AS held (user_id, version, ${columns.join(", ")})
      SELECT $1, counter.base + sent.ordinality, ${columnsOf("sent")}
      FROM counter, json_populate_recordset(NULL::${name}, $3) WITH ORDINALITY AS sent
      WHERE ${ITEM_IS_KNOWN}
      ON CONFLICT (${key === "id" ? "id" : "item_id, user_id"})
      DO UPDATE SET version = excluded.version, ${merge}
      WHERE held.user_id = $1 AND (${columnsOf("held")}) IS DISTINCT FROM (${columnsOf("excluded")})
      RETURNING 1
    )
    SELECT (SELECT count(*) FROM written) AS written FROM counter`;
}

function rejectionsStatement({ name, key }: RecordTable): string {
  return `
    SELECT sent.${key} AS id,
      CASE WHEN ${ITEM_IS_KNOWN} THEN 'id_taken' ELSE 'unknown_item' END AS code
    FROM json_populate_recordset(NULL::${name}, $2) AS sent
    WHERE NOT (${ITEM_IS_KNOWN})
      OR (SELECT version FROM ${name} WHERE ${key} = sent.${key} AND user_id = $1) IS NULL`;
}

const MERGE_STATEMENTS = Object.fromEntries(
  Object.entries(RECORD_TABLES).map(([kind, table]) => [kind, mergeStatement(table)]),
) as Record<RecordKind, string>;

@Injectable()
export class PushRepository {
  constructor(private readonly database: Database) {}

  /** Stores records with distinct keys in one statement, and returns those that it could not. */
  async merge(userId: string, kind: RecordKind, records: SyncRecord[]): Promise<Rejection[]> {
    const table = RECORD_TABLES[kind];
    const rows = JSON.stringify(records.map(toRow));
    const outcome = await this.database.firstRow<{ written: number }>(MERGE_STATEMENTS[kind], [
      userId,
      records.length,
      rows,
    ]);
    if (!outcome) throw unauthorized();
    if (outcome.written === records.length) return [];

    const refused = await this.database.rows<Omit<Rejection, "kind">>(rejectionsStatement(table), [
      userId,
      rows,
    ]);
    return refused.map((rejection) => ({ kind, ...rejection }));
  }
}
