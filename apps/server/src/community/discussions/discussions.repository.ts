import { Injectable } from "@nestjs/common";
import { type CountReply, HIGHEST_COUNT, type NewComments } from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { commentColumns, isListed, type ListedComment } from "../comments/commentSql";
import { isNew, isShown } from "../communitySql";

/** Where a comment stands in the reading order. */
export type SortKey = [threadNumber: number, number: number];

export type SortedComment = ListedComment & { sortKey: SortKey };

/** A post's comments as one reader sees them. */
export interface Discussion {
  postId: string;
  reader: Caller | undefined;
}

const SORT_KEY = `json_build_array(comment.thread_number, comment.number) AS "sortKey"`;

@Injectable()
export class DiscussionsRepository {
  constructor(private readonly database: Database) {}

  /** The comments from `key` on, or those before it. Either way the nearest comes first. */
  comments(
    { postId, reader }: Discussion,
    side: "from" | "before",
    key: SortKey,
    limit: number,
  ): Promise<SortedComment[]> {
    const [comparison, direction] = side === "from" ? [">=", "ASC"] : ["<", "DESC"];
    return this.database.rows(
      `SELECT ${commentColumns(reader)}, ${SORT_KEY}, ${isShown("comment", reader)} IS TRUE AS "isShown"
       FROM comments comment
       WHERE comment.post_id = $2 AND (comment.thread_number, comment.number) ${comparison} ($3, $4)
         AND ${isListed(reader)}
       ORDER BY comment.thread_number ${direction}, comment.number ${direction} LIMIT $5`,
      [reader?.id, postId, ...key, limit],
    );
  }

  async sortKeyOf(postId: string, commentId: string): Promise<SortKey | undefined> {
    const comment = await this.database.firstRow<{ sortKey: SortKey }>(
      `SELECT ${SORT_KEY} FROM comments comment WHERE post_id = $1 AND id = $2`,
      [postId, commentId],
    );
    return comment?.sortKey;
  }

  newComments(
    { postId, reader }: Discussion,
    since: number,
    limit = HIGHEST_COUNT,
  ): Promise<NewComments["items"]> {
    return this.database.rows(
      `SELECT id, number FROM comments comment WHERE post_id = $2 AND ${isNew("comment", "$3", reader)}
       ORDER BY number LIMIT $4`,
      [reader?.id, postId, since, limit],
    );
  }

  /** How many of the comments in the post's count lie at `key` or after it. */
  async countFrom({ postId, reader }: Discussion, key: SortKey): Promise<number> {
    const { count } = await this.database.oneRow<CountReply>(
      `SELECT count(*) FROM comments comment
       WHERE post_id = $2 AND (thread_number, number) >= ($3, $4)
         AND status = 'visible' AND ${isShown("comment", reader)}`,
      [reader?.id, postId, ...key],
    );
    return count;
  }
}
