import { type Page, type Post, postSchema, type PostsQuery, type Subscription } from "@savana/core";
import type { ApiClient } from "../api/apiClient";
import { hasStatus, ignoreNotFound } from "../api/apiError";
import {
  createPost,
  deletePost,
  editPost,
  fetchPost,
  fetchPosts,
  fetchPostStates,
  markCommentsRead,
  setPinned,
  setSubscription,
} from "../api/communityApi";
import { inboxKeys } from "../inbox/queryKeys";
import type { SavedQueries } from "../queries/savedQueries";
import { savedDiscussionSchema } from "./comments";
import type { CommunityCache } from "./communityCache";
import { type DraftDependencies, Drafts, EarlierTryError } from "./drafts";
import {
  changesOf,
  contentOf,
  editOf,
  hasWords,
  holdsPrefill,
  linkTo,
  matchesPost,
  type PostDraft,
  postDraftSchema,
  type Prefill,
} from "./postDraft";
import { communityKeys } from "./queryKeys";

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
    const begun = this.drafts.kept.get(post.id);
    return { ...this.drafts.blank(), ...editOf(post), ...begun, isEdit: true };
  }

  keep(draft: PostDraft): void {
    if (hasWords(draft)) this.drafts.save(draft);
    else this.drafts.discard(draft.id);
  }

  async send(draft: PostDraft): Promise<Post> {
    this.keep(draft);
    const post = await this.deliver(draft).catch((error: unknown) => {
      if (error instanceof EarlierTryError) this.cache.refresh(communityKeys.feeds);
      throw error;
    });
    this.drafts.discard(draft.id);
    this.cache.changePost(post.id, post);
    this.cache.refresh(communityKeys.reflectionCounts);
    if (!draft.isEdit) this.cache.refresh(communityKeys.feeds);
    return post;
  }

  /** Also discards a draft that turns out to have arrived, although its reply never did. */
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
    await deletePost(this.deps.api, postId).catch(ignoreNotFound);
    this.drafts.discard(postId);
    this.forget(postId);
    this.cache.refresh(communityKeys.post(postId), communityKeys.reflectionCounts);
  }

  async setPinned(postId: string, isPinned: boolean): Promise<void> {
    await setPinned(this.deps.api, postId, isPinned);
    this.cache.refresh(communityKeys.feeds, communityKeys.post(postId));
  }

  async subscribe(postId: string, to: Subscription): Promise<void> {
    const { subscription } = await setSubscription(this.deps.api, postId, to);
    this.cache.changePost(postId, { subscription });
    this.cache.refresh(communityKeys.feed({ following: true }));
  }

  /** With no `upTo`, all its comments are read. */
  async markRead(postId: string, upTo?: number): Promise<void> {
    try {
      const { readUpTo, newCommentCount } = await markCommentsRead(this.deps.api, postId, upTo);
      this.cache.changePost(postId, { readUpTo, newCommentCount });
      this.cache.refreshWhenNextShown(inboxKeys.unreadCount);
    } catch {
      // The comments stay new until the next visit.
    }
  }

  /** Brings the loaded feeds and the saved discussions up to date, and adds no post to a feed. */
  async checkLoaded(): Promise<void> {
    const { api, owner, savedQueries } = this.deps;
    const inFeeds = this.cache.postsInFeeds();
    const saved = savedQueries.savedUnder(communityKeys.posts, postSchema);
    const discussed = savedQueries
      .savedUnder(communityKeys.discussions, savedDiscussionSchema)
      .map(({ pages: [page] }) => page.post);
    const ids = Array.from(new Set([...inFeeds, ...saved, ...discussed].map(({ id }) => id)));
    const states = new Map((await fetchPostStates(api, ids)).map((state) => [state.id, state]));

    // A post that changed while its state was on the way, as by a reaction, is newer than that state.
    const unchanged = new Set(inFeeds);
    const withState = (post: Post): Post =>
      unchanged.has(post) ? { ...post, ...states.get(post.id), editedAt: post.editedAt } : post;
    this.cache.changeLists<Post>(communityKeys.feeds, (posts) =>
      posts
        .map(withState)
        .filter(({ status, author }) => status === "visible" || author.id === owner.id.get()),
    );
    for (const id of ids) if (!states.has(id)) this.forget(id);
    for (const { id, withdrawnCommentCount } of discussed) {
      if (states.get(id)?.withdrawnCommentCount === withdrawnCommentCount) continue;
      savedQueries.forget(communityKeys.discussion(id));
    }
    for (const { id, editedAt } of inFeeds) {
      const isEdited = states.has(id) && states.get(id)?.editedAt !== editedAt;
      if (isEdited) this.cache.changePost(id, await this.fetch(id));
    }
  }

  private forget(postId: string): void {
    this.cache.removeFromFeeds(postId);
    this.deps.savedQueries.forget(communityKeys.post(postId));
    this.deps.savedQueries.forget(communityKeys.discussion(postId));
  }

  private deliver(draft: PostDraft): Promise<Post> {
    const { api } = this.deps;
    if (draft.isEdit) return editPost(api, draft.id, changesOf(draft));
    const request = createPost(api, { id: draft.id, ...contentOf(draft) });
    return this.drafts.confirmCreated(draft, request, (post) => matchesPost(draft, post));
  }
}
