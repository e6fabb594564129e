import { type BookFile, bookFileSchema, type ContentItem, type ContentSummary } from "@savana/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import { Emitter } from "../../stores/emitter";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import { mediaUrl } from "../api/contentApi";
import { DOWNLOADS_FOLDER, pathsOf } from "./downloadFiles";
import { type DownloadDependencies, DownloadQueue } from "./downloadQueue";
import {
  downloadedItems,
  type DownloadsState,
  type FinishedDownload,
  finishedDownloadSchema,
  withDownloadedMedia,
} from "./downloadsState";

function idsOf(items: ContentSummary[]): string[] {
  return items.map((item) => item.id);
}

/**
 * Recordings and books kept on the phone. They are the phone's, so they outlast a sign-out. Each
 * command takes a list: one item, or a series.
 */
export class Downloads {
  readonly store: StoreApi<DownloadsState>;
  readonly itemFinished = new Emitter<ContentItem>();
  private readonly finished: StoredCollection<FinishedDownload>;
  private readonly queue: DownloadQueue;

  constructor(private readonly deps: DownloadDependencies) {
    this.finished = deps.phoneStorage.collection("downloads", finishedDownloadSchema);
    this.queue = new DownloadQueue(deps, {
      onChange: (queued) => this.store.setState({ queued }),
      onDone: (item, hasCover) => this.onDone(item, hasCover),
    });
    this.store = createStore<DownloadsState>(() => ({
      finished: this.finished.store.getState(),
      queued: this.queue.list(),
    }));
    this.finished.store.subscribe((finished) => this.store.setState({ finished }));
  }

  get state(): DownloadsState {
    return this.store.getState();
  }

  /** A kill, or a restore from a backup, can leave a row with no file or a file with no row. */
  async start(): Promise<void> {
    const paths = new Set(await this.deps.files.list(DOWNLOADS_FOLDER));
    await this.remove(
      downloadedItems(this.state).filter((item) => !paths.has(pathsOf(item).media)),
    );
    await this.queue.start();
  }

  downloadedItem(itemId: string): ContentItem | undefined {
    return this.finished.get(itemId)?.item;
  }

  isDownloaded(itemId: string): boolean {
    return this.finished.get(itemId) !== undefined;
  }

  /** Stores an editor's changes to a downloaded item. Its media stays as it was downloaded. */
  refresh(latest: ContentItem): void {
    const download = this.finished.get(latest.id);
    if (!download) return;
    const newerBytes = latest.mediaKey === download.item.mediaKey ? null : latest.mediaBytes;
    const item = withDownloadedMedia(this.state, latest);
    this.finished.put(latest.id, { ...download, item, newerBytes });
  }

  /** Where to play an item from: its file on the phone if there is one, or else the server. */
  audioUrl(item: ContentSummary): string {
    const downloaded = this.downloadedItem(item.id);
    if (downloaded) return this.deps.files.urlOf(pathsOf(downloaded).media);
    return mediaUrl(this.deps.api, item.mediaKey ?? "");
  }

  /** The same for its cover. Null when it has none. */
  coverUrl(item: Pick<ContentSummary, "id" | "coverKey">): string | null {
    const download = this.finished.get(item.id);
    if (download?.hasCover) return this.deps.files.urlOf(pathsOf(download.item).cover);
    return item.coverKey && mediaUrl(this.deps.api, item.coverKey);
  }

  /** Null when the book is not downloaded. */
  async readBook(item: Pick<ContentSummary, "id">): Promise<BookFile | null> {
    const downloaded = this.downloadedItem(item.id);
    if (!downloaded) return null;
    const json = await this.deps.files.readText(pathsOf(downloaded).media);
    return bookFileSchema.parse(JSON.parse(json));
  }

  add(items: ContentSummary[]): Promise<void> {
    return this.queue.add(items.filter((item) => item.mediaKey && !this.isDownloaded(item.id)));
  }

  /** Fetches the media that replaced a download's. The old stays usable until the new has arrived. */
  async addNewVersion(itemId: string): Promise<void> {
    const download = this.finished.get(itemId);
    if (!download?.newerBytes) return;
    await this.queue.add([{ ...download.item, mediaBytes: download.newerBytes }]);
  }

  allowMobileData(items: ContentSummary[]): void {
    this.queue.update(idsOf(items), { mayUseMobileData: true });
  }

  retry(items: ContentSummary[]): void {
    this.queue.update(idsOf(items), { failure: null });
  }

  /** Gives up what is unfinished, and keeps what has arrived whole. */
  cancel(items: ContentSummary[]): Promise<void> {
    this.queue.remove(idsOf(items));
    return this.deleteStrayFiles();
  }

  remove(items: ContentSummary[]): Promise<void> {
    this.finished.remove(idsOf(items));
    return this.cancel(items);
  }

  private onDone(item: ContentItem, hasCover: boolean): void {
    this.finished.put(item.id, { item, hasCover, savedAtMs: Date.now(), newerBytes: null });
    this.itemFinished.emit(item);
    void this.deleteStrayFiles();
  }

  private async deleteStrayFiles(): Promise<void> {
    const { files } = this.deps;
    const paths = await files.list(DOWNLOADS_FOLDER);
    const downloads = [...this.finished.all(), ...this.state.queued];
    const wanted = new Set(downloads.flatMap(({ item }) => Object.values(pathsOf(item))));
    const strays = paths.filter((path) => !wanted.has(path));
    // One that cannot be deleted now is found again the next time.
    await Promise.allSettled(strays.map((path) => files.remove(path)));
  }
}
