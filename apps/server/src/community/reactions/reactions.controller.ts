import { Body, Controller, Delete, Get, Put, Query } from "@nestjs/common";
import {
  type Page,
  type Reaction,
  reactionPageSchema,
  type ReactionsQuery,
  reactionsQuerySchema,
  type ReactionState,
  reactionStateSchema,
  type SetReaction,
  setReactionSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { ReactionsService } from "./reactions.service";

@Controller("reactions/:postId")
@Access("listener")
export class ReactionsController {
  constructor(private readonly reactions: ReactionsService) {}

  @Get()
  @Access("guest")
  @Replies(reactionPageSchema)
  list(
    @IdParam("postId") postId: string,
    @Query({ schema: reactionsQuerySchema }) query: ReactionsQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<Page<Reaction>> {
    return this.reactions.list(postId, query, reader);
  }

  @Put()
  @Replies(reactionStateSchema)
  set(
    @IdParam("postId") postId: string,
    @Body({ schema: setReactionSchema }) { type }: SetReaction,
    @CurrentCaller() caller: Caller,
  ): Promise<ReactionState> {
    return this.reactions.set(postId, type, caller);
  }

  @Delete()
  @Replies(reactionStateSchema)
  clear(
    @IdParam("postId") postId: string,
    @CurrentCaller() caller: Caller,
  ): Promise<ReactionState> {
    return this.reactions.set(postId, null, caller);
  }
}
