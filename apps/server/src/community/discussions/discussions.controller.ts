import { Body, Controller, Get, Put, Query } from "@nestjs/common";
import {
  type DiscussionPage,
  discussionPageSchema,
  type DiscussionQuery,
  discussionQuerySchema,
  type NewComments,
  type NewCommentsQuery,
  newCommentsQuerySchema,
  newCommentsSchema,
  type PostState,
  postStateSchema,
  type ReadMark,
  readMarkSchema,
  type SetSubscription,
  setSubscriptionSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { DiscussionsService } from "./discussions.service";

@Controller("posts/:id")
@Access("listener")
export class DiscussionsController {
  constructor(private readonly discussions: DiscussionsService) {}

  @Get("comments")
  @Access("guest")
  @Replies(discussionPageSchema)
  page(
    @IdParam() postId: string,
    @Query({ schema: discussionQuerySchema }) query: DiscussionQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<DiscussionPage> {
    return this.discussions.page({ postId, reader }, query);
  }

  @Get("new-comments")
  @Replies(newCommentsSchema)
  newComments(
    @IdParam() postId: string,
    @Query({ schema: newCommentsQuerySchema }) { since }: NewCommentsQuery,
    @CurrentCaller() reader: Caller,
  ): Promise<NewComments> {
    return this.discussions.newComments({ postId, reader }, since);
  }

  @Put("read")
  @Replies(postStateSchema)
  markRead(
    @IdParam() postId: string,
    @Body({ schema: readMarkSchema }) { upTo }: ReadMark,
    @CurrentCaller() caller: Caller,
  ): Promise<PostState> {
    return this.discussions.markRead(postId, upTo, caller);
  }

  @Put("subscription")
  @Replies(postStateSchema)
  subscribe(
    @IdParam() postId: string,
    @Body({ schema: setSubscriptionSchema }) { subscription }: SetSubscription,
    @CurrentCaller() caller: Caller,
  ): Promise<PostState> {
    return this.discussions.subscribe(postId, subscription, caller);
  }
}
