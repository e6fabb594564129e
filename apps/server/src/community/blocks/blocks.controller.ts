import { Controller, Delete, Get, HttpCode, Put, Query } from "@nestjs/common";
import {
  type BlockedMember,
  blockedMemberPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { invalidInput, notFound } from "../../http/refusal";
import { IdParam } from "../../http/validation";
import { BlocksRepository } from "./blocks.repository";

@Controller("blocks")
@Access("listener")
export class BlocksController {
  constructor(private readonly blocks: BlocksRepository) {}

  @Get()
  @Replies(blockedMemberPageSchema)
  list(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @CurrentCaller() caller: Caller,
  ): Promise<Page<BlockedMember>> {
    return this.blocks.page(caller.id, query);
  }

  @Put(":userId")
  @HttpCode(204)
  async block(@IdParam("userId") userId: string, @CurrentCaller() caller: Caller): Promise<void> {
    if (userId === caller.id) throw invalidInput({ userId: "invalid" });
    if (!(await this.blocks.add(caller.id, userId))) throw notFound();
  }

  @Delete(":userId")
  @HttpCode(204)
  unblock(@IdParam("userId") userId: string, @CurrentCaller() caller: Caller): Promise<void> {
    return this.blocks.remove(caller.id, userId);
  }
}
