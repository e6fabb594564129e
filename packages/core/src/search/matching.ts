import { searchKey, searchTerms } from "./searchKey";

export interface SearchEntry {
  /** The key of every searchable field, titles first. */
  key: string;
  /** The length of the shortest title's key. */
  titleLength: number;
}

export function searchEntry(titles: (string | null)[], otherFields: string[] = []): SearchEntry {
  const titleKeys = searchKey(titles).split(" ");
  return {
    key: searchKey([...titles, ...otherFields]),
    titleLength: Math.min(...titleKeys.map((key) => key.length)),
  };
}

/** More than any title's length, so that every prefix match ranks before every other match. */
export const INNER_MATCH_PENALTY = 10_000;

/** Searches items in memory. Fields that start with the query come first, then shorter titles. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  entryOf: (item: Item) => SearchEntry,
): Item[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return [];
  const rank = ({ key, titleLength }: SearchEntry): number =>
    titleLength + (` ${key}`.includes(` ${terms[0]}`) ? 0 : INNER_MATCH_PENALTY);

  return items
    .map((item) => ({ item, entry: entryOf(item) }))
    .filter(({ entry }) => terms.every((term) => entry.key.includes(term)))
    .sort((first, second) => rank(first.entry) - rank(second.entry))
    .map(({ item }) => item);
}
