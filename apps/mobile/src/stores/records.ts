import {
  type EarnedMilestone,
  earnedMilestoneSchema,
  RECORD_KINDS,
  type RecordKind,
} from "@savana/core";
import type { StorageArea } from "./storage/storageArea";
import type { StoredCollection } from "./storage/storedCollection";
import { SyncedRecords } from "./syncedRecords";

export type RecordsByKind = { [Kind in RecordKind]: SyncedRecords<Kind> };

/** Every kind of record that core registers, and the milestones. */
export interface Records extends RecordsByKind {
  /** By code. The phone awards them and a pull brings the server's, but none is ever pushed. */
  milestones: StoredCollection<EarnedMilestone>;
}

export function earlierAward(
  local: EarnedMilestone | undefined,
  incoming: EarnedMilestone,
): EarnedMilestone {
  return local && local.earnedAt <= incoming.earnedAt ? local : incoming;
}

export function createRecords(ownerStorage: StorageArea): Records {
  const synced = RECORD_KINDS.map((kind) => [kind, new SyncedRecords(ownerStorage, kind)]);
  return {
    ...(Object.fromEntries(synced) as RecordsByKind),
    milestones: ownerStorage.collection("awards", earnedMilestoneSchema, { merge: earlierAward }),
  };
}
