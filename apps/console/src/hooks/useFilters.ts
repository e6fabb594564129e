import { editorQuerySchema } from "@savana/core";
import { useSearchParams } from "react-router";
import type { z } from "zod";

const filtersSchema = editorQuerySchema.omit({ cursor: true, limit: true }).catch({});
export type Filters = z.infer<typeof filtersSchema>;

/** The library's filters live in the address, so that Back returns to the same list. */
export function useFilters(): [Filters, (filters: Filters) => void] {
  const [parameters, setParameters] = useSearchParams();

  function setFilters(filters: Filters): void {
    const inUse = Object.entries(filters).filter(([, value]) => value);
    setParameters(inUse, { replace: true, preventScrollReset: true });
  }

  return [filtersSchema.parse(Object.fromEntries(parameters)), setFilters];
}
