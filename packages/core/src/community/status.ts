import { z } from "zod";
import { type Role, roleIncludes } from "../accounts/profile";

/** Of a post or a comment. Only a post is ever pending. "deleted" is its author's own act. */
export const DISCUSSION_STATUSES = ["pending", "visible", "hidden", "removed", "deleted"] as const;
export const discussionStatusSchema = z.enum(DISCUSSION_STATUSES);
export type DiscussionStatus = z.infer<typeof discussionStatusSchema>;

export const MODERATION_ACTIONS = ["approve", "hide", "restore", "remove", "close"] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export type StatusEvent = ModerationAction | "auto_hide" | "edit_while_held";

const APPROVALS_TO_POST_FREELY = 3;
export const REPORTERS_TO_HIDE = 3;

// Approving what is visible, or hiding what is hidden, settles its reports and leaves it as it is.
// An author may delete whatever they can read, and nothing leads back from "deleted".
// Closing settles the reports on something that its author has deleted.
const STATUS_CHANGES: Record<StatusEvent, Partial<Record<DiscussionStatus, DiscussionStatus>>> = {
  approve: { pending: "visible", visible: "visible", hidden: "visible" },
  hide: { pending: "hidden", visible: "hidden", hidden: "hidden" },
  restore: { hidden: "visible", removed: "visible" },
  remove: { pending: "removed", visible: "removed", hidden: "removed" },
  close: { deleted: "deleted" },
  auto_hide: { visible: "hidden" },
  edit_while_held: { visible: "pending" },
};

/** Undefined where the event does not apply to that status. */
export function statusAfter(
  event: StatusEvent,
  status: DiscussionStatus,
): DiscussionStatus | undefined {
  return STATUS_CHANGES[event][status];
}

/** Whether this member's posts wait for a moderator. */
export function isHeldForReview(role: Role, approvedPosts: number): boolean {
  return !roleIncludes(role, "moderator") && approvedPosts < APPROVALS_TO_POST_FREELY;
}

/** The statuses in which a reader may open a post or a comment. A guest has no role. */
export function readableStatuses(role: Role | undefined, isAuthor: boolean): DiscussionStatus[] {
  if (role && roleIncludes(role, "moderator")) return ["visible", "pending", "hidden", "removed"];
  return isAuthor ? ["visible", "pending", "hidden"] : ["visible"];
}
