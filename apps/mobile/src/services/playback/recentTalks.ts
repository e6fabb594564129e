import { type ContentSummary, contentSummarySchema } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";

const MOST_KEPT = 100;

const recentTalkSchema = z.object({
  item: contentSummarySchema,
  /** Counts up with each play. A clock could run backwards. */
  turn: z.int(),
});
type RecentTalk = z.infer<typeof recentTalkSchema>;

/** The details of the talks played last, so that they can be offered with no network. */
export class RecentTalks {
  readonly talks: StoredCollection<RecentTalk>;

  constructor(ownerStorage: StorageArea) {
    this.talks = ownerStorage.collection("recentTalks", recentTalkSchema);
  }

  get(itemId: string): ContentSummary | undefined {
    return this.talks.get(itemId)?.item;
  }

  last(): ContentSummary | undefined {
    return this.newestFirst()[0]?.item;
  }

  notePlayed(item: ContentSummary): void {
    const turn = (this.newestFirst()[0]?.turn ?? 0) + 1;
    this.talks.put(item.id, { item: contentSummarySchema.parse(item), turn });
    this.talks.remove(
      this.newestFirst()
        .slice(MOST_KEPT)
        .map((talk) => talk.item.id),
    );
  }

  /** Takes in an editor's changes, such as a new title or new audio. */
  update(item: ContentSummary): void {
    const talk = this.talks.get(item.id);
    if (talk) this.talks.put(item.id, { ...talk, item: contentSummarySchema.parse(item) });
  }

  private newestFirst(): RecentTalk[] {
    return this.talks.all().sort((first, second) => second.turn - first.turn);
  }
}
