import {
  type ContentFilter,
  contentPageSchema,
  type ContentSummary,
  listItems,
} from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { fetchContentPage, fetchCount, fetchPageOfIds } from "../../services/api/contentApi";
import { useAvailableItems, useDownloadedItems } from "../downloads/useDownloads";
import { useIsOnline } from "../useIsOnline";
import { type PagedItems, usePagedQuery, wholeList } from "../usePagedQuery";
import { useServices } from "../useServices";
import { useUnheardIds } from "./useUnheardIds";

/** The server's filter, and the two that only the phone can apply. */
export interface LibraryFilter extends ContentFilter {
  isUnheard?: boolean;
  isDownloaded?: boolean;
}

const UNHEARD_LISTS = ["content", "list", "unheard"];

/** The matching downloads while offline or when they are asked for. Otherwise undefined. */
function useListedDownloads(filter: LibraryFilter): ContentSummary[] | undefined {
  const isOnline = useIsOnline();
  const downloaded = useDownloadedItems();
  const listed = filter.isDownloaded || !isOnline ? listItems(downloaded, filter) : undefined;
  return useStore(
    useServices().records.playbackStates.store,
    useShallow((states) =>
      listed?.filter(({ id }) => !(filter.isUnheard && states[id]?.record.completed)),
    ),
  );
}

/** Only the list that a tab opens with is saved on the phone. */
function isOpeningList({
  kind: _kind,
  spokenLanguage: _language,
  ...rest
}: ContentFilter): boolean {
  return !Object.values(rest).some(Boolean);
}

/** The server's library, or while offline the downloads. */
export function useLibrary(libraryFilter: LibraryFilter): PagedItems<ContentSummary> {
  const { isUnheard = false, isDownloaded: _isDownloaded, ...filter } = libraryFilter;
  const { api, connection, queryClient } = useServices();
  const downloads = useListedDownloads(libraryFilter);

  const all = usePagedQuery({
    queryKey: ["content", "list", filter],
    fetchPage: (cursor) => fetchContentPage(api, { ...filter, cursor }),
    savedAs: isOpeningList(filter) ? contentPageSchema : undefined,
    enabled: !downloads && !isUnheard,
  });

  const { ids: unheardIds, error: idsError } = useUnheardIds(filter, !downloads && isUnheard);
  const unheard = usePagedQuery({
    queryKey: [...UNHEARD_LISTS, filter],
    fetchPage: (cursor) => fetchPageOfIds(api, filter, unheardIds ?? [], cursor),
    enabled: unheardIds !== undefined,
  });
  // The ids are not in the key, so that finishing a talk does not send the list back to its top.
  useEffect(() => {
    if (unheardIds) void queryClient.invalidateQueries({ queryKey: UNHEARD_LISTS });
  }, [queryClient, unheardIds]);

  const list = isUnheard ? unheard : all;
  const items = useAvailableItems(list.items);
  if (downloads) return wholeList(downloads, () => connection.check());
  return {
    ...list,
    items: list.items && items,
    error: idsError ?? list.error,
    async refresh() {
      await queryClient.invalidateQueries({ queryKey: ["content", "totals"] });
      if (!idsError) await list.refresh();
    },
  };
}

/** How many items `useLibrary` lists in all. Undefined until it is known. */
export function useLibraryCount(libraryFilter: LibraryFilter): number | undefined {
  const { isUnheard = false, isDownloaded: _isDownloaded, ...filter } = libraryFilter;
  const { api } = useServices();
  const downloads = useListedDownloads(libraryFilter);
  const unheard = useUnheardIds(filter, !downloads && isUnheard);
  const { data: count } = useQuery({
    queryKey: ["content", "totals", "count", filter],
    queryFn: () => fetchCount(api, filter),
    enabled: !downloads && !isUnheard,
  });
  return downloads?.length ?? (isUnheard ? unheard.ids?.length : count);
}
