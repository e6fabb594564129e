import {
  authorSchema,
  type Comment,
  COMMENT_PLACEHOLDER,
  type DiscussionPage,
  discussionPageSchema,
  type DiscussionQuery,
  normaliseText,
} from "@savana/core";
import { z } from "zod";
import type { ApiClient } from "../api/apiClient";
import { hasCode, ignoreNotFound } from "../api/apiError";
import { createComment, deleteComment, editComment, fetchDiscussion } from "../api/communityApi";
import type { CommunityCache } from "./communityCache";
import { type DraftDependencies, Drafts, draftSchema, EarlierTryError } from "./drafts";
import { communityKeys } from "./queryKeys";

const commentDraftSchema = draftSchema.extend({
  postId: z.string(),
  answering: z.object({ id: z.string(), author: authorSchema }).nullable(),
});
export type CommentDraft = z.infer<typeof commentDraftSchema>;

/** The one page of a discussion that is kept for reading offline. */
export const savedDiscussionSchema = z
  .object({ pages: z.tuple([discussionPageSchema]) })
  .transform(({ pages }) => ({ pages, pageParams: [null] }));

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

  beginEdit({ id, postId, body, editedAt }: Comment): void {
    const begun = this.drafts.kept.get(id);
    this.keep({
      ...this.blankOn(postId),
      id,
      body,
      editedAt,
      ...begun,
      answering: null,
      isEdit: true,
    });
  }

  async send(draft: CommentDraft): Promise<Comment> {
    try {
      const comment = await (draft.isEdit ? this.edit(draft) : this.create(draft));
      this.showChange(comment, comment);
      return comment;
    } catch (error) {
      const isOutOfDate = error instanceof EarlierTryError || hasCode(error, "text_changed");
      if (isOutOfDate) this.cache.refresh(communityKeys.discussion(draft.postId));
      throw error;
    }
  }

  async delete(comment: Comment): Promise<void> {
    await deleteComment(this.deps.api, comment.id).catch(ignoreNotFound);
    this.showChange(comment, COMMENT_PLACEHOLDER);
    this.cache.refresh(communityKeys.discussion(comment.postId));
  }

  /** Also discards a draft that turns out to have arrived, although its reply never did. */
  async fetchPage(postId: string, query: Partial<DiscussionQuery>): Promise<DiscussionPage> {
    const page = await fetchDiscussion(this.deps.api, postId, query);
    for (const { id, body } of page.items) {
      const draft = this.drafts.kept.get(id);
      if (draft && !draft.isEdit && normaliseText(draft.body) === body) this.drafts.discard(id);
    }
    return page;
  }

  private showChange(comment: Comment, fields: Partial<Comment>): void {
    this.drafts.discard(comment.id);
    this.cache.changeComment(comment, fields);
    this.cache.refreshPost(comment.postId);
  }

  private blankOn(postId: string): CommentDraft {
    return { ...this.drafts.blank(), postId, answering: null };
  }

  private keep(draft: CommentDraft): void {
    if (draft.body || draft.answering || draft.isEdit) this.drafts.save(draft);
    else this.drafts.discard(draft.id);
  }

  private create(draft: CommentDraft): Promise<Comment> {
    const { id, postId, answering } = draft;
    const body = normaliseText(draft.body);
    const request = createComment(this.deps.api, { id, postId, parentId: answering?.id, body });
    return this.drafts.confirmCreated(draft, request, (comment) => comment.body === body);
  }

  private async edit(draft: CommentDraft): Promise<Comment> {
    const { api } = this.deps;
    const { id, postId, body, editedAt } = draft;
    try {
      return await editComment(api, id, { body, editedAt });
    } catch (error) {
      if (!hasCode(error, "text_changed")) throw error;
      // The writer is now shown the newer text, so saving again may replace it.
      const { items } = await fetchDiscussion(api, postId, { at: id, limit: 1 });
      this.keep({ ...draft, editedAt: items[0]?.editedAt ?? null });
      throw error;
    }
  }
}
