import { type InfiniteData, type Query, QueryClient } from "@tanstack/react-query";
import type { Lifecycle } from "../../device/device";
import type { Connection } from "../connection";

const FRESH_MS = 60_000;

/** Fetching every page of a long list again costs data, so that waits for a pull to refresh. */
function isOneRequest({ state }: Query): boolean {
  const pages = (state.data as Partial<InfiniteData<unknown>> | null | undefined)?.pages;
  return pages === undefined || pages.length === 1;
}

export function createQueryClient(connection: Connection, lifecycle: Lifecycle): QueryClient {
  // A failure shows at once. `Connection` finds out when it is worth trying again.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        retry: false,
        networkMode: "always",
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always" },
    },
  });

  const refreshScreens = (): void =>
    void queryClient.refetchQueries(
      { type: "active", stale: true, predicate: isOneRequest },
      { cancelRefetch: false },
    );
  connection.cameOnline.subscribe(refreshScreens);
  lifecycle.onForegroundChange((isForeground) => isForeground && refreshScreens());
  return queryClient;
}
