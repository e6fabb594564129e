import { Injectable } from "@nestjs/common";
import type { Comment, CommentsQuery, NewComment, Page } from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { authorOf, countOfBlocked, isNotBlocked, isReadable } from "../communitySql";
import { type Placed, readNumberCursor, toPageByPlace } from "../paging";

/** A thread's first comment. Unless `isShown`, its author and text must not reach the reader. */
export type ThreadStart = Comment & { isShown: boolean; replyCount: number };

function isShown(comment: string, reader: Caller | undefined): string {
  return `(${isReadable(comment, reader)} AND ${isNotBlocked(`${comment}.author_id`)})`;
}

function commentColumns(reader: Caller | undefined): string {
  return `
    comment.id, comment.place, comment.post_id AS "postId", comment.parent_id AS "parentId",
    ${authorOf("comment.author_id")} AS author,
    (SELECT ${authorOf("answered.author_id")} FROM comments answered
     WHERE answered.id = comment.answered_id AND ${isShown("answered", reader)}) AS "replyTo",
    comment.body, comment.status, comment.created_at AS "createdAt", comment.edited_at AS "editedAt"`;
}

const REPLY_COUNT = `comment.reply_count
  - ${countOfBlocked("blocked.post_id = comment.post_id AND blocked.parent_id = comment.id")}`;

function selectThreadStarts(reader: Caller | undefined): string {
  return `
    SELECT ${commentColumns(reader)}, ${isShown("comment", reader)} IS TRUE AS "isShown",
      ${REPLY_COUNT} AS "replyCount"
    FROM comments comment WHERE comment.parent_id IS NULL`;
}

@Injectable()
export class CommentsRepository {
  constructor(private readonly database: Database) {}

  find(sql: Sql, id: string, reader: Caller | undefined): Promise<Placed<Comment> | undefined> {
    return sql.firstRow(
      `SELECT ${commentColumns(reader)} FROM comments comment JOIN posts post ON post.id = comment.post_id
       WHERE comment.id = $2 AND ${isShown("comment", reader)} AND ${isReadable("post", reader)}`,
      [reader?.id, id],
    );
  }

  threadStart(id: string, reader: Caller | undefined): Promise<Placed<ThreadStart> | undefined> {
    const query = `${selectThreadStarts(reader)} AND comment.id = $2`;
    return this.database.firstRow(query, [reader?.id, id]);
  }

  async threadStarts(query: CommentsQuery, reader: Caller | undefined): Promise<Page<ThreadStart>> {
    const rows = await this.database.rows<Placed<ThreadStart>>(
      `${selectThreadStarts(reader)} AND comment.post_id = $2 AND comment.place > $3
         AND (${isShown("comment", reader)} OR ${REPLY_COUNT} > 0)
       ORDER BY comment.place LIMIT $4`,
      [reader?.id, query.postId, readNumberCursor(query) ?? 0, query.limit + 1],
    );
    return toPageByPlace<ThreadStart>(rows, query.limit);
  }

  /** Up to `limit + 1` replies of each thread, oldest first. */
  replies(
    threadIds: string[],
    { after = 0, limit }: { after?: number; limit: number },
    reader: Caller | undefined,
  ): Promise<Placed<Comment>[]> {
    return this.database.rows(
      `SELECT reply.* FROM unnest($2::uuid[]) AS thread (id), LATERAL (
         SELECT ${commentColumns(reader)} FROM comments comment
         WHERE comment.parent_id = thread.id AND comment.place > $3 AND ${isShown("comment", reader)}
         ORDER BY comment.place LIMIT $4
       ) reply
       ORDER BY reply.place`,
      [reader?.id, threadIds, after, limit + 1],
    );
  }

  /** The place of the reply that comes before this one, with `between` others between them. */
  async placeBefore(
    reply: Placed<Comment>,
    between: number,
    reader: Caller | undefined,
  ): Promise<number | undefined> {
    const earlier = await this.database.firstRow<{ place: number }>(
      `SELECT place FROM comments comment
       WHERE parent_id = $2 AND place < $3 AND ${isShown("comment", reader)}
       ORDER BY place DESC OFFSET $4 LIMIT 1`,
      [reader?.id, reply.parentId, reply.place, between],
    );
    return earlier?.place;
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
      "UPDATE comments SET status = 'deleted', body = '', waiting_since = NULL WHERE id = $1",
      [id],
    );
  }
}
