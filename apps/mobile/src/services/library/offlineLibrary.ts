// What the server works out for the library, worked out for the downloads.
import {
  type ContentItem,
  type Facets,
  ITEMS_PER_SEARCH_GROUP,
  itemSearchEntry,
  listItems,
  nearestItems,
  type SearchResults,
  yearOf,
} from "@savana/core";

type Group<Value> = [Value, ...Value[]];

/** The groups are in the order of their first values. */
function groupBy<Value>(values: Value[], keyOf: (value: Value) => unknown): Group<Value>[] {
  const groups = new Map<unknown, Group<Value>>();
  for (const value of values) {
    const group = groups.get(keyOf(value));
    if (group) group.push(value);
    else groups.set(keyOf(value), [value]);
  }
  return Array.from(groups.values());
}

function largestFirst(first: { count: number }, second: { count: number }): number {
  return second.count - first.count;
}

function teachersOf(items: ContentItem[]): Facets["teachers"] {
  const taught = items.filter((item) => item.speaker !== "");
  return groupBy(taught, (item) => item.speaker).map((group) => ({
    name: group[0].speaker,
    nameSi: group[0].speakerSi,
    nameEn: group[0].speakerEn,
    descriptionSi: null,
    descriptionEn: null,
    count: group.length,
  }));
}

function seriesOf(items: ContentItem[]): Facets["series"] {
  return groupBy(items, (item) => item.seriesId).flatMap((parts) => {
    const [{ seriesId, seriesTitleSi, seriesTitleEn, seriesCoverKey, speaker }] = parts;
    // A part that an older release downloaded has no series title until it is next opened online.
    if (!seriesId || !(seriesTitleSi ?? seriesTitleEn)) return [];
    return {
      id: seriesId,
      titleSi: seriesTitleSi,
      titleEn: seriesTitleEn,
      coverKey: seriesCoverKey,
      speaker: parts.every((part) => part.speaker === speaker) ? speaker : null,
      count: parts.length,
    };
  });
}

/** `items` must be newest first. */
export function facetsOf(items: ContentItem[]): Facets {
  const topicLabels = items.flatMap((item) => item.topicLabels);
  return {
    kinds: groupBy(items, (item) => item.kind)
      .map((group) => ({ kind: group[0].kind, count: group.length }))
      .sort(largestFirst),
    teachers: teachersOf(items).sort(largestFirst),
    topics: groupBy(topicLabels, (topic) => topic.name)
      .map((group) => ({ ...group[0], count: group.length }))
      .sort(largestFirst),
    series: seriesOf(items),
    years: groupBy(items, yearOf).map((group) => ({ year: yearOf(group[0]), count: group.length })),
  };
}

export function searchResultsOf(items: ContentItem[], query: string): SearchResults {
  const groups = groupBy(listItems(items, { q: query }), (item) => item.kind).map((group) => ({
    kind: group[0].kind,
    count: group.length,
    items: group.slice(0, ITEMS_PER_SEARCH_GROUP),
  }));
  return {
    groups,
    nearMatches: groups.length > 0 ? [] : nearestItems(items, query, itemSearchEntry),
  };
}
