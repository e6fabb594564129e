import { editorQuerySchema } from "@savana/core";
import { useSearchParams } from "react-router";
import type { z } from "zod";

const filtersSchema = editorQuerySchema.omit({ cursor: true, limit: true }).catch({});
export type Filters = z.infer<typeof filtersSchema>;

interface FilterControls {
  filters: Filters;
  changeFilters: (change: Filters) => void;
  clearFilters: () => void;
}

/** The library's filters live in the address, so that Back returns to the same list. */
export function useFilters(): FilterControls {
  const [parameters, setParameters] = useSearchParams();

  function setFilters(filters: Filters): void {
    const inUse = Object.entries(filters).filter(([, value]) => value);
    setParameters(inUse, { replace: true, preventScrollReset: true });
  }

  return {
    filters: filtersSchema.parse(Object.fromEntries(parameters)),
    // From the address itself: one click can end a search and choose a filter before a new render.
    changeFilters: (change) =>
      setFilters({ ...Object.fromEntries(new URLSearchParams(window.location.search)), ...change }),
    clearFilters: () => setFilters({}),
  };
}
