import { Injectable } from "@nestjs/common";
import type { Subscription } from "@savana/core";
import type { Sql } from "../../database/sql";

const LAST_NUMBER = "(SELECT coalesce(max(number), 0) FROM comments WHERE post_id = $2)";

/** How far each member has read a post's comments, and whether they follow them. */
@Injectable()
export class VisitsRepository {
  /** The mark never moves back, nor past the last comment. With no `upTo` it goes to the last. */
  async markRead(sql: Sql, userId: string, postId: string, upTo?: number): Promise<void> {
    await sql.run(
      `INSERT INTO post_visits (user_id, post_id, read_up_to) VALUES ($1, $2, least($3, ${LAST_NUMBER}))
       ON CONFLICT (user_id, post_id)
       DO UPDATE SET read_up_to = greatest(post_visits.read_up_to, excluded.read_up_to)`,
      [userId, postId, upTo],
    );
  }

  async subscribe(sql: Sql, userId: string, postId: string, to: Subscription): Promise<void> {
    await sql.run(
      `INSERT INTO post_visits (user_id, post_id, read_up_to, subscription)
       VALUES ($1, $2, ${LAST_NUMBER}, $3)
       ON CONFLICT (user_id, post_id) DO UPDATE SET subscription = $3`,
      [userId, postId, to],
    );
  }
}
