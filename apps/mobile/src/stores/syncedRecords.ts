import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { StorageArea } from "./storage/storageArea";
import type { StoredCollection } from "./storage/storedCollection";

/** The queue is a mark on the record, so one write both saves a change and queues it. */
export interface SyncEntry<Value> {
  record: Value;
  queued?: true;
}

/** One kind of record that is written on the phone first and synced afterwards. */
export class SyncedRecords<Value> {
  readonly entries: StoredCollection<SyncEntry<Value>>;
  readonly store: StoreApi<ReadonlyMap<string, SyncEntry<Value>>>;

  constructor(
    ownerStorage: StorageArea,
    name: string,
    schema: z.ZodType<Value>,
    readonly keyOf: (record: Value) => string,
  ) {
    const entrySchema = z.object({ record: schema, queued: z.literal(true).optional() });
    this.entries = ownerStorage.collection<SyncEntry<Value>>(name, entrySchema);
    this.store = this.entries.store;
  }

  get(key: string): Value | undefined {
    return this.entries.get(key)?.record;
  }

  all(): Value[] {
    return this.entries.all().map((entry) => entry.record);
  }

  /** Saves a change made on this phone, and queues it. */
  save(record: Value): void {
    this.entries.put(this.keyOf(record), { record, queued: true });
  }
}
