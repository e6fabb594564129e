import type { StoreApi } from "zustand/vanilla";
import type { RecordLayout } from "./recordLayouts";
import { Signal } from "./signal";
import type { StorageArea } from "./storage/storageArea";
import type { Lookup, StoredCollection, StoredForm } from "./storage/storedCollection";

/** The queue is a mark on the record, so one write both saves a change and queues it. */
export interface SyncEntry<Value> {
  record: Value;
  queued?: true;
  /** The server would not take this version, so it is on this phone only. */
  refused?: true;
}

const MARKS = { synced: 0, queued: 1, refused: 2 };

/**
 * A record is stored as a list of its mark and its values, because field names would nearly double
 * years of history. It is read back without its schema, which would take ten times as long.
 */
function listForm<Value>(layout: RecordLayout<Value>): StoredForm<SyncEntry<Value>> {
  const { keyField, fields, optionalFields = [] } = layout;
  const allFields = [...fields, ...optionalFields];
  return {
    pack({ record, queued, refused }) {
      const settledMark = refused ? MARKS.refused : MARKS.synced;
      return [queued ? MARKS.queued : settledMark, ...allFields.map((field) => record[field])];
    },
    unpack(list, key) {
      if (!Array.isArray(list) || list.length <= fields.length) throw new Error("Not a record.");
      const record = { [keyField]: key } as Value;
      allFields.forEach((field, place) => {
        const value = list[place + 1];
        record[field] = place < fields.length ? value : (value ?? undefined);
      });
      if (list[0] === MARKS.queued) return { record, queued: true };
      return list[0] === MARKS.refused ? { record, refused: true } : { record };
    },
  };
}

/** One kind of record that is written on the phone first and synced afterwards. */
export class SyncedRecords<Value> {
  readonly entries: StoredCollection<SyncEntry<Value>>;
  readonly store: StoreApi<Lookup<SyncEntry<Value>>>;
  /** Sent for each change made on this phone, and never for one that a sync or a merge brings. */
  readonly saved = new Signal<Value>();
  /** Sent for each record that a pull brings, even if this phone's version won. */
  readonly pulled = new Signal<Value>();
  /** The few records that are queued or refused, so that a sync never looks through years of others. */
  private readonly markedKeys = new Set<string>();

  constructor(
    ownerStorage: StorageArea,
    private readonly layout: RecordLayout<Value>,
    private readonly merge: (held: Value | undefined, incoming: Value) => Value,
  ) {
    this.entries = ownerStorage.packedCollection(layout.name, listForm(layout), {
      isHistory: layout.isHistory,
      merge: (held, { record }) => ({ record: merge(held?.record, record), queued: true }),
    });
    this.store = this.entries.store;
    this.entries.changed.subscribe(({ before, after }) => {
      for (const { record } of before) this.markedKeys.delete(this.keyOf(record));
      for (const { record, queued, refused } of after) {
        if (queued || refused) this.markedKeys.add(this.keyOf(record));
      }
    });
  }

  keyOf(record: Value): string {
    return String(record[this.layout.keyField]);
  }

  get(key: string): Value | undefined {
    return this.entries.get(key)?.record;
  }

  all(): Value[] {
    return this.entries.all().map((entry) => entry.record);
  }

  marked(mark: "queued" | "refused"): Value[] {
    const entries = Array.from(this.markedKeys, (key) => this.entries.get(key));
    return entries.flatMap((entry) => (entry?.[mark] ? [entry.record] : []));
  }

  /** Saves a change made on this phone, and queues it. */
  save(record: Value): void {
    this.entries.put(this.keyOf(record), { record, queued: true });
    this.saved.send(record);
  }

  /** Takes pushed versions off the queue. A record that has changed again since stays on it. */
  settle(pushed: Value[], refusedKeys: (string | null)[]): void {
    const unchanged = pushed.filter((record) => this.get(this.keyOf(record)) === record);
    this.write(
      unchanged.map((record) =>
        refusedKeys.includes(this.keyOf(record)) ? { record, refused: true } : { record },
      ),
    );
  }

  /** A pulled record replaces this phone's, unless a write of it is queued: then the two merge. */
  takeIn(pulled: Value[]): void {
    this.write(
      pulled.map((record) => {
        const held = this.entries.get(this.keyOf(record));
        return held?.queued ? { ...held, record: this.merge(record, held.record) } : { record };
      }),
    );
    for (const record of pulled) this.pulled.send(record);
  }

  private write(entries: SyncEntry<Value>[]): void {
    this.entries.putMany(entries.map((entry) => [this.keyOf(entry.record), entry]));
  }
}
