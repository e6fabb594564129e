// Pieces of SQL that the community's queries share. Wherever the reader matters, $1 is their id,
// or null for a guest. Arguments are names from the calling query, never input.
import { type DiscussionStatus, FORMER_MEMBER, readableStatuses, type Target } from "@savana/core";
import type { Caller } from "../access/access";

/** The columns of a `Member`, read from `users member`. */
export const MEMBER_COLUMNS = `
  member.id, member.display_name AS "displayName", member.role = 'editor' AS "isMonastery"`;

/** An `Author`, as JSON. */
export function authorOf(userId: string): string {
  return `coalesce(
    (SELECT to_json(author) FROM (SELECT ${MEMBER_COLUMNS} FROM users member WHERE member.id = ${userId}) author),
    '${JSON.stringify(FORMER_MEMBER)}')`;
}

export function isNotBlocked(userId: string): string {
  return `NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = ${userId})`;
}

/** A moderator's blocks thin out their feed and inbox, but hide nothing in a post that they open. */
function doBlocksApply(reader: Caller | undefined): boolean {
  return reader?.role === "listener";
}

/** How many of the visible comments that meet `condition` the reader's blocks take away. */
export function countOfBlocked(condition: string, reader: Caller | undefined): string {
  if (!doBlocksApply(reader)) return "0";
  return `CASE WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1) THEN (
      SELECT count(*) FILTER (WHERE author_id IN (SELECT blocked_id FROM blocks WHERE blocker_id = $1))
      FROM comments blocked WHERE ${condition} AND blocked.status = 'visible'
    ) ELSE 0 END`;
}

function listOf(statuses: DiscussionStatus[]): string {
  return statuses.map((status) => `'${status}'`).join(", ");
}

/** Whether the status of a post or a comment lets the reader see it. */
export function isReadable(item: string, reader: Caller | undefined): string {
  return `(${item}.status IN (${listOf(readableStatuses(reader?.role, false))})
    OR ${item}.author_id = $1 AND ${item}.status IN (${listOf(readableStatuses(reader?.role, true))}))`;
}

/** Whether both its status and the reader's blocks let the reader see it. */
export function isShown(item: string, reader: Caller | undefined): string {
  const readable = isReadable(item, reader);
  return doBlocksApply(reader)
    ? `(${readable} AND ${isNotBlocked(`${item}.author_id`)})`
    : readable;
}

/** Whether a comment is someone else's, and came after the comment numbered `since`. */
export function isNew(comment: string, since: string, reader: Caller | undefined): string {
  return `${comment}.number > ${since} AND ${comment}.author_id IS DISTINCT FROM $1
    AND ${comment}.status = 'visible' AND ${isShown(comment, reader)}`;
}

/** The `waiting_since` of the row `item` once its author has deleted it. */
export function waitingWhileReported(type: Target["targetType"]): string {
  return `CASE WHEN EXISTS (
    SELECT FROM reports WHERE target_type = '${type}' AND target_id = item.id AND status = 'open'
  ) THEN item.waiting_since END`;
}
