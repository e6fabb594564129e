import { Injectable } from "@nestjs/common";
import type { Comment, CommentsQuery, NewComment, Page } from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { toPage } from "../../http/paging";
import { isReadable, isShown, waitingWhileReported } from "../communitySql";
import { readNumberCursor } from "../paging";
import { commentColumns, isListed, type ListedComment, replyCount } from "./commentSql";

/** A thread's first comment. */
export type ThreadStart = ListedComment & { replyCount: number };

function selectThreadStarts(reader: Caller | undefined): string {
  return `
    SELECT ${commentColumns(reader)}, ${isShown("comment", reader)} IS TRUE AS "isShown",
      ${replyCount(reader)} AS "replyCount"
    FROM comments comment WHERE comment.parent_id IS NULL`;
}

@Injectable()
export class CommentsRepository {
  constructor(private readonly database: Database) {}

  find(sql: Sql, id: string, reader: Caller | undefined): Promise<Comment | undefined> {
    return sql.firstRow(
      `SELECT ${commentColumns(reader)} FROM comments comment JOIN posts post ON post.id = comment.post_id
       WHERE comment.id = $2 AND ${isShown("comment", reader)} AND ${isReadable("post", reader)}`,
      [reader?.id, id],
    );
  }

  threadStart(id: string, reader: Caller | undefined): Promise<ThreadStart | undefined> {
    const query = `${selectThreadStarts(reader)} AND comment.id = $2`;
    return this.database.firstRow(query, [reader?.id, id]);
  }

  async threadStarts(query: CommentsQuery, reader: Caller | undefined): Promise<Page<ThreadStart>> {
    const rows = await this.database.rows<ThreadStart>(
      `${selectThreadStarts(reader)} AND comment.post_id = $2 AND comment.number > $3
         AND ${isListed(reader)}
       ORDER BY comment.number LIMIT $4`,
      [reader?.id, query.postId, readNumberCursor(query) ?? 0, query.limit + 1],
    );
    return toPage(rows, query.limit, (start) => start.number);
  }

  /** Up to `limit + 1` replies of each thread, oldest first. */
  replies(
    threadIds: string[],
    { after = 0, limit }: { after?: number; limit: number },
    reader: Caller | undefined,
  ): Promise<Comment[]> {
    return this.database.rows(
      `SELECT reply.* FROM unnest($2::uuid[]) AS thread (id), LATERAL (
         SELECT ${commentColumns(reader)} FROM comments comment
         WHERE comment.parent_id = thread.id AND comment.number > $3 AND ${isShown("comment", reader)}
         ORDER BY comment.number LIMIT $4
       ) reply
       ORDER BY reply.number`,
      [reader?.id, threadIds, after, limit + 1],
    );
  }

  /** The number of the reply that comes before this one, with `between` others between them. */
  async numberBefore(
    reply: Comment,
    between: number,
    reader: Caller | undefined,
  ): Promise<number | undefined> {
    const earlier = await this.database.firstRow<{ number: number }>(
      `SELECT number FROM comments comment
       WHERE parent_id = $2 AND number < $3 AND ${isShown("comment", reader)}
       ORDER BY number DESC OFFSET $4 LIMIT 1`,
      [reader?.id, reply.parentId, reply.number, between],
    );
    return earlier?.number;
  }

  /** False if a copy of the same request got there first. A reply to a reply joins its thread. */
  async insert(sql: Sql, comment: NewComment, authorId: string): Promise<boolean> {
    const inserted = await sql.run(
      `INSERT INTO comments (id, post_id, author_id, body, answered_id, parent_id)
       VALUES ($1, $2, $3, $4, $5, (SELECT coalesce(parent_id, id) FROM comments WHERE id = $5))
       ON CONFLICT (id) DO NOTHING`,
      [comment.id, comment.postId, authorId, comment.body, comment.parentId],
    );
    return inserted > 0;
  }

  async setBody(sql: Sql, id: string, body: string): Promise<void> {
    await sql.run("UPDATE comments SET body = $2 WHERE id = $1", [id, body]);
  }

  async erase(sql: Sql, id: string): Promise<void> {
    await sql.run(
      `UPDATE comments item
       SET status = 'deleted', body = '', waiting_since = ${waitingWhileReported("comment")}
       WHERE id = $1`,
      [id],
    );
  }
}
