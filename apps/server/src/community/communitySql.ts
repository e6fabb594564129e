// Pieces of SQL that the community's queries share. Wherever the reader matters, $1 is their id,
// or null for a guest. Arguments are names from the calling query, never input.
import { type DiscussionStatus, FORMER_MEMBER, readableStatuses } from "@savana/core";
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

const BLOCKED_BY_READER = "ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = $1)";

export function isNotBlocked(userId: string): string {
  return `coalesce(${userId} <> ALL (${BLOCKED_BY_READER}), true)`;
}

/** How many of the visible comments that meet `condition` the reader's blocks take away. */
export function countOfBlocked(condition: string): string {
  return `(SELECT count(*) FROM comments blocked
    WHERE ${condition} AND blocked.status = 'visible' AND blocked.author_id = ANY (${BLOCKED_BY_READER})
      AND EXISTS (SELECT FROM blocks WHERE blocker_id = $1))`;
}

function listOf(statuses: DiscussionStatus[]): string {
  return statuses.map((status) => `'${status}'`).join(", ");
}

/** Whether the status of a post or a comment lets the reader see it. */
export function isReadable(item: string, reader: Caller | undefined): string {
  return `(${item}.status IN (${listOf(readableStatuses(reader?.role, false))})
    OR ${item}.author_id = $1 AND ${item}.status IN (${listOf(readableStatuses(reader?.role, true))}))`;
}
