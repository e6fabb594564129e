import { randomUUID } from "node:crypto";
import type {
  Author,
  Comment,
  DiscussionPage,
  InboxEntry,
  ModerationItem,
  Page,
  Post,
} from "@savana/core";

export const MONASTERY: Author = {
  id: randomUUID(),
  displayName: "Monastery office",
  isMonastery: true,
};

export function aPage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function aDiscussion(
  items: Comment[],
  fields: Partial<DiscussionPage> = {},
): DiscussionPage {
  const post = { id: items[0]?.postId ?? randomUUID(), withdrawnCommentCount: 0 };
  return { post, items, nextCursor: null, previousCursor: null, earlierCount: 0, ...fields };
}

/** By the post's author, unless `fields` say otherwise. */
export function aComment(post: Post, fields: Partial<Comment> = {}): Comment {
  return {
    id: randomUUID(),
    number: 1,
    postId: post.id,
    parentId: null,
    author: post.author,
    replyTo: null,
    body: `Comment ${fields.number ?? 1}`,
    status: "visible",
    createdAt: post.createdAt,
    editedAt: null,
    sadhuCount: 0,
    hasMySadhu: false,
    ...fields,
  };
}

export function anInboxEntry(post: Post, fields: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: 1,
    kind: "comment",
    postId: post.id,
    postStatus: post.status,
    postText: post.body,
    comment: fields.decision ? null : aComment(post),
    commentCount: 1,
    decision: null,
    isRead: false,
    createdAt: post.createdAt,
    ...fields,
  };
}

export function aQueueItem(post: Post, fields: Partial<ModerationItem> = {}): ModerationItem {
  const { id, status, author, title, body, createdAt, editedAt } = post;
  return {
    targetType: "post",
    targetId: id,
    postId: id,
    status,
    postStatus: status,
    author,
    authorRecord: null,
    title,
    body,
    createdAt,
    editedAt,
    waitingSince: createdAt,
    context: null,
    linkedTalk: null,
    openReportCount: 0,
    reports: [],
    ...fields,
  };
}
