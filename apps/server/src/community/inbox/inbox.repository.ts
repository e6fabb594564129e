import { Injectable } from "@nestjs/common";
import {
  type CountReply,
  HIGHEST_COUNT,
  type InboxEntry,
  type InboxNotice,
  type Page,
  type PageQuery,
} from "@savana/core";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { toPage } from "../../http/paging";
import { authorOf, isNotBlocked } from "../communitySql";
import { readNumberCursor } from "../paging";

// A decision stays until its post is deleted. A comment stays while everyone can see it.
const SHOWN_ENTRIES = `
  inbox_entries entry
  JOIN posts post ON post.id = entry.post_id
  LEFT JOIN comments comment ON comment.id = entry.comment_id
  WHERE entry.user_id = $1 AND CASE
    WHEN entry.comment_id IS NULL THEN post.status <> 'deleted'
    ELSE post.status = 'visible' AND ${isNotBlocked("post.author_id")}
      AND comment.status = 'visible' AND ${isNotBlocked("comment.author_id")}
  END`;

@Injectable()
export class InboxRepository {
  constructor(private readonly database: Database) {}

  async page(userId: string, query: PageQuery): Promise<Page<InboxEntry>> {
    const rows = await this.database.rows<InboxEntry>(
      `SELECT entry.id, entry.kind, post.id AS "postId", post.status AS "postStatus",
         CASE WHEN post.status IN ('visible', 'pending') THEN coalesce(post.title, post.body) END AS "postText",
         CASE WHEN comment.id IS NOT NULL THEN json_build_object(
           'id', comment.id, 'author', ${authorOf("comment.author_id")}, 'body', comment.body
         ) END AS comment,
         entry.is_read AS "isRead", entry.created_at AS "createdAt"
       FROM ${SHOWN_ENTRIES} AND entry.id < $2 ORDER BY entry.id DESC LIMIT $3`,
      [userId, readNumberCursor(query) ?? Number.MAX_SAFE_INTEGER, query.limit + 1],
    );
    return toPage(rows, query.limit, (entry) => entry.id);
  }

  countUnread(userId: string): Promise<CountReply> {
    return this.database.oneRow(
      `SELECT count(*) FROM (
         SELECT FROM ${SHOWN_ENTRIES} AND NOT entry.is_read LIMIT ${HIGHEST_COUNT}
       ) unread`,
      [userId],
    );
  }

  async markRead(userId: string, upToId: number): Promise<void> {
    await this.database.run(
      "UPDATE inbox_entries SET is_read = true WHERE user_id = $1 AND id <= $2 AND NOT is_read",
      [userId, upToId],
    );
  }

  async add(sql: Sql, entry: InboxNotice & { postId: string; commentId?: string }): Promise<void> {
    await sql.run(
      "INSERT INTO inbox_entries (user_id, kind, post_id, comment_id) VALUES ($1, $2, $3, $4)",
      [entry.userId, entry.kind, entry.postId, entry.commentId],
    );
  }
}
