import { Injectable } from "@nestjs/common";
import type { Comment, CommentChanges, NewComment } from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { invalidInput } from "../../http/refusal";
import { RateLimits } from "../../platform/rateLimits";
import { VisitsRepository } from "../discussions/visits.repository";
import { NoticesRepository } from "../inbox/notices.repository";
import { commentTarget, ItemsRepository, postTarget } from "../items.repository";
import { COMMENT_LIMIT } from "../limits";
import {
  found,
  requireAuthor,
  requireNotSuspended,
  requireUnchanged,
  requireVisible,
} from "../refusals";
import { ReportsRepository } from "../reports/reports.repository";
import { CommentsRepository } from "./comments.repository";

/** Writes comments. `DiscussionsService` reads them. */
@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly comments: CommentsRepository,
    private readonly items: ItemsRepository,
    private readonly visits: VisitsRepository,
    private readonly notices: NoticesRepository,
    private readonly reports: ReportsRepository,
    private readonly rateLimits: RateLimits,
  ) {}

  async create(comment: NewComment, caller: Caller): Promise<Comment> {
    requireNotSuspended(caller);
    if (await this.items.isRepeat(commentTarget(comment.id), caller)) {
      return this.read(this.database, comment.id, caller);
    }
    await this.rateLimits.spend(COMMENT_LIMIT, caller.id);
    return this.items.change(postTarget(comment.postId), caller, async (sql, post) => {
      requireVisible(post);
      const answered = await this.answeredBy(sql, comment, caller);
      if (await this.comments.insert(sql, comment, caller.id)) {
        await this.visits.subscribe(sql, caller.id, post.postId, "following");
        await this.notices.addComment(sql, comment.id, answered?.author.id);
      }
      return this.read(sql, comment.id, caller);
    });
  }

  edit(id: string, { body, editedAt }: CommentChanges, caller: Caller): Promise<Comment> {
    requireNotSuspended(caller);
    return this.items.change(commentTarget(id), caller, async (sql, comment) => {
      requireAuthor(comment, caller);
      if (body !== comment.body) {
        requireUnchanged(comment, editedAt);
        await this.comments.setBody(sql, id, body);
        await this.items.markEdited(sql, comment);
      }
      return this.read(sql, id, caller);
    });
  }

  delete(id: string, caller: Caller): Promise<void> {
    return this.items.change(commentTarget(id), caller, async (sql, comment) => {
      requireAuthor(comment, caller);
      await this.comments.erase(sql, id);
      await this.reports.eraseClosedCases(sql, comment.postId);
    });
  }

  private async read(sql: Sql, id: string, caller: Caller): Promise<Comment> {
    return found(await this.comments.find(sql, id, caller));
  }

  private async answeredBy(
    sql: Sql,
    { postId, parentId }: NewComment,
    caller: Caller,
  ): Promise<Comment | undefined> {
    if (!parentId) return undefined;
    const answered = await this.read(sql, parentId, caller);
    if (answered.postId !== postId) throw invalidInput({ parentId: "invalid" });
    requireVisible(answered);
    return answered;
  }
}
