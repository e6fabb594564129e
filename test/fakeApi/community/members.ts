// What belongs to one member: their inbox, their blocks and their suspension.
import {
  HIGHEST_COUNT,
  type InboxEntry,
  markReadSchema,
  maySuspend,
  newSuspensionSchema,
  pageQuerySchema,
  type Profile,
  suspensionEnd,
} from "@savana/core";
import { parse, refuse, type Route, route } from "../routing";
import { type InboxRow, listPage, newestFirst, type Store, textOf } from "./store";

function isInInbox(store: Store, { userId, post, comment }: InboxRow, reader: Profile): boolean {
  if (userId !== reader.id) return false;
  if (!comment) return post.status !== "deleted";
  return store.isCounted(post, reader) && store.isCounted(comment, reader);
}

function viewEntry(store: Store, { post, comment, ...entry }: InboxRow): InboxEntry {
  return {
    id: Number(entry.id),
    kind: entry.kind,
    postId: post.id,
    postStatus: post.status,
    postText: ["visible", "pending"].includes(post.status) ? textOf(post) : null,
    comment: comment
      ? { id: comment.id, author: store.author(comment.authorId), body: comment.body }
      : null,
    isRead: entry.isRead,
    createdAt: entry.createdAt,
  };
}

function inboxRoutes(store: Store): Route[] {
  return [
    route("GET /inbox", "listener", ({ query, caller }) =>
      listPage(
        newestFirst(store.inbox),
        parse(pageQuerySchema, query),
        (entry) => isInInbox(store, entry, caller),
        (entry) => viewEntry(store, entry),
      ),
    ),
    route("GET /inbox/unread", "listener", ({ caller }) => {
      const unread = store.inbox.filter(
        (entry) => !entry.isRead && isInInbox(store, entry, caller),
      );
      return { count: Math.min(unread.length, HIGHEST_COUNT) };
    }),
    route("POST /inbox/read", "listener", ({ body, caller }) => {
      const { upToId } = parse(markReadSchema, body);
      for (const entry of store.inbox)
        entry.isRead ||= entry.userId === caller.id && Number(entry.id) <= upToId;
    }),
  ];
}

function blockRoutes(store: Store): Route[] {
  return [
    route("GET /blocks", "listener", ({ query, caller }) =>
      listPage(
        newestFirst(store.blocks),
        parse(pageQuerySchema, query),
        ({ blockerId }) => blockerId === caller.id,
        ({ blockedId, createdAt }) => ({ ...store.author(blockedId), blockedAt: createdAt }),
      ),
    ),
    route("PUT /blocks/:id", "listener", ({ id, caller }) => {
      if (id === caller.id) refuse(422, "invalid_input", { fields: { userId: "invalid" } });
      if (!store.state.members.has(id)) refuse(404, "not_found");
      if (store.hasBlocked(caller, id)) return;
      store.blocks.push({ ...store.newRow(), blockerId: caller.id, blockedId: id });
    }),
    route("DELETE /blocks/:id", "listener", ({ id, caller }) => {
      store.blocks = store.blocks.filter(
        ({ blockerId, blockedId }) => blockerId !== caller.id || blockedId !== id,
      );
    }),
  ];
}

function setSuspension(
  store: Store,
  memberId: string,
  suspendedUntil: string | null,
  moderator: Profile,
): Profile {
  store.requireNotSuspended(moderator);
  const member = store.state.members.get(memberId) ?? refuse(404, "not_found");
  if (!maySuspend(moderator.role, member.role)) refuse(403, "forbidden");
  if (suspendedUntil || store.suspensionOf(member)) {
    const entry = { ...store.newRow(), moderatorId: moderator.id, memberId, suspendedUntil };
    store.history.push({ ...entry, action: suspendedUntil ? "suspend" : "lift_suspension" });
  }
  return Object.assign(member, { suspendedUntil });
}

function suspensionRoutes(store: Store): Route[] {
  const view = ({ id, suspendedUntil }: Profile): object => ({
    ...store.author(id),
    suspendedUntil,
  });
  const isSuspended = (member: Profile): boolean => store.suspensionOf(member) !== null;
  return [
    route("GET /moderation/suspensions", "moderator", ({ query }) =>
      listPage([...store.state.members.values()], parse(pageQuerySchema, query), isSuspended, view),
    ),
    route(
      "POST /moderation/suspensions",
      "moderator",
      ({ body, caller }) => {
        const { userId, days } = parse(newSuspensionSchema, body);
        const until = suspensionEnd(days, new Date(store.state.now()));
        return view(setSuspension(store, userId, until, caller));
      },
      201,
    ),
    route("DELETE /moderation/suspensions/:id", "moderator", ({ id, caller }) => {
      setSuspension(store, id, null, caller);
    }),
  ];
}

export function memberRoutes(store: Store): Route[] {
  return [...inboxRoutes(store), ...blockRoutes(store), ...suspensionRoutes(store)];
}
