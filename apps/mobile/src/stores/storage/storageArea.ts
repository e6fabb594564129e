import type { z } from "zod";
import type { KeyValueStorage } from "../../device/device";
import { Signal } from "../signal";
import { StoredCollection } from "./storedCollection";
import { StoredValue } from "./storedValue";

/**
 * The stored data of one owner, under keys of the form `owner/collection/record`. Declare
 * collections and values first; `open` then fills them, and fills them anew for another owner.
 */
export class StorageArea {
  readonly writeFailed = new Signal();
  private readonly collections = new Map<string, Pick<StoredCollection<unknown>, "restore">>();
  private ownerId = "";

  constructor(private readonly storage: KeyValueStorage) {}

  collection<Value>(name: string, schema: z.ZodType<Value>): StoredCollection<Value> {
    const fullKey = (key: string): string => `${this.ownerId}/${name}/${key}`;
    const collection = new StoredCollection(schema, {
      write: (entries) =>
        this.watch(this.storage.multiSet(entries.map(([key, json]) => [fullKey(key), json]))),
      erase: (keys) => this.watch(this.storage.multiRemove(keys.map(fullKey))),
    });
    this.collections.set(name, collection);
    return collection;
  }

  value<Value>(
    name: string,
    schema: z.ZodType<Value>,
    initial: NoInfer<Value>,
  ): StoredValue<Value> {
    return new StoredValue(this.collection(name, schema), initial);
  }

  async open(ownerId: string): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(`${ownerId}/`));
    const entries = keys.length > 0 ? await this.storage.multiGet(keys) : [];

    this.ownerId = ownerId;
    for (const [name, collection] of this.collections) {
      const prefix = `${ownerId}/${name}/`;
      const own = entries.filter(([key]) => key.startsWith(prefix));
      collection.restore(own.map(([key, json]) => [key.slice(prefix.length), json ?? ""]));
    }
  }

  private watch(write: Promise<void>): void {
    write.catch(() => this.writeFailed.send());
  }
}
