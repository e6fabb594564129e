// The SQL for each kind of synced record. $1 is always the account. Merging is done in core.
import type { RecordKind } from "@savana/core";

interface RecordSql {
  /** The account's records with their versions. The repository adds conditions with AND. */
  select: string;
  /** The column by which the stored versions of pushed records are looked up. */
  lookUpBy: "id" | "item_id";
  /** Writes the JSON list $2, and returns the version of each row that it wrote. */
  save: string;
}

const JOIN_TITLES = `LEFT JOIN (
  SELECT id AS item_id, title_si AS "itemTitleSi", title_en AS "itemTitleEn"
  FROM content_items WHERE status <> 'draft'
) titles USING (item_id)`;

export const RECORD_SQL: Record<RecordKind, RecordSql> = {
  notes: {
    select: `
      SELECT version, id, item_id AS "itemId", position_sec AS "positionSec", text,
        created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt",
        seen_texts AS "seenTexts", is_conflict_copy AS "isConflictCopy",
        "itemTitleSi", "itemTitleEn"
      FROM notes ${JOIN_TITLES} WHERE user_id = $1`,
    lookUpBy: "id",
    save: `
      INSERT INTO notes (user_id, version, id, item_id, position_sec, text,
        created_at, updated_at, deleted_at, seen_texts, is_conflict_copy)
      SELECT $1, version, id, "itemId", "positionSec", text,
        "createdAt", "updatedAt", "deletedAt", "seenTexts", "isConflictCopy" IS TRUE
      FROM json_to_recordset($2) AS sent (version bigint, id uuid, "itemId" uuid,
        "positionSec" integer, text text, "createdAt" timestamptz, "updatedAt" timestamptz,
        "deletedAt" timestamptz, "seenTexts" text[], "isConflictCopy" boolean)
      ON CONFLICT (id) DO UPDATE SET version = excluded.version,
        position_sec = excluded.position_sec, text = excluded.text,
        updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
        seen_texts = excluded.seen_texts, is_conflict_copy = excluded.is_conflict_copy
      WHERE notes.user_id = $1
      RETURNING version`,
  },

  listeningLogs: {
    select: `
      SELECT version, id, item_id AS "itemId", seconds, day FROM listening_logs WHERE user_id = $1`,
    lookUpBy: "id",
    save: `
      INSERT INTO listening_logs (user_id, version, id, item_id, seconds, day)
      SELECT $1, * FROM json_to_recordset($2)
        AS sent (version bigint, id uuid, "itemId" uuid, seconds integer, day date)
      ON CONFLICT (id) DO UPDATE SET version = excluded.version, seconds = excluded.seconds
      WHERE listening_logs.user_id = $1
      RETURNING version`,
  },

  meditationSessions: {
    select: `
      SELECT version, id, item_id AS "itemId", planned_sec AS "plannedSec",
        actual_sec AS "actualSec", ended_at AS "endedAt", day, is_manual AS "isManual",
        deleted_at AS "deletedAt"
      FROM meditation_sessions WHERE user_id = $1`,
    lookUpBy: "id",
    save: `
      INSERT INTO meditation_sessions (user_id, version, id, item_id, planned_sec, actual_sec,
        ended_at, day, is_manual, deleted_at)
      SELECT $1, version, id, "itemId", "plannedSec", "actualSec",
        "endedAt", day, "isManual" IS TRUE, "deletedAt"
      FROM json_to_recordset($2) AS sent (version bigint, id uuid, "itemId" uuid,
        "plannedSec" integer, "actualSec" integer, "endedAt" timestamptz, day date,
        "isManual" boolean, "deletedAt" timestamptz)
      ON CONFLICT (id) DO UPDATE SET version = excluded.version, actual_sec = excluded.actual_sec,
        ended_at = excluded.ended_at, deleted_at = excluded.deleted_at
      WHERE meditation_sessions.user_id = $1
      RETURNING version`,
  },

  playbackStates: {
    select: `
      SELECT version, item_id AS "itemId", position_sec AS "positionSec", completed,
        completed_changed_at AS "completedChangedAt", updated_at AS "updatedAt",
        (SELECT kind FROM content_items WHERE id = item_id)
      FROM playback_states WHERE user_id = $1`,
    lookUpBy: "item_id",
    save: `
      INSERT INTO playback_states (user_id, version, item_id, position_sec, completed,
        completed_changed_at, updated_at)
      SELECT $1, * FROM json_to_recordset($2) AS sent (version bigint, "itemId" uuid,
        "positionSec" integer, completed boolean, "completedChangedAt" timestamptz,
        "updatedAt" timestamptz)
      ON CONFLICT (item_id, user_id) DO UPDATE SET version = excluded.version,
        position_sec = excluded.position_sec, completed = excluded.completed,
        completed_changed_at = excluded.completed_changed_at, updated_at = excluded.updated_at
      RETURNING version`,
  },

  returnPoints: {
    select: `
      SELECT version, id, item_id AS "itemId", position_sec AS "positionSec", reason, cleared,
        updated_at AS "updatedAt"
      FROM return_points WHERE user_id = $1`,
    lookUpBy: "id",
    save: `
      INSERT INTO return_points (user_id, version, id, item_id, position_sec, reason, cleared,
        updated_at)
      SELECT $1, * FROM json_to_recordset($2) AS sent (version bigint, id uuid, "itemId" uuid,
        "positionSec" integer, reason text, cleared boolean, "updatedAt" timestamptz)
      ON CONFLICT (id) DO UPDATE SET version = excluded.version,
        position_sec = excluded.position_sec, reason = excluded.reason,
        cleared = excluded.cleared, updated_at = excluded.updated_at
      WHERE return_points.user_id = $1
      RETURNING version`,
  },

  readingPositions: {
    select: `
      SELECT version, item_id AS "itemId", locator, updated_at AS "updatedAt"
      FROM reading_positions WHERE user_id = $1`,
    lookUpBy: "item_id",
    save: `
      INSERT INTO reading_positions (user_id, version, item_id, locator, updated_at)
      SELECT $1, * FROM json_to_recordset($2)
        AS sent (version bigint, "itemId" uuid, locator text, "updatedAt" timestamptz)
      ON CONFLICT (item_id, user_id) DO UPDATE SET version = excluded.version,
        locator = excluded.locator, updated_at = excluded.updated_at
      RETURNING version`,
  },

  favourites: {
    select: `
      SELECT version, item_id AS "itemId", is_favourite AS "isFavourite", updated_at AS "updatedAt"
      FROM favourites WHERE user_id = $1`,
    lookUpBy: "item_id",
    save: `
      INSERT INTO favourites (user_id, version, item_id, is_favourite, updated_at)
      SELECT $1, * FROM json_to_recordset($2)
        AS sent (version bigint, "itemId" uuid, "isFavourite" boolean, "updatedAt" timestamptz)
      ON CONFLICT (item_id, user_id) DO UPDATE SET version = excluded.version,
        is_favourite = excluded.is_favourite, updated_at = excluded.updated_at
      RETURNING version`,
  },

  sadhuMarks: {
    select: `
      SELECT version, item_id AS "itemId", position_sec AS "positionSec", is_marked AS "isMarked",
        updated_at AS "updatedAt", "itemTitleSi", "itemTitleEn"
      FROM sadhu_marks ${JOIN_TITLES} WHERE user_id = $1`,
    lookUpBy: "item_id",
    save: `
      INSERT INTO sadhu_marks (user_id, version, item_id, position_sec, is_marked, updated_at)
      SELECT $1, * FROM json_to_recordset($2) AS sent (version bigint, "itemId" uuid,
        "positionSec" integer, "isMarked" boolean, "updatedAt" timestamptz)
      ON CONFLICT (item_id, user_id, half_minute) DO UPDATE SET version = excluded.version,
        position_sec = excluded.position_sec, is_marked = excluded.is_marked,
        updated_at = excluded.updated_at
      RETURNING version`,
  },
};
