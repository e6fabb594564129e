import { z } from "zod";
import { errorBodySchema } from "../api/errors";
import { toFieldProblems } from "../api/fieldProblems";
import {
  byKind,
  emptyRecordLists,
  RECORD_KINDS,
  RECORD_TYPES,
  type RecordKind,
  type RecordLists,
  type SyncRecord,
} from "./recordTypes";

/** A push of this many records in all fits the 1 MiB limit, even when each is a full-length note. */
export const PUSH_BATCH_SIZE = 80;

export const MOST_RECORDS_IN_A_LIST = 2000;

// Records are checked one at a time by `readPush`, so that a bad one never blocks the rest.
const pushedListSchema = z.array(z.unknown()).max(MOST_RECORDS_IN_A_LIST, "too_long").optional();

export const pushRequestSchema = z.object(byKind(() => pushedListSchema));
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  /** The record's `id`, or a position's `itemId`. Null when it came without one. */
  id: z.string().nullable(),
  code: z.enum(["invalid_input", "unknown_item", "id_taken"]),
  fields: errorBodySchema.shape.fields,
});
export type Rejection = z.infer<typeof rejectionSchema>;

/** Every record that is not listed here has been stored. */
export const pushReplySchema = z.object({ rejected: z.array(rejectionSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

const sentKeySchema = z.union([
  z.object({ id: z.string() }).transform(({ id }) => id),
  z.object({ itemId: z.string() }).transform(({ itemId }) => itemId),
]);

/** Splits a push into the records to store and the ones to report. */
export function readPush(request: PushRequest): { records: RecordLists; rejected: Rejection[] } {
  const records = emptyRecordLists();
  const rejected: Rejection[] = [];

  function read<Kind extends RecordKind>(kind: Kind, sent: unknown): void {
    const { schema, pushedSchema = schema } = RECORD_TYPES[kind];
    const result = pushedSchema.safeParse(sent);
    if (result.success) {
      records[kind].push(result.data);
    } else {
      const id = sentKeySchema.safeParse(sent).data ?? null;
      const fields = toFieldProblems(result.error.issues);
      rejected.push({ kind, id, code: "invalid_input", fields });
    }
  }

  for (const kind of RECORD_KINDS) request[kind]?.forEach((sent) => read(kind, sent));
  return { records, rejected };
}

const STAMPS = ["createdAt", "updatedAt", "deletedAt", "endedAt"];

/** Without this, one write from a phone whose clock runs ahead would beat every later one. */
export function cutFutureStamps<Version extends SyncRecord>(record: Version, now: string): Version {
  const cuts = Object.entries(record)
    .filter(([field, value]) => STAMPS.includes(field) && typeof value === "string" && value > now)
    .map(([field]) => [field, now] as const);
  return { ...record, ...Object.fromEntries(cuts) };
}
