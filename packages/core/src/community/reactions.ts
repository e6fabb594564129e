import { z } from "zod";
import { pageOf, pageQuerySchema } from "../api/paging";
import { instantSchema } from "../api/values";
import { memberSchema } from "./members";

export const REACTION_TYPES = ["sadhu", "grateful", "inspired"] as const;
const reactionTypeSchema = z.enum(REACTION_TYPES);
export type ReactionType = z.infer<typeof reactionTypeSchema>;

export const setReactionSchema = z.object({ type: reactionTypeSchema });
export type SetReaction = z.infer<typeof setReactionSchema>;

/** Part of every post, and the reply of `PUT` and `DELETE /reactions/{postId}`. */
export const reactionStateSchema = z.object({
  reactions: z.record(reactionTypeSchema, z.int()),
  myReaction: reactionTypeSchema.nullable(),
});
export type ReactionState = z.infer<typeof reactionStateSchema>;

/** A post as it will be once the reader's reaction is `wish`. Applying it twice changes nothing. */
export function withReaction<State extends ReactionState>(
  state: State,
  wish: ReactionType | null,
): State {
  const reactions = { ...state.reactions };
  if (state.myReaction) reactions[state.myReaction] -= 1;
  if (wish) reactions[wish] += 1;
  return { ...state, reactions, myReaction: wish };
}

export const reactionsQuerySchema = pageQuerySchema.extend({ type: reactionTypeSchema.optional() });
export type ReactionsQuery = z.infer<typeof reactionsQuerySchema>;

/** A row of `GET /reactions/{postId}`, newest first. */
const reactionSchema = z.object({
  member: memberSchema,
  /** The reader has blocked this member, who is counted and listed but not named. */
  isBlocked: z.boolean(),
  type: reactionTypeSchema,
  createdAt: instantSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;
export const reactionPageSchema = pageOf(reactionSchema);
