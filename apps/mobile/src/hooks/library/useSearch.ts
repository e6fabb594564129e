import {
  nearestItems,
  searchEntry,
  searchItems,
  type SearchResults,
  type SeriesSummary,
  type Teacher,
} from "@savana/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { fetchSearchResults } from "../../services/api/contentApi";
import { searchResultsOf } from "../../services/library/offlineLibrary";
import { useDownloadedItems } from "../downloads/useDownloads";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";
import { useFacets } from "./useFacets";

/** When there are no groups, the teachers and series are near matches too. */
export interface Found extends SearchResults {
  teachers: Teacher[];
  series: SeriesSummary[];
}

interface Search {
  /** While a query loads, this holds the items of the one before it. */
  found: Found | undefined;
  isLoading: boolean;
  error: Error | null;
  retry(): unknown;
}

/** Searches the library, or while offline the downloads. A query with matches becomes a recent one. */
export function useSearch(query: string): Search {
  const { api, recentSearches } = useServices();
  const isOnline = useIsOnline();
  const downloaded = useDownloadedItems();
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ["content", "search", query],
    queryFn: () => fetchSearchResults(api, query),
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  const results = useMemo(
    () => (isOnline ? data : searchResultsOf(downloaded, query)),
    [data, downloaded, isOnline, query],
  );
  const isLoading = isOnline && isPlaceholderData;

  const hasMatches = !isLoading && Boolean(results?.groups.length);
  useEffect(() => {
    if (hasMatches) recentSearches.add(query);
  }, [hasMatches, query, recentSearches]);

  // Teachers and series are few, so the phone holds them all and searches them itself.
  const { teachers = [], series = [] } = useFacets({}).facets ?? {};
  const find = results?.groups.length ? searchItems : nearestItems;
  const found = results && {
    ...results,
    teachers: find(teachers, query, ({ nameSi, nameEn }) => searchEntry([nameSi, nameEn])),
    series: find(series, query, ({ titleSi, titleEn }) => searchEntry([titleSi, titleEn])),
  };
  return { found, isLoading, error: isOnline ? error : null, retry: refetch };
}
