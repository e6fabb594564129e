import type { RecordKind, SyncRecords } from "@savana/core";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { SettingsState } from "../stores/settings";
import type { StoredValue } from "../stores/storage/storedCollection";
import type { SyncedRecords } from "../stores/syncedRecords";
import { useServices } from "./useServices";

export function useSettings<Value>(select: (settings: SettingsState) => Value): Value {
  return useStore(useServices().settings, select);
}

export function useStoredValue<Value>(value: StoredValue<Value>): Value {
  return useStore(value.store);
}

/** Draws again only when this one record changes. */
export function useRecord<Kind extends RecordKind>(
  records: SyncedRecords<Kind>,
  key: string,
): SyncRecords[Kind] | undefined {
  return useStore(records.store, (entries) => entries[key]?.record);
}

export function useRecords<Kind extends RecordKind>(
  records: SyncedRecords<Kind>,
): SyncRecords[Kind][] {
  const entries = useStore(records.store);
  return useMemo(() => Object.values(entries).map(({ record }) => record), [entries]);
}
