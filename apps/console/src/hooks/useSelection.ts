import type { EditorFilter, EditorPage } from "@savana/core";
import { useState } from "react";
import { loadCatalogue } from "../services/api/itemsApi";
import type { SelectedItem } from "../services/items/changeMany";

export interface Selection {
  count: number;
  includes: (id: string) => boolean;
  toggle: (id: string) => void;
  selectAll: () => void;
  clear: () => void;
  loadItems: () => Promise<SelectedItem[]>;
}

function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];
}

/** Either the ticked rows that are on screen, or all that match the filters except those unticked. */
export function useSelection(filters: EditorFilter, list: EditorPage | undefined): Selection {
  const filtersKey = JSON.stringify({ ...filters, order: undefined });
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  // "All" holds only for the filters that it was chosen under, so a wider filter cannot widen it.
  const [all, setAll] = useState<{ filtersKey: string; exceptIds: string[] }>();

  function selectAll(): void {
    setTickedIds([]);
    setAll({ filtersKey, exceptIds: [] });
  }

  if (all?.filtersKey === filtersKey) {
    const includes = (id: string): boolean => !all.exceptIds.includes(id);
    return {
      count: (list?.total ?? 0) - all.exceptIds.length,
      includes,
      toggle: (id) => setAll({ filtersKey, exceptIds: toggled(all.exceptIds, id) }),
      selectAll,
      clear: () => setAll(undefined),
      loadItems: async () => (await loadCatalogue(filters)).filter(({ id }) => includes(id)),
    };
  }

  const rows = list?.items.filter(({ id }) => tickedIds.includes(id)) ?? [];
  return {
    count: rows.length,
    includes: (id) => tickedIds.includes(id),
    toggle: (id) => {
      setAll(undefined);
      setTickedIds(toggled(tickedIds, id));
    },
    selectAll,
    clear: () => setTickedIds([]),
    loadItems: async () =>
      rows.map((row) => ({ ...row, fileName: row.recording?.fileName ?? null })),
  };
}
