import { QueryClient } from "@tanstack/react-query";
import { statusOf } from "./api/apiError";

export const queryClient = new QueryClient({
  defaultOptions: {
    // By default, TanStack Query pauses a request while offline and shows no error.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 2 && (statusOf(error) ?? 500) >= 500,
    },
    mutations: { networkMode: "always" },
  },
});
