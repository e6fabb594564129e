import { Injectable } from "@nestjs/common";
import type {
  Page,
  PageQuery,
  Reaction,
  ReactionsQuery,
  ReactionState,
  ReactionType,
  SadhuState,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { CommentsRepository } from "../comments/comments.repository";
import { commentTarget, ItemsRepository, postTarget } from "../items.repository";
import { FeedRepository } from "../posts/feed.repository";
import { found, requireNotSuspended, requireVisible } from "../refusals";
import { ReactionsRepository } from "./reactions.repository";

@Injectable()
export class ReactionsService {
  constructor(
    private readonly reactions: ReactionsRepository,
    private readonly items: ItemsRepository,
    private readonly feed: FeedRepository,
    private readonly comments: CommentsRepository,
    private readonly database: Database,
  ) {}

  async list(
    postId: string,
    query: ReactionsQuery,
    reader: Caller | undefined,
  ): Promise<Page<Reaction>> {
    await this.feed.state(postId, reader);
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

  async listSadhus(
    commentId: string,
    query: PageQuery,
    reader: Caller | undefined,
  ): Promise<Page<Reaction>> {
    found(await this.comments.find(this.database, commentId, reader));
    return this.reactions.pageOfSadhus(commentId, query, reader);
  }

  setSadhu(commentId: string, isGiven: boolean, caller: Caller): Promise<SadhuState> {
    requireNotSuspended(caller);
    return this.items.change(commentTarget(commentId), caller, async (sql, comment) => {
      requireVisible(comment);
      requireVisible(found(await this.items.find(sql, postTarget(comment.postId))));
      if (isGiven) await this.reactions.addSadhu(sql, caller.id, commentId);
      else await this.reactions.removeSadhu(sql, caller.id, commentId);
      const { sadhuCount, hasMySadhu } = found(await this.comments.find(sql, commentId, caller));
      return { sadhuCount, hasMySadhu };
    });
  }
}
