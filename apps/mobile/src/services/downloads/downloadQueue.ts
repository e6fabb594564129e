import { type ContentItem, type ContentSummary, contentSummarySchema } from "@savana/core";
import { z } from "zod";
import type { Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import { hasRoomFor, pathsOf, sizeOf } from "./downloadFiles";
import type { QueuedDownload } from "./downloadsState";
import { type DownloadStatus, FAILURES } from "./downloadStatus";
import { Transfer, type TransferDependencies } from "./transfer";

// Neither "downloading" nor the progress is stored, so a kill leaves nothing stale behind.
const rowSchema = z.object({
  item: contentSummarySchema,
  turn: z.int(),
  mayUseMobileData: z.boolean(),
  failure: z.enum(FAILURES).nullable(),
});
type Row = z.infer<typeof rowSchema>;

export interface DownloadDependencies extends TransferDependencies {
  phoneStorage: StorageArea;
  settings: Settings;
}

interface QueueListener {
  onChange(queued: QueuedDownload[]): void;
  onDone(item: ContentItem, hasCover: boolean): void;
}

/** The unfinished downloads. They run one at a time, in the order they were asked for. */
export class DownloadQueue {
  private readonly rows: StoredCollection<Row>;
  private readonly receivedBytes = new Map<string, number>();
  private transfer: Transfer | null = null;
  private hasStarted = false;

  constructor(
    private readonly deps: DownloadDependencies,
    private readonly listener: QueueListener,
  ) {
    this.rows = deps.phoneStorage.collection("downloadQueue", rowSchema);
    for (const store of [this.rows.store, deps.connection.store, deps.settings]) {
      store.subscribe(() => this.advance());
    }
  }

  async start(): Promise<void> {
    for (const { item } of this.rows.all()) {
      this.receivedBytes.set(item.id, await this.deps.files.size(pathsOf(item).part));
    }
    this.hasStarted = true;
    this.advance();
  }

  list(): QueuedDownload[] {
    return this.rowsInOrder().map((row) => ({
      item: row.item,
      status: this.statusOf(row),
      bytes: sizeOf(row.item),
      receivedBytes: this.receivedBytes.get(row.item.id) ?? 0,
    }));
  }

  async add(items: ContentSummary[]): Promise<void> {
    // Space is checked now as well, so that nobody waits for Wi-Fi only to find the phone full.
    const freeBytes = await this.deps.files.freeBytes();
    const nextTurn = (this.rowsInOrder().at(-1)?.turn ?? 0) + 1;
    const rows = items
      .filter((item) => !this.rows.get(item.id))
      .map<Row>((item, index) => ({
        item: contentSummarySchema.parse(item),
        turn: nextTurn + index,
        mayUseMobileData: false,
        failure: hasRoomFor(sizeOf(item), freeBytes) ? null : "noSpace",
      }));
    for (const { item } of rows) this.receivedBytes.delete(item.id);
    this.rows.putMany(rows.map((row) => [row.item.id, row]));
  }

  update(itemIds: string[], change: Partial<Row>): void {
    const rows = itemIds.flatMap((itemId) => this.rows.get(itemId) ?? []);
    this.rows.putMany(rows.map((row) => [row.item.id, { ...row, ...change }]));
  }

  remove(itemIds: string[]): void {
    this.rows.remove(itemIds);
  }

  private rowsInOrder(): Row[] {
    return this.rows.all().sort((first, second) => first.turn - second.turn);
  }

  private statusOf(row: Row): DownloadStatus {
    const { isConnected, isMetered, isOnline } = this.deps.connection.store.getState();
    const { wifiOnly } = this.deps.settings.getState();
    if (row.failure) return row.failure;
    if (!isConnected) return "waitingForConnection";
    if (isMetered && wifiOnly && !row.mayUseMobileData) return "waitingForWifi";
    // A running transfer finds out for itself whether the server has gone.
    if (this.transfer?.itemId !== row.item.id) return isOnline ? "queued" : "waitingForConnection";
    return this.transfer.isRetrying ? "retrying" : "downloading";
  }

  /** Runs after every change: stops a transfer that may not go on, or starts the next. */
  private advance(): void {
    const queued = this.list();
    if (this.transfer) {
      const mayGoOn = queued.some(
        ({ status }) => status === "downloading" || status === "retrying",
      );
      if (!mayGoOn) this.transfer.stop();
    } else if (this.hasStarted) {
      const next = queued.find(({ status }) => status === "queued");
      if (next) void this.run(next.item.id);
    }
    this.report();
  }

  private report(): void {
    this.listener.onChange(this.list());
  }

  private async run(itemId: string): Promise<void> {
    this.transfer = new Transfer(itemId, this.deps, {
      onDetails: (item) => this.update([itemId], { item: contentSummarySchema.parse(item) }),
      onRetrying: () => this.report(),
      onProgress: (bytes) => {
        this.receivedBytes.set(itemId, bytes);
        this.report();
      },
    });
    const outcome = await this.transfer.run();
    if (outcome.type === "failed") this.update([itemId], { failure: outcome.failure });
    if (outcome.type === "done" && this.rows.get(itemId)) {
      this.listener.onDone(outcome.item, outcome.hasCover);
      this.remove([itemId]);
    }
    this.transfer = null;
    this.advance();
  }
}
