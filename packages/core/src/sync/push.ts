import { z } from "zod";
import { errorBodySchema } from "../api/errors";
import { toFieldProblems } from "../api/fieldProblems";
import {
  byKind,
  conflictCopy,
  emptyRecordLists,
  keyFieldsSchema,
  mergeRecords,
  RECORD_KINDS,
  RECORD_TYPES,
  recordKey,
  type RecordKind,
  type RecordLists,
  type SyncRecord,
  type SyncRecords,
} from "./recordTypes";

/** A push of this many records in all fits the 1 MiB limit, even when each is a full-length note. */
export const PUSH_BATCH_SIZE = 70;

export const MOST_RECORDS_IN_A_LIST = 2000;

/** Explaining an invalid record is slow, so a push with more than any phone sends is refused. */
const MOST_INVALID_RECORDS = 100;

// Records are checked one at a time by `readPush`, so that a bad one never blocks the rest.
const pushedListSchema = z.array(z.unknown()).max(MOST_RECORDS_IN_A_LIST, "too_long").optional();

export const pushRequestSchema = z.object(byKind(() => pushedListSchema));
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  /** The record's key. Null when it came without one. */
  id: z.string().nullable(),
  code: z.enum(["invalid_input", "unknown_item", "id_taken"]),
  fields: errorBodySchema.shape.fields,
});
export type Rejection = z.infer<typeof rejectionSchema>;

/** Every record that is not listed here has been stored. */
export const pushReplySchema = z.object({ rejected: z.array(rejectionSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

interface ReadPush extends PushReply {
  records: RecordLists;
}

function readRecord<Kind extends RecordKind>(kind: Kind, sent: unknown, into: ReadPush): void {
  const { schema, pushedSchema = schema, key } = RECORD_TYPES[kind];
  const result = pushedSchema.safeParse(sent);
  if (result.success) {
    into.records[kind].push(result.data);
  } else {
    const keyFields = keyFieldsSchema.safeParse(sent).data;
    const id = (keyFields && key(keyFields)) || null;
    const fields = toFieldProblems(result.error.issues);
    into.rejected.push({ kind, id, code: "invalid_input", fields });
  }
}

/** Splits a push into the records to store and the ones to report. Null if too many are invalid. */
export function readPush(request: PushRequest): ReadPush | null {
  const push: ReadPush = { records: emptyRecordLists(), rejected: [] };
  for (const kind of RECORD_KINDS) {
    for (const sent of request[kind] ?? []) {
      readRecord(kind, sent, push);
      if (push.rejected.length > MOST_INVALID_RECORDS) return null;
    }
  }
  return push;
}

/** Without this, one write from a phone whose clock runs ahead would beat every later one. */
function cutFutureStamps<Version extends SyncRecord>(record: Version, now: string): Version {
  const cuts = Object.entries(record)
    .filter(([field, value]) => field.endsWith("At") && typeof value === "string" && value > now)
    .map(([field]) => [field, now] as const);
  return { ...record, ...Object.fromEntries(cuts) };
}

function isRepeat(held: SyncRecord | undefined, sent: SyncRecord): boolean {
  return JSON.stringify({ ...held, ...sent }) === JSON.stringify(held);
}

/**
 * Merges pushed records into the stored ones. A record is among those `toSave` even if the pushed
 * version lost, so that the pusher's next pull brings the winner.
 */
export function mergePushed<Kind extends RecordKind>(
  kind: Kind,
  stored: SyncRecords[Kind][],
  pushed: SyncRecords[Kind][],
  now: string,
): { toSave: SyncRecords[Kind][]; copies: SyncRecords[Kind][] } {
  const storedByKey = new Map(stored.map((record) => [recordKey(kind, record), record]));
  const merged = new Map<string, SyncRecords[Kind]>();
  const copies: SyncRecords[Kind][] = [];
  for (const record of pushed) {
    const sent = cutFutureStamps(record, now);
    const key = recordKey(kind, sent);
    const held = merged.get(key) ?? storedByKey.get(key);
    if (isRepeat(held, record)) continue;
    merged.set(key, mergeRecords(kind, held, sent));
    const copy = conflictCopy(kind, held, sent);
    if (copy) copies.push(copy);
  }
  return { toSave: [...merged.values()], copies };
}
