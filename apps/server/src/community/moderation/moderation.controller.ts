import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import {
  type CountReply,
  countReplySchema,
  type Decision,
  type DecisionResult,
  decisionResultSchema,
  decisionSchema,
  type HistoryEntry,
  historyPageSchema,
  type HistoryQuery,
  historyQuerySchema,
  type ModerationItem,
  type ModerationItemsQuery,
  moderationItemsQuerySchema,
  moderationPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { DecisionsService } from "./decisions.service";
import { HistoryRepository } from "./history.repository";
import { QueueRepository } from "./queue.repository";

@Controller("moderation")
@Access("moderator")
export class ModerationController {
  constructor(
    private readonly queue: QueueRepository,
    private readonly decisions: DecisionsService,
    private readonly history: HistoryRepository,
  ) {}

  @Get("queue")
  @Replies(moderationPageSchema)
  waiting(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<ModerationItem>> {
    return this.queue.waiting(query);
  }

  @Get("waiting")
  @Replies(countReplySchema)
  countWaiting(): Promise<CountReply> {
    return this.queue.countWaiting();
  }

  @Get("items")
  @Replies(moderationPageSchema)
  withheld(
    @Query({ schema: moderationItemsQuerySchema }) query: ModerationItemsQuery,
  ): Promise<Page<ModerationItem>> {
    return this.queue.withheld(query);
  }

  @Post("actions")
  @HttpCode(200)
  @Replies(decisionResultSchema)
  decide(
    @Body({ schema: decisionSchema }) decision: Decision,
    @CurrentCaller() moderator: Caller,
  ): Promise<DecisionResult> {
    return this.decisions.decide(decision, moderator);
  }

  @Get("history")
  @Replies(historyPageSchema)
  listHistory(
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<Page<HistoryEntry>> {
    return this.history.page(query);
  }
}
