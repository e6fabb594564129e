import {
  conflictCopy,
  mergeRecords,
  recordKey,
  type RecordKind,
  type SyncRecords,
} from "@savana/core";
import { z } from "zod";
import { Emitter } from "./emitter";
import type { ReadableStore } from "./slice";
import type { StorageArea } from "./storage/storageArea";
import type { ByKey, StoredCollection } from "./storage/storedCollection";

/** "rejected": the server would not take this version, so it is on this phone only. */
export type RecordStatus = "synced" | "queued" | "rejected";

/** The queue is a status on each record, so one write both saves a change and queues it. */
export interface SyncEntry<Kind extends RecordKind> {
  record: SyncRecords[Kind];
  sync: RecordStatus;
}

/** One kind of record that is written on the phone first and synced afterwards. */
export class SyncedRecords<Kind extends RecordKind> {
  readonly store: ReadableStore<ByKey<SyncEntry<Kind>>>;
  /** Sent for each change made on this phone, and never for one that a sync or a merge brings. */
  readonly saved = new Emitter<SyncRecords[Kind]>();
  /** Sent for each record that a pull brings, even if this phone's version won. */
  readonly pulled = new Emitter<SyncRecords[Kind]>();
  private readonly entries: StoredCollection<SyncEntry<Kind>>;

  constructor(
    ownerStorage: StorageArea,
    readonly kind: Kind,
  ) {
    // Records were checked when they arrived. Checking years of them again would slow each start.
    const entrySchema = z.custom<SyncEntry<Kind>>((entry) => Boolean(Object(entry).record));
    this.entries = ownerStorage.collection(kind, entrySchema, {
      merge: (own, incoming) => this.mergeUnsent(own?.record, incoming.record),
    });
    this.store = this.entries.store;
  }

  get(key: string): SyncRecords[Kind] | undefined {
    return this.entries.get(key)?.record;
  }

  all(): SyncRecords[Kind][] {
    return this.entries.all().map(({ record }) => record);
  }

  withStatus(status: RecordStatus): SyncRecords[Kind][] {
    return this.entries
      .all()
      .filter(({ sync }) => sync === status)
      .map(({ record }) => record);
  }

  /** Saves a change made on this phone, and queues it. */
  save(record: SyncRecords[Kind]): void {
    this.write([{ record, sync: "queued" }]);
    this.saved.emit(record);
  }

  queueAll(): void {
    this.write(this.all().map((record) => ({ record, sync: "queued" })));
  }

  /** Takes pushed versions off the queue. A record that has changed again since stays on it. */
  markPushed(pushed: SyncRecords[Kind][], rejectedKeys: (string | null)[]): void {
    const unchanged = pushed.filter((record) => this.get(this.keyOf(record)) === record);
    this.write(
      unchanged.map((record) => ({
        record,
        sync: rejectedKeys.includes(this.keyOf(record)) ? "rejected" : "synced",
      })),
    );
  }

  /** A pulled record replaces this phone's, unless a write of it is queued: then the two merge. */
  applyPulled(pulled: SyncRecords[Kind][]): void {
    this.write(
      pulled.map((record) => {
        const local = this.entries.get(this.keyOf(record));
        if (local?.sync !== "queued") return { record, sync: "synced" };
        return this.mergeUnsent(record, local.record);
      }),
    );
    for (const record of pulled) this.pulled.emit(record);
  }

  /** If merging would lose one of the two, the unsent one stays. The server then keeps both. */
  private mergeUnsent(
    known: SyncRecords[Kind] | undefined,
    unsent: SyncRecords[Kind],
  ): SyncEntry<Kind> {
    const isConflict = conflictCopy(this.kind, known, unsent) !== undefined;
    return { record: isConflict ? unsent : mergeRecords(this.kind, known, unsent), sync: "queued" };
  }

  private keyOf(record: SyncRecords[Kind]): string {
    return recordKey(this.kind, record);
  }

  private write(entries: SyncEntry<Kind>[]): void {
    this.entries.putMany(entries.map((entry) => [this.keyOf(entry.record), entry]));
  }
}
