import {
  type EarnedMilestone,
  earnedMilestoneSchema,
  mergeRecords,
  type RecordKind,
  type SyncRecords,
} from "@savana/core";
import { LAYOUTS } from "./recordLayouts";
import type { StorageArea } from "./storage/storageArea";
import type { StoredCollection } from "./storage/storedCollection";
import { SyncedRecords } from "./syncedRecords";

export type RecordsByKind = { [Kind in RecordKind]: SyncedRecords<SyncRecords[Kind]> };

export interface Records extends RecordsByKind {
  /** By code. The phone awards them and a pull brings the server's, but none is ever pushed. */
  milestones: StoredCollection<EarnedMilestone>;
}

export function earlierAward(
  held: EarnedMilestone | undefined,
  incoming: EarnedMilestone,
): EarnedMilestone {
  return held && held.earnedAt <= incoming.earnedAt ? held : incoming;
}

export function createRecords(storage: StorageArea): Records {
  function recordsOf<Kind extends RecordKind>(kind: Kind): SyncedRecords<SyncRecords[Kind]> {
    return new SyncedRecords<SyncRecords[Kind]>(storage, LAYOUTS[kind], (held, incoming) =>
      mergeRecords(kind, held, incoming),
    );
  }

  return {
    notes: recordsOf("notes"),
    listeningLogs: recordsOf("listeningLogs"),
    meditationSessions: recordsOf("meditationSessions"),
    playbackStates: recordsOf("playbackStates"),
    readingPositions: recordsOf("readingPositions"),
    returnPoints: recordsOf("returnPoints"),
    favourites: recordsOf("favourites"),
    sadhuMarks: recordsOf("sadhuMarks"),
    milestones: storage.collection("awards", earnedMilestoneSchema, { merge: earlierAward }),
  };
}
