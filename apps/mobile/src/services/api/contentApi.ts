import {
  contentCountSchema,
  type ContentFilter,
  contentIdsSchema,
  type ContentItem,
  contentItemSchema,
  contentPageSchema,
  type ContentQuery,
  type ContentSummary,
  type Facets,
  facetsSchema,
  type Page,
  type SearchResults,
  searchResultsSchema,
  type Series,
  seriesSchema,
} from "@savana/core";
import type { ApiClient } from "./apiClient";

const IDS_PER_PAGE = 20;

export function fetchContentPage(
  api: ApiClient,
  query: Partial<ContentQuery>,
): Promise<Page<ContentSummary>> {
  return api.get("/content", contentPageSchema, query);
}

export function fetchContentItem(api: ApiClient, itemId: string): Promise<ContentItem> {
  return api.get(`/content/${itemId}`, contentItemSchema);
}

export async function fetchCount(api: ApiClient, filter: ContentFilter): Promise<number> {
  return (await api.get("/content-count", contentCountSchema, filter)).count;
}

export async function fetchIds(api: ApiClient, filter: ContentFilter): Promise<string[]> {
  return (await api.get("/content-ids", contentIdsSchema, filter)).ids;
}

/** A page of the items that `ids` name, which are in the filter's order. The cursor is an index. */
export async function fetchPageOfIds(
  api: ApiClient,
  filter: ContentFilter,
  ids: string[],
  cursor = "0",
): Promise<Page<ContentSummary>> {
  const end = Number(cursor) + IDS_PER_PAGE;
  const pageIds = ids.slice(Number(cursor), end);
  if (pageIds.length === 0) return { items: [], nextCursor: null };
  const { items } = await fetchContentPage(api, { ...filter, ids: pageIds.join() });
  return { items, nextCursor: end < ids.length ? String(end) : null };
}

export function fetchFacets(api: ApiClient, filter: ContentFilter): Promise<Facets> {
  return api.get("/content-facets", facetsSchema, filter);
}

export function fetchSearchResults(api: ApiClient, query: string): Promise<SearchResults> {
  return api.get("/content-search", searchResultsSchema, { q: query });
}

export function fetchSeries(api: ApiClient, seriesId: string): Promise<Series> {
  return api.get(`/series/${seriesId}`, seriesSchema);
}

/** Those of the items that are published, in no particular order. */
export async function fetchItemsById(api: ApiClient, ids: string[]): Promise<ContentSummary[]> {
  const limit = 100;
  const items: ContentSummary[] = [];
  for (let start = 0; start < ids.length; start += limit) {
    const page = await fetchContentPage(api, {
      ids: ids.slice(start, start + limit).join(),
      limit,
    });
    items.push(...page.items);
  }
  return items;
}

export function mediaUrl(api: ApiClient, mediaKey: string): string {
  return api.urlOf(`/media/${mediaKey}`);
}
