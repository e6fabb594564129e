import { QueryClient } from "@tanstack/react-query";
import type { Lifecycle } from "../../device/device";
import type { Connection } from "../connection";

const FRESH_MS = 60_000;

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
    void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
  connection.cameOnline.subscribe(refreshScreens);
  lifecycle.onForegroundChange((isForeground) => isForeground && refreshScreens());
  return queryClient;
}
