import type { ContentSummary } from "@savana/core";
import { z } from "zod";
import { Signal } from "../../stores/signal";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { ApiClient } from "../api/apiClient";
import { hasStatus } from "../api/apiError";
import { fetchContentItem } from "../api/contentApi";

// An editor may take a talk down only to mend it.
const ASK_AGAIN_AFTER_MS = 24 * 60 * 60_000;

export type CheckResult = ContentSummary | "unpublished" | "noAnswer";

interface Dependencies {
  api: ApiClient;
  phoneStorage: StorageArea;
}

/** Asks the server how a talk that the phone remembers stands now. */
export class TalkChecks {
  readonly found = new Signal<ContentSummary>();
  readonly missed = new Signal<string>();
  /** When the server last said that it does not have each talk. */
  readonly missedAtMs: StoredCollection<number>;

  constructor(private readonly deps: Dependencies) {
    this.missedAtMs = deps.phoneStorage.collection("unpublishedTalks", z.number());
  }

  async check(itemId: string): Promise<CheckResult> {
    try {
      const item = await fetchContentItem(this.deps.api, itemId);
      this.found.send(item);
      return item;
    } catch (error) {
      if (!hasStatus(error, 404)) return "noAnswer";
      this.noteUnpublished(itemId);
      return "unpublished";
    }
  }

  isUnpublished(itemId: string): boolean {
    return this.missedAtMs.get(itemId) !== undefined;
  }

  mayBeBack(itemId: string): boolean {
    return Math.abs(Date.now() - (this.missedAtMs.get(itemId) ?? 0)) > ASK_AGAIN_AFTER_MS;
  }

  noteUnpublished(itemId: string): void {
    this.missedAtMs.put(itemId, Date.now());
    this.missed.send(itemId);
  }

  notePublished(itemId: string): void {
    if (this.isUnpublished(itemId)) this.missedAtMs.remove([itemId]);
  }
}
