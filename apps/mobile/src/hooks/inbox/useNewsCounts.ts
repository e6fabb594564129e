import { useFocusEffect } from "@react-navigation/native";
import { type QueryKey, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { inboxKeys } from "../../services/inbox/queryKeys";
import { moderationKeys } from "../../services/moderation/queryKeys";
import { useIsModerator } from "../account/useProfile";
import { useServices } from "../useServices";

/**
 * The number behind a tab's dot. To spare mobile data it is never polled: once stale, it is asked
 * for again when the app, or a screen that shows it, comes to the front.
 */
function useNewsCount(queryKey: QueryKey, queryFn: () => Promise<number>): number {
  const { queryClient } = useServices();
  const { data = 0 } = useQuery({ queryKey, queryFn });
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
  return data;
}

export function useHasUnread(): boolean {
  const { inbox } = useServices().community;
  return useNewsCount(inboxKeys.unreadCount, () => inbox.countUnread()) > 0;
}

export function useWaitingCount(): number {
  const { moderation } = useServices().community;
  const count = useNewsCount(moderationKeys.waitingCount, moderation.countWaiting);
  return useIsModerator() ? count : 0;
}
