import { z } from "zod";
import { type EarnedMilestone, earnedMilestoneSchema } from "../practice/milestones";
import {
  emptyRecordLists,
  type RecordKind,
  recordListsSchema,
  type SyncRecord,
} from "./recordTypes";

export const PULL_PAGE_SIZE = 500;

export const pullQuerySchema = z.object({
  /** The `since` of the last reply. Without it, a pull starts from the beginning. */
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).default(PULL_PAGE_SIZE),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = recordListsSchema.extend({
  milestones: z.array(earnedMilestoneSchema),
  since: z.string(),
  hasMore: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** A record or an award, with its place in the order of its account's writes. */
export interface SyncChange {
  list: RecordKind | "milestones";
  record: SyncRecord | EarnedMilestone;
  version: number;
}

/** A page from changes in version order. Any beyond `limit` only tell that more follow. */
export function toPullReply(
  changes: SyncChange[],
  limit: number,
  latestVersion: number,
): PullReply {
  const page = changes.slice(0, limit);
  const hasMore = changes.length > limit;
  const since = String(hasMore ? page.at(-1)?.version : latestVersion);
  const reply: PullReply = { ...emptyRecordLists(), milestones: [], since, hasMore };
  const lists: Record<SyncChange["list"], SyncChange["record"][]> = reply;
  for (const { list, record } of page) lists[list].push(record);
  return reply;
}
