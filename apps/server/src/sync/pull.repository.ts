import { Injectable } from "@nestjs/common";
import type { SyncChange } from "@savana/core";
import { Database } from "../database/database";

/** A moment as the API writes it. Left to itself, JSON would use the database's time zone. */
function instant(column: string): string {
  return `to_char(held.${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function ofItem(expression: string): string {
  return `(SELECT ${expression} FROM content_items WHERE id = held.item_id)`;
}

function changesIn(table: string, list: SyncChange["list"], fields: string): string {
  return `(
    SELECT '${list}' AS list, version, json_build_object(${fields}) AS record
    FROM ${table} held WHERE user_id = $1 AND version > $2 AND version <= $3
    ORDER BY version LIMIT $4
  )`;
}

const ALL_CHANGES = [
  changesIn(
    "notes",
    "notes",
    `'id', id, 'itemId', item_id, 'positionSec', position_sec, 'text', text,
     'createdAt', ${instant("created_at")}, 'updatedAt', ${instant("updated_at")},
     'deletedAt', ${instant("deleted_at")},
     'itemTitleSi', ${ofItem("CASE WHEN status <> 'draft' THEN title_si END")},
     'itemTitleEn', ${ofItem("CASE WHEN status <> 'draft' THEN title_en END")}`,
  ),
  changesIn(
    "listening_logs",
    "listeningLogs",
    "'id', id, 'itemId', item_id, 'seconds', seconds, 'day', day",
  ),
  changesIn(
    "meditation_sessions",
    "meditationSessions",
    `'id', id, 'itemId', item_id, 'plannedSec', planned_sec, 'actualSec', actual_sec,
     'endedAt', ${instant("ended_at")}, 'day', day`,
  ),
  changesIn(
    "playback_states",
    "playbackStates",
    `'itemId', item_id, 'positionSec', position_sec, 'completed', completed,
     'updatedAt', ${instant("updated_at")}, 'kind', ${ofItem("kind")}`,
  ),
  changesIn(
    "reading_positions",
    "readingPositions",
    `'itemId', item_id, 'locator', locator, 'updatedAt', ${instant("updated_at")}`,
  ),
  changesIn("user_milestones", "milestones", `'code', code, 'earnedAt', ${instant("earned_at")}`),
].join(" UNION ALL ");

@Injectable()
export class PullRepository {
  constructor(private readonly database: Database) {}

  /** Every write up to this version has been committed. */
  async latestVersion(userId: string): Promise<number> {
    const counter = await this.database.firstRow<{ version: number }>(
      "SELECT version FROM sync_counters WHERE user_id = $1",
      [userId],
    );
    return counter?.version ?? 0;
  }

  changes(userId: string, after: number, upTo: number, limit: number): Promise<SyncChange[]> {
    const values = [userId, after, upTo, limit];
    return this.database.rows(`${ALL_CHANGES} ORDER BY version LIMIT $4`, values);
  }
}
