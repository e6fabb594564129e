import type { ContentSummary } from "@savana/core";

export const DOWNLOADS_FOLDER = "downloads";
export const SPARE_BYTES = 200_000_000;

interface DownloadPaths {
  /** It ends in the key's extension, without which iOS will not play it. */
  media: string;
  /** The media while it is still arriving. */
  part: string;
  cover: string;
}

/** The media key is in every name, so bytes of two versions of an item can never be joined. */
export function pathsOf({ id, mediaKey }: ContentSummary): DownloadPaths {
  const media = `${DOWNLOADS_FOLDER}/${id}.${mediaKey}`;
  return { media, part: `${media}.part`, cover: `${media}.jpg` };
}

export function sizeOf(item: ContentSummary): number {
  return item.mediaBytes ?? 0;
}

export function hasRoomFor(bytes: number, freeBytes: number): boolean {
  return freeBytes >= bytes + SPARE_BYTES;
}
