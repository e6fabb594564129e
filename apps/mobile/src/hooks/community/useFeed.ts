import { type Post, postPageSchema } from "@savana/core";
import { communityKeys, type FeedFilter } from "../../services/community/queryKeys";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

export function useFeed(filter: FeedFilter): PagedItems<Post> {
  const { posts } = useServices().community;
  return usePagedQuery({
    queryKey: communityKeys.feed(filter),
    fetchPage: (cursor) => posts.fetchPage({ ...filter, cursor }),
    savedAs: postPageSchema,
  });
}
