import { type BookFile, bookFileSchema, type ContentItem, type ContentSummary } from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { Files } from "../../device/files";
import { Signal } from "../../stores/signal";
import type { ApiClient } from "../api/apiClient";
import { mediaUrl } from "../api/contentApi";
import type { Foundation } from "../foundation";
import { Copies, type Copy } from "./copies";
import { DOWNLOADS_FOLDER, pathsOf, sizeOf } from "./downloadFiles";
import { DownloadQueue } from "./downloadQueue";
import { combineProgress, type DownloadProgress } from "./downloadStatus";

function idsOf(items: ContentSummary[]): string[] {
  return items.map((item) => item.id);
}

/** Recordings and books kept on the phone. Its commands take a list: one item, or a series. */
export class Downloads {
  /** Counts up whenever anything that this service reports may have changed. */
  readonly changes = createStore<number>(() => 0);
  readonly finished = new Signal<ContentItem>();
  private readonly api: ApiClient;
  private readonly files: Files;
  private readonly copies: Copies;
  private readonly queue: DownloadQueue;

  constructor(foundation: Foundation) {
    this.api = foundation.api;
    this.files = foundation.device.files;
    this.copies = new Copies(foundation.phoneStorage);
    this.queue = new DownloadQueue(foundation);

    const countChange = (): void => this.changes.setState((count) => count + 1);
    this.copies.rows.store.subscribe(countChange);
    this.queue.changed.subscribe(countChange);
    this.queue.arrived.subscribe(({ item, hasCover }) => {
      this.copies.keep(item, hasCover);
      this.finished.send(item);
      void this.sweep();
    });
    const stopWaiting = foundation.owner.opened.subscribe(() => {
      stopWaiting();
      void this.start();
    });
  }

  copyOf(itemId: string): Copy | undefined {
    return this.copies.rows.get(itemId);
  }

  keptItem(itemId: string): ContentItem | undefined {
    return this.copyOf(itemId)?.item;
  }

  isDownloaded(itemId: string): boolean {
    return this.copyOf(itemId) !== undefined;
  }

  /** The latest download first. */
  downloaded(): ContentItem[] {
    const copies = this.copies.rows.all();
    return copies
      .sort((first, second) => second.savedAtMs - first.savedAtMs)
      .map(({ item }) => item);
  }

  /** The unfinished in their turn, then the finished. */
  all(): ContentSummary[] {
    const finished = this.downloaded().filter((item) => !this.queue.progressOf(item.id));
    return [...this.queue.items(), ...finished];
  }

  usedBytes(): number {
    const partBytes = this.progressOf(this.queue.items()).receivedBytes;
    return this.downloaded().reduce((sum, item) => sum + sizeOf(item), partBytes);
  }

  progressOf(items: ContentSummary[]): DownloadProgress {
    return combineProgress(
      items.map((item) => this.queue.progressOf(item.id) ?? this.atRest(item)),
    );
  }

  /** The item with the media key, size and length of its copy on the phone, if it has one. */
  asKept<Item extends ContentSummary>(item: Item): Item {
    return this.copies.asKept(item);
  }

  /** Takes in an editor's changes to a downloaded item. Its media stays as it was downloaded. */
  refresh(latest: ContentItem): void {
    this.copies.refresh(latest);
  }

  /** Where to play an item from: its file on the phone if there is one, or else the server. */
  audioUrl(item: ContentSummary): string {
    const copy = this.copyOf(item.id);
    if (copy) return this.files.urlOf(pathsOf(copy.item).media);
    return mediaUrl(this.api, item.mediaKey ?? "");
  }

  /** The same for its cover. Null when it has none. */
  coverUrl(item: Pick<ContentSummary, "id" | "coverKey">): string | null {
    const copy = this.copyOf(item.id);
    if (copy?.hasCover) return this.files.urlOf(pathsOf(copy.item).cover);
    return item.coverKey && mediaUrl(this.api, item.coverKey);
  }

  /** Null when the book is not downloaded. */
  async readBook(item: Pick<ContentSummary, "id">): Promise<BookFile | null> {
    const copy = this.copyOf(item.id);
    if (!copy) return null;
    return bookFileSchema.parse(JSON.parse(await this.files.readText(pathsOf(copy.item).media)));
  }

  add(items: ContentSummary[]): Promise<void> {
    return this.queue.add(items.filter((item) => item.mediaKey && !this.isDownloaded(item.id)));
  }

  /** Fetches the media that replaced a copy's. The copy stays usable until that has arrived. */
  async addNewVersion(itemId: string): Promise<void> {
    const copy = this.copyOf(itemId);
    if (copy?.newerBytes) await this.queue.add([{ ...copy.item, mediaBytes: copy.newerBytes }]);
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
    return this.sweep();
  }

  remove(items: ContentSummary[]): Promise<void> {
    this.copies.rows.remove(idsOf(items));
    return this.cancel(items);
  }

  private atRest(item: ContentSummary): DownloadProgress {
    const bytes = sizeOf(this.asKept(item));
    if (this.isDownloaded(item.id)) return { status: "done", bytes, receivedBytes: bytes };
    return { status: "none", bytes, receivedBytes: 0 };
  }

  /** A kill, or a restore from a backup, can leave a row with no file or a file with no row. */
  private async start(): Promise<void> {
    const paths = new Set(await this.files.list(DOWNLOADS_FOLDER));
    const lost = this.downloaded().filter((item) => !paths.has(pathsOf(item).media));
    await this.remove(lost);
    await this.queue.start();
  }

  /** Deletes every file that belongs to no download. */
  private async sweep(): Promise<void> {
    const paths = await this.files.list(DOWNLOADS_FOLDER);
    const items = [...this.downloaded(), ...this.queue.items()];
    const wanted = new Set(items.flatMap((item) => Object.values(pathsOf(item))));
    const strays = paths.filter((path) => !wanted.has(path));
    // One that cannot be deleted now is met again by the next sweep.
    await Promise.allSettled(strays.map((path) => this.files.remove(path)));
  }
}

export function createDownloads(foundation: Foundation): Downloads {
  return new Downloads(foundation);
}
