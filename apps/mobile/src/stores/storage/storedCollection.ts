import { type ReadableStore, sliceOf } from "../slice";

export type ByKey<Value> = Readonly<Record<string, Value>>;

/** Values that outlast a restart, each under its own key, so that a damaged one costs no other. */
export interface StoredCollection<Value> {
  store: ReadableStore<ByKey<Value>>;
  get(key: string): Value | undefined;
  all(): Value[];
  put(key: string, value: Value): void;
  putMany(entries: [key: string, value: Value][]): void;
  remove(keys: string[]): void;
}

/** One small value that outlasts a restart. It is a collection with a single key. */
export class StoredValue<Value> {
  readonly store: ReadableStore<Value>;

  constructor(
    private readonly collection: StoredCollection<Value>,
    initial: Value,
  ) {
    this.store = sliceOf(collection.store, ({ value = initial }) => value);
  }

  get(): Value {
    return this.store.getState();
  }

  set(value: Value): void {
    if (value !== this.collection.get("value")) this.collection.put("value", value);
  }
}
