import { useIsFocused } from "@react-navigation/native";
import type { InboxEntry } from "@savana/core";
import { useEffect, useState } from "react";
import { fetchInbox } from "../../services/api/inboxApi";
import { inboxKeys } from "../../services/inbox/queryKeys";
import { useIsOnline } from "../useIsOnline";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

/** An entry that arrived unread keeps its mark for the whole visit, through any refetch. */
function useLastingMarks(entries: InboxEntry[] | undefined): InboxEntry[] | undefined {
  const [newIds, setNewIds] = useState<number[]>([]);
  const arrived = entries?.filter(({ id, isRead }) => !isRead && !newIds.includes(id)) ?? [];
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);
  return entries?.map((entry) => ({ ...entry, isRead: !newIds.includes(entry.id) }));
}

/** The member's entries. They count as read once this screen has shown them. */
export function useInbox(): PagedItems<InboxEntry> {
  const { api, community, queryClient } = useServices();
  const { inbox } = community;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const list = usePagedQuery({
    queryKey: inboxKeys.entries,
    fetchPage: (cursor) => fetchInbox(api, cursor),
  });

  // Something in it may have been hidden while another screen was in front.
  useEffect(() => {
    if (!isFocused) return;
    void queryClient.refetchQueries({ queryKey: inboxKeys.entries }, { cancelRefetch: false });
  }, [isFocused, queryClient]);

  const newestUnreadId = list.items?.find((entry) => !entry.isRead)?.id;
  useEffect(() => {
    if (isFocused && isOnline && newestUnreadId !== undefined) void inbox.markRead(newestUnreadId);
  }, [inbox, isFocused, isOnline, newestUnreadId]);

  useEffect(() => () => inbox.endVisit(), [inbox]);
  return { ...list, items: useLastingMarks(list.items) };
}
