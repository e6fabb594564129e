import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { useColors } from "./useTheme";

/** Props for a `RefreshControl`. It spins for a pull only, never for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    colors: [colors.progress],
    progressBackgroundColor: colors.card,
    tintColor: colors.progress,
    onRefresh: () => {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
