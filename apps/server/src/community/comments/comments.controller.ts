import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import {
  type Comment,
  type CommentChanges,
  commentChangesSchema,
  commentPageSchema,
  commentSchema,
  type CommentsQuery,
  commentsQuerySchema,
  type NewComment,
  newCommentSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type Thread,
  threadPageSchema,
  threadSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { CommentsService } from "./comments.service";
import { ThreadsService } from "./threads.service";

@Controller("comments")
@Access("listener")
export class CommentsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly comments: CommentsService,
  ) {}

  @Get()
  @Access("guest")
  @Replies(threadPageSchema)
  list(
    @Query({ schema: commentsQuerySchema }) query: CommentsQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<Page<Thread>> {
    return this.threads.list(query, reader);
  }

  @Get(":id")
  @Access("guest")
  @Replies(threadSchema)
  threadAround(@IdParam() id: string, @CurrentCaller() reader?: Caller): Promise<Thread> {
    return this.threads.around(id, reader);
  }

  @Get(":id/replies")
  @Access("guest")
  @Replies(commentPageSchema)
  replies(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<Page<Comment>> {
    return this.threads.replies(id, query, reader);
  }

  @Post()
  @Replies(commentSchema)
  create(
    @Body({ schema: newCommentSchema }) comment: NewComment,
    @CurrentCaller() caller: Caller,
  ): Promise<Comment> {
    return this.comments.create(comment, caller);
  }

  @Patch(":id")
  @Replies(commentSchema)
  edit(
    @IdParam() id: string,
    @Body({ schema: commentChangesSchema }) changes: CommentChanges,
    @CurrentCaller() caller: Caller,
  ): Promise<Comment> {
    return this.comments.edit(id, changes, caller);
  }

  @Delete(":id")
  @HttpCode(204)
  delete(@IdParam() id: string, @CurrentCaller() caller: Caller): Promise<void> {
    return this.comments.delete(id, caller);
  }
}
