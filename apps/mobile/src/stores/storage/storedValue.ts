import type { StoreApi } from "zustand/vanilla";
import type { Lookup, StoredCollection } from "./storedCollection";

const KEY = "value";

/** One small value that outlasts a restart. */
export class StoredValue<Value> {
  readonly store: StoreApi<Lookup<Value>>;

  constructor(
    private readonly collection: StoredCollection<Value>,
    private readonly initial: Value,
  ) {
    this.store = collection.store;
  }

  get(): Value {
    const value = this.collection.get(KEY);
    return value === undefined ? this.initial : value;
  }

  set(value: Value): void {
    if (value !== this.collection.get(KEY)) this.collection.put(KEY, value);
  }
}
