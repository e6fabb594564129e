import { type SearchEntry, searchEntry, searchItems } from "../search/matching";
import { toMinutes } from "../text/format";
import { type ContentFilter, type Length, LENGTH_MINUTES, type Order } from "./browsing";
import type { ContentItem, ContentSummary } from "./schemas";

/** The day that an item was taught, or else the moment that it was published. */
export function listedAt(item: Pick<ContentSummary, "givenOn" | "publishedAt">): string {
  return item.givenOn ?? item.publishedAt;
}

export function yearOf(item: ContentSummary): number {
  return Number(listedAt(item).slice(0, 4));
}

/** A draft is searched in the console, and may have no date yet. */
export type SearchableItem = Omit<ContentItem, "publishedAt" | "status" | "bodySi" | "bodyEn"> & {
  publishedAt: string | null;
};

export function itemSearchEntry(item: SearchableItem): SearchEntry {
  const part = item.seriesPosition;
  const otherFields = [
    ...[item.speaker, item.speakerSi, item.speakerEn],
    ...item.topicLabels.flatMap(({ name, nameSi, nameEn }) => [name, nameSi, nameEn]),
    ...(part ? [item.seriesTitleSi, item.seriesTitleEn, `part ${part}`, `${part} කොටස`] : []),
    (item.givenOn ?? item.publishedAt ?? "").slice(0, 4),
  ];
  const descriptions = [item.descriptionSi, item.descriptionEn];
  return searchEntry([item.titleSi, item.titleEn], otherFields, descriptions);
}

function lengthSec(item: ContentSummary): number {
  return item.durationSec ?? (item.readingMinutes ?? 0) * 60;
}

function hasLength(item: ContentSummary, length: Length): boolean {
  const minutes = toMinutes(lengthSec(item));
  return minutes >= LENGTH_MINUTES[length].min && minutes <= LENGTH_MINUTES[length].max;
}

const SORT_VALUES: Record<Order, (item: ContentSummary) => number> = {
  newest: (item) => -Date.parse(listedAt(item)),
  oldest: (item) => Date.parse(listedAt(item)),
  shortest: (item) => lengthSec(item),
  longest: (item) => -lengthSec(item),
};

/** Lists items in memory as the server lists the library. */
export function listItems(items: ContentItem[], filter: ContentFilter): ContentItem[] {
  const { kind, q, topic, speaker, seriesId, year, length, spokenLanguage } = filter;
  const listed = items.filter(
    (item) =>
      (!kind || item.kind === kind) &&
      (!topic || item.topics.includes(topic)) &&
      (!speaker || item.speaker === speaker) &&
      (!seriesId || item.seriesId === seriesId) &&
      (!year || yearOf(item) === year) &&
      (!length || hasLength(item, length)) &&
      (!spokenLanguage || item.spokenLanguage === spokenLanguage),
  );
  if (q) return searchItems(listed, q, itemSearchEntry);
  const sortValue = SORT_VALUES[filter.order ?? "newest"];
  return listed.sort((first, second) => sortValue(first) - sortValue(second));
}
