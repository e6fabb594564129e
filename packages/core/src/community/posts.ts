import { z } from "zod";
import { pageOf, pageQuerySchema } from "../api/paging";
import { idSchema, instantSchema, secondsSchema } from "../api/values";
import { type ContentSummary, contentSummarySchema, isAudioKind } from "../content/schemas";
import { type TextLimits, textSchema } from "../text/text";
import { authorSchema } from "./members";
import { reactionStateSchema } from "./reactions";
import { discussionStatusSchema } from "./status";

export const POST_TITLE_LIMITS: TextLimits = { min: 0, max: 120 };
export const POST_BODY_LIMITS: TextLimits = { min: 10, max: 3000 };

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
export const postChangesSchema = postFormSchema.partial();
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
  /** When it first became visible, which is its place in the feed. */
  publishedAt: instantSchema.nullable(),
  ...reactionStateSchema.shape,
  commentCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;
export const postPageSchema = pageOf(postSchema);

export const postsQuerySchema = pageQuerySchema.extend({
  /** The caller's own posts, with the pending and hidden ones. */
  mine: z.stringbool().optional(),
  linkedItemId: idSchema.optional(),
});
export type PostsQuery = z.infer<typeof postsQuerySchema>;

/** `GET /posts/count`: how many reflections a talk has. */
export const postCountQuerySchema = z.object({ linkedItemId: idSchema });
export type PostCountQuery = z.infer<typeof postCountQuerySchema>;
