import { Controller, Delete, Get, Put, Query } from "@nestjs/common";
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
  type Reaction,
  reactionPageSchema,
  type SadhuState,
  sadhuStateSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { ReactionsService } from "./reactions.service";

@Controller("comments/:id/sadhu")
@Access("listener")
export class CommentSadhuController {
  constructor(private readonly reactions: ReactionsService) {}

  @Get()
  @Access("guest")
  @Replies(reactionPageSchema)
  list(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<Page<Reaction>> {
    return this.reactions.listSadhus(id, query, reader);
  }

  @Put()
  @Replies(sadhuStateSchema)
  set(@IdParam() id: string, @CurrentCaller() caller: Caller): Promise<SadhuState> {
    return this.reactions.setSadhu(id, true, caller);
  }

  @Delete()
  @Replies(sadhuStateSchema)
  clear(@IdParam() id: string, @CurrentCaller() caller: Caller): Promise<SadhuState> {
    return this.reactions.setSadhu(id, false, caller);
  }
}
