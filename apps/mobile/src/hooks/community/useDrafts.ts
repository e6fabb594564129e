import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { CommentDraft } from "../../services/community/comments";
import type { PostDraft } from "../../services/community/postDraft";
import { useServices } from "../useServices";

export function useWaitingPostDrafts(): PostDraft[] {
  const { posts } = useServices().community;
  return useStore(
    posts.drafts.kept.store,
    useShallow(() => posts.waitingDrafts()),
  );
}

export function useIsPostDraftKept(draftId: string): boolean {
  return useStore(useServices().community.posts.drafts.kept.store, (kept) => draftId in kept);
}

export function useCommentDraft(postId: string): CommentDraft | undefined {
  const { comments } = useServices().community;
  return useStore(comments.drafts.kept.store, () => comments.draftOn(postId));
}
