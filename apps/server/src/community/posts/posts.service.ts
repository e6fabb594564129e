import { isDeepStrictEqual } from "node:util";
import { Injectable } from "@nestjs/common";
import {
  linkProblem,
  type NewPost,
  type Post,
  type PostChanges,
  type PostContent,
  postContentAfter,
  statusAfter,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { invalidInput } from "../../http/refusal";
import { RateLimits } from "../../platform/rateLimits";
import { VisitsRepository } from "../discussions/visits.repository";
import { ItemsRepository, postTarget } from "../items.repository";
import { POST_LIMIT } from "../limits";
import { requireAuthor, requireNotSuspended, requireUnchanged, requireVisible } from "../refusals";
import { ReportsRepository } from "../reports/reports.repository";
import { FeedRepository } from "./feed.repository";
import { PostsRepository } from "./posts.repository";

@Injectable()
export class PostsService {
  constructor(
    private readonly database: Database,
    private readonly posts: PostsRepository,
    private readonly feed: FeedRepository,
    private readonly visits: VisitsRepository,
    private readonly items: ItemsRepository,
    private readonly reports: ReportsRepository,
    private readonly rateLimits: RateLimits,
  ) {}

  async create({ id, ...form }: NewPost, caller: Caller): Promise<Post> {
    requireNotSuspended(caller);
    if (!(await this.items.isRepeat(postTarget(id), caller))) {
      const content = postContentAfter(form);
      await this.checkLink(this.database, content);
      await this.rateLimits.spend(POST_LIMIT, caller.id);
      await this.database.transaction(async (sql) => {
        const status = (await this.posts.isAuthorHeld(sql, caller)) ? "pending" : "visible";
        await this.posts.insert(sql, { id, authorId: caller.id, status }, content);
        await this.visits.subscribe(sql, caller.id, id, "following");
      });
    }
    return this.feed.open(id, caller);
  }

  async edit(id: string, changes: PostChanges, caller: Caller): Promise<Post> {
    requireNotSuspended(caller);
    await this.items.change(postTarget(id), caller, async (sql, post) => {
      requireAuthor(post, caller);
      const before = await this.posts.content(sql, id);
      const after = postContentAfter(changes, before);
      if (isDeepStrictEqual(after, before)) return;

      requireUnchanged(post, changes.editedAt);
      await this.checkLink(sql, after, before);
      await this.posts.setContent(sql, id, after);
      await this.items.markEdited(sql, post);
      const status = statusAfter("edit_while_held", post.status);
      if (status && (await this.posts.isAuthorHeld(sql, caller))) {
        await this.items.setStatus(sql, post, { status, isWaiting: true });
      }
    });
    return this.feed.open(id, caller);
  }

  delete(id: string, caller: Caller): Promise<void> {
    return this.items.change(postTarget(id), caller, async (sql, post) => {
      requireAuthor(post, caller);
      await this.posts.erase(sql, id);
      await this.reports.eraseClosedCases(sql, id);
    });
  }

  pin(id: string, moderator: Caller): Promise<void> {
    requireNotSuspended(moderator);
    return this.items.change(postTarget(id), moderator, async (sql, post) => {
      requireVisible(post);
      await this.posts.pin(sql, id);
    });
  }

  unpin(id: string, moderator: Caller): Promise<void> {
    requireNotSuspended(moderator);
    return this.posts.unpin(id);
  }

  /** A link that an edit leaves alone stays, even if its talk has been unpublished since. */
  private async checkLink(sql: Sql, content: PostContent, before?: PostContent): Promise<void> {
    const { linkedItemId, linkedPositionSec } = content;
    if (linkedItemId === before?.linkedItemId && linkedPositionSec === before.linkedPositionSec) {
      return;
    }
    const field = linkProblem(content, await this.posts.publishedItem(sql, linkedItemId));
    if (field) throw invalidInput({ [field]: "invalid" });
  }
}
