import { z } from "zod";
import { roleSchema } from "../accounts/profile";
import { pageOf, pageQuerySchema } from "../api/paging";
import { idSchema, instantSchema } from "../api/values";
import { contentSummarySchema } from "../content/schemas";
import { authorSchema, memberSchema } from "./members";
import { reportReasonSchema, targetSchema } from "./reports";
import {
  type DiscussionStatus,
  discussionStatusSchema,
  MODERATION_ACTIONS,
  type ModerationAction,
  statusAfter,
} from "./status";

export const REPORTS_WITH_ITEM = 10;

/** The ways to break the guidelines. The writer is told which it was. */
export const DECISION_REASONS = ["unkind", "off_topic", "advertising", "privacy"] as const;
export const decisionReasonSchema = z.enum(DECISION_REASONS);
export type DecisionReason = z.infer<typeof decisionReasonSchema>;

export function takesReason(action: ModerationAction): action is "hide" | "remove" {
  return action === "hide" || action === "remove";
}

const writing = { title: z.string().nullable(), body: z.string() };

/** It holds the text as it was when reported, and never the reporter. */
const filedReportSchema = z.object({
  reason: reportReasonSchema,
  note: z.string().nullable(),
  ...writing,
  createdAt: instantSchema,
});
export type FiledReport = z.infer<typeof filedReportSchema>;

const authorRecordSchema = z.object({
  role: roleSchema,
  memberSince: instantSchema,
  approvedPosts: z.int(),
  /** Their posts and comments that are hidden or removed now. */
  hiddenItems: z.int(),
  removedItems: z.int(),
  suspensions: z.int(),
  suspendedUntil: instantSchema.nullable(),
});
export type AuthorRecord = z.infer<typeof authorRecordSchema>;

/** A row of `GET /moderation/queue` (longest wait first) or `/moderation/items` (newest first). */
const moderationItemSchema = targetSchema.extend({
  postId: idSchema,
  status: discussionStatusSchema,
  author: authorSchema,
  /** Null for a deleted account. */
  authorRecord: authorRecordSchema.nullable(),
  ...writing,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  waitingSince: instantSchema.nullable(),
  /** For a comment: its post's title (or else body), and the comment that it answers. */
  context: z.object({ postText: z.string(), answeredText: z.string().nullable() }).nullable(),
  postStatus: discussionStatusSchema.default("visible"),
  /** The talk that the post links, even if it is unpublished. */
  linkedTalk: contentSummarySchema
    .pick({ titleSi: true, titleEn: true })
    .extend({ positionSec: z.int().nullable() })
    .nullable()
    .default(null),
  openReportCount: z.int(),
  /** The latest few: the open ones, or the resolved ones if none is open. */
  reports: z.array(filedReportSchema),
});
export type ModerationItem = z.infer<typeof moderationItemSchema>;
export const moderationPageSchema = pageOf(moderationItemSchema);

export const moderationItemsQuerySchema = pageQuerySchema.extend({
  status: discussionStatusSchema.extract(["hidden", "removed"]),
});
export type ModerationItemsQuery = z.infer<typeof moderationItemsQuerySchema>;

/** `POST /moderation/actions`. It is refused with 409 `text_changed` or `status_changed`. */
export const decisionSchema = targetSchema.extend({
  action: z.enum(MODERATION_ACTIONS),
  /** For hiding and removing. Optional, because the first release of the app sends none. */
  reason: decisionReasonSchema.optional(),
  /** As the moderator saw it. Leaving it out says that the text had never been edited. */
  editedAt: instantSchema.nullish(),
  /** Also as seen. They keep a moderator from overturning a decision that they do not know of. */
  seenStatus: discussionStatusSchema.optional(),
  wasWaiting: z.boolean().optional(),
});
export type Decision = z.infer<typeof decisionSchema>;

interface ItemState {
  status: DiscussionStatus;
  isWaiting: boolean;
}

/** Whether the item has moved on since it was seen, to anything but this decision's own result. */
export function isOvertaken(decision: Decision, { status, isWaiting }: ItemState): boolean {
  const { action, seenStatus = status, wasWaiting = false } = decision;
  if (!isWaiting && statusAfter(action, status) === status) return false;
  return seenStatus !== status || (wasWaiting && !isWaiting);
}

export const decisionResultSchema = targetSchema.extend({ status: discussionStatusSchema });
export type DecisionResult = z.infer<typeof decisionResultSchema>;

/** Null days is permanent. */
export const SUSPENSION_DAYS = [7, 30, null] as const;

/** `POST /moderation/suspensions`. `DELETE /moderation/suspensions/{userId}` lifts one. */
export const newSuspensionSchema = z.object({
  userId: idSchema,
  days: z.literal(SUSPENSION_DAYS),
  reason: decisionReasonSchema.optional(),
  /** The member's post or comment that led to it. */
  target: targetSchema.optional(),
});
export type NewSuspension = z.infer<typeof newSuspensionSchema>;

/** `GET /standing`: what the caller should know before they write. */
export const standingSchema = z.object({
  isHeldForReview: z.boolean(),
  suspensionReason: decisionReasonSchema.nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

/** A row of `GET /moderation/suspensions`, soonest end first. */
export const suspendedMemberSchema = memberSchema.extend({ suspendedUntil: instantSchema });
export type SuspendedMember = z.infer<typeof suspendedMemberSchema>;
export const suspendedMemberPageSchema = pageOf(suspendedMemberSchema);

export const historyQuerySchema = pageQuerySchema.extend({
  /** Adds closed cases, which the first release of the app cannot show. */
  allDecisions: z.stringbool().default(false),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** A row of `GET /moderation/history`, newest first. */
const historyEntrySchema = z.object({
  id: z.int(),
  action: z.enum([...MODERATION_ACTIONS, "auto_hide", "suspend", "lift_suspension"]),
  reason: decisionReasonSchema.nullable().default(null),
  /** Null when reports hid the item. */
  moderator: authorSchema.nullable(),
  /** The author, or the member suspended. */
  member: authorSchema,
  /** Null for a suspension. `text` is the title or else the body, and null once deleted. */
  target: targetSchema.extend({ postId: idSchema, text: z.string().nullable() }).nullable(),
  suspendedUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export const historyPageSchema = pageOf(historyEntrySchema);
