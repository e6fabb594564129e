import type { BookFile, ContentSummary } from "@savana/core";
import { mediaUrl } from "../api/contentApi";
import type { Foundation } from "../foundation";

export interface Downloads {
  /** Where to play an item from: its file on the phone if there is one, or else the server. */
  audioUrl(item: ContentSummary): string;
  /** The same for its cover. Null when it has none. */
  coverUrl(item: Pick<ContentSummary, "id" | "coverKey">): string | null;
  /** Null when the book is not downloaded. */
  readBook(item: Pick<ContentSummary, "id">): Promise<BookFile | null>;
  /** The item with the media key, size and length of its copy on the phone, if it has one. */
  asKept<Item extends ContentSummary>(item: Item): Item;
  isDownloaded(itemId: string): boolean;
}

export function createDownloads({ api }: Foundation): Downloads {
  return {
    audioUrl: (item) => mediaUrl(api, item.mediaKey ?? ""),
    coverUrl: (item) => item.coverKey && mediaUrl(api, item.coverKey),
    readBook: async () => null,
    asKept: (item) => item,
    isDownloaded: () => false,
  };
}
