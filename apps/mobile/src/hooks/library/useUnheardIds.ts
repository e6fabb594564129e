import type { ContentFilter } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { fetchIds } from "../../services/api/contentApi";
import { useServices } from "../useServices";

interface UnheardIds {
  /** In the filter's order. Undefined until the server has answered. */
  ids: string[] | undefined;
  error: Error | null;
}

/** Only the phone knows what a guest has finished, so it takes those from the server's ids. */
export function useUnheardIds(filter: ContentFilter, enabled: boolean): UnheardIds {
  const { api, records } = useServices();
  const { data, error } = useQuery({
    queryKey: ["content", "totals", "ids", filter],
    queryFn: () => fetchIds(api, filter),
    enabled,
  });
  const allIds = enabled ? data : undefined;
  const ids = useStore(
    records.playbackStates.store,
    useShallow((states) => allIds?.filter((id) => !states[id]?.record.completed)),
  );
  return { ids, error: enabled ? error : null };
}
