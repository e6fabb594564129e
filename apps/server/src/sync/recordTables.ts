// How each kind of record is stored. The merges are `mergeRecords` from core put as SQL, so that a
// write needs no read before it. The contract suite holds the two to the same results.
import type { RecordKind } from "@savana/core";

export interface RecordTable {
  name: string;
  /** A record has an id of its own, or else an account has one of them for each item. */
  key: "id" | "item_id";
  columns: string[];
  /** Assignments that merge the pushed row, `excluded`, into the stored one, `held`. */
  merge: string;
}

/** Takes `columns` from the pushed row if it ranks above the stored one. */
function takeIfHigher(rank: (row: string) => string, columns: string[]): string {
  const isHigher = `(${rank("excluded")}) > (${rank("held")})`;
  return columns
    .map((name) => `${name} = CASE WHEN ${isHigher} THEN excluded.${name} ELSE held.${name} END`)
    .join(", ");
}

export const RECORD_TABLES: Record<RecordKind, RecordTable> = {
  notes: {
    name: "notes",
    key: "id",
    columns: ["id", "item_id", "position_sec", "text", "created_at", "updated_at", "deleted_at"],
    merge: takeIfHigher(
      (row) => `${row}.updated_at, ${row}.deleted_at IS NOT NULL, ${row}.position_sec, ${row}.text`,
      ["position_sec", "text", "updated_at", "deleted_at"],
    ),
  },
  listeningLogs: {
    name: "listening_logs",
    key: "id",
    columns: ["id", "item_id", "seconds", "day"],
    merge: "seconds = greatest(held.seconds, excluded.seconds)",
  },
  meditationSessions: {
    name: "meditation_sessions",
    key: "id",
    columns: ["id", "item_id", "planned_sec", "actual_sec", "ended_at", "day"],
    merge: takeIfHigher((row) => `${row}.actual_sec`, ["actual_sec", "ended_at"]),
  },
  playbackStates: {
    name: "playback_states",
    key: "item_id",
    columns: ["item_id", "position_sec", "completed", "updated_at"],
    merge: [
      takeIfHigher(
        (row) => `${row}.updated_at, ${row}.position_sec`,
        ["position_sec", "updated_at"],
      ),
      "completed = held.completed OR excluded.completed",
    ].join(", "),
  },
  readingPositions: {
    name: "reading_positions",
    key: "item_id",
    columns: ["item_id", "locator", "updated_at"],
    merge: takeIfHigher((row) => `${row}.updated_at, ${row}.locator`, ["locator", "updated_at"]),
  },
};
