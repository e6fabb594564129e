import { z } from "zod";
import { type EarnedMilestone, earnedMilestoneSchema } from "../practice/milestones";
import { playbackStateSchema } from "./records";
import {
  emptyRecordLists,
  type RecordKind,
  recordListsSchema,
  type SyncRecord,
} from "./recordTypes";

export const PULL_PAGE_SIZE = 500;

export interface SyncCursor {
  /** Counts an account's writes in the order that they were committed. */
  version: number;
  /** Names the database's latest restore from a backup, and is 0 before the first. */
  restoreId: number;
}

/** Written as "version.restoreId". Release 1 issued the version alone. */
const cursorSchema = z
  .string()
  .regex(/^\d{1,15}(\.\d{1,15})?$/)
  .transform((text): SyncCursor => {
    const [version = 0, restoreId = 0] = text.split(".").map(Number);
    return { version, restoreId };
  });

export const pullQuerySchema = z.object({
  /** The `since` of the last reply. Without it, a pull starts from the beginning. */
  since: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).default(PULL_PAGE_SIZE),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = recordListsSchema.extend({
  milestones: z.array(earnedMilestoneSchema),
  since: z.string(),
  hasMore: z.boolean(),
  /** The server may have lost records since the last pull, so the phone sends them all again. */
  wasRestored: z.boolean().default(false),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const positionReplySchema = z.object({ playbackState: playbackStateSchema.nullable() });
export type PositionReply = z.infer<typeof positionReplySchema>;

/** A record or an award, with its place in the order of its account's writes. */
export interface SyncChange {
  list: RecordKind | "milestones";
  record: SyncRecord | EarnedMilestone;
  version: number;
}

function isFromBeforeRestore(since: SyncCursor | undefined, latest: SyncCursor): boolean {
  if (!since) return false;
  return since.restoreId !== latest.restoreId || since.version > latest.version;
}

/** The version after which a pull starts. */
export function pullStart({ since }: PullQuery, latest: SyncCursor): number {
  return !since || isFromBeforeRestore(since, latest) ? 0 : since.version;
}

/** A page of the earliest changes. Any beyond the limit only tell that more follow. */
export function toPullReply(
  changes: SyncChange[],
  query: PullQuery,
  latest: SyncCursor,
): PullReply {
  const page = [...changes]
    .sort((first, second) => first.version - second.version)
    .slice(0, query.limit);
  const hasMore = changes.length > query.limit;
  const reply: PullReply = {
    ...emptyRecordLists(),
    milestones: [],
    since: `${hasMore ? page.at(-1)?.version : latest.version}.${latest.restoreId}`,
    hasMore,
    wasRestored: isFromBeforeRestore(query.since, latest),
  };
  const lists: Record<SyncChange["list"], SyncChange["record"][]> = reply;
  for (const { list, record } of page) lists[list].push(record);
  return reply;
}
