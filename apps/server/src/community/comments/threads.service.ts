import { Injectable } from "@nestjs/common";
import {
  type Comment,
  COMMENT_PLACEHOLDER,
  type CommentsQuery,
  type Page,
  type PageQuery,
  REPLIES_EACH_SIDE,
  REPLIES_WITH_THREAD,
  type Thread,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { readNumberCursor, toPageByPlace, withoutPlace } from "../paging";
import { PostsService } from "../posts/posts.service";
import { found } from "../refusals";
import { CommentsRepository, type ThreadStart } from "./comments.repository";

function toThread({ isShown, ...start }: ThreadStart, replies: Page<Comment>): Thread {
  return {
    ...start,
    ...(isShown ? {} : COMMENT_PLACEHOLDER),
    replies: replies.items,
    repliesCursor: replies.nextCursor,
    hasEarlierReplies: false,
  };
}

@Injectable()
export class ThreadsService {
  constructor(
    private readonly database: Database,
    private readonly comments: CommentsRepository,
    private readonly posts: PostsService,
  ) {}

  async list(query: CommentsQuery, reader: Caller | undefined): Promise<Page<Thread>> {
    await this.posts.open(query.postId, reader);
    const { items: starts, nextCursor } = await this.comments.threadStarts(query, reader);
    const limit = REPLIES_WITH_THREAD;
    const threadIds = starts.map((start) => start.id);
    const replies = await this.comments.replies(threadIds, { limit }, reader);
    const items = starts.map((start) => {
      const ownReplies = replies.filter((reply) => reply.parentId === start.id);
      return toThread(start, toPageByPlace<Comment>(ownReplies, limit));
    });
    return { items, nextCursor };
  }

  /** The thread that holds a comment, with the replies on either side of it. */
  async around(commentId: string, reader: Caller | undefined): Promise<Thread> {
    const comment = found(await this.comments.find(this.database, commentId, reader));
    const start = await this.openThread(comment.parentId ?? comment.id, reader);
    const after = await this.comments.placeBefore(comment, REPLIES_EACH_SIDE, reader);
    const limit = 2 * REPLIES_EACH_SIDE + 1;
    const replies = await this.comments.replies([start.id], { after, limit }, reader);
    const thread = toThread(start, toPageByPlace<Comment>(replies, limit));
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
    return toPageByPlace<Comment>(replies, query.limit);
  }

  private async openThread(id: string, reader: Caller | undefined): Promise<ThreadStart> {
    const start = found(await this.comments.threadStart(id, reader));
    await this.posts.open(start.postId, reader);
    return withoutPlace<ThreadStart>(start);
  }
}
