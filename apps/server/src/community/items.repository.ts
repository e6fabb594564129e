import { Injectable } from "@nestjs/common";
import { type DiscussionStatus, readableStatuses, type Target } from "@savana/core";
import type { Caller } from "../access/access";
import { Database } from "../database/database";
import type { Sql } from "../database/sql";
import { conflict, notFound } from "../http/refusal";

/** A post or a comment. */
export interface DiscussionItem extends Target {
  postId: string;
  authorId: string | null;
  status: DiscussionStatus;
  title: string | null;
  body: string;
  editedAt: string | null;
  isWaiting: boolean;
}

type Authored = Pick<DiscussionItem, "authorId" | "status">;

function mayRead(caller: Caller, { authorId, status }: Authored): boolean {
  return readableStatuses(caller.role, authorId === caller.id).includes(status);
}

const TABLES = { post: "posts", comment: "comments" } as const;

export function postTarget(id: string): Target {
  return { targetType: "post", targetId: id };
}

export function commentTarget(id: string): Target {
  return { targetType: "comment", targetId: id };
}

/** What posts and comments have in common. */
@Injectable()
export class ItemsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Runs `work` in a transaction that holds the lock of the item's post, or refuses with 404 if the
   * caller may not read the post or the item.
   */
  change<Result>(
    target: Target,
    caller: Caller,
    work: (sql: Sql, item: DiscussionItem) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (sql) => {
      const { post, item } = await this.lock(sql, target);
      if (!mayRead(caller, post) || !mayRead(caller, item)) throw notFound();
      return work(sql, item);
    });
  }

  /** Every change under a post takes this lock, so each sees what the one before it left. */
  async lock(sql: Sql, target: Target): Promise<{ post: Authored; item: DiscussionItem }> {
    const post = await sql.firstRow<Authored>(
      `SELECT author_id AS "authorId", status FROM posts
       WHERE id = (SELECT post_id FROM discussion_items WHERE type = $1 AND id = $2)
       FOR NO KEY UPDATE`,
      [target.targetType, target.targetId],
    );
    const item = await this.find(sql, target);
    if (!post || !item) throw notFound();
    return { post, item };
  }

  find(sql: Sql, { targetType, targetId }: Target): Promise<DiscussionItem | undefined> {
    return sql.firstRow(
      `SELECT type AS "targetType", id AS "targetId", post_id AS "postId", author_id AS "authorId",
         status, title, body, edited_at AS "editedAt", waiting_since IS NOT NULL AS "isWaiting"
       FROM discussion_items WHERE type = $1 AND id = $2`,
      [targetType, targetId],
    );
  }

  /** Whether the caller has made this item already. Refuses an id that cannot be used again. */
  async isRepeat(target: Target, caller: Caller): Promise<boolean> {
    const earlier = await this.find(this.database, target);
    if (!earlier) return false;
    if (earlier.authorId !== caller.id) throw conflict("id_taken", "Use a new id.");
    if (!mayRead(caller, earlier)) {
      throw conflict("already_removed", "It arrived, and has since been removed or deleted.");
    }
    return true;
  }

  /** An item that is waiting already keeps its place in the queue. */
  async setStatus(
    sql: Sql,
    { targetType, targetId }: Target,
    { status, isWaiting }: Pick<DiscussionItem, "status" | "isWaiting">,
  ): Promise<void> {
    await sql.run(
      `UPDATE ${TABLES[targetType]} SET status = $2,
         status_changed_at = CASE WHEN status = $2 THEN status_changed_at ELSE now() END,
         waiting_since = CASE WHEN $3 THEN coalesce(waiting_since, now()) END
       WHERE id = $1`,
      [targetId, status, isWaiting],
    );
  }

  /**
   * Each edit gets a later stamp than the last, since a moderator's approval names one. Something
   * hidden stays hidden, and joins the queue so that its new words are read.
   */
  async markEdited(sql: Sql, { targetType, targetId }: Target): Promise<void> {
    await sql.run(
      `UPDATE ${TABLES[targetType]}
       SET edited_at = greatest(now(), edited_at + interval '1 millisecond'),
         waiting_since = coalesce(waiting_since, CASE status WHEN 'hidden' THEN now() END)
       WHERE id = $1`,
      [targetId],
    );
  }
}
