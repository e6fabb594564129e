import { countReplySchema, type InboxEntry, inboxPageSchema, type Page } from "@savana/core";
import { type ApiClient, noContentSchema } from "./apiClient";

const FILTER = { allDecisions: true };

export function fetchInbox(api: ApiClient, cursor?: string): Promise<Page<InboxEntry>> {
  return api.get("/inbox", inboxPageSchema, { ...FILTER, cursor });
}

/** The newest few unread entries whose id is above `entryId`. */
export function fetchUnreadAfter(api: ApiClient, entryId: number): Promise<Page<InboxEntry>> {
  return api.get("/inbox", inboxPageSchema, { ...FILTER, unreadAfter: entryId, limit: 5 });
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get("/inbox/unread", countReplySchema, FILTER)).count;
}

export async function markInboxRead(api: ApiClient, upToId: number): Promise<void> {
  await api.request({ method: "POST", url: "/inbox/read", data: { upToId } }, noContentSchema);
}
