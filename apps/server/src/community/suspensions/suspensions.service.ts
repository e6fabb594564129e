import { Injectable } from "@nestjs/common";
import {
  maySuspend,
  type Member,
  type NewSuspension,
  type Page,
  type PageQuery,
  type SuspendedMember,
  suspensionEnd,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { forbidden } from "../../http/refusal";
import { HistoryRepository } from "../moderation/history.repository";
import { found, requireNotSuspended } from "../refusals";
import { SuspensionsRepository } from "./suspensions.repository";

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly database: Database,
    private readonly suspensions: SuspensionsRepository,
    private readonly history: HistoryRepository,
  ) {}

  list(query: PageQuery): Promise<Page<SuspendedMember>> {
    return this.suspensions.page(query);
  }

  /** A new suspension replaces one that is in force. */
  async suspend({ userId, days }: NewSuspension, moderator: Caller): Promise<SuspendedMember> {
    const suspendedUntil = suspensionEnd(days, new Date());
    return { ...(await this.setEnd(userId, suspendedUntil, moderator)), suspendedUntil };
  }

  async lift(userId: string, moderator: Caller): Promise<void> {
    await this.setEnd(userId, null, moderator);
  }

  private setEnd(userId: string, until: string | null, moderator: Caller): Promise<Member> {
    requireNotSuspended(moderator);
    return this.database.transaction(async (sql) => {
      const { role, isSuspended, ...member } = found(await this.suspensions.lock(sql, userId));
      if (!maySuspend(moderator.role, role)) throw forbidden();
      if (until || isSuspended) {
        await this.suspensions.setEnd(sql, userId, until);
        await this.history.addSuspension(sql, userId, until, moderator.id);
      }
      return member;
    });
  }
}
