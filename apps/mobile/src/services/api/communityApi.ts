import {
  type Comment,
  type CommentForm,
  commentPageSchema,
  commentSchema,
  type CommentsQuery,
  countReplySchema,
  type NewComment,
  type NewPost,
  type Page,
  type Post,
  type PostChanges,
  postPageSchema,
  postSchema,
  type PostsQuery,
  type Reaction,
  reactionPageSchema,
  type ReactionsQuery,
  type ReactionState,
  reactionStateSchema,
  type ReactionType,
  type Thread,
  threadPageSchema,
  threadSchema,
} from "@savana/core";
import { type ApiClient, noContentSchema } from "./apiClient";

export function fetchPosts(api: ApiClient, query: Partial<PostsQuery>): Promise<Page<Post>> {
  return api.get("/posts", postPageSchema, query);
}

export async function fetchReflectionCount(api: ApiClient, linkedItemId: string): Promise<number> {
  return (await api.get("/posts/count", countReplySchema, { linkedItemId })).count;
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

export function fetchThreads(api: ApiClient, query: Partial<CommentsQuery>): Promise<Page<Thread>> {
  return api.get("/comments", threadPageSchema, query);
}

export function fetchThreadAround(api: ApiClient, commentId: string): Promise<Thread> {
  return api.get(`/comments/${commentId}`, threadSchema);
}

export function fetchReplies(
  api: ApiClient,
  threadId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  return api.get(`/comments/${threadId}/replies`, commentPageSchema, { cursor });
}

export function createComment(api: ApiClient, data: NewComment): Promise<Comment> {
  return api.request({ method: "POST", url: "/comments", data }, commentSchema);
}

export function editComment(
  api: ApiClient,
  commentId: string,
  data: CommentForm,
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
