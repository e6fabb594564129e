import { createStore, type StoreApi } from "zustand/vanilla";
import { Signal } from "../signal";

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

/** The records that changed. A new one is only in `after`, and a removed one only in `before`. */
interface Change<Value> {
  before: Value[];
  after: Value[];
}

/** Always reads the present records. Each change makes a new one, only so that React draws again. */
export type Lookup<Value> = Pick<ReadonlyMap<string, Value>, "get" | "has" | "values">;

/**
 * Records that are read from memory and written through to the phone, each under a key of its own.
 * One that cannot be read back therefore costs none of the others.
 */
export class StoredCollection<Value> {
  private readonly values = new Map<string, Value>();
  /** What each key that has changed held when listeners were last told. */
  private readonly lastAnnounced = new Map<string, Value | undefined>();
  readonly changed = new Signal<Change<Value>>();
  readonly store: StoreApi<Lookup<Value>> = createStore(() => this.newLookup());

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
    for (const key of keys) this.hold(key, undefined);
    this.writer.erase(keys);
    this.announce();
  }

  /** Tells listeners, if anything has changed since they were last told. */
  announce(): void {
    if (this.lastAnnounced.size === 0) return;
    const before = Array.from(this.lastAnnounced.values());
    const after = Array.from(this.lastAnnounced.keys(), (key) => this.get(key));
    this.lastAnnounced.clear();
    this.changed.send({
      before: before.filter((value) => value !== undefined),
      after: after.filter((value) => value !== undefined),
    });
    this.store.setState(this.newLookup(), true);
  }

  /** Replaces what is in memory with what was read from the phone. */
  restore(entries: StoredEntry[]): void {
    for (const key of Array.from(this.values.keys())) this.hold(key, undefined);
    this.fillIn(this.parse(entries));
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
    for (const [key, value] of older) if (!this.values.has(key)) this.hold(key, value);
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
    for (const [key, value] of entries) this.hold(key, value);
    this.writer.write(entries.map(([key, value]) => [key, JSON.stringify(this.form.pack(value))]));
  }

  private newLookup(): Lookup<Value> {
    return {
      get: (key) => this.values.get(key),
      has: (key) => this.values.has(key),
      values: () => this.values.values(),
    };
  }

  private hold(key: string, value: Value | undefined): void {
    if (!this.lastAnnounced.has(key)) this.lastAnnounced.set(key, this.get(key));
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
  }
}
