import { useMemo } from "react";
import { useStore } from "zustand";
import type { StoredValue } from "../stores/storage/storedValue";
import type { SyncedRecords } from "../stores/syncedRecords";

export function useStoredValue<Value>(value: StoredValue<Value>): Value {
  return useStore(value.store, () => value.get());
}

/** Draws again only when this one record changes. */
export function useRecord<Value>(records: SyncedRecords<Value>, key: string): Value | undefined {
  return useStore(records.store, (entries) => entries.get(key)?.record);
}

export function useRecords<Value>(records: SyncedRecords<Value>): Value[] {
  const entries = useStore(records.store);
  return useMemo(() => Array.from(entries.values(), (entry) => entry.record), [entries]);
}
