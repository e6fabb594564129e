import { type EditorFilter, editorFilterSchema } from "@savana/core";
import { useSearchParams } from "react-router";

const filtersSchema = editorFilterSchema.catch({});

/** As the address holds them. A blank one is not in use. */
type FilterParameters = Partial<Record<keyof EditorFilter, string>>;

interface FilterControls {
  filters: EditorFilter;
  changeFilters: (change: FilterParameters) => void;
  clearFilters: () => void;
}

/** The library's filters live in the address, so that Back returns to the same list. */
export function useFilters(): FilterControls {
  const [parameters, setParameters] = useSearchParams();

  function setFilters(filters: FilterParameters): void {
    const inUse = Object.entries(filters).filter(([, value]) => value);
    setParameters(inUse, { replace: true, preventScrollReset: true });
  }

  return {
    filters: filtersSchema.parse(Object.fromEntries(parameters)),
    // Reads the current URL, because the search and a filter can both change before a render.
    changeFilters: (change) =>
      setFilters({ ...Object.fromEntries(new URLSearchParams(window.location.search)), ...change }),
    clearFilters: () => setFilters({}),
  };
}
