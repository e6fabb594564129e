import { Injectable } from "@nestjs/common";
import {
  type Decision,
  type DecisionResult,
  type DiscussionStatus,
  type InboxDecision,
  isOvertaken,
  type ModerationAction,
  statusAfter,
  type StatusEvent,
  takesReason,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { conflict, notFound } from "../../http/refusal";
import { NoticesRepository } from "../inbox/notices.repository";
import { type DiscussionItem, ItemsRepository } from "../items.repository";
import { PostsRepository } from "../posts/posts.repository";
import { requireNotSuspended, requireUnchanged } from "../refusals";
import { ReportsRepository } from "../reports/reports.repository";
import { HistoryRepository } from "./history.repository";

function nextStatus(event: StatusEvent, item: DiscussionItem): DiscussionStatus {
  const status = statusAfter(event, item.status);
  if (!status) throw conflict("status_changed", `That cannot be done: it is ${item.status} now.`);
  return status;
}

@Injectable()
export class DecisionsService {
  constructor(
    private readonly database: Database,
    private readonly items: ItemsRepository,
    private readonly posts: PostsRepository,
    private readonly reports: ReportsRepository,
    private readonly history: HistoryRepository,
    private readonly notices: NoticesRepository,
  ) {}

  decide(decision: Decision, moderator: Caller): Promise<DecisionResult> {
    requireNotSuspended(moderator);
    const { targetType, targetId, action, editedAt = null } = decision;
    const reason = takesReason(action) ? decision.reason : undefined;
    return this.database.transaction(async (sql) => {
      const { item } = await this.items.lock(sql, decision);
      if (item.status === "deleted" && !item.isWaiting) throw notFound();
      const status = nextStatus(action, item);
      if (status === "visible") requireUnchanged(item, editedAt);
      if (isOvertaken(decision, item)) {
        throw conflict("status_changed", "It has been decided or reported since it was seen.");
      }
      // A second moderator who comes to the same decision changes nothing.
      if (status !== item.status || item.isWaiting) {
        await this.settle(sql, item, status);
        await this.history.addDecision(sql, item, { action, reason, moderatorId: moderator.id });
        // A writer never learns of reports that came to nothing.
        const staysVisible = item.status === "visible" && status === "visible";
        if (!staysVisible) await this.tellAuthor(sql, item, action, reason);
      }
      return { targetType, targetId, status };
    });
  }

  /** For an item that enough people have reported. It stays in the queue, with its reports open. */
  async hideUntilReviewed(sql: Sql, item: DiscussionItem): Promise<void> {
    const status = nextStatus("auto_hide", item);
    await this.items.setStatus(sql, item, { status, isWaiting: true });
    await this.history.addDecision(sql, item, { action: "auto_hide" });
    await this.tellAuthor(sql, item, "hide", "reported");
  }

  private async settle(sql: Sql, item: DiscussionItem, status: DiscussionStatus): Promise<void> {
    if (item.targetType === "post" && status === "visible") {
      await this.posts.markApproved(sql, item.postId);
    }
    await this.items.setStatus(sql, item, { status, isWaiting: false });
    await this.reports.resolve(sql, item);
    if (status === "deleted") await this.reports.eraseClosedCases(sql, item.postId);
  }

  private async tellAuthor(
    sql: Sql,
    item: DiscussionItem,
    action: ModerationAction,
    reason: InboxDecision["reason"] | undefined,
  ): Promise<void> {
    if (!item.authorId || action === "close") return;
    await this.notices.addDecision(sql, { userId: item.authorId, kind: action, reason, item });
  }
}
