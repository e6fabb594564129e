import { matchesSearch, parseSearch, type Search, searchKey, wordsKey } from "./searchKey";

/** Each key starts with a space, so that " metta" finds a field or a word that begins so. */
export interface SearchEntry {
  titleKey: string;
  /** The titles and every other short field. */
  key: string;
  descriptionKey: string;
  /** The length of the shortest title's key. */
  titleLength: number;
}

type Fields = (string | null)[];

export function searchEntry(
  titles: Fields,
  otherFields: Fields = [],
  descriptions: Fields = [],
): SearchEntry {
  const titleKey = searchKey(titles);
  return {
    titleKey: ` ${titleKey}`,
    key: ` ${searchKey([...titles, ...otherFields])}`,
    descriptionKey: ` ${wordsKey(descriptions)}`,
    titleLength: Math.min(...titleKey.split(" ").map((key) => key.length)),
  };
}

function isMatch({ key, descriptionKey }: SearchEntry, { terms }: Search): boolean {
  const isFound = (spelling: string): boolean =>
    key.includes(spelling) || descriptionKey.includes(` ${spelling}`);
  return terms.length > 0 && terms.every((spellings) => spellings.some(isFound));
}

/** Lower is better. The server's `searchRank` is the same rule in SQL. */
function rankOf({ titleKey, key }: SearchEntry, search: Search): number {
  if (search.phrases.some((phrase) => titleKey.includes(` ${phrase}`))) return 0;
  if (search.phrases.some((phrase) => titleKey.includes(phrase))) return 1;
  if (search.phrases.some((phrase) => key.includes(phrase))) return 2;
  return matchesSearch(key, search) ? 3 : 4;
}

/** Searches items in memory. Among equally good matches, shorter titles come first. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  entryOf: (item: Item) => SearchEntry,
): Item[] {
  const search = parseSearch(query);
  return items
    .map((item) => ({ item, entry: entryOf(item) }))
    .filter(({ entry }) => isMatch(entry, search))
    .map(({ item, entry }) => ({ item, rank: rankOf(entry, search), length: entry.titleLength }))
    .sort((first, second) => first.rank - second.rank || first.length - second.length)
    .map(({ item }) => item);
}

export const MOST_NEAR_MATCHES = 10;
const LEAST_SHARE_OF_TRIGRAMS = 0.5;

/** For a query that matches nothing: the titles that hold most of its three-letter runs. */
export function nearestItems<Item>(
  items: readonly Item[],
  query: string,
  entryOf: (item: Item) => SearchEntry,
): Item[] {
  const phrase = searchKey([query]);
  const trigrams = Array.from(phrase.slice(2), (_letter, index) => phrase.slice(index, index + 3));
  const countIn = ({ titleKey }: SearchEntry): number =>
    trigrams.filter((trigram) => titleKey.includes(trigram)).length;
  return items
    .map((item) => ({ item, count: countIn(entryOf(item)) }))
    .filter(({ count }) => count > trigrams.length * LEAST_SHARE_OF_TRIGRAMS)
    .sort((first, second) => second.count - first.count)
    .slice(0, MOST_NEAR_MATCHES)
    .map(({ item }) => item);
}
