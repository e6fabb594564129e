import {
  type Comment,
  type Post,
  type ReactionState,
  type ReactionType,
  type SadhuState,
  withReaction,
} from "@savana/core";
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

export function useCommentSadhu(comment: Comment): SadhuState & { tap(): void } {
  const { reactions } = useServices().community;
  const requireAccount = useRequireAccount();
  const wish = useStore(reactions.wishes, (wishes) => wishes[comment.id]);
  const hasMySadhu = wish === undefined ? comment.hasMySadhu : wish !== null;
  return {
    hasMySadhu,
    sadhuCount: comment.sadhuCount - Number(comment.hasMySadhu) + Number(hasMySadhu),
    tap: () => requireAccount(() => reactions.setOnComment(comment, !hasMySadhu)),
  };
}
