import { isDeepStrictEqual } from "node:util";
import { Injectable } from "@nestjs/common";
import {
  type CountReply,
  isHeldForReview,
  linkProblem,
  type NewPost,
  type Page,
  type Post,
  type PostChanges,
  type PostContent,
  postContentAfter,
  type PostsQuery,
  statusAfter,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { invalidInput, unauthorized } from "../../http/refusal";
import { RateLimits } from "../../platform/rateLimits";
import { ItemsRepository, postTarget } from "../items.repository";
import { POST_LIMIT } from "../limits";
import { found, requireAuthor, requireNotSuspended } from "../refusals";
import { ReportsRepository } from "../reports/reports.repository";
import { PostsRepository } from "./posts.repository";

@Injectable()
export class PostsService {
  constructor(
    private readonly database: Database,
    private readonly posts: PostsRepository,
    private readonly items: ItemsRepository,
    private readonly reports: ReportsRepository,
    private readonly rateLimits: RateLimits,
  ) {}

  list(query: PostsQuery, reader: Caller | undefined): Promise<Page<Post>> {
    if (query.mine && !reader) throw unauthorized();
    return this.posts.page(query, reader);
  }

  countLinkedTo(itemId: string, reader: Caller | undefined): Promise<CountReply> {
    return this.posts.countLinkedTo(itemId, reader);
  }

  async open(id: string, reader: Caller | undefined): Promise<Post> {
    return found(await this.posts.find(id, reader));
  }

  async create({ id, ...form }: NewPost, caller: Caller): Promise<Post> {
    requireNotSuspended(caller);
    if (!(await this.items.isRepeat(postTarget(id), caller))) {
      const content = postContentAfter(form);
      await this.checkLink(this.database, content);
      await this.rateLimits.spend(POST_LIMIT, caller.id);
      const status = (await this.isHeld(this.database, caller)) ? "pending" : "visible";
      await this.posts.insert({ id, authorId: caller.id, status }, content);
    }
    return this.open(id, caller);
  }

  async edit(id: string, changes: PostChanges, caller: Caller): Promise<Post> {
    requireNotSuspended(caller);
    await this.items.change(postTarget(id), caller, async (sql, post) => {
      requireAuthor(post, caller);
      const before = await this.posts.content(sql, id);
      const after = postContentAfter(changes, before);
      if (isDeepStrictEqual(after, before)) return;

      await this.checkLink(sql, after, before);
      await this.posts.setContent(sql, id, after);
      await this.items.markEdited(sql, post);
      const status = statusAfter("edit_while_held", post.status);
      if (status && (await this.isHeld(sql, caller))) {
        await this.items.setStatus(sql, post, { status, isWaiting: true });
      }
    });
    return this.open(id, caller);
  }

  delete(id: string, caller: Caller): Promise<void> {
    return this.items.change(postTarget(id), caller, async (sql, post) => {
      requireAuthor(post, caller);
      await this.posts.erase(sql, id);
      await this.reports.resolveAllUnder(sql, id);
    });
  }

  private async isHeld(sql: Sql, author: Caller): Promise<boolean> {
    return isHeldForReview(author.role, await this.posts.countApproved(sql, author.id));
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
