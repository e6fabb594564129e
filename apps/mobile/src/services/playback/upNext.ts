import { type ContentSummary, contentSummarySchema } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";

const MOST_QUEUED = 50;

const queuedTalkSchema = z.object({ item: contentSummarySchema, order: z.int() });
type QueuedTalk = z.infer<typeof queuedTalkSchema>;

export type QueueEnd = "first" | "last";

/** The talks that the listener has asked to hear after the present one. */
export class UpNext {
  readonly talks: StoredCollection<QueuedTalk>;

  constructor(ownerStorage: StorageArea) {
    this.talks = ownerStorage.collection("upNext", queuedTalkSchema);
  }

  items(): ContentSummary[] {
    return this.talks
      .all()
      .sort((first, second) => first.order - second.order)
      .map((talk) => talk.item);
  }

  /** A talk that is queued already moves there. False when the queue is full. */
  add(item: ContentSummary, end: QueueEnd): boolean {
    const orders = this.talks.all().map((talk) => talk.order);
    if (orders.length >= MOST_QUEUED && !this.talks.get(item.id)) return false;
    this.put(item, end === "first" ? Math.min(0, ...orders) - 1 : Math.max(0, ...orders) + 1);
    return true;
  }

  /** Adds those that are not queued yet to the end. False, adding none, when they do not all fit. */
  addAll(items: ContentSummary[]): boolean {
    const added = items.filter(({ id }) => !this.talks.get(id));
    if (this.talks.all().length + added.length > MOST_QUEUED) return false;
    for (const item of added) this.add(item, "last");
    return true;
  }

  move(itemId: string, toIndex: number): void {
    const moved = this.talks.get(itemId)?.item;
    if (!moved) return;
    const items = this.items().filter(({ id }) => id !== itemId);
    items.splice(Math.max(toIndex, 0), 0, moved);
    this.talks.putMany(items.map((item, order) => [item.id, { item, order }]));
  }

  clear(): void {
    this.talks.remove(this.items().map(({ id }) => id));
  }

  remove(itemId: string): void {
    if (this.talks.get(itemId)) this.talks.remove([itemId]);
  }

  update(item: ContentSummary): void {
    const queued = this.talks.get(item.id);
    if (queued) this.put(item, queued.order);
  }

  private put(item: ContentSummary, order: number): void {
    this.talks.put(item.id, { item: contentSummarySchema.parse(item), order });
  }
}
