import { QueryClient } from "@tanstack/react-query";
import { statusOf } from "./api/apiError";

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request should fail and say so, not wait unseen.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 2 && (statusOf(error) ?? 500) >= 500,
    },
    mutations: { networkMode: "always" },
  },
});
