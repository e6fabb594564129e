import { z } from "zod";
import { pageQuerySchema } from "../api/paging";
import { idSchema } from "../api/values";
import { commentSchema } from "./comments";

/** How many comments come before the one at which a discussion opens. */
export const COMMENTS_BEFORE_OPENING = 2;

/** The `readUpTo` that the post had when the visit began. */
const sinceSchema = z.coerce.number().int().min(0);

/**
 * `GET /posts/{id}/comments`. Without a cursor, `at` says where to open: at the first comment, the
 * last, the oldest that is new `since`, or one with that id. If there is none such, it is the first.
 */
export const discussionQuerySchema = pageQuerySchema.extend({
  at: z.union([z.enum(["first", "latest", "new"]), idSchema]).default("first"),
  since: sinceSchema.default(0),
});
export type DiscussionQuery = z.infer<typeof discussionQuerySchema>;

/** Comments in reading order: threads oldest first, each followed by its replies. */
export const discussionPageSchema = z.object({
  items: z.array(commentSchema),
  nextCursor: z.string().nullable(),
  previousCursor: z.string().nullable(),
  /** How many comments come before this page. */
  earlierCount: z.int(),
  /** As it was when the page was read. A higher count later means that the page is out of date. */
  post: z.object({ id: idSchema, withdrawnCommentCount: z.int() }),
});
export type DiscussionPage = z.infer<typeof discussionPageSchema>;

/** `GET /posts/{id}/new-comments`: what others have written since, oldest first. */
export const newCommentsQuerySchema = z.object({ since: sinceSchema });
export type NewCommentsQuery = z.infer<typeof newCommentsQuerySchema>;

export const newCommentsSchema = z.object({
  items: z.array(commentSchema.pick({ id: true, number: true })),
});
export type NewComments = z.infer<typeof newCommentsSchema>;

/** `PUT /posts/{id}/read` takes a comment's `number`. Leaving it out marks all as read. */
export const readMarkSchema = z.object({ upTo: z.int().min(0).optional() });
export type ReadMark = z.infer<typeof readMarkSchema>;

export const subscriptionSchema = z.enum(["following", "muted"]);
export type Subscription = z.infer<typeof subscriptionSchema>;

/** `PUT /posts/{id}/subscription`. */
export const setSubscriptionSchema = z.object({ subscription: subscriptionSchema });
export type SetSubscription = z.infer<typeof setSubscriptionSchema>;
