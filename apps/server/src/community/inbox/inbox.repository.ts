import { Injectable } from "@nestjs/common";
import {
  type CountReply,
  EXCERPT_LENGTH,
  HIGHEST_COUNT,
  type InboxEntry,
  type InboxFilter,
  type InboxQuery,
  type Page,
} from "@savana/core";
import { Database } from "../../database/database";
import { toPage } from "../../http/paging";
import { authorOf, isNotBlocked } from "../communitySql";
import { readNumberCursor } from "../paging";

/** Those of an entry's comments that everyone can see now. */
const COMMENTS_OF_ENTRY = `
  comments comment
  WHERE comment.post_id = entry.post_id AND comment.number BETWEEN entry.first_number AND entry.last_number
    AND comment.status = 'visible' AND comment.author_id IS DISTINCT FROM $1
    AND ${isNotBlocked("comment.author_id")}`;

// A decision stays until its post or comment is deleted. $2 is `allDecisions`.
const SHOWN_ENTRIES = `
  inbox_entries entry
  LEFT JOIN posts post ON post.id = entry.post_id
  LEFT JOIN comments decided ON decided.id = entry.comment_id
  WHERE entry.user_id = $1 AND CASE
    WHEN entry.kind IN ('comment', 'reply') THEN post.status = 'visible'
      AND ${isNotBlocked("post.author_id")} AND EXISTS (SELECT FROM ${COMMENTS_OF_ENTRY})
    WHEN entry.kind = 'suspend' THEN $2
    WHEN decided.id IS NOT NULL THEN $2 AND decided.status <> 'deleted'
    ELSE post.status <> 'deleted'
  END`;

const POST_TEXT = `
  CASE WHEN post.status = 'visible' OR post.status = 'pending' AND post.author_id = $1
    THEN coalesce(post.title, post.body) END`;

const LATEST_COMMENT = `
  SELECT json_build_object('id', comment.id, 'author', ${authorOf("comment.author_id")}, 'body', comment.body)
  FROM ${COMMENTS_OF_ENTRY} ORDER BY comment.number DESC LIMIT 1`;

const DECISION = `
  CASE WHEN entry.kind NOT IN ('comment', 'reply') THEN json_build_object(
    'reason', entry.reason,
    'target', CASE WHEN coalesce(decided.status, post.status) <> 'deleted' THEN json_build_object(
      'targetType', CASE WHEN decided.id IS NULL THEN 'post' ELSE 'comment' END,
      'targetId', coalesce(decided.id, post.id),
      'excerpt', left(coalesce(decided.body, post.title, post.body), ${EXCERPT_LENGTH}),
      'canOpen', decided.status IS DISTINCT FROM 'removed'
        AND (post.status = 'visible' OR post.author_id = $1 AND post.status <> 'removed')
    ) END
  ) END`;

@Injectable()
export class InboxRepository {
  constructor(private readonly database: Database) {}

  async page(userId: string, query: InboxQuery): Promise<Page<InboxEntry>> {
    const rows = await this.database.rows<InboxEntry>(
      `SELECT entry.id, entry.kind, post.id AS "postId", post.status AS "postStatus",
         ${POST_TEXT} AS "postText", (${LATEST_COMMENT}) AS comment, ${DECISION} AS decision,
         (SELECT count(*) FROM (SELECT FROM ${COMMENTS_OF_ENTRY} LIMIT ${HIGHEST_COUNT}) counted)
           AS "commentCount",
         entry.is_read AS "isRead", entry.created_at AS "createdAt"
       FROM ${SHOWN_ENTRIES} AND ($3::bigint IS NULL OR entry.id < $3)
         AND ($4::bigint IS NULL OR entry.id > $4 AND NOT entry.is_read)
       ORDER BY entry.id DESC LIMIT $5`,
      [userId, query.allDecisions, readNumberCursor(query), query.unreadAfter, query.limit + 1],
    );
    return toPage(rows, query.limit, (entry) => entry.id);
  }

  countUnread(userId: string, { allDecisions }: InboxFilter): Promise<CountReply> {
    return this.database.oneRow(
      `SELECT count(*) FROM (
         SELECT FROM ${SHOWN_ENTRIES} AND NOT entry.is_read LIMIT ${HIGHEST_COUNT}
       ) unread`,
      [userId, allDecisions],
    );
  }

  async markRead(userId: string, upToId: number): Promise<void> {
    await this.database.run(
      "UPDATE inbox_entries SET is_read = true WHERE user_id = $1 AND id <= $2 AND NOT is_read",
      [userId, upToId],
    );
  }

  /** Comments that were read in their discussion are no longer news. */
  async markCommentsRead(userId: string, postId: string): Promise<void> {
    await this.database.run(
      `UPDATE inbox_entries SET is_read = true
       WHERE user_id = $1 AND post_id = $2 AND NOT is_read
         AND last_number <= (SELECT read_up_to FROM post_visits WHERE user_id = $1 AND post_id = $2)`,
      [userId, postId],
    );
  }
}
