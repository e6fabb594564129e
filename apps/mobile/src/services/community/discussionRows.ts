import type { Comment, Page, Thread } from "@savana/core";

/** One page of a thread's replies. With no cursor it is the first. */
export interface ReplyRange {
  threadId: string;
  cursor: string | undefined;
}

export type DiscussionRow = { key: string } & (
  | { kind: "comment"; comment: Comment }
  | { kind: "moreReplies"; range: ReplyRange }
  | { kind: "moreThreads" }
);

export interface DiscussionParts {
  /** The pages read so far, from the first. */
  threads: Thread[];
  hasMoreThreads: boolean;
  /** The threads of comments that must show wherever they are: one landed on, or just written. */
  sought: Thread[];
  replyPage(range: ReplyRange): Page<Comment> | undefined;
}

function commentRow(comment: Comment): DiscussionRow {
  return { key: comment.id, kind: "comment", comment };
}

/** The sought items that `listed` lacks, each once and oldest first. */
function beyond<Item extends Comment>(listed: Comment[], sought: Item[]): Item[] {
  const byId = new Map<string, Item>();
  for (const item of sought) if (!byId.has(item.id)) byId.set(item.id, item);
  for (const { id } of listed) byId.delete(id);
  return Array.from(byId.values()).sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
}

/** A thread's replies from the first, as far as they run without a gap, and the page after that. */
function unbrokenReplies(
  thread: Thread,
  { replyPage }: DiscussionParts,
): { replies: Comment[]; next?: ReplyRange } {
  const replies = thread.hasEarlierReplies ? [] : [...thread.replies];
  let cursor = thread.hasEarlierReplies ? undefined : thread.repliesCursor;
  while (cursor !== null) {
    const range: ReplyRange = { threadId: thread.id, cursor };
    const page = replyPage(range);
    if (!page) return { replies, next: range };
    replies.push(...page.items);
    cursor = page.nextCursor;
  }
  return { replies };
}

function threadRows(thread: Thread, parts: DiscussionParts): DiscussionRow[] {
  const { replies, next } = unbrokenReplies(thread, parts);
  const sought = parts.sought.filter(({ id }) => id === thread.id).flatMap((each) => each.replies);
  const rowsOf = (comments: Comment[]): DiscussionRow[] =>
    comments.filter(({ status }) => status !== "deleted").map(commentRow);

  const rows = rowsOf(replies);
  if (next) rows.push({ key: `${thread.id}/more`, kind: "moreReplies", range: next });
  rows.push(...rowsOf(beyond(replies, sought)));
  return thread.status === "deleted" && rows.length === 0 ? [] : [commentRow(thread), ...rows];
}

/** A discussion as one flat list, oldest first, with a "more" row wherever something is unread. */
export function discussionRows(parts: DiscussionParts): DiscussionRow[] {
  const rowsOf = (threads: Thread[]): DiscussionRow[] =>
    threads.flatMap((thread) => threadRows(thread, parts));

  const rows = rowsOf(parts.threads);
  const later = rowsOf(beyond(parts.threads, parts.sought));
  if (parts.hasMoreThreads && later.length > 0) rows.push({ key: "more", kind: "moreThreads" });
  return [...rows, ...later];
}
