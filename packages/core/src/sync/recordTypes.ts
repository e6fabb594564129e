// The registry of synced records. Push, pull and the phone's storage all follow from it.
import { z } from "zod";
import {
  mergeFavourites,
  mergeLogs,
  mergeNotes,
  mergePlaybackStates,
  mergeReadingPositions,
  mergeReturnPoints,
  mergeSadhuMarks,
  mergeSessions,
} from "./merge";
import { copyOfLosingText } from "./noteConflicts";
import {
  favouriteSchema,
  listeningLogSchema,
  meditationSessionSchema,
  noteSchema,
  playbackStateSchema,
  pushedNoteSchema,
  pushedPlaybackStateSchema,
  pushedSessionSchema,
  readingPositionSchema,
  returnPointSchema,
  sadhuMarkKey,
  sadhuMarkSchema,
} from "./records";

/** What keys are made of. They can be read even from a record that is otherwise invalid. */
export const keyFieldsSchema = z.object({
  id: z.string().catch(""),
  itemId: z.string().catch(""),
  positionSec: z.number().catch(0),
});
type KeyFields = z.infer<typeof keyFieldsSchema>;

interface RecordType<Value> {
  schema: z.ZodType<Value>;
  /** Reads a pushed record, if the server tidies it before storing it. */
  pushedSchema?: z.ZodType<Value>;
  /** Identifies a record among an account's records of its kind. */
  key: (record: NoInfer<Value> | KeyFields) => string;
  merge: (held: Value, incoming: Value) => Value;
  /** A second record that keeps what the merge would lose. */
  conflictCopy?: (held: Value, incoming: Value) => Value | undefined;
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
  notes: {
    schema: noteSchema,
    pushedSchema: pushedNoteSchema,
    key: byId,
    merge: mergeNotes,
    conflictCopy: copyOfLosingText,
  },
  listeningLogs: { schema: listeningLogSchema, key: byId, merge: mergeLogs },
  meditationSessions: {
    schema: meditationSessionSchema,
    pushedSchema: pushedSessionSchema,
    key: byId,
    merge: mergeSessions,
  },
  playbackStates: {
    schema: playbackStateSchema,
    pushedSchema: pushedPlaybackStateSchema,
    key: byItem,
    merge: mergePlaybackStates,
  },
  returnPoints: { schema: returnPointSchema, key: byId, merge: mergeReturnPoints },
  readingPositions: { schema: readingPositionSchema, key: byItem, merge: mergeReadingPositions },
  favourites: { schema: favouriteSchema, key: byItem, merge: mergeFavourites },
  sadhuMarks: { schema: sadhuMarkSchema, key: sadhuMarkKey, merge: mergeSadhuMarks },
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

export function conflictCopy<Kind extends RecordKind>(
  kind: Kind,
  held: SyncRecords[Kind] | undefined,
  incoming: SyncRecords[Kind],
): SyncRecords[Kind] | undefined {
  return held && RECORD_TYPES[kind].conflictCopy?.(held, incoming);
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
