import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";

const MOST_SEARCHES = 8;

/** The owner's latest searches, newest first. They are not synced, and a change of owner clears them. */
export class RecentSearches {
  readonly queries: StoredValue<string[]>;

  constructor(ownerStorage: StorageArea) {
    this.queries = ownerStorage.value("recentSearches", z.array(z.string()), []);
  }

  /** Typing or deleting passes through a query's beginnings, so only the longest is kept. */
  add(query: string): void {
    const earlier = this.queries.get();
    const longest = earlier.find((each) => each.startsWith(query)) ?? query;
    const others = earlier.filter((each) => !longest.startsWith(each));
    this.queries.set([longest, ...others].slice(0, MOST_SEARCHES));
  }

  clear(): void {
    if (this.queries.get().length > 0) this.queries.set([]);
  }
}
