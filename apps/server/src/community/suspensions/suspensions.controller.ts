import { Body, Controller, Delete, Get, HttpCode, Post, Query } from "@nestjs/common";
import {
  type NewSuspension,
  newSuspensionSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type SuspendedMember,
  suspendedMemberPageSchema,
  suspendedMemberSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { SuspensionsService } from "./suspensions.service";

@Controller("moderation/suspensions")
@Access("moderator")
export class SuspensionsController {
  constructor(private readonly suspensions: SuspensionsService) {}

  @Get()
  @Replies(suspendedMemberPageSchema)
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<SuspendedMember>> {
    return this.suspensions.list(query);
  }

  @Post()
  @Replies(suspendedMemberSchema)
  suspend(
    @Body({ schema: newSuspensionSchema }) suspension: NewSuspension,
    @CurrentCaller() moderator: Caller,
  ): Promise<SuspendedMember> {
    return this.suspensions.suspend(suspension, moderator);
  }

  @Delete(":userId")
  @HttpCode(204)
  lift(@IdParam("userId") userId: string, @CurrentCaller() moderator: Caller): Promise<void> {
    return this.suspensions.lift(userId, moderator);
  }
}
