import type { StoreApi } from "zustand/vanilla";

export type ReadableStore<State> = Pick<
  StoreApi<State>,
  "getState" | "getInitialState" | "subscribe"
>;

/** One part of a store, as a read-only store that notifies only when that part changes. */
export function sliceOf<State, Slice>(
  store: ReadableStore<State>,
  select: (state: State) => Slice,
): ReadableStore<Slice> {
  return {
    getState: () => select(store.getState()),
    getInitialState: () => select(store.getInitialState()),
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        if (select(state) !== select(previous)) listener(select(state), select(previous));
      }),
  };
}
