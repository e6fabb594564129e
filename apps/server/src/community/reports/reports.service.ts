import { Injectable } from "@nestjs/common";
import { type NewReport, REPORTERS_TO_HIDE } from "@savana/core";
import type { Caller } from "../../access/access";
import { conflict, forbidden } from "../../http/refusal";
import { RateLimits } from "../../platform/rateLimits";
import { ItemsRepository } from "../items.repository";
import { REPORT_LIMIT } from "../limits";
import { DecisionsService } from "../moderation/decisions.service";
import { requireVisible } from "../refusals";
import { ReportsRepository } from "./reports.repository";

@Injectable()
export class ReportsService {
  constructor(
    private readonly reports: ReportsRepository,
    private readonly items: ItemsRepository,
    private readonly decisions: DecisionsService,
    private readonly rateLimits: RateLimits,
  ) {}

  async file(report: NewReport, caller: Caller): Promise<void> {
    await this.rateLimits.spend(REPORT_LIMIT, caller.id);
    await this.items.change(report, caller, async (sql, item) => {
      if (item.authorId === caller.id) {
        throw forbidden("own_content", "Nobody reports their own words.");
      }
      requireVisible(item);
      if (!(await this.reports.insert(sql, item, report, caller.id))) {
        if (item.isWaiting) return;
        throw conflict("already_reviewed", "A moderator has reviewed this text and kept it.");
      }

      if ((await this.reports.countReporters(sql, item)) >= REPORTERS_TO_HIDE) {
        await this.decisions.hideUntilReviewed(sql, item);
      } else {
        await this.items.setStatus(sql, item, { status: item.status, isWaiting: true });
      }
    });
  }
}
