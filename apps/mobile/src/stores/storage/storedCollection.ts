import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

/** Where a collection's changes go. */
export interface CollectionWriter {
  write(entries: [key: string, json: string][]): void;
  erase(keys: string[]): void;
}

/**
 * Records that are read from memory and written through to the phone, each under a key of its own.
 * One that cannot be read back therefore costs none of the others.
 */
export class StoredCollection<Value> {
  readonly store: StoreApi<ReadonlyMap<string, Value>> = createStore<ReadonlyMap<string, Value>>(
    () => new Map(),
  );

  constructor(
    private readonly schema: z.ZodType<Value>,
    private readonly writer: CollectionWriter,
  ) {}

  get(key: string): Value | undefined {
    return this.store.getState().get(key);
  }

  all(): Value[] {
    return Array.from(this.store.getState().values());
  }

  put(key: string, value: Value): void {
    this.putMany([[key, value]]);
  }

  putMany(entries: [key: string, value: Value][]): void {
    if (entries.length === 0) return;
    const next = new Map(this.store.getState());
    for (const [key, value] of entries) next.set(key, value);
    this.writer.write(entries.map(([key, value]) => [key, JSON.stringify(value)]));
    this.store.setState(next, true);
  }

  remove(keys: string[]): void {
    if (keys.length === 0) return;
    const next = new Map(this.store.getState());
    for (const key of keys) next.delete(key);
    this.writer.erase(keys);
    this.store.setState(next, true);
  }

  /** Replaces what is in memory with what was read from the phone. */
  restore(entries: [key: string, json: string][]): void {
    const restored = new Map<string, Value>();
    for (const [key, json] of entries) {
      try {
        restored.set(key, this.schema.parse(JSON.parse(json)));
      } catch {
        // An unreadable record is left where it is, in case a later release can read it.
      }
    }
    this.store.setState(restored, true);
  }
}
