import { Injectable } from "@nestjs/common";
import {
  type CountReply,
  HIGHEST_COUNT,
  idSchema,
  type Page,
  type Post,
  type PostCountQuery,
  type PostsQuery,
  type PostState,
} from "@savana/core";
import { z } from "zod";
import type { Caller } from "../../access/access";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "../../content/contentSql";
import { keyMatches } from "../../content/filterSql";
import { Database } from "../../database/database";
import { SqlValues } from "../../database/sql";
import { toPage } from "../../http/paging";
import {
  authorOf,
  countOfBlocked,
  isNew,
  isNotBlocked,
  isReadable,
  isShown,
} from "../communitySql";
import { pageBy } from "../paging";
import { REACTION_STATE_COLUMNS } from "../reactions/reactions.repository";
import { found } from "../refusals";

const JOIN_VISIT = "LEFT JOIN post_visits visit ON visit.user_id = $1 AND visit.post_id = post.id";
const IS_IN_FEED = `post.status = 'visible' AND ${isNotBlocked("post.author_id")}`;
const IS_PINNED = "post.id = (SELECT post_id FROM pinned_post)";

const IS_FOLLOWED = `post.id IN (
  SELECT post_id FROM post_visits WHERE user_id = $1 AND subscription = 'following')`;

const IS_ANSWERED = `post.id IN (
  SELECT post_id FROM comments JOIN users ON users.id = author_id
  WHERE role = 'editor' AND comments.status = 'visible')`;

/** Sorts a post that has no moment after all others. The index posts_by_moment has the same value. */
const NO_MOMENT = 2147483647;
const momentCursorSchema = z.tuple([z.int32(), idSchema]);

/** The columns of a `PostState`, read from `posts post` and `JOIN_VISIT`. */
function stateColumns(reader: Caller | undefined): string {
  return `
    post.id, ${authorOf("post.author_id")} AS author, post.status, post.created_at AS "createdAt",
    post.edited_at AS "editedAt", post.published_at AS "publishedAt", ${REACTION_STATE_COLUMNS},
    post.comment_count - ${countOfBlocked("blocked.post_id = post.id", reader)} AS "commentCount",
    post.withdrawn_comment_count AS "withdrawnCommentCount",
    (${IS_PINNED}) IS TRUE AS "isPinned", visit.subscription, visit.read_up_to AS "readUpTo",
    (SELECT count(*) FROM (
       SELECT FROM comments comment
       WHERE comment.post_id = post.id AND ${isNew("comment", "visit.read_up_to", reader)}
       LIMIT ${HIGHEST_COUNT}
     ) unread) AS "newCommentCount"`;
}

const CONTENT_COLUMNS = `
  post.title, post.body, post.linked_item_id AS "linkedItemId",
  post.linked_position_sec AS "linkedPositionSec",
  (SELECT to_json(summary) FROM (
     SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES}
     WHERE item.id = post.linked_item_id AND item.status = 'published'
   ) summary) AS "linkedItem"`;

function toPost(row: Post): Post {
  if (!row.linkedItem) return { ...row, linkedItemId: null, linkedPositionSec: null };
  // Inside JSON, PostgreSQL writes a time in its own time zone.
  const publishedAt = new Date(row.linkedItem.publishedAt).toISOString();
  return { ...row, linkedItem: { ...row.linkedItem, publishedAt } };
}

function filtersOf(query: PostsQuery, values: SqlValues): string[] {
  const { mine, following, answered, linkedItemId, q } = query;
  const filters = [];
  if (mine) filters.push("post.author_id = $1");
  if (following) filters.push(IS_FOLLOWED);
  if (answered) filters.push(IS_ANSWERED);
  if (linkedItemId) filters.push(`post.linked_item_id = ${values.add(linkedItemId)}`);
  if (q) filters.push(keyMatches("post.search_key", q, values));
  return filters;
}

interface Sorting {
  column: string;
  direction: "ASC" | "DESC";
  valueOf(post: Post): unknown;
  cursorSchema?: z.ZodType<unknown[]>;
}

function sortingOf({ order, mine }: PostsQuery): Sorting {
  if (order === "moment") {
    return {
      column: `coalesce(post.linked_position_sec, ${NO_MOMENT})`,
      direction: "ASC",
      valueOf: (post) => post.linkedPositionSec ?? NO_MOMENT,
      cursorSchema: momentCursorSchema,
    };
  }
  // A member's own list goes by when they wrote each post, as some were never published.
  return mine
    ? { column: "post.created_at", direction: "DESC", valueOf: (post) => post.createdAt }
    : { column: "post.published_at", direction: "DESC", valueOf: (post) => post.publishedAt };
}

/** Reads posts as one reader sees them. `PostsRepository` writes them. */
@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  /** The unfiltered feed begins with the pinned post, which does not count towards `limit`. */
  async page(query: PostsQuery, reader: Caller | undefined): Promise<Page<Post>> {
    const values = new SqlValues();
    values.add(reader?.id);
    const filters = filtersOf(query, values);
    const isWholeFeed = filters.length === 0;
    const isListed = query.mine ? isReadable("post", reader) : IS_IN_FEED;
    const { column, direction, valueOf, cursorSchema } = sortingOf(query);
    const rows = await this.database.rows<Post>(
      `SELECT ${stateColumns(reader)}, ${CONTENT_COLUMNS} FROM (
         (SELECT * FROM posts post
          WHERE ${isListed} AND ${isWholeFeed ? `(${IS_PINNED}) IS NOT TRUE` : filters.join(" AND ")}
          ${pageBy([column, "post.id", direction], query, values, cursorSchema)})
         UNION ALL
         SELECT * FROM posts post
         WHERE ${values.add(isWholeFeed && !query.cursor)} AND ${IS_PINNED} AND ${IS_IN_FEED}
       ) post ${JOIN_VISIT}
       ORDER BY ${column} ${direction}, post.id ${direction}`,
      values.list,
    );
    const pinned = rows.filter((post) => isWholeFeed && post.isPinned);
    const others = rows.filter((post) => !pinned.includes(post));
    const { items, nextCursor } = toPage(others, query.limit, (post) => [valueOf(post), post.id]);
    return { items: [...pinned, ...items].map(toPost), nextCursor };
  }

  count({ linkedItemId, after }: PostCountQuery, reader: Caller | undefined): Promise<CountReply> {
    return this.database.oneRow(
      `SELECT count(*) FROM (
         SELECT FROM posts post
         WHERE ${IS_IN_FEED} AND ($2::uuid IS NULL OR linked_item_id = $2)
           AND ($3::timestamptz IS NULL OR published_at > $3)
         ORDER BY published_at DESC LIMIT ${HIGHEST_COUNT}
       ) counted`,
      [reader?.id, linkedItemId, after],
    );
  }

  /** Refuses with 404 if the reader may not see it. */
  async open(id: string, reader: Caller | undefined): Promise<Post> {
    const row = await this.database.firstRow<Post>(
      `SELECT ${stateColumns(reader)}, ${CONTENT_COLUMNS} FROM posts post ${JOIN_VISIT}
       WHERE post.id = $2 AND ${isShown("post", reader)}`,
      [reader?.id, id],
    );
    return toPost(found(row));
  }

  /** Refuses with 404 if the reader may not see it. */
  async state(id: string, reader: Caller | undefined): Promise<PostState> {
    const [state] = await this.states([id], reader);
    return found(state);
  }

  states(ids: string[], reader: Caller | undefined): Promise<PostState[]> {
    return this.database.rows(
      `SELECT ${stateColumns(reader)} FROM posts post ${JOIN_VISIT}
       WHERE post.id = ANY ($2) AND ${isShown("post", reader)}`,
      [reader?.id, ids],
    );
  }
}
