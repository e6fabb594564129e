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

/** Either the ticked rows that are on screen, or every item that matches the filters. */
export function useSelection(filters: EditorFilter, list: EditorPage | undefined): Selection {
  const filtersKey = JSON.stringify(filters);
  // "All" holds only for the filters that it was chosen under, so a wider filter cannot widen it.
  const [chosen, setChosen] = useState<{ ids: string[]; allUnder?: string }>({ ids: [] });
  const isAll = chosen.allUnder === filtersKey;
  const rows = list?.items.filter(({ id }) => isAll || chosen.ids.includes(id)) ?? [];
  const ids = rows.map(({ id }) => id);

  return {
    count: isAll ? (list?.total ?? 0) : rows.length,
    includes: (id) => ids.includes(id),
    toggle: (id) =>
      setChosen({ ids: ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id] }),
    selectAll: () => setChosen({ ids: [], allUnder: filtersKey }),
    clear: () => setChosen({ ids: [] }),
    loadItems: async () =>
      isAll
        ? loadCatalogue(filters)
        : rows.map((row) => ({ ...row, fileName: row.recording?.fileName ?? null })),
  };
}
