import {
  type ListeningLog,
  listeningLogSchema,
  type MeditationSession,
  meditationSessionSchema,
  type Note,
  noteSchema,
  type PlaybackState,
  playbackStateSchema,
  type ReadingPosition,
  readingPositionSchema,
} from "@savana/core";
import type { StorageArea } from "./storage/storageArea";
import { SyncedRecords } from "./syncedRecords";

export interface Records {
  notes: SyncedRecords<Note>;
  listeningLogs: SyncedRecords<ListeningLog>;
  meditationSessions: SyncedRecords<MeditationSession>;
  playbackStates: SyncedRecords<PlaybackState>;
  readingPositions: SyncedRecords<ReadingPosition>;
}

const byId = <Value extends { id: string }>(record: Value): string => record.id;
const byItem = <Value extends { itemId: string }>(record: Value): string => record.itemId;

export function createRecords(storage: StorageArea): Records {
  return {
    notes: new SyncedRecords(storage, "notes", noteSchema, byId),
    listeningLogs: new SyncedRecords(storage, "logs", listeningLogSchema, byId),
    meditationSessions: new SyncedRecords(storage, "sittings", meditationSessionSchema, byId),
    playbackStates: new SyncedRecords(storage, "places", playbackStateSchema, byItem),
    readingPositions: new SyncedRecords(storage, "reading", readingPositionSchema, byItem),
  };
}
