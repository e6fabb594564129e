import { type Post, type ReactionState, type ReactionType, withReaction } from "@savana/core";
import { useStore } from "zustand";
import { useRequireAccount } from "../account/useRequireAccount";
import { useServices } from "../useServices";

export function useReactions(post: Post): ReactionState & { tap(type: ReactionType): void } {
  const { community } = useServices();
  const requireAccount = useRequireAccount();
  const wish = useStore(community.reactions.wishes, (wishes) => wishes[post.id]);
  const { reactions, myReaction } = wish === undefined ? post : withReaction(post, wish);
  return {
    reactions,
    myReaction,
    tap: (type) =>
      requireAccount(() => community.reactions.set(post.id, type === myReaction ? null : type)),
  };
}
