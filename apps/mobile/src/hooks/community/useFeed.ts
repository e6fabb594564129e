import { useIsFocused } from "@react-navigation/native";
import { cappedCount, type Post, postPageSchema } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fetchPostCount } from "../../services/api/communityApi";
import { communityKeys, type FeedFilter } from "../../services/community/queryKeys";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

/** It is fetched when it is opened or pulled, and never by itself, so it does not move under the reader. */
export function useFeed(filter: FeedFilter): PagedItems<Post> {
  const { posts } = useServices().community;
  return usePagedQuery({
    queryKey: communityKeys.feed(filter),
    fetchPage: (cursor) => posts.fetchPage({ ...filter, cursor }),
    savedAs: filter.q ? undefined : postPageSchema,
    refetchOnMount: "always",
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Updates the loaded posts where they stand, each time the screen or the app comes to the front. */
export function useFeedCheck(): void {
  const { posts } = useServices().community;
  useQuery({
    queryKey: communityKeys.feedCheck,
    queryFn: () => posts.checkLoaded().then(() => null),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

/** Whether the feed has posts that are newer than these. */
export function useHasNewerPosts(posts: Post[] | undefined): boolean {
  const { api } = useServices();
  const times = posts?.flatMap((post) => post.publishedAt ?? []);
  const after = times?.sort().at(-1);
  const { data: count = 0 } = useQuery({
    queryKey: communityKeys.newerPosts(after),
    queryFn: () => fetchPostCount(api, { after }),
    enabled: useIsFocused() && posts !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
  return count > 0;
}

export function useReflectionsTabLabel(itemId: string): string {
  const { t } = useTranslation();
  const { api } = useServices();
  const { data: count } = useQuery({
    queryKey: communityKeys.reflectionCount(itemId),
    queryFn: () => fetchPostCount(api, { linkedItemId: itemId }),
  });
  const label = t("community.talkTab");
  return count ? `${label} ${cappedCount(count)}` : label;
}
