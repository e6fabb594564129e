import { type Post, postSchema } from "@savana/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { communityKeys } from "../../services/community/queryKeys";
import { useServices } from "../useServices";

/** Draws at once from a feed's copy or the saved one, while the fresh one is fetched. */
export function usePost(postId: string): UseQueryResult<Post> {
  const { community, savedQueries } = useServices();
  const saved = savedQueries.options(communityKeys.post(postId), postSchema);
  return useQuery({
    ...saved,
    initialData: () => community.cache.findInFeeds(postId) ?? saved.initialData(),
    queryFn: () => community.posts.fetch(postId),
    refetchOnMount: "always",
  });
}
