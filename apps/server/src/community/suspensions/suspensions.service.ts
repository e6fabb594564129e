import { Injectable } from "@nestjs/common";
import {
  maySuspend,
  type NewSuspension,
  type Page,
  type PageQuery,
  type SuspendedMember,
  suspensionEnd,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { forbidden, invalidInput } from "../../http/refusal";
import { NoticesRepository } from "../inbox/notices.repository";
import { ItemsRepository } from "../items.repository";
import { HistoryRepository } from "../moderation/history.repository";
import { found, requireNotSuspended } from "../refusals";
import { type LockedMember, SuspensionsRepository } from "./suspensions.repository";

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly database: Database,
    private readonly suspensions: SuspensionsRepository,
    private readonly history: HistoryRepository,
    private readonly items: ItemsRepository,
    private readonly notices: NoticesRepository,
  ) {}

  list(query: PageQuery): Promise<Page<SuspendedMember>> {
    return this.suspensions.page(query);
  }

  /** A new suspension replaces one that is in force. */
  suspend(
    { userId, days, reason, target }: NewSuspension,
    moderator: Caller,
  ): Promise<SuspendedMember> {
    const suspendedUntil = suspensionEnd(days, new Date());
    return this.database.transaction(async (sql) => {
      const item = target && (await this.items.lock(sql, target)).item;
      if (item && item.authorId !== userId) throw invalidInput({ target: "invalid" });
      const { id, displayName, isMonastery } = await this.lockMember(sql, userId, moderator);
      await this.suspensions.setEnd(sql, userId, suspendedUntil);
      await this.history.addSuspension(sql, userId, suspendedUntil, {
        action: "suspend",
        reason,
        moderatorId: moderator.id,
      });
      await this.notices.addDecision(sql, { userId, kind: "suspend", reason, item });
      return { id, displayName, isMonastery, suspendedUntil };
    });
  }

  lift(userId: string, moderator: Caller): Promise<void> {
    return this.database.transaction(async (sql) => {
      const { isSuspended } = await this.lockMember(sql, userId, moderator);
      if (!isSuspended) return;
      await this.suspensions.setEnd(sql, userId, null);
      await this.history.addSuspension(sql, userId, null, {
        action: "lift_suspension",
        moderatorId: moderator.id,
      });
    });
  }

  private async lockMember(sql: Sql, userId: string, moderator: Caller): Promise<LockedMember> {
    requireNotSuspended(moderator);
    const member = found(await this.suspensions.lock(sql, userId));
    if (!maySuspend(moderator.role, member.role)) throw forbidden();
    return member;
  }
}
