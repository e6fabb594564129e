import {
  type Author,
  type DiscussionStatus,
  type FiledReport,
  FORMER_MEMBER,
  type HistoryEntry,
  type InboxNotice,
  type Page,
  type PageQuery,
  type PostContent,
  type Profile,
  type ReactionType,
  readableStatuses,
  type Target,
} from "@savana/core";
import { toPage } from "../paging";
import { refuse } from "../routing";
import type { FakeState } from "../state";

export type Reader = Profile | undefined;
type ItemType = Target["targetType"];
type Row = { id: string; createdAt: string };

/** A post or a comment. */
export interface Item extends Row, PostContent {
  type: ItemType;
  authorId: string;
  status: DiscussionStatus;
  editedAt: string | null;
  publishedAt: string | null;
  waitingSince: string | null;
  wasApproved?: boolean;
  /** Of a comment: its post, the start of its thread, and the comment that it answers. */
  post?: Item;
  parent?: Item;
  answered?: Item;
}

export type InboxRow = Row & InboxNotice & { post: Item; comment?: Item; isRead: boolean };
export type HistoryRow = Row & {
  action: HistoryEntry["action"];
  moderatorId?: string;
  memberId: string;
  item?: Item;
  suspendedUntil?: string | null;
};

/** Every list is oldest first. */
export class Store {
  items: Item[] = [];
  reactions: (Row & { post: Item; userId: string; type: ReactionType })[] = [];
  reports: { item: Item; reporterId: string; isOpen: boolean; filed: FiledReport }[] = [];
  blocks: (Row & { blockerId: string; blockedId: string })[] = [];
  inbox: InboxRow[] = [];
  history: HistoryRow[] = [];
  readonly state: FakeState;
  private rowsMade = 0;

  constructor(state: FakeState) {
    this.state = state;
    state.onAccountDeleted.push((id) => {
      this.reactions = this.reactions.filter(({ userId }) => userId !== id);
      this.blocks = this.blocks.filter(({ blockedId }) => blockedId !== id);
    });
  }

  newRow(): Row {
    return { id: String((this.rowsMade += 1)), createdAt: this.state.now() };
  }

  add(fields: Omit<Item, "createdAt" | "editedAt" | "publishedAt" | "waitingSince">): Item {
    const item = {
      ...this.newRow(),
      editedAt: null,
      publishedAt: null,
      waitingSince: null,
      ...fields,
    };
    this.setStatus(item, item.status, item.status === "pending");
    this.items.push(item);
    return item;
  }

  setStatus(item: Item, status: DiscussionStatus, isWaiting = false): void {
    item.status = status;
    item.waitingSince = isWaiting ? (item.waitingSince ?? this.state.now()) : null;
    if (status === "visible") item.publishedAt ??= this.state.now();
    for (const report of this.reports)
      if (report.item === item && !isWaiting) report.isOpen = false;
  }

  edit(item: Item, changes: Partial<PostContent>): void {
    Object.assign(item, changes, { editedAt: this.state.now() });
    if (item.status === "hidden") this.setStatus(item, "hidden", true);
  }

  notify(notice: InboxNotice, post: Item, comment?: Item): void {
    this.inbox.push({ ...this.newRow(), ...notice, post, comment, isRead: false });
  }

  author(id: string): Author {
    const member = this.state.members.get(id);
    if (!member) return FORMER_MEMBER;
    return { id, displayName: member.displayName, isMonastery: member.role === "editor" };
  }

  suspensionOf({ suspendedUntil }: Profile): string | null {
    return suspendedUntil && suspendedUntil > this.state.now() ? suspendedUntil : null;
  }

  requireNotSuspended(caller: Profile): void {
    if (this.suspensionOf(caller)) refuse(403, "suspended");
  }

  hasBlocked(reader: Reader, id: string): boolean {
    return this.blocks.some(
      ({ blockerId, blockedId }) => blockerId === reader?.id && blockedId === id,
    );
  }

  isReadable(item: Item, reader: Reader): boolean {
    const statuses = readableStatuses(reader?.role, item.authorId === reader?.id);
    return statuses.includes(item.status) && (!item.post || this.isReadable(item.post, reader));
  }

  isShown(item: Item, reader: Reader): boolean {
    return this.isReadable(item, reader) && !this.hasBlocked(reader, item.authorId);
  }

  isCounted(item: Item, reader: Reader): boolean {
    return item.status === "visible" && !this.hasBlocked(reader, item.authorId);
  }

  find(type: ItemType, id: string): Item | undefined {
    return this.items.find((item) => item.type === type && item.id === id);
  }

  open(type: ItemType, id: string, reader: Reader): Item {
    const item = this.find(type, id);
    return item && this.isReadable(item, reader) ? item : refuse(404, "not_found");
  }

  /** For reading: a listener's block closes a post, and a moderator's does not. */
  openPost(id: string, reader: Reader): Item {
    const post = this.open("post", id, reader);
    return reader?.role !== "listener" || this.isShown(post, reader)
      ? post
      : refuse(404, "not_found");
  }

  openOwn(type: ItemType, id: string, caller: Profile): Item {
    const item = this.open(type, id, caller);
    return item.authorId === caller.id ? item : refuse(403, "forbidden");
  }

  openVisible(type: ItemType, id: string, caller: Profile): Item {
    const item = this.open(type, id, caller);
    return item.status === "visible" ? item : refuse(409, "not_visible");
  }

  /** What an earlier request with this id made, if there was one. */
  repeated(type: ItemType, id: string, caller: Profile): Item | undefined {
    const earlier = this.find(type, id);
    if (earlier && earlier.authorId !== caller.id) refuse(409, "id_taken");
    return earlier && this.open(type, id, caller);
  }
}

export function textOf(item: Item): string {
  return item.title ?? item.body;
}

export function newestFirst<Entry>(rows: Entry[]): Entry[] {
  return [...rows].reverse();
}

/** A page of the rows that are listed. A cursor still works after its own row has left the list. */
export function listPage<Entry extends { id: string }, View>(
  rows: Entry[],
  query: PageQuery,
  isListed: (row: Entry) => boolean,
  view: (row: Entry) => View,
): Page<View> {
  const { items, nextCursor } = toPage(
    rows.filter((row) => isListed(row) || row.id === query.cursor),
    query,
  );
  return { items: items.map(view), nextCursor };
}
