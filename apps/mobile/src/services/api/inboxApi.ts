import { countReplySchema, type InboxEntry, inboxPageSchema, type Page } from "@savana/core";
import { type ApiClient, noContentSchema } from "./apiClient";

export function fetchInbox(api: ApiClient, cursor?: string): Promise<Page<InboxEntry>> {
  return api.get("/inbox", inboxPageSchema, { cursor });
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get("/inbox/unread", countReplySchema)).count;
}

export async function markInboxRead(api: ApiClient, upToId: number): Promise<void> {
  await api.request({ method: "POST", url: "/inbox/read", data: { upToId } }, noContentSchema);
}
