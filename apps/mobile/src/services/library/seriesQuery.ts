import { type Series, seriesSchema } from "@savana/core";
import type { QueryObserverOptions } from "@tanstack/react-query";
import type { ApiClient } from "../api/apiClient";
import { fetchSeries } from "../api/contentApi";
import type { SavedQueries } from "../queries/savedQueries";

interface Dependencies {
  api: ApiClient;
  savedQueries: SavedQueries;
}

export function seriesQuery(deps: Dependencies, seriesId: string): QueryObserverOptions<Series> {
  return {
    ...deps.savedQueries.options(["content", "series", seriesId], seriesSchema),
    queryFn: () => fetchSeries(deps.api, seriesId),
  };
}
