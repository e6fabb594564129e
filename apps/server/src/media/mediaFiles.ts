import { randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { smallCopyKey } from "@savana/core";

/** Audio, a cover, or a book's text. */
export type MediaExtension = "mp3" | "jpg" | "json";

export interface StoredMedia {
  key: string;
  bytes: number;
}

export function isMediaKey(text: string): boolean {
  return /^[\w-]{1,80}\.(mp3|jpg|json)$/.test(text);
}

/** A key is a file's name in the media folder. Its bytes never change: new bytes get a new key. */
export function newMediaKey(extension: MediaExtension): string {
  return `${randomUUID()}.${extension}`;
}

export async function storeMedia(
  mediaDirectory: string,
  extension: MediaExtension,
  content: Uint8Array | string,
): Promise<StoredMedia> {
  const key = newMediaKey(extension);
  await mkdir(mediaDirectory, { recursive: true });
  await writeFile(path.join(mediaDirectory, key), content, { flush: true });
  return { key, bytes: Buffer.byteLength(content) };
}

/** Deletes a file, and its small copy if it has one. */
export async function removeMedia(mediaDirectory: string, key: string): Promise<void> {
  await rm(path.join(mediaDirectory, key), { force: true });
  await rm(path.join(mediaDirectory, smallCopyKey(key)), { force: true });
}
