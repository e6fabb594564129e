import { Injectable } from "@nestjs/common";
import type { InboxDecision, InboxEntry } from "@savana/core";
import type { Sql } from "../../database/sql";
import type { DiscussionItem } from "../items.repository";

interface DecisionNotice {
  userId: string;
  kind: InboxEntry["kind"];
  reason: InboxDecision["reason"] | undefined;
  item: DiscussionItem | undefined;
}

/** Writes inbox entries, in the transaction of the event that they tell of. */
@Injectable()
export class NoticesRepository {
  /** Tells each follower but its writer, once. All that is not a reply to them joins one entry. */
  async addComment(sql: Sql, commentId: string, answeredAuthorId?: string | null): Promise<void> {
    await sql.run(
      `INSERT INTO inbox_entries (user_id, kind, post_id, first_number, last_number, created_at)
       SELECT user_id, CASE user_id WHEN $2 THEN 'reply' ELSE 'comment' END, post_id, number, number, created_at
       FROM comments JOIN post_visits USING (post_id)
       WHERE id = $1 AND subscription = 'following' AND user_id <> author_id
       ON CONFLICT (user_id, post_id) WHERE kind = 'comment' AND NOT is_read
       DO UPDATE SET id = DEFAULT, last_number = excluded.last_number, created_at = excluded.created_at`,
      [commentId, answeredAuthorId],
    );
  }

  async addDecision(sql: Sql, { userId, kind, reason, item }: DecisionNotice): Promise<void> {
    const commentId = item?.targetType === "comment" ? item.targetId : null;
    await sql.run(
      `INSERT INTO inbox_entries (user_id, kind, reason, post_id, comment_id)
       VALUES ($1, $2, $3, $4, $5)`,
      [userId, kind, reason, item?.postId, commentId],
    );
  }
}
