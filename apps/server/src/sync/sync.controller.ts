import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import {
  type AccountIds,
  accountIdsSchema,
  type HeldAccounts,
  heldAccountsSchema,
  type PositionReply,
  positionReplySchema,
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  type PushRequest,
  pushRequestSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../access/access";
import { Replies } from "../http/openApi";
import { IdParam } from "../http/validation";
import { SyncService } from "./sync.service";

@Controller("sync")
@Access("listener")
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post("push")
  @HttpCode(200)
  @Replies(pushReplySchema)
  push(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ): Promise<PushReply> {
    return this.sync.push(caller, request);
  }

  @Get("pull")
  @Replies(pullReplySchema)
  pull(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullReply> {
    return this.sync.pull(caller, query);
  }

  @Get("positions/:id")
  @Replies(positionReplySchema)
  position(@CurrentCaller() caller: Caller, @IdParam() itemId: string): Promise<PositionReply> {
    return this.sync.position(caller.id, itemId);
  }
}

/** Open to anyone, because a deleted account's phones can no longer sign in. */
@Controller("auth/deleted-accounts")
@Access("anyone")
export class DeletedAccountsController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(200)
  @Replies(accountIdsSchema)
  deletedAccounts(
    @Body({ schema: heldAccountsSchema }) request: HeldAccounts,
  ): Promise<AccountIds> {
    return this.sync.deletedAccounts(request);
  }
}
