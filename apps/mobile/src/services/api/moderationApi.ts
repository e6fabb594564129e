import {
  type BlockedMember,
  blockedMemberPageSchema,
  countReplySchema,
  type Decision,
  type DecisionResult,
  decisionResultSchema,
  type HistoryEntry,
  historyPageSchema,
  type ModerationItem,
  type ModerationItemsQuery,
  moderationPageSchema,
  type NewReport,
  type NewSuspension,
  type Page,
  type SuspendedMember,
  suspendedMemberPageSchema,
  suspendedMemberSchema,
} from "@savana/core";
import { type ApiClient, noContentSchema } from "./apiClient";

/** A moderator's lists of posts and comments. */
export type ItemListName = "waiting" | ModerationItemsQuery["status"];

export async function sendReport(api: ApiClient, data: NewReport): Promise<void> {
  await api.request({ method: "POST", url: "/reports", data }, noContentSchema);
}

export function fetchBlocked(api: ApiClient, cursor?: string): Promise<Page<BlockedMember>> {
  return api.get("/blocks", blockedMemberPageSchema, { cursor });
}

export async function blockMember(api: ApiClient, userId: string): Promise<void> {
  await api.request({ method: "PUT", url: `/blocks/${userId}` }, noContentSchema);
}

export async function unblockMember(api: ApiClient, userId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/blocks/${userId}` }, noContentSchema);
}

export async function fetchWaitingCount(api: ApiClient): Promise<number> {
  return (await api.get("/moderation/waiting", countReplySchema)).count;
}

export function fetchItemList(
  api: ApiClient,
  name: ItemListName,
  cursor?: string,
): Promise<Page<ModerationItem>> {
  return name === "waiting"
    ? api.get("/moderation/queue", moderationPageSchema, { cursor })
    : api.get("/moderation/items", moderationPageSchema, { status: name, cursor });
}

export function sendDecision(api: ApiClient, data: Decision): Promise<DecisionResult> {
  return api.request({ method: "POST", url: "/moderation/actions", data }, decisionResultSchema);
}

export function fetchHistory(api: ApiClient, cursor?: string): Promise<Page<HistoryEntry>> {
  return api.get("/moderation/history", historyPageSchema, { cursor, allDecisions: true });
}

const SUSPENSIONS = "/moderation/suspensions";

export function fetchSuspended(api: ApiClient, cursor?: string): Promise<Page<SuspendedMember>> {
  return api.get(SUSPENSIONS, suspendedMemberPageSchema, { cursor });
}

export function suspendMember(api: ApiClient, data: NewSuspension): Promise<SuspendedMember> {
  return api.request({ method: "POST", url: SUSPENSIONS, data }, suspendedMemberSchema);
}

export async function liftSuspension(api: ApiClient, userId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `${SUSPENSIONS}/${userId}` }, noContentSchema);
}
