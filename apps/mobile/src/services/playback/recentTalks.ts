import { type ContentSummary, contentSummarySchema } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection, StoredValue } from "../../stores/storage/storedCollection";
import type { Speeds } from "./speeds";

const LATEST_ALWAYS_KEPT = 100;

const recentTalkSchema = z.object({
  item: contentSummarySchema,
  /** Counts up with each play, since a clock could run backwards. 0: played only elsewhere. */
  turn: z.int(),
});
type RecentTalk = z.infer<typeof recentTalkSchema>;

/** The details of the talks played last, so that they can be offered with no network. */
export class RecentTalks {
  readonly talks: StoredCollection<RecentTalk>;
  /** Whether the listener has closed the mini player since the last talk began. */
  readonly isPutAway: StoredValue<boolean>;

  constructor(
    ownerStorage: StorageArea,
    private readonly speeds: Speeds,
  ) {
    this.talks = ownerStorage.collection("recentTalks", recentTalkSchema);
    this.isPutAway = ownerStorage.value("playerPutAway", z.boolean(), false);
  }

  get(itemId: string): ContentSummary | undefined {
    return this.talks.get(itemId)?.item;
  }

  /** The talk played last on this phone. */
  last(): ContentSummary | undefined {
    return this.newestFirst().find((talk) => talk.turn > 0)?.item;
  }

  notePlayed(item: ContentSummary): void {
    this.keep(item, (this.newestFirst()[0]?.turn ?? 0) + 1);
    this.isPutAway.set(false);
  }

  keep(item: ContentSummary, turn = this.talks.get(item.id)?.turn ?? 0): void {
    this.talks.put(item.id, { item: contentSummarySchema.parse(item), turn });
  }

  /** Stores an editor's changes, such as a new title or new audio. */
  update(item: ContentSummary): void {
    if (this.get(item.id)) this.keep(item);
  }

  prune(stillWantedIds: Set<string>): void {
    const olderIds = this.newestFirst()
      .slice(LATEST_ALWAYS_KEPT)
      .map((talk) => talk.item.id)
      .filter((id) => !stillWantedIds.has(id));
    this.talks.remove(olderIds);
    this.speeds.byItem.remove(olderIds);
  }

  private newestFirst(): RecentTalk[] {
    return this.talks.all().sort((first, second) => second.turn - first.turn);
  }
}
