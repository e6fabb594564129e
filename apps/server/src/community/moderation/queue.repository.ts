import { Injectable } from "@nestjs/common";
import {
  type CountReply,
  type ModerationItem,
  type ModerationItemsQuery,
  moderationPageSchema,
  type Page,
  type PageQuery,
  REPORTS_WITH_ITEM,
} from "@savana/core";
import { Database } from "../../database/database";
import { SqlValues } from "../../database/sql";
import { toPage } from "../../http/paging";
import { authorOf } from "../communitySql";
import { pageBy } from "../paging";

const AUTHOR_RECORD = `
  SELECT json_build_object(
    'role', member.role,
    'memberSince', member.created_at,
    'approvedPosts', (SELECT count(*) FROM posts WHERE author_id = member.id AND was_approved),
    'hiddenItems', (SELECT count(*) FROM discussion_items WHERE author_id = member.id AND status = 'hidden'),
    'removedItems', (SELECT count(*) FROM discussion_items WHERE author_id = member.id AND status = 'removed'),
    'suspensions', (SELECT count(*) FROM moderation_history WHERE member_id = member.id AND action = 'suspend'),
    'suspendedUntil', CASE WHEN member.suspended_until > now() THEN member.suspended_until END
  ) FROM users member WHERE member.id = item.author_id`;

const COMMENT_CONTEXT = `
  SELECT json_build_object(
    'postText', coalesce(post.title, post.body),
    'answeredText', (SELECT body FROM comments WHERE id = item.answered_id AND status <> 'deleted')
  ) FROM posts post WHERE post.id = item.post_id AND item.type = 'comment'`;

const LINKED_TALK = `
  SELECT json_build_object(
    'titleSi', talk.title_si, 'titleEn', talk.title_en, 'positionSec', post.linked_position_sec
  ) FROM posts post JOIN content_items talk ON talk.id = post.linked_item_id
  WHERE post.id = item.post_id`;

const REPORTS_ON_ITEM = "reports WHERE target_type = item.type AND target_id = item.id";
const OPEN_REPORTS = `${REPORTS_ON_ITEM} AND status = 'open'`;

const LATEST_REPORTS = `
  SELECT coalesce(json_agg(report), '[]') FROM (
    SELECT reason, note, title, body, created_at AS "createdAt"
    FROM ${REPORTS_ON_ITEM} AND (status = 'open' OR NOT EXISTS (SELECT FROM ${OPEN_REPORTS}))
    ORDER BY created_at DESC LIMIT ${REPORTS_WITH_ITEM}
  ) report`;

const ITEM_COLUMNS = `
  item.type AS "targetType", item.id AS "targetId", item.post_id AS "postId", item.status,
  ${authorOf("item.author_id")} AS author, (${AUTHOR_RECORD}) AS "authorRecord",
  item.title, item.body, item.created_at AS "createdAt", item.edited_at AS "editedAt",
  item.waiting_since AS "waitingSince", (${COMMENT_CONTEXT}) AS context,
  (SELECT status FROM posts WHERE id = item.post_id) AS "postStatus", (${LINKED_TALK}) AS "linkedTalk",
  (SELECT count(*) FROM ${OPEN_REPORTS}) AS "openReportCount",
  (${LATEST_REPORTS}) AS reports`;

@Injectable()
export class QueueRepository {
  constructor(private readonly database: Database) {}

  waiting(query: PageQuery): Promise<Page<ModerationItem>> {
    return this.page("item.waiting_since", "ASC", query);
  }

  withheld(query: ModerationItemsQuery): Promise<Page<ModerationItem>> {
    return this.page("item.status_changed_at", "DESC", query);
  }

  countWaiting(): Promise<CountReply> {
    return this.database.oneRow(
      "SELECT count(*) FROM discussion_items WHERE waiting_since IS NOT NULL",
    );
  }

  /** The items whose `timeColumn` is set, sorted by it. */
  private async page(
    timeColumn: string,
    direction: "ASC" | "DESC",
    query: PageQuery & Partial<ModerationItemsQuery>,
  ): Promise<Page<ModerationItem>> {
    const values = new SqlValues();
    const rows = await this.database.rows<ModerationItem & { listedAt: string }>(
      `SELECT ${ITEM_COLUMNS}, ${timeColumn} AS "listedAt"
       FROM discussion_items item
       WHERE ${timeColumn} IS NOT NULL ${query.status ? `AND item.status = ${values.add(query.status)}` : ""}
       ${pageBy([timeColumn, "item.id", direction], query, values)}`,
      values.list,
    );
    const page = toPage(rows, query.limit, (item) => [item.listedAt, item.targetId]);
    // Parsing puts the times that came inside JSON into the API's form.
    return moderationPageSchema.parse(page);
  }
}
