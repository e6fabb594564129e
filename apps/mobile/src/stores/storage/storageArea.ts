import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { sliceOf } from "../slice";
import { type CachedStorage, parseJson } from "./cachedStorage";
import { type ByKey, type StoredCollection, StoredValue } from "./storedCollection";

interface CollectionOptions<Value> {
  /** What an account keeps when the guest's value moves into it. By default the guest's wins. */
  merge?(accounts: Value | undefined, guests: Value): Value | undefined;
}

type Definition = CollectionOptions<unknown> & { schema: z.ZodType };

const EMPTY = {};

/**
 * The stored data of one owner, under keys of the form `owner/collection/key`. One zustand store
 * holds every collection, so that a change of owner replaces them all at once.
 */
export class StorageArea {
  readonly store = createStore<ByKey<ByKey<unknown>>>(() => ({}));
  private readonly definitions = new Map<string, Definition>();

  constructor(
    private readonly storage: CachedStorage,
    private ownerId: string,
  ) {}

  collection<Value>(
    name: string,
    schema: z.ZodType<Value>,
    options: CollectionOptions<NoInfer<Value>> = {},
  ): StoredCollection<Value> {
    if (this.definitions.has(name)) throw new Error(`The collection ${name} is declared twice.`);
    this.definitions.set(name, { schema, ...options });
    this.store.setState({ [name]: this.read(name, schema) });

    const store = sliceOf(this.store, (state) => (state[name] ?? EMPTY) as ByKey<Value>);
    return {
      store,
      get: (key) => store.getState()[key],
      all: () => Object.values(store.getState()),
      put: (key, value) => this.put(name, [[key, value]]),
      putMany: (entries) => this.put(name, entries),
      remove: (keys) => this.remove(name, keys),
    };
  }

  value<Value>(
    name: string,
    schema: z.ZodType<Value>,
    initial: NoInfer<Value>,
    options?: CollectionOptions<NoInfer<Value>>,
  ): StoredValue<Value> {
    return new StoredValue(this.collection(name, schema, options), initial);
  }

  whenSaved(): Promise<void> {
    return this.storage.whenSaved();
  }

  switchTo(ownerId: string): void {
    this.load(ownerId, EMPTY);
  }

  /** Switches to another owner, and merges the present owner's data into theirs. */
  mergeInto(ownerId: string): void {
    this.load(ownerId, this.store.getState());
  }

  /** Moves another owner's data to the present one, whose values win where there is no `merge`. */
  async takeOver(ownerId: string): Promise<void> {
    for (const [name, { schema, merge }] of this.definitions) {
      const own = this.store.getState()[name];
      const merged = Object.entries(this.read(name, schema, ownerId)).map(
        ([key, value]): [string, unknown] => [
          key,
          merge ? merge(own?.[key], value) : (own?.[key] ?? value),
        ],
      );
      this.put(
        name,
        merged.filter(([, value]) => value !== undefined),
      );
    }
    await this.whenSaved();
    await this.erase(ownerId);
  }

  /** What each of the other owners on this phone has stored under `name`. */
  valuesOfOthers<Value>(name: string, schema: z.ZodType<Value>): Value[] {
    const allKeys = this.storage.keys();
    return allKeys
      .filter((key) => key.endsWith(`/${name}/value`) && !key.startsWith(this.prefixOf(name)))
      .flatMap((key) => schema.safeParse(parseJson(this.storage.get(key))).data ?? []);
  }

  /** Removes everything that is stored for an owner other than the present one. */
  erase(ownerId: string): Promise<void> {
    this.storage.remove(this.storage.keys(`${ownerId}/`));
    return this.whenSaved();
  }

  private load(ownerId: string, toMerge: ByKey<ByKey<unknown>>): void {
    this.ownerId = ownerId;
    const state: Record<string, ByKey<unknown>> = {};
    for (const [name, { schema, merge }] of this.definitions) {
      const stored = this.read(name, schema);
      const merged = Object.entries(toMerge[name] ?? EMPTY)
        .map(([key, value]): [string, unknown] => [key, merge ? merge(stored[key], value) : value])
        .filter(([, value]) => value !== undefined);
      this.write(name, merged);
      state[name] = { ...stored, ...Object.fromEntries(merged) };
    }
    this.store.setState(state, true);
  }

  private put(name: string, entries: [string, unknown][]): void {
    if (entries.length === 0) return;
    this.write(name, entries);
    this.store.setState((state) => ({
      [name]: { ...state[name], ...Object.fromEntries(entries) },
    }));
  }

  private remove(name: string, keys: string[]): void {
    const values = { ...this.store.getState()[name] };
    if (!keys.some((key) => key in values)) return;
    for (const key of keys) delete values[key];
    this.storage.remove(keys.map((key) => this.prefixOf(name) + key));
    this.store.setState({ [name]: values });
  }

  /** A value that fails its schema stays on the disk, in case a later release can read it. */
  private read(name: string, schema: z.ZodType, ownerId = this.ownerId): ByKey<unknown> {
    const prefix = this.prefixOf(name, ownerId);
    const values: Record<string, unknown> = {};
    for (const key of this.storage.keys(prefix)) {
      const result = schema.safeParse(parseJson(this.storage.get(key)));
      if (result.success) values[key.slice(prefix.length)] = result.data;
    }
    return values;
  }

  private write(name: string, entries: [string, unknown][]): void {
    const prefix = this.prefixOf(name);
    this.storage.write(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
  }

  private prefixOf(name: string, ownerId = this.ownerId): string {
    return `${ownerId}/${name}/`;
  }
}
