import { existsSync } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { Injectable } from "@nestjs/common";
import { type BookFile, isAudioKind, type ItemChange } from "@savana/core";
import { invalidInput } from "../../http/refusal";
import { isMediaKey, removeMedia, storeMedia } from "../../media/mediaFiles";
import { Settings } from "../../platform/settings";
import { ItemsRepository } from "./items.repository";
import type { StoredItem } from "./storedItem";

/** Keeps the media folder in step with the items. */
@Injectable()
export class ItemFiles {
  constructor(
    private readonly repository: ItemsRepository,
    private readonly settings: Settings,
  ) {}

  pathOf(key: string): string {
    return path.join(this.settings.mediaDirectory, key);
  }

  isMissing(key: string | null): boolean {
    return key !== null && !existsSync(this.pathOf(key));
  }

  async storedKeys(): Promise<Set<string>> {
    return new Set(await readdir(this.settings.mediaDirectory));
  }

  /** Points an item at the MP3 that a change names, which must be in the media folder. */
  async withNamedAudio(item: StoredItem, change: ItemChange): Promise<StoredItem> {
    const { mediaKey, durationSec } = change;
    if (!isAudioKind(item.kind) || !mediaKey || mediaKey === item.mediaKey) return item;

    const isAudioKey = isMediaKey(mediaKey) && mediaKey.endsWith(".mp3");
    const file = isAudioKey ? await stat(this.pathOf(mediaKey)).catch(() => undefined) : undefined;
    if (!file?.size) throw invalidInput({ mediaKey: "invalid" });
    if (!durationSec) throw invalidInput({ durationSec: "required" });
    return { ...item, mediaKey, mediaBytes: file.size, durationSec };
  }

  /** Phones read a book from a media file, so each change of its text makes a new one. */
  async withBookFile(before: StoredItem, item: StoredItem): Promise<StoredItem> {
    if (item.kind === "article") return { ...item, mediaKey: null, mediaBytes: null };

    const book: BookFile = { bodySi: item.bodySi, bodyEn: item.bodyEn };
    const isSameText = before.bodySi === book.bodySi && before.bodyEn === book.bodyEn;
    const hasFile = item.mediaKey !== null && !this.isMissing(item.mediaKey);
    if (item.kind !== "book" || (isSameText && hasFile)) return item;

    const file = await storeMedia(this.settings.mediaDirectory, "json", JSON.stringify(book));
    return { ...item, mediaKey: file.key, mediaBytes: file.bytes };
  }

  async withCover(item: StoredItem, jpeg: Buffer | null): Promise<StoredItem> {
    const file = jpeg && (await storeMedia(this.settings.mediaDirectory, "jpg", jpeg));
    return { ...item, coverKey: file?.key ?? null };
  }

  /** Call it after a commit, with the item as it was before. */
  async removeUnused(before: Pick<StoredItem, "mediaKey" | "coverKey">): Promise<void> {
    for (const key of [before.mediaKey, before.coverKey]) {
      if (key === null || (await this.repository.isFileInUse(key))) continue;
      await removeMedia(this.settings.mediaDirectory, key);
    }
  }
}
