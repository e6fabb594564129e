import { type Series, seriesSchema } from "@savana/core";
import type { FetchQueryOptions, QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../api/apiClient";
import { fetchSeries } from "../api/contentApi";
import type { SavedQueries } from "../queries/savedQueries";

interface Dependencies {
  api: ApiClient;
  queryClient: QueryClient;
  savedQueries: SavedQueries;
}

export function seriesQuery(deps: Dependencies, seriesId: string): FetchQueryOptions<Series> {
  return {
    ...deps.savedQueries.options(["content", "series", seriesId], seriesSchema),
    queryFn: () => fetchSeries(deps.api, seriesId),
  };
}

/** The server's reply, or the saved one if the server cannot be reached. */
export async function loadSeries(
  deps: Dependencies,
  seriesId: string,
): Promise<Series | undefined> {
  const query = seriesQuery(deps, seriesId);
  await deps.queryClient.prefetchQuery(query);
  return deps.queryClient.getQueryData(query.queryKey);
}
