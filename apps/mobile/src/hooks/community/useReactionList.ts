import type { Reaction, ReactionType } from "@savana/core";
import { fetchReactions } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

export function useReactionList(postId: string, type?: ReactionType): PagedItems<Reaction> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: communityKeys.reactionsOfType(postId, type),
    fetchPage: (cursor) => fetchReactions(api, postId, { type, cursor }),
  });
}
