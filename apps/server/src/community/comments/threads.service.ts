import { Injectable } from "@nestjs/common";
import {
  type Comment,
  type CommentsQuery,
  type Page,
  type PageQuery,
  REPLIES_EACH_SIDE,
  REPLIES_WITH_THREAD,
  type Thread,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { toPage } from "../../http/paging";
import { readNumberCursor } from "../paging";
import { FeedRepository } from "../posts/feed.repository";
import { found } from "../refusals";
import { CommentsRepository, type ThreadStart } from "./comments.repository";
import { orPlaceholder } from "./commentSql";

function pageOfReplies(rows: Comment[], limit: number): Page<Comment> {
  return toPage(rows, limit, (reply) => reply.number);
}

function toThread(start: ThreadStart, replies: Page<Comment>): Thread {
  return {
    ...orPlaceholder(start),
    replyCount: start.replyCount,
    replies: replies.items,
    repliesCursor: replies.nextCursor,
    hasEarlierReplies: false,
  };
}

/** Reads comments a thread at a time, as the first release of the app does. */
@Injectable()
export class ThreadsService {
  constructor(
    private readonly database: Database,
    private readonly comments: CommentsRepository,
    private readonly feed: FeedRepository,
  ) {}

  async list(query: CommentsQuery, reader: Caller | undefined): Promise<Page<Thread>> {
    await this.feed.state(query.postId, reader);
    const { items: starts, nextCursor } = await this.comments.threadStarts(query, reader);
    const limit = REPLIES_WITH_THREAD;
    const threadIds = starts.map((start) => start.id);
    const replies = await this.comments.replies(threadIds, { limit }, reader);
    const items = starts.map((start) => {
      const ownReplies = replies.filter((reply) => reply.parentId === start.id);
      return toThread(start, pageOfReplies(ownReplies, limit));
    });
    return { items, nextCursor };
  }

  /** The thread that holds a comment, with the replies on either side of it. */
  async around(commentId: string, reader: Caller | undefined): Promise<Thread> {
    const comment = found(await this.comments.find(this.database, commentId, reader));
    const start = await this.openThread(comment.parentId ?? comment.id, reader);
    const after = await this.comments.numberBefore(comment, REPLIES_EACH_SIDE, reader);
    const limit = 2 * REPLIES_EACH_SIDE + 1;
    const replies = await this.comments.replies([start.id], { after, limit }, reader);
    const thread = toThread(start, pageOfReplies(replies, limit));
    return { ...thread, hasEarlierReplies: after !== undefined };
  }

  async replies(
    threadId: string,
    query: PageQuery,
    reader: Caller | undefined,
  ): Promise<Page<Comment>> {
    await this.openThread(threadId, reader);
    const range = { after: readNumberCursor(query), limit: query.limit };
    const replies = await this.comments.replies([threadId], range, reader);
    return pageOfReplies(replies, query.limit);
  }

  private async openThread(id: string, reader: Caller | undefined): Promise<ThreadStart> {
    const start = found(await this.comments.threadStart(id, reader));
    await this.feed.state(start.postId, reader);
    return start;
  }
}
