import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { colors } from "../constants/colors";

/** Props for a `RefreshControl`. It spins for a pull only, never for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    colors: [colors.progress],
    tintColor: colors.progress,
    onRefresh: () => {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
