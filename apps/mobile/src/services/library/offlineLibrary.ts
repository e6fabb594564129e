import {
  type ContentItem,
  type ContentKind,
  type Label,
  searchEntry,
  searchItems,
} from "@savana/core";

export interface LibraryFilter {
  kind: ContentKind;
  q?: string;
  topic?: string;
}

function namesOf({ speaker, speakerSi, speakerEn, topicLabels }: ContentItem): string[] {
  const topics = topicLabels.flatMap(({ name, nameSi, nameEn }) => [name, nameSi, nameEn]);
  return [speaker, speakerSi, speakerEn, ...topics];
}

function listedAtMs(item: ContentItem): number {
  return Date.parse(item.givenOn ?? item.publishedAt);
}

/** Lists downloads as the server lists the library: by best match, or else newest first. */
export function filterItems(
  items: ContentItem[],
  { kind, q, topic }: LibraryFilter,
): ContentItem[] {
  const listed = items.filter(
    (item) => item.kind === kind && (!topic || item.topics.includes(topic)),
  );
  if (!q) return listed.sort((first, second) => listedAtMs(second) - listedAtMs(first));
  return searchItems(listed, q, (item) => searchEntry([item.titleSi, item.titleEn], namesOf(item)));
}

export function topicsOf(items: ContentItem[], kind: ContentKind): Label[] {
  const labels = filterItems(items, { kind }).flatMap((item) => item.topicLabels);
  return Array.from(new Map(labels.map((label) => [label.name, label])).values());
}
