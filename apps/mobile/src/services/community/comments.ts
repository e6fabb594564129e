import { authorSchema, type Comment, COMMENT_PLACEHOLDER, normaliseText } from "@savana/core";
import { z } from "zod";
import type { ApiClient } from "../api/apiClient";
import { createComment, deleteComment, editComment } from "../api/communityApi";
import type { CommunityCache } from "./communityCache";
import { type DraftDependencies, Drafts, draftSchema } from "./drafts";
import { communityKeys } from "./queryKeys";
import { unlessGone } from "./unlessGone";

const commentDraftSchema = draftSchema.extend({
  postId: z.string(),
  answering: z.object({ id: z.string(), author: authorSchema }).nullable(),
});
export type CommentDraft = z.infer<typeof commentDraftSchema>;

interface Dependencies extends DraftDependencies {
  api: ApiClient;
}

export class Comments {
  readonly drafts: Drafts<CommentDraft>;

  constructor(
    private readonly deps: Dependencies,
    private readonly cache: CommunityCache,
  ) {
    this.drafts = new Drafts("commentDrafts", commentDraftSchema, deps);
  }

  /** What a post's composer holds. A draft that an edit put aside comes back after the edit. */
  draftOn(postId: string): CommentDraft | undefined {
    return this.drafts.newestFirst().find((draft) => draft.postId === postId);
  }

  write(postId: string, body: string): void {
    this.keep({ ...(this.draftOn(postId) ?? this.blankOn(postId)), body });
  }

  /** Turns what is being written into a reply, or with null back into a plain comment. */
  answer(postId: string, comment: Comment | null): void {
    const unsent = this.drafts.newestFirst().find((each) => each.postId === postId && !each.isEdit);
    const answering = comment && { id: comment.id, author: comment.author };
    this.keep({ ...(unsent ?? this.blankOn(postId)), answering });
  }

  beginEdit({ id, postId, body }: Comment): void {
    const begun = this.drafts.kept.get(id);
    this.keep({ ...this.blankOn(postId), id, body: begun?.body ?? body, isEdit: true });
  }

  async send(draft: CommentDraft): Promise<Comment> {
    const comment = await this.deliver(draft);
    this.settle(comment, comment);
    return comment;
  }

  async delete(comment: Comment): Promise<void> {
    await deleteComment(this.deps.api, comment.id).catch(unlessGone);
    this.settle(comment, COMMENT_PLACEHOLDER);
  }

  /** Lets go of a draft that turns out to have arrived, although its reply never did. */
  noticeArrived({ id, body }: Comment): void {
    const draft = this.drafts.kept.get(id);
    if (draft && !draft.isEdit && normaliseText(draft.body) === body) this.drafts.discard(id);
  }

  private settle(comment: Comment, fields: Partial<Comment>): void {
    const { id, postId } = comment;
    this.drafts.discard(id);
    this.cache.changeComment(comment, fields);
    this.cache.refreshPost(postId);
    this.cache.refresh(communityKeys.threads(postId));
  }

  private blankOn(postId: string): CommentDraft {
    return { ...this.drafts.blank(), postId, answering: null };
  }

  private keep(draft: CommentDraft): void {
    if (draft.body || draft.answering || draft.isEdit) this.drafts.save(draft);
    else this.drafts.discard(draft.id);
  }

  private async deliver({ id, postId, answering, ...draft }: CommentDraft): Promise<Comment> {
    const { api } = this.deps;
    const body = normaliseText(draft.body);
    if (draft.isEdit) return editComment(api, id, { body });

    // As with a post, the server may answer with the words of an earlier try.
    const comment = await createComment(api, { id, postId, parentId: answering?.id, body });
    return comment.body === body ? comment : editComment(api, id, { body });
  }
}
