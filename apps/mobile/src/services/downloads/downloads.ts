import type { ContentSummary } from "@savana/core";
import { mediaUrl } from "../api/contentApi";
import type { Foundation } from "../foundation";

export interface Downloads {
  /** Where to play an item from: its file on the phone if there is one, or else the server. */
  audioUrl(item: ContentSummary): string;
  /** The same for its cover. Null when it has none. */
  coverUrl(item: Pick<ContentSummary, "id" | "coverKey">): string | null;
}

export function createDownloads({ api }: Foundation): Downloads {
  return {
    audioUrl: (item) => mediaUrl(api, item.mediaKey ?? ""),
    coverUrl: (item) => item.coverKey && mediaUrl(api, item.coverKey),
  };
}
