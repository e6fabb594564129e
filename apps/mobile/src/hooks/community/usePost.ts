import { type Post, postSchema } from "@savana/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { communityKeys } from "../../services/community/queryKeys";
import { useServices } from "../useServices";

/** Draws at once from a feed's copy or the saved one, and hands the fresh post back to the feeds. */
export function usePost(postId: string): UseQueryResult<Post> {
  const { community, savedQueries } = useServices();
  const saved = savedQueries.options(communityKeys.post(postId), postSchema);
  const query = useQuery({
    ...saved,
    initialData: () => community.cache.findInFeeds(postId) ?? saved.initialData(),
    queryFn: () => community.posts.fetch(postId),
    refetchOnMount: "always",
  });

  const fresh = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  useEffect(() => {
    if (fresh) community.cache.changeInFeeds(fresh.id, fresh);
  }, [community, fresh]);
  return query;
}
