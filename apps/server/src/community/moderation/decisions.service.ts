import { Injectable } from "@nestjs/common";
import {
  type Decision,
  type DecisionResult,
  type DiscussionStatus,
  isOvertaken,
  type ModerationAction,
  statusAfter,
  type StatusEvent,
} from "@savana/core";
import type { Caller } from "../../access/access";
import type { Sql } from "../../database/sql";
import { conflict } from "../../http/refusal";
import { InboxRepository } from "../inbox/inbox.repository";
import { type DiscussionItem, ItemsRepository } from "../items.repository";
import { PostsRepository } from "../posts/posts.repository";
import { requireNotSuspended } from "../refusals";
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
    private readonly items: ItemsRepository,
    private readonly posts: PostsRepository,
    private readonly reports: ReportsRepository,
    private readonly history: HistoryRepository,
    private readonly inbox: InboxRepository,
  ) {}

  decide(decision: Decision, moderator: Caller): Promise<DecisionResult> {
    requireNotSuspended(moderator);
    const { targetType, targetId, action, editedAt = null } = decision;
    return this.items.change(decision, moderator, async (sql, item) => {
      const status = nextStatus(action, item);
      if (status === "visible" && editedAt !== item.editedAt) {
        throw conflict("text_changed", "The text was edited. Read it again and send its editedAt.");
      }
      if (isOvertaken(decision, item)) {
        throw conflict("status_changed", "It has been decided or reported since it was seen.");
      }
      // A second moderator who comes to the same decision changes nothing.
      if (status !== item.status || item.isWaiting) {
        await this.settle(sql, item, status);
        await this.history.addDecision(sql, item, action, moderator.id);
      }
      if (status !== item.status) await this.tellAuthor(sql, item, action);
      return { targetType, targetId, status };
    });
  }

  /** For an item that enough people have reported. It stays in the queue, with its reports open. */
  async hideUntilReviewed(sql: Sql, item: DiscussionItem): Promise<void> {
    const status = nextStatus("auto_hide", item);
    await this.items.setStatus(sql, item, { status, isWaiting: true });
    await this.history.addDecision(sql, item, "auto_hide", null);
    await this.tellAuthor(sql, item, "hide");
  }

  private async settle(sql: Sql, item: DiscussionItem, status: DiscussionStatus): Promise<void> {
    if (item.targetType === "post" && status === "visible") {
      await this.posts.markApproved(sql, item.postId);
    }
    await this.items.setStatus(sql, item, { status, isWaiting: false });
    await this.reports.resolve(sql, item);
  }

  private async tellAuthor(sql: Sql, item: DiscussionItem, kind: ModerationAction): Promise<void> {
    if (item.targetType !== "post" || !item.authorId) return;
    await this.inbox.add(sql, { userId: item.authorId, kind, postId: item.postId });
  }
}
