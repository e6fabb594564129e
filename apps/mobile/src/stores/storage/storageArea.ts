import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { sliceOf } from "../slice";
import { type CachedStorage, parseJson } from "./cachedStorage";
import { type ByKey, type StoredCollection, StoredValue } from "./storedCollection";

/** What an account keeps when another owner's value moves into it. Undefined stores nothing. */
type Merge<Value> = (own: Value | undefined, incoming: Value) => Value | undefined;

interface CollectionOptions<Value> {
  merge?: Merge<Value>;
}

type Collections = ByKey<ByKey<unknown>>;
type Definition = CollectionOptions<unknown> & { schema: z.ZodType };

const EMPTY = {};

/**
 * The stored data of one owner, under keys of the form `owner/collection/key`. One zustand store
 * holds every collection, so that a change of owner replaces them all at once.
 */
export class StorageArea {
  readonly store = createStore<Collections>(() => ({}));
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
    this.definitions.set(name, { schema, ...options } as Definition);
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
    this.ownerId = ownerId;
    this.store.setState(this.readAll(ownerId));
  }

  /** Switches to another owner, taking the present data along. Without a `merge`, that data wins. */
  mergeInto(ownerId: string): void {
    this.ownerId = ownerId;
    this.merge(this.readAll(ownerId), this.store.getState(), (_own, incoming) => incoming);
  }

  /** Moves another owner's data to the present one. Without a `merge`, the present data wins. */
  async takeOver(ownerId: string): Promise<void> {
    this.merge(this.store.getState(), this.readAll(ownerId), (own, incoming) => own ?? incoming);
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

  private merge(own: Collections, incoming: Collections, byDefault: Merge<unknown>): void {
    const state = { ...own };
    for (const [name, { merge = byDefault }] of this.definitions) {
      const merged = Object.entries(incoming[name] ?? EMPTY)
        .map(([key, value]): [string, unknown] => [key, merge(own[name]?.[key], value)])
        .filter(([, value]) => value !== undefined);
      this.write(name, merged);
      state[name] = { ...own[name], ...Object.fromEntries(merged) };
    }
    this.store.setState(state);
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

  private readAll(ownerId: string): Collections {
    return Object.fromEntries(
      Array.from(this.definitions, ([name, { schema }]) => [
        name,
        this.read(name, schema, ownerId),
      ]),
    );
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
