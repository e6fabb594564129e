import type { PostsQuery } from "@savana/core";

export type FeedFilter = Omit<PostsQuery, "cursor" | "limit">;

export const communityKeys = {
  all: ["community"],
  feeds: ["community", "feed"],
  feed: (filter: FeedFilter) => ["community", "feed", filter],
  feedCheck: ["community", "feedCheck"],
  newerPosts: (after: string | undefined) => ["community", "newerPosts", after],
  reflectionCounts: ["community", "reflectionCount"],
  reflectionCount: (itemId: string) => ["community", "reflectionCount", itemId],
  posts: ["community", "post"],
  post: (postId: string) => ["community", "post", postId],
  discussions: ["community", "discussion"],
  discussion: (postId: string) => ["community", "discussion", postId],
  newComments: (postId: string, since: number | null) => [
    "community",
    "newComments",
    postId,
    since,
  ],
  /** Of a post or a comment. */
  reactions: (itemId: string) => ["community", "reactions", itemId],
  standing: ["community", "standing"],
};
