import type { EditorFilter, EditorItem, EditorPage, EditorSummary } from "@savana/core";
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { listItems, loadItem } from "../services/api/itemsApi";
import { idsWithUnsavedWork, readUnsavedWork, type UnsavedWork } from "../stores/unsavedWork";
import { POLL_MS, usePagedList } from "./usePagedList";

function isConverting(item?: EditorSummary): boolean {
  return item?.recording?.state === "converting";
}

export function useItems(filters: EditorFilter): UseInfiniteQueryResult<EditorPage> {
  return usePagedList(
    ["items", filters],
    (page) => listItems({ ...filters, ...page }),
    isConverting,
  );
}

/** Never cached: a form must start from what the server has now. */
export function useItem(id: string): UseQueryResult<EditorItem> {
  return useQuery({
    queryKey: ["items", id],
    queryFn: () => loadItem(id),
    gcTime: 0,
    refetchInterval: ({ state }) => (isConverting(state.data) ? POLL_MS : false),
  });
}

export function useIdsWithUnsavedWork(): string[] {
  return (
    useQuery({ queryKey: ["unsaved work"], queryFn: idsWithUnsavedWork, gcTime: 0 }).data ?? []
  );
}

export function useUnsavedWork(id: string): UseQueryResult<UnsavedWork | null> {
  return useQuery({
    queryKey: ["unsaved work", id],
    queryFn: async () => (await readUnsavedWork(id)) ?? null,
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
  });
}
