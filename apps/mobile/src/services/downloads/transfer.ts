import type { ContentItem } from "@savana/core";
import type { Files } from "../../device/files";
import type { ApiClient } from "../api/apiClient";
import { hasStatus } from "../api/apiError";
import { fetchContentItem } from "../api/contentApi";
import { fetchCover, fetchMediaRange } from "../api/downloadsApi";
import type { Connection } from "../connection";
import { hasRoomFor, pathsOf, sizeOf } from "./downloadFiles";
import type { Failure } from "./downloadStatus";

const RETRY_DELAYS_MS = [2000, 5000, 15_000];

const SMALLEST_CHUNK_BYTES = 64 * 1024;
// React Native decodes a reply from base64 on the JS thread, so larger ones would freeze the screen.
const LARGEST_CHUNK_BYTES = 1024 * 1024;
const CHUNK_MS = 2000;

/** About two seconds' worth on any link, so progress keeps moving and a cut wastes little. */
function nextChunkBytes(bytes: number, tookMs: number): number {
  const fitting = Math.floor((bytes * CHUNK_MS) / Math.max(tookMs, 1));
  return Math.max(Math.min(fitting, bytes * 2, LARGEST_CHUNK_BYTES), SMALLEST_CHUNK_BYTES);
}

export type Outcome =
  | { type: "done"; item: ContentItem; hasCover: boolean }
  | { type: "failed"; failure: Failure }
  /** It was stopped, or the server cannot be reached. Neither spends a retry. */
  | { type: "interrupted" };

export interface TransferDependencies {
  api: ApiClient;
  connection: Connection;
  files: Files;
}

interface TransferListener {
  onDetails(item: ContentItem): void;
  onProgress(receivedBytes: number): void;
  onRetrying(): void;
}

/** Brings one item onto the phone, going on from whatever part of it is there. */
export class Transfer {
  private readonly abortController = new AbortController();
  /** Since the last bytes arrived: a long download on a poor link may be cut many times. */
  private retries = 0;

  constructor(
    readonly itemId: string,
    private readonly deps: TransferDependencies,
    private readonly listener: TransferListener,
  ) {}

  get isRetrying(): boolean {
    return this.retries > 0;
  }

  stop(): void {
    this.abortController.abort();
  }

  async run(): Promise<Outcome> {
    const { connection } = this.deps;
    const { signal } = this.abortController;
    while (!signal.aborted) {
      try {
        return await this.attempt();
      } catch (error) {
        if (hasStatus(error, 404)) return { type: "failed", failure: "withdrawn" };
      }
      if (!signal.aborted) await connection.check();
      if (signal.aborted || !connection.isOnline) break;

      const delayMs = RETRY_DELAYS_MS[this.retries];
      if (delayMs === undefined) return { type: "failed", failure: "failed" };
      this.retries += 1;
      this.listener.onRetrying();
      await this.wait(delayMs);
    }
    return { type: "interrupted" };
  }

  private async attempt(): Promise<Outcome> {
    const { files } = this.deps;
    // Asked each time, because an editor may have replaced the media while the download waited.
    const item = await fetchContentItem(this.deps.api, this.itemId);
    if (!item.mediaKey) return { type: "failed", failure: "withdrawn" };
    this.listener.onDetails(item);

    const { media, part } = pathsOf(item);
    if ((await files.size(media)) !== sizeOf(item)) {
      const receivedBytes = await files.size(part);
      this.listener.onProgress(receivedBytes);
      if (!hasRoomFor(sizeOf(item) - receivedBytes, await files.freeBytes())) {
        return { type: "failed", failure: "noSpace" };
      }
      await this.fetchRest(item, item.mediaKey, receivedBytes);
      await files.rename(part, media);
    }
    // A recording that has arrived whole must not wait for its picture.
    return { type: "done", item, hasCover: await this.saveCover(item).catch(() => false) };
  }

  private async fetchRest(item: ContentItem, mediaKey: string, fromByte: number): Promise<void> {
    const { api, files } = this.deps;
    const { part } = pathsOf(item);
    let chunkBytes = SMALLEST_CHUNK_BYTES;
    let start = fromByte;
    while (start < sizeOf(item)) {
      const length = Math.min(chunkBytes, sizeOf(item) - start);
      const askedAtMs = Date.now();
      const bytes = await fetchMediaRange(
        api,
        mediaKey,
        { start, length },
        this.abortController.signal,
      );
      chunkBytes = nextChunkBytes(chunkBytes, Date.now() - askedAtMs);
      await files.append(part, bytes);
      start += length;
      this.retries = 0;
      this.listener.onProgress(start);
    }
    if ((await files.size(part)) === sizeOf(item)) return;
    await files.remove(part);
    throw new Error("The file is not the size that the server gave.");
  }

  private async saveCover(item: ContentItem): Promise<boolean> {
    const { api, files } = this.deps;
    if (!item.coverKey) return false;
    const picture = await fetchCover(api, item.coverKey, this.abortController.signal);
    await files.remove(pathsOf(item).cover);
    await files.append(pathsOf(item).cover, picture);
    return true;
  }

  private wait(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      setTimeout(resolve, delayMs);
      this.abortController.signal.onabort = () => resolve();
    });
  }
}
