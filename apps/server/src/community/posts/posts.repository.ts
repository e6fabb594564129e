import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import {
  type CountReply,
  type DiscussionStatus,
  isHeldForReview,
  type LinkableItem,
  type Post,
  type PostContent,
  searchKey,
  wordsKey,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { refreshStaleSearchKeys } from "../../content/staleSearchKeys";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { waitingWhileReported } from "../communitySql";

export function postSearchKey({ title, body }: Pick<Post, "title" | "body">): string {
  return `${searchKey([title])} ${wordsKey([body])}`;
}

export async function writePostSearchKeys(sql: Sql, ids: string[]): Promise<void> {
  const posts = await sql.rows<Pick<Post, "id" | "title" | "body">>(
    "SELECT id, title, body FROM posts WHERE id = ANY ($1)",
    [ids],
  );
  await sql.run(
    `UPDATE posts SET search_key = made.key
     FROM unnest($1::uuid[], $2::text[]) AS made (id, key) WHERE posts.id = made.id`,
    [posts.map(({ id }) => id), posts.map(postSearchKey)],
  );
}

function contentValues({ title, body, linkedItemId, linkedPositionSec }: PostContent): unknown[] {
  return [title, body, linkedItemId, linkedPositionSec];
}

@Injectable()
export class PostsRepository implements OnApplicationBootstrap {
  constructor(private readonly database: Database) {}

  onApplicationBootstrap(): Promise<void> {
    return refreshStaleSearchKeys(this.database, "posts", writePostSearchKeys);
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

  async isAuthorHeld(sql: Sql, author: Caller): Promise<boolean> {
    const { count } = await sql.oneRow<CountReply>(
      "SELECT count(*) FROM posts WHERE author_id = $1 AND was_approved",
      [author.id],
    );
    return isHeldForReview(author.role, count);
  }

  async insert(
    sql: Sql,
    { id, authorId, status }: { id: string; authorId: string; status: DiscussionStatus },
    content: PostContent,
  ): Promise<void> {
    await sql.run(
      `INSERT INTO posts (id, author_id, status, title, body, linked_item_id, linked_position_sec,
         published_at, waiting_since)
       VALUES ($1, $2, $3, $4, $5, $6, $7,
         CASE $3 WHEN 'visible' THEN now() END, CASE $3 WHEN 'pending' THEN now() END)
       ON CONFLICT (id) DO NOTHING`,
      [id, authorId, status, ...contentValues(content)],
    );
    await writePostSearchKeys(sql, [id]);
  }

  async setContent(sql: Sql, id: string, content: PostContent): Promise<void> {
    await sql.run(
      `UPDATE posts SET title = $2, body = $3, linked_item_id = $4, linked_position_sec = $5
       WHERE id = $1`,
      [id, ...contentValues(content)],
    );
    await writePostSearchKeys(sql, [id]);
  }

  /** A post that has been in the feed before returns to the place it had. */
  async markApproved(sql: Sql, id: string): Promise<void> {
    await sql.run(
      `UPDATE posts SET was_approved = true, published_at = coalesce(published_at, now())
       WHERE id = $1`,
      [id],
    );
  }

  /** Erases its comments too. Whatever has an open report goes on waiting for a moderator. */
  async erase(sql: Sql, id: string): Promise<void> {
    await sql.run(
      `UPDATE posts item SET status = 'deleted', title = NULL, body = '', linked_item_id = NULL,
         linked_position_sec = NULL, waiting_since = ${waitingWhileReported("post")}
       WHERE id = $1`,
      [id],
    );
    // Replies follow their thread's first comment by cascade.
    await sql.run(
      `DELETE FROM comments WHERE post_id = $1 AND parent_id IS NULL AND thread_number NOT IN (
         SELECT thread_number FROM comments WHERE post_id = $1 AND waiting_since IS NOT NULL)`,
      [id],
    );
    await sql.run(
      `UPDATE comments item
       SET status = 'deleted', body = '', waiting_since = ${waitingWhileReported("comment")}
       WHERE post_id = $1`,
      [id],
    );
    await writePostSearchKeys(sql, [id]);
  }

  /** It takes the place of the post that was pinned. */
  async pin(sql: Sql, id: string): Promise<void> {
    await sql.run(
      `INSERT INTO pinned_post (post_id) VALUES ($1)
       ON CONFLICT (is_only_row) DO UPDATE SET post_id = $1`,
      [id],
    );
  }

  async unpin(id: string): Promise<void> {
    await this.database.run("DELETE FROM pinned_post WHERE post_id = $1", [id]);
  }
}
