import { type Comment, commentPageSchema, type Page } from "@savana/core";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { fetchReplies } from "../../services/api/communityApi";
import type { ReplyRange } from "../../services/community/discussionRows";
import { communityKeys } from "../../services/community/queryKeys";
import { useServices } from "../useServices";

export interface ReplyPages {
  pageOf(range: ReplyRange): Page<Comment> | undefined;
  isLoading(range: ReplyRange): boolean;
  hasFailed(range: ReplyRange): boolean;
  load(range: ReplyRange): void;
}

/** The pages of replies that the reader has asked for, in all of a post's threads. */
export function useReplyPages(postId: string): ReplyPages {
  const { api, savedQueries } = useServices();
  const [ranges, setRanges] = useState<ReplyRange[]>([]);
  const queries = useQueries({
    queries: ranges.map((range) => ({
      ...savedQueries.options(communityKeys.replies(postId, range), commentPageSchema),
      queryFn: () => fetchReplies(api, range.threadId, range.cursor),
    })),
  });
  const queryOf = ({ threadId, cursor }: ReplyRange): UseQueryResult<Page<Comment>> | undefined =>
    queries[ranges.findIndex((range) => range.threadId === threadId && range.cursor === cursor)];

  return {
    pageOf: (range) => queryOf(range)?.data,
    isLoading: (range) => queryOf(range)?.isFetching ?? false,
    hasFailed: (range) => queryOf(range)?.isError ?? false,
    load(range) {
      const query = queryOf(range);
      if (query) void query.refetch();
      else setRanges([...ranges, range]);
    },
  };
}
