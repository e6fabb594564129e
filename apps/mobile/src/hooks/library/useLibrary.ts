import type { ContentKind, ContentSummary, Label } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { fetchContentPage, fetchTopics } from "../../services/api/contentApi";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

export interface LibraryFilter {
  kind: ContentKind;
  q?: string;
  topic?: string;
}

export function useLibrary(filter: LibraryFilter): PagedItems<ContentSummary> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ["content", "list", filter],
    fetchPage: (cursor) => fetchContentPage(api, { ...filter, cursor }),
    isSaved: !filter.q && !filter.topic,
  });
}

export function useTopics(kind: ContentKind): Label[] {
  const { api, savedQueries } = useServices();
  const { data } = useQuery({
    ...savedQueries.options<Label[]>(["content", "topics", kind]),
    queryFn: () => fetchTopics(api, kind),
  });
  return data ?? [];
}
