import {
  type ContentItem,
  contentItemSchema,
  type ContentKind,
  contentPageSchema,
  type ContentQuery,
  type ContentSummary,
  type Label,
  type Page,
  type Series,
  seriesSchema,
  topicPageSchema,
} from "@savana/core";
import type { ApiClient } from "./apiClient";

export function fetchContentPage(
  api: ApiClient,
  query: Partial<ContentQuery>,
): Promise<Page<ContentSummary>> {
  return api.get("/content", contentPageSchema, query);
}

export function fetchContentItem(api: ApiClient, itemId: string): Promise<ContentItem> {
  return api.get(`/content/${itemId}`, contentItemSchema);
}

export async function fetchTopics(api: ApiClient, kind: ContentKind): Promise<Label[]> {
  return (await api.get("/topics", topicPageSchema, { kind })).items;
}

export function fetchSeries(api: ApiClient, seriesId: string): Promise<Series> {
  return api.get(`/series/${seriesId}`, seriesSchema);
}

export function mediaUrl(api: ApiClient, mediaKey: string): string {
  return api.urlOf(`/media/${mediaKey}`);
}
