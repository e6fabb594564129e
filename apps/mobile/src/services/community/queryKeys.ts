import type { PostsQuery, ReactionType } from "@savana/core";

export type FeedFilter = Pick<PostsQuery, "mine" | "linkedItemId">;

export const communityKeys = {
  all: ["community"],
  feeds: ["community", "feed"],
  feed: (filter: FeedFilter) => ["community", "feed", filter],
  reflectionCounts: ["community", "reflectionCount"],
  reflectionCount: (itemId: string) => ["community", "reflectionCount", itemId],
  post: (postId: string) => ["community", "post", postId],
  threads: (postId: string) => ["community", "threads", postId],
  threadAround: (postId: string, commentId?: string) => ["community", "threads", postId, commentId],
  reactions: (postId: string) => ["community", "reactions", postId],
  reactionsOfType: (postId: string, type?: ReactionType) => [
    "community",
    "reactions",
    postId,
    type,
  ],
};
