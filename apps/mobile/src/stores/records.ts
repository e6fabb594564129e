import {
  type EarnedMilestone,
  earnedMilestoneSchema,
  mergeRecords,
  RECORD_SCHEMAS,
  type RecordKind,
  type SyncRecords,
} from "@savana/core";
import type { StorageArea } from "./storage/storageArea";
import type { StoredCollection } from "./storage/storedCollection";
import { type RecordLayout, SyncedRecords } from "./syncedRecords";

export type RecordsByKind = { [Kind in RecordKind]: SyncedRecords<SyncRecords[Kind]> };

export interface Records extends RecordsByKind {
  /** By code. The phone awards them and a pull brings the server's, but none is ever pushed. */
  milestones: StoredCollection<EarnedMilestone>;
}

type Layouts = { [Kind in RecordKind]: Omit<RecordLayout<SyncRecords[Kind]>, "schema" | "merge"> };

const LAYOUTS: Layouts = {
  notes: {
    name: "notes",
    keyField: "id",
    fields: [
      "itemId",
      "positionSec",
      "text",
      "createdAt",
      "updatedAt",
      "deletedAt",
      "itemTitleSi",
      "itemTitleEn",
    ],
    isHistory: true,
  },
  listeningLogs: {
    name: "logs",
    keyField: "id",
    fields: ["itemId", "seconds", "day"],
    isHistory: true,
  },
  meditationSessions: {
    name: "sittings",
    keyField: "id",
    fields: ["itemId", "plannedSec", "actualSec", "endedAt", "day"],
    isHistory: true,
  },
  playbackStates: {
    name: "places",
    keyField: "itemId",
    fields: ["positionSec", "completed", "updatedAt", "kind"],
  },
  readingPositions: { name: "reading", keyField: "itemId", fields: ["locator", "updatedAt"] },
};

export function earlierAward(
  held: EarnedMilestone | undefined,
  incoming: EarnedMilestone,
): EarnedMilestone {
  return held && held.earnedAt <= incoming.earnedAt ? held : incoming;
}

export function createRecords(storage: StorageArea): Records {
  function recordsOf<Kind extends RecordKind>(kind: Kind): SyncedRecords<SyncRecords[Kind]> {
    const layout: Omit<RecordLayout<SyncRecords[Kind]>, "schema" | "merge"> = LAYOUTS[kind];
    return new SyncedRecords<SyncRecords[Kind]>(storage, {
      ...layout,
      schema: RECORD_SCHEMAS[kind],
      merge: (held, incoming) => mergeRecords(kind, held, incoming),
    });
  }

  return {
    notes: recordsOf("notes"),
    listeningLogs: recordsOf("listeningLogs"),
    meditationSessions: recordsOf("meditationSessions"),
    playbackStates: recordsOf("playbackStates"),
    readingPositions: recordsOf("readingPositions"),
    milestones: storage.collection("awards", earnedMilestoneSchema, { merge: earlierAward }),
  };
}
