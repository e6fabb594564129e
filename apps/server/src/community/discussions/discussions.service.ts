import { Injectable } from "@nestjs/common";
import {
  COMMENTS_BEFORE_OPENING,
  type DiscussionPage,
  type DiscussionQuery,
  type NewComments,
  type PostState,
  type Subscription,
} from "@savana/core";
import { z } from "zod";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { readCursor, writeCursor } from "../../http/paging";
import { orPlaceholder } from "../comments/commentSql";
import { InboxRepository } from "../inbox/inbox.repository";
import { FeedRepository } from "../posts/feed.repository";
import { type Discussion, DiscussionsRepository, type SortKey } from "./discussions.repository";
import { VisitsRepository } from "./visits.repository";

const START: SortKey = [0, 0];
const END: SortKey = [Number.MAX_SAFE_INTEGER, 0];

const cursorSchema = z.tuple([z.enum(["from", "before"]), z.tuple([z.int(), z.int()])]);

/** A page holds up to `before` comments that precede `key`, and the rest of its limit from there. */
interface PageStart {
  key: SortKey;
  before: number;
}

@Injectable()
export class DiscussionsService {
  constructor(
    private readonly database: Database,
    private readonly discussions: DiscussionsRepository,
    private readonly visits: VisitsRepository,
    private readonly feed: FeedRepository,
    private readonly inbox: InboxRepository,
  ) {}

  async page(discussion: Discussion, query: DiscussionQuery): Promise<DiscussionPage> {
    const { id, commentCount, withdrawnCommentCount } = await this.feed.state(
      discussion.postId,
      discussion.reader,
    );
    const { key, before } = await this.startOf(discussion, query, commentCount);
    const after = query.limit - before;
    // One more on each side tells whether the discussion goes on there.
    const earlier = await this.discussions.comments(discussion, "before", key, before + 1);
    const later = await this.discussions.comments(discussion, "from", key, after + 1);
    const rows = [...earlier.slice(0, before).reverse(), ...later.slice(0, after)];

    const items = rows.map(({ sortKey: _sortKey, ...comment }) => orPlaceholder(comment));
    const next = later[after];
    const nextCursor = next ? writeCursor(["from", next.sortKey]) : null;
    const page = { post: { id, withdrawnCommentCount }, items, nextCursor };
    if (earlier.length <= before) return { ...page, previousCursor: null, earlierCount: 0 };

    const firstKey = rows[0]?.sortKey ?? key;
    const earlierCount = commentCount - (await this.discussions.countFrom(discussion, firstKey));
    const previousCursor = writeCursor(["before", firstKey]);
    return { ...page, previousCursor, earlierCount: Math.max(earlierCount, 0) };
  }

  async newComments(discussion: Discussion, since: number): Promise<NewComments> {
    await this.feed.state(discussion.postId, discussion.reader);
    return { items: await this.discussions.newComments(discussion, since) };
  }

  async markRead(postId: string, upTo: number | undefined, caller: Caller): Promise<PostState> {
    await this.feed.state(postId, caller);
    await this.visits.markRead(this.database, caller.id, postId, upTo);
    await this.inbox.markCommentsRead(caller.id, postId);
    return this.feed.state(postId, caller);
  }

  async subscribe(postId: string, to: Subscription, caller: Caller): Promise<PostState> {
    await this.feed.state(postId, caller);
    await this.visits.subscribe(this.database, caller.id, postId, to);
    return this.feed.state(postId, caller);
  }

  private async startOf(
    discussion: Discussion,
    query: DiscussionQuery,
    commentCount: number,
  ): Promise<PageStart> {
    const { at, since, limit } = query;
    const cursor = readCursor(query.cursor, cursorSchema);
    if (cursor) {
      const [side, key] = cursor;
      return { key, before: side === "before" ? limit : 0 };
    }
    if (at === "first") return { key: START, before: 0 };
    if (at === "latest") return { key: END, before: limit };

    const id =
      at === "new" ? (await this.discussions.newComments(discussion, since, 1))[0]?.id : at;
    const key = id ? await this.discussions.sortKeyOf(discussion.postId, id) : undefined;
    if (!key) return { key: START, before: 0 };
    // A short discussion is shown whole.
    const halfPage = Math.floor(limit / 2);
    return {
      key,
      before: commentCount <= halfPage ? halfPage : Math.min(COMMENTS_BEFORE_OPENING, halfPage),
    };
  }
}
