import type { ContentItem, Profile } from "@savana/core";

/** What more than one area needs. Everything else stays inside its area. */
export interface FakeState {
  /** By id, whatever their status. */
  items: Map<string, ContentItem>;
  members: Map<string, Profile>;
  /** The member's id for each access token that has not expired. */
  accessTokens: Map<string, string>;
  /** An area adds a function here to clear up after a deleted account. */
  onAccountDeleted: ((memberId: string) => void)[];
  newId(): string;
  now(): string;
}

export function createState(clock: () => number): FakeState {
  let idsMade = 0;
  return {
    items: new Map(),
    members: new Map(),
    accessTokens: new Map(),
    onAccountDeleted: [],
    newId: () => `fa4e0000-0000-4000-8000-${String((idsMade += 1)).padStart(12, "0")}`,
    now: () => new Date(clock()).toISOString(),
  };
}
