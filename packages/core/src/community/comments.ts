import { z } from "zod";
import { pageOf, pageQuerySchema } from "../api/paging";
import { idSchema, instantSchema } from "../api/values";
import { type TextLimits, textSchema } from "../text/text";
import { authorSchema, FORMER_MEMBER } from "./members";
import { discussionStatusSchema } from "./status";

export const COMMENT_LIMITS: TextLimits = { min: 1, max: 1000 };

/** How many of its replies a thread brings with it. */
export const REPLIES_WITH_THREAD = 3;

/** How many replies come before and after one that is asked for by its id. */
export const REPLIES_EACH_SIDE = 2;

export const commentFormSchema = z.object({ body: textSchema(COMMENT_LIMITS) });

/** `PATCH /comments/{id}`. `editedAt` is as in `postChangesSchema`. */
export const commentChangesSchema = commentFormSchema.extend({ editedAt: instantSchema.nullish() });
export type CommentChanges = z.infer<typeof commentChangesSchema>;

/** `POST /comments`. Sending the same id again gives back the first comment, unchanged. */
export const newCommentSchema = commentFormSchema.extend({
  id: idSchema,
  postId: idSchema,
  /** The comment or reply being answered. */
  parentId: idSchema.nullish(),
});
export type NewComment = z.infer<typeof newCommentSchema>;

/** Part of every comment, and the reply of `PUT` and `DELETE /comments/{id}/sadhu`. */
export const sadhuStateSchema = z.object({
  sadhuCount: z.int().default(0),
  hasMySadhu: z.boolean().default(false),
});
export type SadhuState = z.infer<typeof sadhuStateSchema>;

export const commentSchema = z.object({
  id: idSchema,
  /** Within a post, a later comment has a higher number. */
  number: z.int().default(0),
  postId: idSchema,
  /** The comment that starts the thread, also in a reply to a reply. */
  parentId: idSchema.nullable(),
  author: authorSchema,
  /** Whom a reply answers, while the reader can see that comment. */
  replyTo: authorSchema.nullable(),
  body: z.string(),
  /** "deleted" marks a placeholder, whose author and body are not to be shown. */
  status: discussionStatusSchema,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  ...sadhuStateSchema.shape,
});
export type Comment = z.infer<typeof commentSchema>;

/** Replaces a comment that the reader may not see but whose replies they may. It never tells why. */
export const COMMENT_PLACEHOLDER = {
  status: "deleted",
  author: FORMER_MEMBER,
  body: "",
  editedAt: null,
  sadhuCount: 0,
  hasMySadhu: false,
} satisfies Partial<Comment>;

/**
 * A row of `GET /comments?postId=`, oldest first: a comment with its first replies.
 * `GET /comments/{id}` gives the thread of any comment, with replies that include that one.
 */
export const threadSchema = commentSchema.extend({
  replies: z.array(commentSchema),
  replyCount: z.int(),
  /** Continues after `replies` at `GET /comments/{id}/replies`. Null when none follow. */
  repliesCursor: z.string().nullable(),
  /** True when `replies` starts part of the way down, to reach the comment asked for. */
  hasEarlierReplies: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

export const commentsQuerySchema = pageQuerySchema.extend({ postId: idSchema });
export type CommentsQuery = z.infer<typeof commentsQuerySchema>;

export const threadPageSchema = pageOf(threadSchema);
export const commentPageSchema = pageOf(commentSchema);
