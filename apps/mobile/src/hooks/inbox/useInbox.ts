import { useIsFocused } from "@react-navigation/native";
import { type InboxEntry, inboxPageSchema } from "@savana/core";
import { useEffect } from "react";
import { fetchInbox } from "../../services/api/inboxApi";
import { inboxKeys } from "../../services/inbox/queryKeys";
import { useIsOnline } from "../useIsOnline";
import { type PagedItems, usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

/** The member's entries. They count as read once this screen has shown them. */
export function useInbox(): PagedItems<InboxEntry> {
  const { api, community } = useServices();
  const { inbox } = community;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const list = usePagedQuery({
    queryKey: inboxKeys.entries,
    fetchPage: (cursor) => fetchInbox(api, cursor),
    savedAs: inboxPageSchema,
  });

  const newestUnreadId = list.items?.find((entry) => !entry.isRead)?.id;
  useEffect(() => {
    if (isFocused && isOnline && newestUnreadId !== undefined) void inbox.markRead(newestUnreadId);
  }, [inbox, isFocused, isOnline, newestUnreadId]);

  useEffect(() => () => inbox.endVisit(), [inbox]);
  return list;
}
