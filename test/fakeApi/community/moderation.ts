import {
  type AuthorRecord,
  type Decision,
  type DecisionResult,
  decisionSchema,
  type HistoryEntry,
  isOvertaken,
  type ModerationItem,
  moderationItemsQuerySchema,
  type NewReport,
  newReportSchema,
  pageQuerySchema,
  type Profile,
  REPORTERS_TO_HIDE,
  REPORTS_WITH_ITEM,
  statusAfter,
  type Target,
} from "@savana/core";
import { parse, refuse, type Route, route } from "../routing";
import { type HistoryRow, type Item, listPage, newestFirst, type Store, textOf } from "./store";

export function fileReport(store: Store, report: NewReport, reporter: Profile): void {
  const item = store.openVisible(report.targetType, report.targetId, reporter);
  if (item.authorId === reporter.id) refuse(403, "own_content");
  const { title, body } = item;
  const own = store.reports.filter((each) => each.item === item && each.reporterId === reporter.id);
  if (own.some(({ filed }) => filed.title === title && filed.body === body)) return;

  const { reason, note } = report;
  const filed = { reason, note: note || null, title, body, createdAt: store.state.now() };
  store.reports.push({ item, reporterId: reporter.id, isOpen: true, filed });
  store.setStatus(item, item.status, true);
  const open = store.reports.filter((each) => each.item === item && each.isOpen);
  if (new Set(open.map((each) => each.reporterId)).size < REPORTERS_TO_HIDE) return;

  store.setStatus(item, "hidden", true);
  store.history.push({ ...store.newRow(), action: "auto_hide", memberId: item.authorId, item });
  if (item.type === "post") store.notify({ userId: item.authorId, kind: "hide" }, item);
}

export function decide(store: Store, decision: Decision, moderator: Profile): DecisionResult {
  store.requireNotSuspended(moderator);
  const { targetType, targetId, action, editedAt = null } = decision;
  const item = store.open(targetType, targetId, moderator);
  const status = statusAfter(action, item.status) ?? refuse(409, "status_changed");
  if (status === "visible" && editedAt !== item.editedAt) refuse(409, "text_changed");
  const isWaiting = item.waitingSince !== null;
  if (isOvertaken(decision, { status: item.status, isWaiting })) refuse(409, "status_changed");

  const memberId = item.authorId;
  if (status !== item.status || isWaiting) {
    store.history.push({ ...store.newRow(), action, moderatorId: moderator.id, memberId, item });
  }
  if (item.type === "post") {
    if (status !== item.status) store.notify({ userId: memberId, kind: action }, item);
    item.wasApproved ||= status === "visible";
  }
  store.setStatus(item, status);
  return { targetType, targetId, status };
}

function recordOf(store: Store, authorId: string): AuthorRecord | null {
  const member = store.state.members.get(authorId);
  if (!member) return null;
  const own = store.items.filter((item) => item.authorId === authorId);
  const history = store.history.filter((entry) => entry.memberId === authorId);
  return {
    role: member.role,
    memberSince: member.createdAt,
    approvedPosts: own.filter((item) => item.wasApproved).length,
    hiddenItems: own.filter((item) => item.status === "hidden").length,
    removedItems: own.filter((item) => item.status === "removed").length,
    suspensions: history.filter((entry) => entry.action === "suspend").length,
    suspendedUntil: store.suspensionOf(member),
  };
}

function addressOf(item: Item): Target & { postId: string } {
  return { targetType: item.type, targetId: item.id, postId: (item.post ?? item).id };
}

function textUnlessDeleted(item: Item | undefined): string | null {
  return item && item.status !== "deleted" ? textOf(item) : null;
}

function viewItem(store: Store, item: Item): ModerationItem {
  const { status, title, body, createdAt, editedAt, waitingSince, post, answered } = item;
  const reports = newestFirst(store.reports).filter((report) => report.item === item);
  const open = reports.filter((report) => report.isOpen);
  return {
    ...addressOf(item),
    status,
    title,
    body,
    createdAt,
    editedAt,
    waitingSince,
    author: store.author(item.authorId),
    authorRecord: recordOf(store, item.authorId),
    context: post ? { postText: textOf(post), answeredText: textUnlessDeleted(answered) } : null,
    openReportCount: open.length,
    reports: (open.length > 0 ? open : reports)
      .slice(0, REPORTS_WITH_ITEM)
      .map(({ filed }) => filed),
  };
}

function viewHistoryEntry(store: Store, { item, ...entry }: HistoryRow): HistoryEntry {
  return {
    id: Number(entry.id),
    action: entry.action,
    moderator: entry.moderatorId ? store.author(entry.moderatorId) : null,
    member: store.author(entry.memberId),
    target: item ? { ...addressOf(item), text: textUnlessDeleted(item) } : null,
    suspendedUntil: entry.suspendedUntil ?? null,
    createdAt: entry.createdAt,
  };
}

function longestWaitFirst(first: Item, second: Item): number {
  return (first.waitingSince ?? first.createdAt).localeCompare(
    second.waitingSince ?? second.createdAt,
  );
}

export function moderationRoutes(store: Store): Route[] {
  const isWaiting = (item: Item): boolean => item.waitingSince !== null;
  const view = (item: Item): ModerationItem => viewItem(store, item);
  return [
    route("POST /reports", "listener", ({ body, caller }) =>
      fileReport(store, parse(newReportSchema, body), caller),
    ),
    route("POST /moderation/actions", "moderator", ({ body, caller }) =>
      decide(store, parse(decisionSchema, body), caller),
    ),
    route("GET /moderation/queue", "moderator", ({ query }) => {
      const items = [...store.items].sort(longestWaitFirst);
      return listPage(items, parse(pageQuerySchema, query), isWaiting, view);
    }),
    route("GET /moderation/waiting", "moderator", () => ({
      count: store.items.filter(isWaiting).length,
    })),
    route("GET /moderation/items", "moderator", (call) => {
      const query = parse(moderationItemsQuerySchema, call.query);
      return listPage(
        newestFirst(store.items),
        query,
        (item) => item.status === query.status,
        view,
      );
    }),
    route("GET /moderation/history", "moderator", ({ query }) =>
      listPage(
        newestFirst(store.history),
        parse(pageQuerySchema, query),
        () => true,
        (entry) => viewHistoryEntry(store, entry),
      ),
    ),
  ];
}
