import { Injectable } from "@nestjs/common";
import type { DecisionReason, HistoryEntry, HistoryQuery, Page } from "@savana/core";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { toPage } from "../../http/paging";
import { authorOf } from "../communitySql";
import type { DiscussionItem } from "../items.repository";
import { readNumberCursor } from "../paging";

interface Act {
  action: HistoryEntry["action"];
  reason?: DecisionReason;
  /** Left out when reports hid the item. */
  moderatorId?: string;
}

@Injectable()
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  async page(query: HistoryQuery): Promise<Page<HistoryEntry>> {
    const rows = await this.database.rows<HistoryEntry>(
      `SELECT entry.id, entry.action, entry.reason,
         CASE WHEN entry.action <> 'auto_hide' THEN ${authorOf("entry.moderator_id")} END AS moderator,
         ${authorOf("entry.member_id")} AS member,
         CASE WHEN entry.target_id IS NOT NULL THEN json_build_object(
           'targetType', entry.target_type, 'targetId', entry.target_id, 'postId', entry.post_id,
           'text', (SELECT coalesce(title, body) FROM discussion_items
                    WHERE type = entry.target_type AND id = entry.target_id AND status <> 'deleted')
         ) END AS target,
         entry.suspended_until AS "suspendedUntil", entry.created_at AS "createdAt"
       FROM moderation_history entry WHERE entry.id < $1 AND ($3 OR entry.action <> 'close')
       ORDER BY entry.id DESC LIMIT $2`,
      [readNumberCursor(query) ?? Number.MAX_SAFE_INTEGER, query.limit + 1, query.allDecisions],
    );
    return toPage(rows, query.limit, (entry) => entry.id);
  }

  async addDecision(
    sql: Sql,
    item: DiscussionItem,
    { action, reason, moderatorId }: Act,
  ): Promise<void> {
    await sql.run(
      `INSERT INTO moderation_history (action, reason, moderator_id, member_id, target_type, target_id, post_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [action, reason, moderatorId, item.authorId, item.targetType, item.targetId, item.postId],
    );
  }

  async addSuspension(
    sql: Sql,
    memberId: string,
    until: string | null,
    { action, reason, moderatorId }: Act,
  ): Promise<void> {
    await sql.run(
      `INSERT INTO moderation_history (action, reason, moderator_id, member_id, suspended_until)
       VALUES ($1, $2, $3, $4, $5)`,
      [action, reason, moderatorId, memberId, until],
    );
  }

  async lastSuspensionReason(memberId: string): Promise<DecisionReason | null> {
    const entry = await this.database.firstRow<Pick<HistoryEntry, "reason">>(
      `SELECT reason FROM moderation_history WHERE member_id = $1 AND action = 'suspend'
       ORDER BY id DESC LIMIT 1`,
      [memberId],
    );
    return entry?.reason ?? null;
  }
}
