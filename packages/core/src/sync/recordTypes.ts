// The registry of synced records. Push, pull and the phone's storage all follow from it.
import { z } from "zod";
import {
  mergeLogs,
  mergeNotes,
  mergePlaybackStates,
  mergeReadingPositions,
  mergeSessions,
} from "./merge";
import {
  listeningLogSchema,
  meditationSessionSchema,
  noteSchema,
  playbackStateSchema,
  pushedNoteSchema,
  pushedSessionSchema,
  readingPositionSchema,
} from "./records";

interface RecordType<Value> {
  schema: z.ZodType<Value>;
  /** Reads a pushed record, if the server tidies it before storing it. */
  pushedSchema?: z.ZodType<Value>;
  /** Identifies a record among an account's records of its kind. */
  key: (record: NoInfer<Value>) => string;
  merge: (held: Value, incoming: Value) => Value;
}

/** Infers each kind's record from its schema, and checks the rest of its entry against that. */
function register<Records>(types: {
  [Kind in keyof Records]: RecordType<Records[Kind]>;
}): typeof types {
  return types;
}

const byId = (record: { id: string }): string => record.id;
const byItem = (record: { itemId: string }): string => record.itemId;

/** Each kind is named as its list is in a push or a pull. */
const REGISTRY = register({
  notes: { schema: noteSchema, pushedSchema: pushedNoteSchema, key: byId, merge: mergeNotes },
  listeningLogs: { schema: listeningLogSchema, key: byId, merge: mergeLogs },
  meditationSessions: {
    schema: meditationSessionSchema,
    pushedSchema: pushedSessionSchema,
    key: byId,
    merge: mergeSessions,
  },
  playbackStates: { schema: playbackStateSchema, key: byItem, merge: mergePlaybackStates },
  readingPositions: { schema: readingPositionSchema, key: byItem, merge: mergeReadingPositions },
});

export type RecordKind = keyof typeof REGISTRY;
export type SyncRecords = { [Kind in RecordKind]: z.infer<(typeof REGISTRY)[Kind]["schema"]> };
export type SyncRecord = SyncRecords[RecordKind];
export type RecordLists = { [Kind in RecordKind]: SyncRecords[Kind][] };

export const RECORD_TYPES: { [Kind in RecordKind]: RecordType<SyncRecords[Kind]> } = REGISTRY;
export const RECORD_KINDS = Object.keys(REGISTRY) as RecordKind[];

export function recordKey<Kind extends RecordKind>(kind: Kind, record: SyncRecords[Kind]): string {
  return RECORD_TYPES[kind].key(record);
}

/** What a record becomes when another version of it arrives. Merging twice changes nothing. */
export function mergeRecords<Kind extends RecordKind>(
  kind: Kind,
  held: SyncRecords[Kind] | undefined,
  incoming: SyncRecords[Kind],
): SyncRecords[Kind] {
  return held ? RECORD_TYPES[kind].merge(held, incoming) : incoming;
}

/** An object with one value for each kind. */
export function byKind<Value>(valueOf: (kind: RecordKind) => Value): Record<RecordKind, Value> {
  const entries = RECORD_KINDS.map((kind) => [kind, valueOf(kind)]);
  return Object.fromEntries(entries) as Record<RecordKind, Value>;
}

export function emptyRecordLists(): RecordLists {
  return byKind((): never[] => []);
}

/** A list that an older server leaves out is empty. */
export const recordListsSchema = z.object(
  byKind<z.ZodType>((kind) => z.array(RECORD_TYPES[kind].schema).default([])) as {
    [Kind in RecordKind]: z.ZodType<SyncRecords[Kind][]>;
  },
);
