import { type ContentItem, type ContentSummary, contentSummarySchema } from "@savana/core";
import { z } from "zod";
import { Signal } from "../../stores/signal";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Foundation } from "../foundation";
import { hasRoomFor, pathsOf, sizeOf } from "./downloadFiles";
import { type DownloadProgress, type DownloadStatus, FAILURES } from "./downloadStatus";
import { Transfer } from "./transfer";

// Neither "downloading" nor the progress is stored, so a kill leaves nothing stale behind.
const wantedSchema = z.object({
  item: contentSummarySchema,
  turn: z.int(),
  mayUseMobileData: z.boolean(),
  failure: z.enum(FAILURES).nullable(),
});
type Wanted = z.infer<typeof wantedSchema>;

/** The unfinished downloads. They run one at a time, in the order they were asked for. */
export class DownloadQueue {
  readonly changed = new Signal();
  readonly arrived = new Signal<{ item: ContentItem; hasCover: boolean }>();
  private readonly rows: StoredCollection<Wanted>;
  private readonly receivedBytes = new Map<string, number>();
  private transfer: Transfer | null = null;
  private hasStarted = false;

  constructor(private readonly foundation: Foundation) {
    const { connection, phoneStorage, settings } = foundation;
    this.rows = phoneStorage.collection("downloadQueue", wantedSchema);
    for (const store of [this.rows.store, connection.store, settings.wifiOnly.store]) {
      store.subscribe(() => this.review());
    }
  }

  async start(): Promise<void> {
    for (const item of this.items()) {
      this.receivedBytes.set(item.id, await this.foundation.device.files.size(pathsOf(item).part));
    }
    this.hasStarted = true;
    this.review();
  }

  items(): ContentSummary[] {
    return this.inTurn().map((row) => row.item);
  }

  progressOf(itemId: string): DownloadProgress | undefined {
    const row = this.rows.get(itemId);
    const receivedBytes = this.receivedBytes.get(itemId) ?? 0;
    return row && { status: this.statusOf(row), bytes: sizeOf(row.item), receivedBytes };
  }

  async add(items: ContentSummary[]): Promise<void> {
    // Space is checked now as well, so that nobody waits for Wi-Fi only to find the phone full.
    const freeBytes = await this.foundation.device.files.freeBytes();
    const nextTurn = (this.inTurn().at(-1)?.turn ?? 0) + 1;
    const rows = items
      .filter((item) => !this.rows.get(item.id))
      .map<Wanted>((item, index) => ({
        item: contentSummarySchema.parse(item),
        turn: nextTurn + index,
        mayUseMobileData: false,
        failure: hasRoomFor(sizeOf(item), freeBytes) ? null : "noSpace",
      }));
    for (const { item } of rows) this.receivedBytes.delete(item.id);
    this.rows.putMany(rows.map((row) => [row.item.id, row]));
  }

  update(itemIds: string[], change: Partial<Wanted>): void {
    const rows = itemIds.flatMap((itemId) => this.rows.get(itemId) ?? []);
    this.rows.putMany(rows.map((row) => [row.item.id, { ...row, ...change }]));
  }

  remove(itemIds: string[]): void {
    this.rows.remove(itemIds);
  }

  private inTurn(): Wanted[] {
    return this.rows.all().sort((first, second) => first.turn - second.turn);
  }

  private statusOf(row: Wanted): DownloadStatus {
    const { connection, settings } = this.foundation;
    const { isConnected, isMetered, isOnline } = connection.store.getState();
    if (row.failure) return row.failure;
    if (!isConnected) return "waitingForConnection";
    if (isMetered && settings.wifiOnly.get() && !row.mayUseMobileData) return "waitingForWifi";
    // A running transfer finds out for itself whether the server has gone.
    if (this.transfer?.itemId !== row.item.id) return isOnline ? "queued" : "waitingForConnection";
    return this.transfer.isRetrying ? "retrying" : "downloading";
  }

  /** Runs after every change: stops a transfer that may not go on, or starts the next. */
  private review(): void {
    if (this.transfer) {
      const status = this.progressOf(this.transfer.itemId)?.status;
      if (status !== "downloading" && status !== "retrying") this.transfer.stop();
    } else if (this.hasStarted) {
      const next = this.inTurn().find((row) => this.statusOf(row) === "queued");
      if (next) void this.run(next.item.id);
    }
    this.changed.send();
  }

  private async run(itemId: string): Promise<void> {
    this.transfer = new Transfer(itemId, this.foundation, {
      onDetails: (item) => this.update([itemId], { item: contentSummarySchema.parse(item) }),
      onRetrying: () => this.changed.send(),
      onProgress: (bytes) => {
        this.receivedBytes.set(itemId, bytes);
        this.changed.send();
      },
    });
    const outcome = await this.transfer.run();
    if (outcome.type === "failed") this.update([itemId], { failure: outcome.failure });
    if (outcome.type === "done" && this.rows.get(itemId)) {
      this.arrived.send(outcome);
      this.remove([itemId]);
    }
    this.transfer = null;
    this.review();
  }
}
