import { Injectable } from "@nestjs/common";
import {
  type CountReply,
  type DiscussionStatus,
  HIGHEST_COUNT,
  type LinkableItem,
  type Page,
  type Post,
  type PostContent,
  type PostsQuery,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "../../content/contentSql";
import { Database } from "../../database/database";
import { type Sql, SqlValues } from "../../database/sql";
import { toPage } from "../../http/paging";
import { authorOf, countOfBlocked, isNotBlocked, isReadable } from "../communitySql";
import { pageByMoment } from "../paging";
import { REACTION_STATE_COLUMNS } from "../reactions/reactions.repository";

const POST_COLUMNS = `
  post.id, ${authorOf("post.author_id")} AS author, post.title, post.body, post.status,
  post.linked_item_id AS "linkedItemId", post.linked_position_sec AS "linkedPositionSec",
  (SELECT to_json(summary) FROM (
     SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES}
     WHERE item.id = post.linked_item_id AND item.status = 'published'
   ) summary) AS "linkedItem",
  post.created_at AS "createdAt", post.edited_at AS "editedAt", post.published_at AS "publishedAt",
  ${REACTION_STATE_COLUMNS},
  post.comment_count - ${countOfBlocked("blocked.post_id = post.id")} AS "commentCount"`;

const IS_IN_FEED = `post.status = 'visible' AND ${isNotBlocked("post.author_id")}`;

function toPost(row: Post): Post {
  if (!row.linkedItem) return { ...row, linkedItemId: null, linkedPositionSec: null };
  // Inside JSON, PostgreSQL writes a moment in its own time zone.
  const publishedAt = new Date(row.linkedItem.publishedAt).toISOString();
  return { ...row, linkedItem: { ...row.linkedItem, publishedAt } };
}

function contentValues({ title, body, linkedItemId, linkedPositionSec }: PostContent): unknown[] {
  return [title, body, linkedItemId, linkedPositionSec];
}

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  async page(query: PostsQuery, reader: Caller | undefined): Promise<Page<Post>> {
    const values = new SqlValues();
    values.add(reader?.id);
    const { mine, linkedItemId, limit } = query;
    // A member's own list goes by when they wrote each post, as some were never published.
    const moment = mine ? "post.created_at" : "post.published_at";
    const rows = await this.database.rows<Post>(
      `SELECT ${POST_COLUMNS} FROM posts post
       WHERE ${mine ? `post.author_id = $1 AND ${isReadable("post", reader)}` : IS_IN_FEED}
         ${linkedItemId ? `AND post.linked_item_id = ${values.add(linkedItemId)}` : ""}
       ${pageByMoment([moment, "post.id", "DESC"], query, values)}`,
      values.list,
    );
    const posts = rows.map(toPost);
    return toPage(posts, limit, (post) => [mine ? post.createdAt : post.publishedAt, post.id]);
  }

  countLinkedTo(itemId: string, reader: Caller | undefined): Promise<CountReply> {
    return this.database.oneRow(
      `SELECT count(*) FROM (
         SELECT FROM posts post WHERE linked_item_id = $2 AND ${IS_IN_FEED}
         ORDER BY published_at DESC LIMIT ${HIGHEST_COUNT}
       ) linked`,
      [reader?.id, itemId],
    );
  }

  /** A moderator's own blocks do not stop them opening a post from the queue. */
  async find(id: string, reader: Caller | undefined): Promise<Post | undefined> {
    const row = await this.database.firstRow<Post>(
      `SELECT ${POST_COLUMNS} FROM posts post WHERE post.id = $2 AND ${isReadable("post", reader)}
         ${reader?.role === "listener" ? `AND ${isNotBlocked("post.author_id")}` : ""}`,
      [reader?.id, id],
    );
    return row && toPost(row);
  }

  content(sql: Sql, id: string): Promise<PostContent> {
    return sql.oneRow(
      `SELECT title, body, linked_item_id AS "linkedItemId", linked_position_sec AS "linkedPositionSec"
       FROM posts WHERE id = $1`,
      [id],
    );
  }

  publishedItem(sql: Sql, itemId: string | null): Promise<LinkableItem | undefined> {
    return sql.firstRow(
      `SELECT kind, duration_sec AS "durationSec" FROM content_items
       WHERE id = $1 AND status = 'published'`,
      [itemId],
    );
  }

  async countApproved(sql: Sql, authorId: string): Promise<number> {
    const { count } = await sql.oneRow<CountReply>(
      "SELECT count(*) FROM posts WHERE author_id = $1 AND was_approved",
      [authorId],
    );
    return count;
  }

  async insert(
    { id, authorId, status }: { id: string; authorId: string; status: DiscussionStatus },
    content: PostContent,
  ): Promise<void> {
    await this.database.run(
      `INSERT INTO posts (id, author_id, status, title, body, linked_item_id, linked_position_sec,
         published_at, waiting_since)
       VALUES ($1, $2, $3, $4, $5, $6, $7,
         CASE $3 WHEN 'visible' THEN now() END, CASE $3 WHEN 'pending' THEN now() END)
       ON CONFLICT (id) DO NOTHING`,
      [id, authorId, status, ...contentValues(content)],
    );
  }

  async setContent(sql: Sql, id: string, content: PostContent): Promise<void> {
    await sql.run(
      `UPDATE posts SET title = $2, body = $3, linked_item_id = $4, linked_position_sec = $5
       WHERE id = $1`,
      [id, ...contentValues(content)],
    );
  }

  /** A post that has been in the feed before returns to the place it had. */
  async markApproved(sql: Sql, id: string): Promise<void> {
    await sql.run(
      `UPDATE posts SET was_approved = true, published_at = coalesce(published_at, now())
       WHERE id = $1`,
      [id],
    );
  }

  /** Its discussion goes with it: replies follow their thread's first comment by cascade. */
  async erase(sql: Sql, id: string): Promise<void> {
    await sql.run(
      `UPDATE posts SET status = 'deleted', title = NULL, body = '', linked_item_id = NULL,
         linked_position_sec = NULL, waiting_since = NULL
       WHERE id = $1`,
      [id],
    );
    await sql.run("DELETE FROM comments WHERE post_id = $1 AND parent_id IS NULL", [id]);
  }
}
