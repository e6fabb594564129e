import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "../../device/device";
import { Signal } from "../signal";
import { readWhatCanBeRead } from "./readWhatCanBeRead";
import { StorageWriter } from "./storageWriter";
import {
  type CollectionOptions,
  StoredCollection,
  type StoredEntry,
  type StoredForm,
} from "./storedCollection";
import { StoredValue } from "./storedValue";

// AsyncStorage compares each key of a read with all the keys before it, so one long read is slow.
const KEYS_IN_A_READ = 200;

/** What the phone holds for one owner, by collection. */
export interface Contents {
  ownerId: string;
  entries: Map<string, StoredEntry[]>;
}

/**
 * The stored data of one owner, under keys of the form `owner/collection/record`. Declare
 * collections and values first; `open` then fills them.
 */
export class StorageArea {
  readonly writeFailed = new Signal();
  /** False for a moment after `open`, until the history has been read too. */
  readonly isWhole = createStore<boolean>(() => false);
  private readonly collections = new Map<string, StoredCollection<unknown>>();
  private readonly writer: StorageWriter;
  private historyRead: Promise<void> = Promise.resolve();
  private ownerId = "";

  constructor(private readonly storage: KeyValueStorage) {
    this.writer = new StorageWriter(storage, () => this.writeFailed.send());
  }

  collection<Value>(
    name: string,
    schema: z.ZodType<Value>,
    options: CollectionOptions<NoInfer<Value>> = {},
  ): StoredCollection<Value> {
    const form: StoredForm<Value> = {
      pack: (value) => value,
      unpack: (packed) => schema.parse(packed),
    };
    return this.packedCollection(name, form, options);
  }

  packedCollection<Value>(
    name: string,
    form: StoredForm<Value>,
    options: CollectionOptions<NoInfer<Value>>,
  ): StoredCollection<Value> {
    const fullKey = (key: string): string => `${this.ownerId}/${name}/${key}`;
    const writer = {
      write: (entries: StoredEntry[]) =>
        this.writer.write(entries.map(([key, json]) => [fullKey(key), json])),
      erase: (keys: string[]) => this.writer.erase(keys.map(fullKey)),
    };
    const collection = new StoredCollection(form, writer, options);
    if (this.collections.has(name)) throw new Error(`The collection ${name} is declared twice.`);
    this.collections.set(name, collection as StoredCollection<unknown>);
    return collection;
  }

  value<Value>(
    name: string,
    schema: z.ZodType<Value>,
    initial: NoInfer<Value>,
    options?: Pick<CollectionOptions<NoInfer<Value>>, "merge">,
  ): StoredValue<Value> {
    return new StoredValue(this.collection(name, schema, options), initial);
  }

  /** Resolves once all but the history has been read, so that years of it never hold up a start. */
  async open(ownerId: string): Promise<void> {
    const keys = await this.keysOf(ownerId);
    this.show(await this.readCollections(ownerId, keys, { withHistory: false }));
    this.announce();
    this.historyRead = this.readHistory(keys);
  }

  whenWhole(): Promise<void> {
    return this.historyRead;
  }

  /** Resolves once the writes under way are on the phone, and rejects if one of them fails. */
  whenSaved(): Promise<void> {
    return this.writer.whenSaved();
  }

  async read(ownerId: string): Promise<Contents> {
    return this.readCollections(ownerId, await this.keysOf(ownerId), { withHistory: true });
  }

  /** Turns every collection to another owner at once. Nobody is told until `announce`. */
  show({ ownerId, entries }: Contents): void {
    this.ownerId = ownerId;
    this.collections.forEach((collection, name) => collection.restore(entries.get(name) ?? []));
  }

  /** Like `show`, but what is in memory is merged into the new owner's data and saved there. */
  showMerged({ ownerId, entries }: Contents): void {
    this.ownerId = ownerId;
    this.collections.forEach((collection, name) =>
      collection.restoreAndMerge(entries.get(name) ?? []),
    );
  }

  announce(): void {
    this.collections.forEach((collection) => collection.announce());
  }

  /** Removes all that is stored for an owner who is not being shown. */
  async erase(ownerId: string): Promise<void> {
    this.writer.dropUnsaved(`${ownerId}/`);
    const keys = await this.keysOf(ownerId);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async keysOf(ownerId: string): Promise<string[]> {
    const prefix = `${ownerId}/`;
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async readCollections(
    ownerId: string,
    keys: string[],
    { withHistory }: { withHistory: boolean },
  ): Promise<Contents> {
    const entries = new Map<string, StoredEntry[]>();
    for (const [name, ownKeys] of byCollection(keys)) {
      const isSkipped = !withHistory && this.collections.get(name)?.options.isHistory;
      if (isSkipped) continue;
      entries.set(name, await this.readInBatches(`${ownerId}/${name}/`, ownKeys, (read) => read));
    }
    return { ownerId, entries };
  }

  /** Each batch is parsed as it arrives, so that the screen gets a turn between two. */
  private async readHistory(keys: string[]): Promise<void> {
    for (const [name, ownKeys] of byCollection(keys)) {
      const collection = this.collections.get(name);
      if (!collection?.options.isHistory) continue;
      const parse = (read: StoredEntry[]): [string, unknown][] => [...collection.parse(read)];
      collection.fillIn(await this.readInBatches(`${this.ownerId}/${name}/`, ownKeys, parse));
      collection.announce();
    }
    this.isWhole.setState(true);
  }

  private async readInBatches<Entry>(
    prefix: string,
    keys: string[],
    take: (read: StoredEntry[]) => Entry[],
  ): Promise<Entry[]> {
    const entries: Entry[] = [];
    for (let start = 0; start < keys.length; start += KEYS_IN_A_READ) {
      const batch = await readWhatCanBeRead(
        this.storage,
        keys.slice(start, start + KEYS_IN_A_READ),
      );
      entries.push(...take(batch.map(([key, json]) => [key.slice(prefix.length), json ?? ""])));
    }
    return entries;
  }
}

function byCollection(keys: string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const key of keys) {
    const name = key.split("/", 2)[1] ?? "";
    const group = groups.get(name);
    if (group) group.push(key);
    else groups.set(name, [key]);
  }
  return groups;
}
