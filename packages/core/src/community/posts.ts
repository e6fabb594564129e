import { z } from "zod";
import { pageOf, pageQuerySchema } from "../api/paging";
import { idSchema, instantSchema, listSchema, secondsSchema } from "../api/values";
import {
  type ContentSummary,
  contentSummarySchema,
  isAudioKind,
  SEARCH_LIMITS,
} from "../content/schemas";
import { type TextLimits, textSchema } from "../text/text";
import { subscriptionSchema } from "./discussions";
import { authorSchema } from "./members";
import { reactionStateSchema } from "./reactions";
import { discussionStatusSchema } from "./status";

export const POST_TITLE_LIMITS: TextLimits = { min: 0, max: 120 };
export const POST_BODY_LIMITS: TextLimits = { min: 10, max: 3000 };

/** Unread entries, new comments and reflections are counted no further. */
export const HIGHEST_COUNT = 100;

export function cappedCount(count: number): string {
  return count < HIGHEST_COUNT ? String(count) : `${HIGHEST_COUNT - 1}+`;
}

/** What an author writes and links. A blank title is stored as none. */
export const postFormSchema = z.object({
  title: textSchema(POST_TITLE_LIMITS).nullish(),
  body: textSchema(POST_BODY_LIMITS),
  linkedItemId: idSchema.nullish(),
  linkedPositionSec: secondsSchema.nullish(),
});

/** `POST /posts`. Sending the same id again gives back the first post, unchanged. */
export const newPostSchema = postFormSchema.extend({ id: idSchema });
export type NewPost = z.infer<typeof newPostSchema>;

/** `PATCH /posts/{id}`. A field left out stays as it is, and null clears it. */
export const postChangesSchema = postFormSchema.partial().extend({
  /** As it was when the edit began. If it has changed since, the reply is 409 `text_changed`. */
  editedAt: instantSchema.nullish(),
});
export type PostChanges = z.infer<typeof postChangesSchema>;

const postContentSchema = z.object({
  title: z.string().nullable(),
  body: z.string(),
  linkedItemId: idSchema.nullable(),
  linkedPositionSec: z.int().nullable(),
});
export type PostContent = z.infer<typeof postContentSchema>;

const NO_CONTENT: PostContent = {
  title: null,
  body: "",
  linkedItemId: null,
  linkedPositionSec: null,
};

/** What a new or edited post holds. A moment is never carried over to another talk. */
export function postContentAfter(changes: PostChanges, before = NO_CONTENT): PostContent {
  const { title = before.title, body = before.body, linkedItemId = before.linkedItemId } = changes;
  const keptMoment = linkedItemId === before.linkedItemId ? before.linkedPositionSec : null;
  const { linkedPositionSec = keptMoment } = changes;
  return { title: title || null, body, linkedItemId, linkedPositionSec };
}

export type LinkableItem = Pick<ContentSummary, "kind" | "durationSec">;

/** The field at fault in a post's link, given the published item that it names, if there is one. */
export function linkProblem(
  { linkedItemId, linkedPositionSec }: PostContent,
  item: LinkableItem | undefined,
): keyof PostContent | undefined {
  if (linkedItemId === null) return linkedPositionSec === null ? undefined : "linkedPositionSec";
  if (!item || !isAudioKind(item.kind)) return "linkedItemId";
  return (linkedPositionSec ?? 0) > (item.durationSec ?? 0) ? "linkedPositionSec" : undefined;
}

export const postSchema = z.object({
  id: idSchema,
  author: authorSchema,
  ...postContentSchema.shape,
  /** Null, like the two other link fields, while the talk is unpublished. */
  linkedItem: contentSummarySchema.nullable(),
  status: discussionStatusSchema,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  /** When it first became visible, which orders the feed. */
  publishedAt: instantSchema.nullable(),
  ...reactionStateSchema.shape,
  commentCount: z.int(),
  // A post that an earlier release saved on a phone has none of the fields below.
  isPinned: z.boolean().default(false),
  subscription: subscriptionSchema.nullable().default(null),
  /** The number of the last comment that the reader has read. Null before their first visit. */
  readUpTo: z.int().nullable().default(null),
  newCommentCount: z.int().default(0),
  /** Rises whenever one of its comments is hidden, removed or deleted. */
  withdrawnCommentCount: z.int().default(0),
});
export type Post = z.infer<typeof postSchema>;
export const postPageSchema = pageOf(postSchema);

export const postsQuerySchema = pageQuerySchema
  .extend({
    /** The caller's own posts, with the pending and hidden ones. */
    mine: z.stringbool().optional(),
    following: z.stringbool().optional(),
    /** Those on which an editor has commented. */
    answered: z.stringbool().optional(),
    linkedItemId: idSchema.optional(),
    q: textSchema(SEARCH_LIMITS).optional(),
    /** "moment" orders by `linkedPositionSec`, with the posts that have none last. */
    order: z.enum(["newest", "moment"]).optional(),
  })
  .refine(({ order, linkedItemId }) => order !== "moment" || linkedItemId, { path: ["order"] });
export type PostsQuery = z.infer<typeof postsQuerySchema>;

/** `GET /posts/count`: how many posts a talk has, or how many joined the feed `after` a time. */
export const postCountQuerySchema = z
  .object({ linkedItemId: idSchema, after: instantSchema })
  .partial();
export type PostCountQuery = z.infer<typeof postCountQuerySchema>;

/** The reply of `GET /posts/count`, `GET /inbox/unread` and `GET /moderation/waiting`. */
export const countReplySchema = z.object({ count: z.int() });
export type CountReply = z.infer<typeof countReplySchema>;

export const POST_STATES_AT_ONCE = 100;

/** `POST /posts/states` brings posts that a phone holds up to date, without their text. */
export const postStatesRequestSchema = z.object({
  ids: listSchema(idSchema, POST_STATES_AT_ONCE),
});
export type PostStatesRequest = z.infer<typeof postStatesRequestSchema>;

export const postStateSchema = postSchema.omit({
  title: true,
  body: true,
  linkedItem: true,
  linkedItemId: true,
  linkedPositionSec: true,
});
export type PostState = z.infer<typeof postStateSchema>;

/** It leaves out the posts that the caller can no longer open. */
export const postStatesSchema = z.object({ items: z.array(postStateSchema) });
export type PostStates = z.infer<typeof postStatesSchema>;
