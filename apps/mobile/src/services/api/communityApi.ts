import {
  type Comment,
  type CommentChanges,
  commentSchema,
  countReplySchema,
  type DiscussionPage,
  discussionPageSchema,
  type DiscussionQuery,
  type NewComment,
  type NewComments,
  newCommentsSchema,
  type NewPost,
  type Page,
  type Post,
  POST_STATES_AT_ONCE,
  type PostChanges,
  type PostCountQuery,
  postPageSchema,
  postSchema,
  type PostsQuery,
  type PostState,
  postStateSchema,
  postStatesSchema,
  type Reaction,
  reactionPageSchema,
  type ReactionsQuery,
  type ReactionState,
  reactionStateSchema,
  type ReactionType,
  type SadhuState,
  sadhuStateSchema,
  type Standing,
  standingSchema,
  type Subscription,
} from "@savana/core";
import { type ApiClient, noContentSchema } from "./apiClient";

export function fetchPosts(api: ApiClient, query: Partial<PostsQuery>): Promise<Page<Post>> {
  return api.get("/posts", postPageSchema, query);
}

export async function fetchPostCount(api: ApiClient, query: PostCountQuery): Promise<number> {
  return (await api.get("/posts/count", countReplySchema, query)).count;
}

export async function fetchPostStates(api: ApiClient, ids: string[]): Promise<PostState[]> {
  const states: PostState[] = [];
  for (let start = 0; start < ids.length; start += POST_STATES_AT_ONCE) {
    const data = { ids: ids.slice(start, start + POST_STATES_AT_ONCE) };
    const reply = await api.request(
      { method: "POST", url: "/posts/states", data },
      postStatesSchema,
    );
    states.push(...reply.items);
  }
  return states;
}

export function fetchPost(api: ApiClient, postId: string): Promise<Post> {
  return api.get(`/posts/${postId}`, postSchema);
}

export function createPost(api: ApiClient, data: NewPost): Promise<Post> {
  return api.request({ method: "POST", url: "/posts", data }, postSchema);
}

export function editPost(api: ApiClient, postId: string, data: PostChanges): Promise<Post> {
  return api.request({ method: "PATCH", url: `/posts/${postId}`, data }, postSchema);
}

export async function deletePost(api: ApiClient, postId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/posts/${postId}` }, noContentSchema);
}

export async function setPinned(api: ApiClient, postId: string, isPinned: boolean): Promise<void> {
  const method = isPinned ? "PUT" : "DELETE";
  await api.request({ method, url: `/posts/${postId}/pin` }, noContentSchema);
}

export function setSubscription(
  api: ApiClient,
  postId: string,
  subscription: Subscription,
): Promise<PostState> {
  const url = `/posts/${postId}/subscription`;
  return api.request({ method: "PUT", url, data: { subscription } }, postStateSchema);
}

export function markCommentsRead(
  api: ApiClient,
  postId: string,
  upTo?: number,
): Promise<PostState> {
  const url = `/posts/${postId}/read`;
  return api.request({ method: "PUT", url, data: { upTo } }, postStateSchema);
}

export function fetchDiscussion(
  api: ApiClient,
  postId: string,
  query: Partial<DiscussionQuery>,
): Promise<DiscussionPage> {
  return api.get(`/posts/${postId}/comments`, discussionPageSchema, query);
}

export function fetchNewComments(
  api: ApiClient,
  postId: string,
  since: number,
): Promise<NewComments> {
  return api.get(`/posts/${postId}/new-comments`, newCommentsSchema, { since });
}

export function createComment(api: ApiClient, data: NewComment): Promise<Comment> {
  return api.request({ method: "POST", url: "/comments", data }, commentSchema);
}

export function editComment(
  api: ApiClient,
  commentId: string,
  data: CommentChanges,
): Promise<Comment> {
  return api.request({ method: "PATCH", url: `/comments/${commentId}`, data }, commentSchema);
}

export async function deleteComment(api: ApiClient, commentId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/comments/${commentId}` }, noContentSchema);
}

export function fetchReactions(
  api: ApiClient,
  postId: string,
  query: Partial<ReactionsQuery>,
): Promise<Page<Reaction>> {
  return api.get(`/reactions/${postId}`, reactionPageSchema, query);
}

export function setReaction(
  api: ApiClient,
  postId: string,
  type: ReactionType | null,
): Promise<ReactionState> {
  const request = type ? { method: "PUT", data: { type } } : { method: "DELETE" };
  return api.request({ url: `/reactions/${postId}`, ...request }, reactionStateSchema);
}

export function fetchSadhus(
  api: ApiClient,
  commentId: string,
  cursor?: string,
): Promise<Page<Reaction>> {
  return api.get(`/comments/${commentId}/sadhu`, reactionPageSchema, { cursor });
}

export function setSadhu(api: ApiClient, commentId: string, isGiven: boolean): Promise<SadhuState> {
  const method = isGiven ? "PUT" : "DELETE";
  return api.request({ method, url: `/comments/${commentId}/sadhu` }, sadhuStateSchema);
}

export function fetchStanding(api: ApiClient): Promise<Standing> {
  return api.get("/standing", standingSchema);
}
