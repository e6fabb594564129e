import { type ContentFilter, type Facets, listItems } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { fetchFacets } from "../../services/api/contentApi";
import { facetsOf } from "../../services/library/offlineLibrary";
import { useDownloadedItems } from "../downloads/useDownloads";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";

interface FacetsResult {
  facets: Facets | undefined;
  error: Error | null;
  refresh(): Promise<unknown>;
}

/** The teachers, series, topics and years of the library, or while offline of the downloads. */
export function useFacets(filter: ContentFilter): FacetsResult {
  const { api, connection } = useServices();
  const isOnline = useIsOnline();
  const downloaded = useDownloadedItems();
  const { data, error, refetch } = useQuery({
    queryKey: ["content", "totals", "facets", filter],
    queryFn: () => fetchFacets(api, filter),
    enabled: isOnline,
  });
  if (isOnline) return { facets: data, error, refresh: refetch };
  const facets = facetsOf(listItems(downloaded, filter));
  return { facets, error: null, refresh: () => connection.check() };
}
