import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from "@nestjs/common";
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
  type PostStates,
  type PostStatesRequest,
  postStatesRequestSchema,
  postStatesSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { Replies } from "../../http/openApi";
import { unauthorized } from "../../http/refusal";
import { IdParam } from "../../http/validation";
import { FeedRepository } from "./feed.repository";
import { PostsService } from "./posts.service";

@Controller("posts")
@Access("listener")
export class PostsController {
  constructor(
    private readonly feed: FeedRepository,
    private readonly posts: PostsService,
  ) {}

  @Get()
  @Access("guest")
  @Replies(postPageSchema)
  list(
    @Query({ schema: postsQuerySchema }) query: PostsQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<Page<CommunityPost>> {
    if ((query.mine || query.following) && !reader) throw unauthorized();
    return this.feed.page(query, reader);
  }

  @Get("count")
  @Access("guest")
  @Replies(countReplySchema)
  count(
    @Query({ schema: postCountQuerySchema }) query: PostCountQuery,
    @CurrentCaller() reader?: Caller,
  ): Promise<CountReply> {
    return this.feed.count(query, reader);
  }

  @Post("states")
  @Access("guest")
  @HttpCode(200)
  @Replies(postStatesSchema)
  async states(
    @Body({ schema: postStatesRequestSchema }) { ids }: PostStatesRequest,
    @CurrentCaller() reader?: Caller,
  ): Promise<PostStates> {
    return { items: await this.feed.states(ids, reader) };
  }

  @Get(":id")
  @Access("guest")
  @Replies(postSchema)
  open(@IdParam() id: string, @CurrentCaller() reader?: Caller): Promise<CommunityPost> {
    return this.feed.open(id, reader);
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

  @Put(":id/pin")
  @Access("moderator")
  @HttpCode(204)
  pin(@IdParam() id: string, @CurrentCaller() moderator: Caller): Promise<void> {
    return this.posts.pin(id, moderator);
  }

  @Delete(":id/pin")
  @Access("moderator")
  @HttpCode(204)
  unpin(@IdParam() id: string, @CurrentCaller() moderator: Caller): Promise<void> {
    return this.posts.unpin(id, moderator);
  }
}
