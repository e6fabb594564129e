import { z } from "zod";
import { pageOf, pageQuerySchema } from "../api/paging";
import { idSchema, instantSchema } from "../api/values";
import { authorSchema } from "./members";
import { DECISION_REASONS } from "./moderation";
import { targetSchema } from "./reports";
import { discussionStatusSchema } from "./status";

/** Enough for a writer to know their own words. */
export const EXCERPT_LENGTH = 80;

/** What a member is told about a decision on them or their words. */
const inboxDecisionSchema = z.object({
  /** "reported" means that reports hid it, and no moderator has looked yet. */
  reason: z.enum([...DECISION_REASONS, "reported"]).nullable(),
  /** Null in a suspension that names no post or comment. */
  target: targetSchema.extend({ excerpt: z.string(), canOpen: z.boolean() }).nullable(),
});
export type InboxDecision = z.infer<typeof inboxDecisionSchema>;

/** `GET /inbox/unread`, and part of `GET /inbox`. */
export const inboxFilterSchema = z.object({
  /** Adds suspensions and decisions on comments, which the first release of the app cannot show. */
  allDecisions: z.stringbool().default(false),
});
export type InboxFilter = z.infer<typeof inboxFilterSchema>;

export const inboxQuerySchema = pageQuerySchema.extend({
  ...inboxFilterSchema.shape,
  /** Only the unread entries with a higher id. */
  unreadAfter: z.coerce.number().int().min(0).optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

/** A row of `GET /inbox`, newest first. */
const inboxEntrySchema = z.object({
  /** A "comment" entry takes a new id with each comment that joins it. */
  id: z.int(),
  /** "comment" groups the comments in a followed discussion. "reply" answers the member. */
  kind: z.enum(["comment", "reply", "approve", "hide", "restore", "remove", "suspend"]),
  postId: idSchema.nullable(),
  postStatus: discussionStatusSchema.nullable(),
  /** The post's title, or else its body. Null while it is hidden or removed. */
  postText: z.string().nullable(),
  /** The latest of `commentCount` comments. Null in a decision. */
  comment: z.object({ id: idSchema, author: authorSchema, body: z.string() }).nullable(),
  commentCount: z.int().default(1),
  decision: inboxDecisionSchema.nullable().default(null),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;
export const inboxPageSchema = pageOf(inboxEntrySchema);

/** `POST /inbox/read` names the newest entry seen, so that one arriving meanwhile stays unread. */
export const markReadSchema = z.object({ upToId: z.int().min(0) });
export type MarkRead = z.infer<typeof markReadSchema>;
