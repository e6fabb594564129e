import type { Page, Post, PostsQuery } from "@savana/core";
import type { ApiClient } from "../api/apiClient";
import { hasStatus } from "../api/apiError";
import { createPost, deletePost, editPost, fetchPost, fetchPosts } from "../api/communityApi";
import type { SavedQueries } from "../queries/savedQueries";
import type { CommunityCache } from "./communityCache";
import { type DraftDependencies, Drafts } from "./drafts";
import {
  changesOf,
  contentOf,
  hasWords,
  holdsPrefill,
  linkOf,
  linkTo,
  matchesPost,
  type PostDraft,
  postDraftSchema,
  type Prefill,
} from "./postDraft";
import { communityKeys } from "./queryKeys";
import { unlessGone } from "./unlessGone";

interface Dependencies extends DraftDependencies {
  api: ApiClient;
  savedQueries: SavedQueries;
}

export class Posts {
  readonly drafts: Drafts<PostDraft>;

  constructor(
    private readonly deps: Dependencies,
    private readonly cache: CommunityCache,
  ) {
    this.drafts = new Drafts("postDrafts", postDraftSchema, deps);
  }

  /** New posts that were begun and not sent, newest first. */
  waitingDrafts(): PostDraft[] {
    return this.drafts.newestFirst().filter((draft) => !draft.isEdit);
  }

  /** Goes on with a waiting draft if one fits. Otherwise it begins another beside them. */
  draftFor(prefill: Prefill = {}): PostDraft {
    const waiting = this.waitingDrafts().find((draft) => holdsPrefill(draft, prefill));
    if (waiting) return waiting;
    const { item, positionSec, text = "" } = prefill;
    const link = item ? linkTo(item, positionSec) : null;
    return { ...this.drafts.blank(), title: "", body: text, link };
  }

  draftOfEdit(post: Post): PostDraft {
    const { id, title, body } = post;
    // A post that shows no link may still have one, to a talk that is unpublished for now.
    const link = linkOf(post) ?? undefined;
    const asPosted = { id, title: title ?? "", body, link, isEdit: true };
    return this.drafts.kept.get(id) ?? { ...this.drafts.blank(), ...asPosted };
  }

  keep(draft: PostDraft): void {
    if (hasWords(draft)) this.drafts.save(draft);
    else this.drafts.discard(draft.id);
  }

  async send(draft: PostDraft): Promise<Post> {
    this.keep(draft);
    const post = await this.deliver(draft);
    this.drafts.discard(draft.id);
    this.cache.changePost(post.id, post);
    this.cache.refresh(communityKeys.feeds, communityKeys.reflectionCounts);
    return post;
  }

  /** Also lets go of a draft that turns out to have arrived, although its reply never did. */
  async fetchPage(query: Partial<PostsQuery>): Promise<Page<Post>> {
    const page = await fetchPosts(this.deps.api, query);
    for (const post of page.items) {
      const draft = this.drafts.kept.get(post.id);
      if (draft && matchesPost(draft, post)) this.drafts.discard(post.id);
    }
    return page;
  }

  async fetch(postId: string): Promise<Post> {
    try {
      return await fetchPost(this.deps.api, postId);
    } catch (error) {
      if (hasStatus(error, 404)) this.forget(postId);
      throw error;
    }
  }

  async delete(postId: string): Promise<void> {
    await deletePost(this.deps.api, postId).catch(unlessGone);
    this.drafts.discard(postId);
    this.forget(postId);
    this.cache.refresh(communityKeys.post(postId), communityKeys.reflectionCounts);
  }

  private forget(postId: string): void {
    this.cache.removeFromFeeds(postId);
    this.deps.savedQueries.forget(communityKeys.post(postId));
    this.deps.savedQueries.forget(communityKeys.threads(postId));
  }

  private async deliver(draft: PostDraft): Promise<Post> {
    const { api } = this.deps;
    if (draft.isEdit) return editPost(api, draft.id, changesOf(draft));

    const content = contentOf(draft);
    // If an earlier try arrived and its reply was lost, the server answers with that try's words.
    const post = await createPost(api, { id: draft.id, ...content });
    return matchesPost(draft, post) ? post : editPost(api, draft.id, content);
  }
}
