import { Controller, Get } from "@nestjs/common";
import { type Standing, standingSchema } from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Database } from "../../database/database";
import { Replies } from "../../http/openApi";
import { PostsRepository } from "../posts/posts.repository";
import { HistoryRepository } from "./history.repository";

@Controller("standing")
@Access("listener")
export class StandingController {
  constructor(
    private readonly database: Database,
    private readonly posts: PostsRepository,
    private readonly history: HistoryRepository,
  ) {}

  @Get()
  @Replies(standingSchema)
  async standing(@CurrentCaller() caller: Caller): Promise<Standing> {
    const { id, suspendedUntil } = caller;
    return {
      isHeldForReview: await this.posts.isAuthorHeld(this.database, caller),
      suspensionReason: suspendedUntil ? await this.history.lastSuspensionReason(id) : null,
    };
  }
}
