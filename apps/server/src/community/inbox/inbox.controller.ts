import { Body, Controller, Get, HttpCode, Post, Query } from "@nestjs/common";
import {
  type CountReply,
  countReplySchema,
  type InboxEntry,
  type InboxFilter,
  inboxFilterSchema,
  inboxPageSchema,
  type InboxQuery,
  inboxQuerySchema,
  type MarkRead,
  markReadSchema,
  type Page,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { InboxRepository } from "./inbox.repository";

@Controller("inbox")
@Access("listener")
export class InboxController {
  constructor(private readonly inbox: InboxRepository) {}

  @Get()
  @Replies(inboxPageSchema)
  list(
    @Query({ schema: inboxQuerySchema }) query: InboxQuery,
    @CurrentCaller() caller: Caller,
  ): Promise<Page<InboxEntry>> {
    return this.inbox.page(caller.id, query);
  }

  @Get("unread")
  @Replies(countReplySchema)
  countUnread(
    @Query({ schema: inboxFilterSchema }) filter: InboxFilter,
    @CurrentCaller() caller: Caller,
  ): Promise<CountReply> {
    return this.inbox.countUnread(caller.id, filter);
  }

  @Post("read")
  @HttpCode(204)
  markRead(
    @Body({ schema: markReadSchema }) { upToId }: MarkRead,
    @CurrentCaller() caller: Caller,
  ): Promise<void> {
    return this.inbox.markRead(caller.id, upToId);
  }
}
