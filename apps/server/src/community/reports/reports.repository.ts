import { Injectable } from "@nestjs/common";
import type { CountReply, ReportForm, Target } from "@savana/core";
import type { Sql } from "../../database/sql";
import type { DiscussionItem } from "../items.repository";

const IS_OPEN_ON_TARGET = "target_type = $1 AND target_id = $2 AND status = 'open'";

@Injectable()
export class ReportsRepository {
  /** False if this person has reported this very text before. */
  async insert(
    sql: Sql,
    { targetType, targetId, postId, title, body }: DiscussionItem,
    { reason, note }: ReportForm,
    reporterId: string,
  ): Promise<boolean> {
    const inserted = await sql.run(
      `INSERT INTO reports (target_type, target_id, post_id, title, body, reporter_id, reason, note)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
      [targetType, targetId, postId, title, body, reporterId, reason, note || null],
    );
    return inserted > 0;
  }

  /** How many different people have an open report on it. */
  async countReporters(sql: Sql, { targetType, targetId }: Target): Promise<number> {
    const { count } = await sql.oneRow<CountReply>(
      `SELECT count(DISTINCT reporter_id) FROM reports WHERE ${IS_OPEN_ON_TARGET}`,
      [targetType, targetId],
    );
    return count;
  }

  async resolve(sql: Sql, { targetType, targetId }: Target): Promise<void> {
    const statement = `UPDATE reports SET status = 'resolved' WHERE ${IS_OPEN_ON_TARGET}`;
    await sql.run(statement, [targetType, targetId]);
  }

  /** Erases the reports' copies of deleted text under a post, except where a case is still open. */
  async eraseClosedCases(sql: Sql, postId: string): Promise<void> {
    await sql.run(
      `DELETE FROM reports WHERE post_id = $1 AND NOT EXISTS (
         SELECT FROM discussion_items item
         WHERE item.type = target_type AND item.id = target_id
           AND (item.status <> 'deleted' OR item.waiting_since IS NOT NULL))`,
      [postId],
    );
  }
}
