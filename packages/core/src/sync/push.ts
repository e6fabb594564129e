import { z } from "zod";
import { errorBodySchema } from "../api/errors";
import { toFieldProblems } from "../api/fieldProblems";
import { daySchema } from "../api/values";
import {
  emptyRecordLists,
  meditationSessionSchema,
  noteSchema,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordLists,
} from "./records";

/** A push of this many records in all fits the 1 MiB limit, even when each is a full-length note. */
export const PUSH_BATCH_SIZE = 80;

export const MOST_RECORDS_IN_A_LIST = 2000;

// Records are checked one at a time by `readPush`, so that a bad one never blocks the rest.
const pushedListSchema = z.array(z.unknown()).max(MOST_RECORDS_IN_A_LIST, "too_long").optional();

export const pushRequestSchema = z.object({
  notes: pushedListSchema,
  listeningLogs: pushedListSchema,
  meditationSessions: pushedListSchema,
  playbackStates: pushedListSchema,
  readingPositions: pushedListSchema,
});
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

const PUSHED_SCHEMAS: typeof RECORD_SCHEMAS = {
  ...RECORD_SCHEMAS,
  notes: noteSchema.transform((note) => (note.deletedAt ? { ...note, text: "" } : note)),
  // The date as written is the sender's local day. Parsing `endedAt` first would move it to UTC.
  meditationSessions: z
    .looseObject({ endedAt: z.string(), day: daySchema.nullish() })
    .transform((sent): unknown => ({ ...sent, day: sent.day ?? sent.endedAt.split("T")[0] }))
    .pipe(meditationSessionSchema),
};

const sentKeySchema = z.union([
  z.object({ id: z.string() }).transform(({ id }) => id),
  z.object({ itemId: z.string() }).transform(({ itemId }) => itemId),
]);

/** Splits a push into the records to store and the ones to report. */
export function readPush(request: PushRequest): { records: RecordLists; rejected: Rejection[] } {
  const records = emptyRecordLists();
  const rejected: Rejection[] = [];

  function read<Kind extends RecordKind>(kind: Kind, sent: unknown): void {
    const result = PUSHED_SCHEMAS[kind].safeParse(sent);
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
