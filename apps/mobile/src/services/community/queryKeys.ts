import type { PostsQuery, ReactionType } from "@savana/core";
import type { ReplyRange } from "./discussionRows";

export type FeedFilter = Pick<PostsQuery, "mine" | "linkedItemId">;

const discussion = (postId: string): string[] => ["community", "discussion", postId];

export const communityKeys = {
  all: ["community"],
  feeds: ["community", "feed"],
  feed: (filter: FeedFilter) => ["community", "feed", filter],
  reflectionCounts: ["community", "reflectionCount"],
  reflectionCount: (itemId: string) => ["community", "reflectionCount", itemId],
  posts: ["community", "post"],
  post: (postId: string) => ["community", "post", postId],
  discussion,
  threads: (postId: string) => [...discussion(postId), "threads"],
  threadAround: (postId: string, commentId: string) => [...discussion(postId), "around", commentId],
  replies: (postId: string, range: ReplyRange) => [...discussion(postId), "replies", range],
  reactions: (postId: string) => ["community", "reactions", postId],
  reactionsOfType: (postId: string, type?: ReactionType) => [
    "community",
    "reactions",
    postId,
    type,
  ],
};
