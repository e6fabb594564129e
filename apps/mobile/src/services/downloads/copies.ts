import { type ContentItem, contentItemSchema, type ContentSummary } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";

const copySchema = z.object({
  item: contentItemSchema,
  hasCover: z.boolean(),
  savedAtMs: z.number(),
  /** The size of the media that an editor has since put in its place. */
  newerBytes: z.int().nullable(),
});
export type Copy = z.infer<typeof copySchema>;

/** The finished downloads. They are the phone's, so they outlast a sign-out. */
export class Copies {
  readonly rows: StoredCollection<Copy>;

  constructor(phoneStorage: StorageArea) {
    this.rows = phoneStorage.collection("downloads", copySchema);
  }

  keep(item: ContentItem, hasCover: boolean): void {
    this.rows.put(item.id, { item, hasCover, savedAtMs: Date.now(), newerBytes: null });
  }

  asKept<Item extends ContentSummary>(item: Item): Item {
    const kept = this.rows.get(item.id)?.item;
    if (!kept || kept.mediaKey === item.mediaKey) return item;
    const { mediaKey, mediaBytes, durationSec } = kept;
    return { ...item, mediaKey, mediaBytes, durationSec };
  }

  refresh(latest: ContentItem): void {
    const copy = this.rows.get(latest.id);
    if (!copy) return;
    const newerBytes = latest.mediaKey === copy.item.mediaKey ? null : latest.mediaBytes;
    this.rows.put(latest.id, { ...copy, item: this.asKept(latest), newerBytes });
  }
}
