import { createStore, type StoreApi } from "zustand/vanilla";

export type StoredEntry = [key: string, json: string];

/** Where a collection's changes go. */
export interface CollectionWriter {
  write(entries: StoredEntry[]): void;
  erase(keys: string[]): void;
}

/** What is stored for a value. `unpack` throws if it cannot read it. */
export interface StoredForm<Value> {
  pack(value: Value): unknown;
  unpack(packed: unknown, key: string): Value;
}

export interface CollectionOptions<Value> {
  /** What the account keeps when a guest's record moves to it. Without this, the guest's wins. */
  merge?(held: Value | undefined, guests: Value): Value | undefined;
  /** It grows by the day, so at start it is read after the rest, while the app is already drawn. */
  isHistory?: boolean;
}

/**
 * Records that are read from memory and written through to the phone, each under a key of its own.
 * One that cannot be read back therefore costs none of the others.
 */
export class StoredCollection<Value> {
  private values: ReadonlyMap<string, Value> = new Map();
  // Its state is read from `values`, so that every collection can change owner before any announces.
  readonly store: StoreApi<ReadonlyMap<string, Value>> = {
    ...createStore(() => this.values),
    getState: () => this.values,
  };

  constructor(
    private readonly form: StoredForm<Value>,
    private readonly writer: CollectionWriter,
    readonly options: CollectionOptions<Value>,
  ) {}

  get(key: string): Value | undefined {
    return this.values.get(key);
  }

  all(): Value[] {
    return Array.from(this.values.values());
  }

  put(key: string, value: Value): void {
    this.putMany([[key, value]]);
  }

  putMany(entries: [key: string, value: Value][]): void {
    this.write(entries);
    this.announce();
  }

  remove(keys: string[]): void {
    if (keys.length === 0) return;
    const next = new Map(this.values);
    for (const key of keys) next.delete(key);
    this.values = next;
    this.writer.erase(keys);
    this.announce();
  }

  /** Tells the store's listeners, if anything has changed since they were last told. */
  announce(): void {
    this.store.setState(this.values, true);
  }

  /** Replaces what is in memory with what was read from the phone. */
  restore(entries: StoredEntry[]): void {
    this.values = this.parse(entries);
  }

  /** Restores an account's records, and merges the guest's, which were in memory, into them. */
  restoreAndMerge(entries: StoredEntry[]): void {
    const { merge = (_held, guests) => guests } = this.options;
    const guestEntries = Array.from(this.values);
    this.restore(entries);
    this.write(
      guestEntries.flatMap<[string, Value]>(([key, guests]) => {
        const merged = merge(this.get(key), guests);
        return merged === undefined ? [] : [[key, merged]];
      }),
    );
  }

  /** Adds records that were read late. One that was written meanwhile is newer, and stays. */
  fillIn(older: Iterable<[string, Value]>): void {
    this.values = new Map([...older, ...this.values]);
  }

  parse(entries: StoredEntry[]): Map<string, Value> {
    const parsed = new Map<string, Value>();
    for (const [key, json] of entries) {
      try {
        parsed.set(key, this.form.unpack(JSON.parse(json), key));
      } catch {
        // An unreadable record is left where it is, in case a later release can read it.
      }
    }
    return parsed;
  }

  private write(entries: [key: string, value: Value][]): void {
    if (entries.length === 0) return;
    const next = new Map(this.values);
    for (const [key, value] of entries) next.set(key, value);
    this.values = next;
    this.writer.write(entries.map(([key, value]) => [key, JSON.stringify(this.form.pack(value))]));
  }
}
