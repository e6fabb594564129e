import {
  type PullReply,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  type RecordLists,
} from "@savana/core";
import type { ApiClient } from "./apiClient";

// Nobody waits on a sync, and a full page on a poor signal must be able to get through.
const timeout = 60_000;

export function pushRecords(api: ApiClient, lists: RecordLists): Promise<PushReply> {
  const data = Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length > 0));
  return api.request({ method: "post", url: "/sync/push", data, timeout }, pushReplySchema);
}

export function pullRecords(api: ApiClient, since: string): Promise<PullReply> {
  return api.request({ url: "/sync/pull", params: { since }, timeout }, pullReplySchema);
}
