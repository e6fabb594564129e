import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from "@nestjs/common";
import {
  type CountReply,
  countReplySchema,
  type NewPost,
  newPostSchema,
  type Page,
  type Post as CommunityPost,
  type PostChanges,
  postChangesSchema,
  type PostCountQuery,
  postCountQuerySchema,
  postPageSchema,
  postSchema,
  type PostsQuery,
  postsQuerySchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { IdParam } from "../../http/idParam";
import { Replies } from "../../http/openApi";
import { PostsService } from "./posts.service";

@Controller("posts")
@Access("listener")
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Get()
  @Access("guest")
  @Replies(postPageSchema)
  list(
    @Query({ schema: postsQuerySchema }) query: PostsQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<Page<CommunityPost>> {
    return this.posts.list(query, reader);
  }

  @Get("count")
  @Access("guest")
  @Replies(countReplySchema)
  count(
    @Query({ schema: postCountQuerySchema }) query: PostCountQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<CountReply> {
    return this.posts.countLinkedTo(query.linkedItemId, reader);
  }

  @Get(":id")
  @Access("guest")
  @Replies(postSchema)
  open(@IdParam() id: string, @CurrentCaller() reader?: Caller): Promise<CommunityPost> {
    return this.posts.open(id, reader);
  }

  @Post()
  @Replies(postSchema)
  create(
    @Body({ schema: newPostSchema }) post: NewPost,
    @CurrentCaller() caller: Caller,
  ): Promise<CommunityPost> {
    return this.posts.create(post, caller);
  }

  @Patch(":id")
  @Replies(postSchema)
  edit(
    @IdParam() id: string,
    @Body({ schema: postChangesSchema }) changes: PostChanges,
    @CurrentCaller() caller: Caller,
  ): Promise<CommunityPost> {
    return this.posts.edit(id, changes, caller);
  }

  @Delete(":id")
  @HttpCode(204)
  delete(@IdParam() id: string, @CurrentCaller() caller: Caller): Promise<void> {
    return this.posts.delete(id, caller);
  }
}
