import {
  type Profile,
  reactionsQuerySchema,
  type ReactionState,
  type ReactionType,
  setReactionSchema,
} from "@savana/core";
import { parse, type Route, route } from "../routing";
import { type Item, listPage, newestFirst, type Reader, type Store } from "./store";

export function reactionState(store: Store, post: Item, reader: Reader): ReactionState {
  const given = store.reactions.filter((reaction) => reaction.post === post);
  const reactions = { sadhu: 0, grateful: 0, inspired: 0 };
  for (const { type } of given) reactions[type] += 1;
  return { reactions, myReaction: given.find(({ userId }) => userId === reader?.id)?.type ?? null };
}

export function setReaction(
  store: Store,
  postId: string,
  type: ReactionType | null,
  caller: Profile,
): ReactionState {
  store.requireNotSuspended(caller);
  const post = store.openVisible("post", postId, caller);
  store.reactions = store.reactions.filter(
    (given) => given.post !== post || given.userId !== caller.id,
  );
  if (type) store.reactions.push({ ...store.newRow(), post, userId: caller.id, type });
  return reactionState(store, post, caller);
}

export function reactionRoutes(store: Store): Route[] {
  return [
    route("GET /reactions/:id", "guest", ({ id, caller, ...call }) => {
      const query = parse(reactionsQuerySchema, call.query);
      const post = store.openPost(id, caller);
      return listPage(
        newestFirst(store.reactions).filter((given) => given.post === post),
        query,
        ({ type, userId }) => type === (query.type ?? type) && !store.hasBlocked(caller, userId),
        ({ type, userId, createdAt }) => ({ member: store.author(userId), type, createdAt }),
      );
    }),
    route("PUT /reactions/:id", "listener", ({ id, body, caller }) =>
      setReaction(store, id, parse(setReactionSchema, body).type, caller),
    ),
    route("DELETE /reactions/:id", "listener", ({ id, caller }) =>
      setReaction(store, id, null, caller),
    ),
  ];
}
