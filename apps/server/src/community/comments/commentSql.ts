// Each piece reads from `comments comment`, for the reader in $1.
import { type Comment, COMMENT_PLACEHOLDER } from "@savana/core";
import type { Caller } from "../../access/access";
import { authorOf, countOfBlocked, isShown } from "../communitySql";

export function commentColumns(reader: Caller | undefined): string {
  return `
    comment.id, comment.number, comment.post_id AS "postId", comment.parent_id AS "parentId",
    ${authorOf("comment.author_id")} AS author,
    (SELECT ${authorOf("answered.author_id")} FROM comments answered
     WHERE answered.id = comment.answered_id AND ${isShown("answered", reader)}) AS "replyTo",
    comment.body, comment.status, comment.created_at AS "createdAt", comment.edited_at AS "editedAt",
    (SELECT count(*) FROM comment_sadhus WHERE comment_id = comment.id) AS "sadhuCount",
    EXISTS (SELECT FROM comment_sadhus WHERE comment_id = comment.id AND user_id = $1) AS "hasMySadhu"`;
}

export function replyCount(reader: Caller | undefined): string {
  return `comment.reply_count - ${countOfBlocked("blocked.parent_id = comment.id", reader)}`;
}

/** A comment that the reader may not see is still listed while it has replies that they may. */
export function isListed(reader: Caller | undefined): string {
  return `(${isShown("comment", reader)} OR ${replyCount(reader)} > 0)`;
}

/** Unless `isShown`, its author and text must not reach the reader. */
export type ListedComment = Comment & { isShown: boolean };

export function orPlaceholder({ isShown, ...comment }: ListedComment): Comment {
  return isShown ? comment : { ...comment, ...COMMENT_PLACEHOLDER };
}
