import { Injectable } from "@nestjs/common";
import {
  type HeldAccounts,
  RECORD_KINDS,
  type RecordKind,
  type SyncChange,
  type SyncCursor,
  type SyncRecord,
  type SyncRecords,
} from "@savana/core";
import { Database } from "../database/database";
import { prepared, type Sql } from "../database/sql";
import { unauthorized } from "../http/refusal";
import { RECORD_SQL } from "./recordSql";

type Versioned<Value> = Value & { version: number };

const SELECT_MILESTONES = `
  SELECT version, code, earned_at AS "earnedAt" FROM user_milestones WHERE user_id = $1`;

@Injectable()
export class SyncRepository {
  constructor(private readonly database: Database) {}

  /**
   * Takes `count` versions from the account's counter and returns the first. The counter stays
   * locked until the transaction ends, so an account's writes happen one at a time. The account is
   * locked before its counter, as a deletion locks them, so the two cannot deadlock.
   */
  async takeVersions(sql: Sql, userId: string, count: number): Promise<number> {
    const counter = await sql.firstRow<{ version: number }>(
      prepared(`INSERT INTO sync_counters (user_id, version)
       SELECT id, $2 FROM users WHERE id = $1 FOR NO KEY UPDATE
       ON CONFLICT (user_id) DO UPDATE SET version = sync_counters.version + excluded.version
       RETURNING version`),
      [userId, count],
    );
    if (!counter) throw unauthorized();
    return counter.version - count + 1;
  }

  async existingItemIds(itemIds: string[]): Promise<Set<string>> {
    const items = await this.database.rows<{ id: string }>(
      prepared("SELECT id FROM content_items WHERE id = ANY ($1)"),
      [itemIds],
    );
    return new Set(items.map(({ id }) => id));
  }

  /** `ids` are the records' own, or their items' for a kind that has none. */
  find<Kind extends RecordKind>(
    sql: Sql,
    userId: string,
    kind: Kind,
    ids: string[],
  ): Promise<SyncRecords[Kind][]> {
    const { select, lookUpBy } = RECORD_SQL[kind];
    return sql.rows(prepared(`${select} AND ${lookUpBy} = ANY ($2)`), [userId, ids]);
  }

  /** Returns the records that were not saved, because their ids belong to another account. */
  async save(
    sql: Sql,
    userId: string,
    kind: RecordKind,
    records: Versioned<SyncRecord>[],
  ): Promise<SyncRecord[]> {
    const saved = await sql.rows<{ version: number }>(prepared(RECORD_SQL[kind].save), [
      userId,
      JSON.stringify(records),
    ]);
    const savedVersions = new Set(saved.map(({ version }) => version));
    return records.filter(({ version }) => !savedVersions.has(version));
  }

  /** Every write up to this cursor has been committed. */
  latestCursor(userId: string): Promise<SyncCursor> {
    return this.database.oneRow(
      prepared(`SELECT coalesce((SELECT version FROM sync_counters WHERE user_id = $1), 0) AS version,
         coalesce((SELECT max(id) FROM restores), 0) AS "restoreId"`),
      [userId],
    );
  }

  /** The first `limit` changes of each list. */
  async changes(userId: string, after: number, upTo: number, limit: number): Promise<SyncChange[]> {
    const changes: SyncChange[] = [];
    for (const list of [...RECORD_KINDS, "milestones" as const]) {
      const select = list === "milestones" ? SELECT_MILESTONES : RECORD_SQL[list].select;
      const rows = await this.database.rows<Versioned<SyncChange["record"]>>(
        `${select} AND version > $2 AND version <= $3 ORDER BY version LIMIT $4`,
        [userId, after, upTo, limit],
      );
      changes.push(...rows.map(({ version, ...record }) => ({ list, version, record })));
    }
    return changes;
  }

  async deletedAmong(accounts: HeldAccounts["accounts"]): Promise<string[]> {
    const deleted = await this.database.rows<{ id: string }>(
      `SELECT id FROM json_to_recordset($1) AS held (id uuid, "createdAt" timestamptz)
       WHERE EXISTS (SELECT FROM deleted_accounts WHERE id = held.id)
         OR ("createdAt" < (SELECT created_before FROM unrecorded_deletions)
           AND NOT EXISTS (SELECT FROM users WHERE id = held.id))`,
      [JSON.stringify(accounts)],
    );
    return deleted.map(({ id }) => id);
  }
}
