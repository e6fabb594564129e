import { Injectable } from "@nestjs/common";
import type { Page, Reaction, ReactionsQuery, ReactionState, ReactionType } from "@savana/core";
import type { Caller } from "../../access/access";
import { ItemsRepository, postTarget } from "../items.repository";
import { PostsService } from "../posts/posts.service";
import { requireNotSuspended, requireVisible } from "../refusals";
import { ReactionsRepository } from "./reactions.repository";

@Injectable()
export class ReactionsService {
  constructor(
    private readonly reactions: ReactionsRepository,
    private readonly items: ItemsRepository,
    private readonly posts: PostsService,
  ) {}

  async list(
    postId: string,
    query: ReactionsQuery,
    reader: Caller | undefined,
  ): Promise<Page<Reaction>> {
    await this.posts.open(postId, reader);
    return this.reactions.page(postId, query, reader);
  }

  /** Sets a state and never toggles, so a repeated request is harmless. */
  set(postId: string, type: ReactionType | null, caller: Caller): Promise<ReactionState> {
    requireNotSuspended(caller);
    return this.items.change(postTarget(postId), caller, async (sql, post) => {
      requireVisible(post);
      if (type) await this.reactions.set(sql, caller.id, postId, type);
      else await this.reactions.clear(sql, caller.id, postId);
      return this.reactions.state(sql, caller.id, postId);
    });
  }
}
