// The discussions are model-written samples, and their members are not real people.
import { randomUUID } from "node:crypto";
import { REACTION_TYPES, type Target } from "@savana/core";
import { VisitsRepository } from "../../../apps/server/src/community/discussions/visits.repository";
import { NoticesRepository } from "../../../apps/server/src/community/inbox/notices.repository";
import { writePostSearchKeys } from "../../../apps/server/src/community/posts/posts.repository";
import type { Sql } from "../../../apps/server/src/database/sql";
import { insertRow } from "../../../apps/server/test/support/builders";
import { LOGINS } from "../../logins";
import { ENGLISH_POSTS } from "./englishPosts";
import { MEMBER_NAMES, type MemberKey } from "./members";
import type { SamplePost, SampleWriting } from "./samplePost";
import { SINHALA_POSTS } from "./sinhalaPosts";

const MEMBER_IDS = Object.fromEntries([
  ...Object.keys(MEMBER_NAMES).map((key) => [key, randomUUID()]),
  ...Object.values(LOGINS).map(({ role, id }) => [role, id]),
]) as Record<MemberKey, string>;

type SeededPost = SamplePost & { id: string };

const visits = new VisitsRepository();
const notices = new NoticesRepository();

function othersThan(member: MemberKey): string[] {
  return Object.values(MEMBER_IDS).filter((userId) => userId !== MEMBER_IDS[member]);
}

function momentOf({ hoursAgo }: SampleWriting): Date {
  return new Date(Date.now() - hoursAgo * 60 * 60 * 1000);
}

export async function seedCommunity(sql: Sql): Promise<void> {
  for (const [key, displayName] of Object.entries(MEMBER_NAMES)) {
    const email = `${key.toLowerCase()}@savana.test`;
    await insertRow(sql, "users", { id: MEMBER_IDS[key as MemberKey], email, displayName });
  }
  const samples = [...ENGLISH_POSTS, ...SINHALA_POSTS];
  for (const sample of samples.toSorted((first, second) => second.hoursAgo - first.hoursAgo)) {
    const post = { ...sample, id: randomUUID() };
    await seedPost(sql, post);
    await seedReactions(sql, post);
    await seedComments(sql, post);
  }
}

async function seedPost(sql: Sql, post: SeededPost): Promise<void> {
  const { id, title, body, link, status = "visible" } = post;
  const createdAt = momentOf(post);
  const wasApproved = status === "visible" && post.by !== "editor";
  const talk =
    link &&
    (await sql.oneRow<{ id: string }>(
      "SELECT id FROM content_items WHERE title_en = $1 AND duration_sec IS NOT NULL",
      [link.talk],
    ));
  await insertRow(sql, "posts", {
    id,
    authorId: MEMBER_IDS[post.by],
    title,
    body,
    linkedItemId: talk?.id,
    linkedPositionSec: link?.positionSec,
    status,
    wasApproved,
    createdAt,
    publishedAt: status === "pending" ? null : createdAt,
    waitingSince: status === "pending" || post.report ? createdAt : null,
  });
  await writePostSearchKeys(sql, [id]);
  await visits.subscribe(sql, MEMBER_IDS[post.by], id, "following");
  if (post.isPinned) await insertRow(sql, "pinned_post", { postId: id });
  await seedReport(sql, post, { targetType: "post", targetId: id, postId: id });
  if (wasApproved) await seedApproval(sql, post);
}

async function seedApproval(sql: Sql, post: SeededPost): Promise<void> {
  const authorId = MEMBER_IDS[post.by];
  await insertRow(sql, "moderation_history", {
    action: "approve",
    moderatorId: LOGINS.moderator.id,
    memberId: authorId,
    targetType: "post",
    targetId: post.id,
    postId: post.id,
    createdAt: momentOf(post),
  });
  await insertRow(sql, "inbox_entries", {
    userId: authorId,
    kind: "approve",
    postId: post.id,
    isRead: true,
    createdAt: momentOf(post),
  });
}

async function seedReactions(sql: Sql, { id, by, reactions = {} }: SeededPost): Promise<void> {
  const others = othersThan(by);
  for (const type of REACTION_TYPES) {
    for (const userId of others.splice(0, reactions[type] ?? 0)) {
      await insertRow(sql, "reactions", { postId: id, userId, type });
    }
  }
}

/** Writes a post's comments in the order of their times, with all that the server does for each. */
async function seedComments(sql: Sql, post: SeededPost): Promise<void> {
  const comments = (post.comments ?? []).flatMap((start) => {
    const thread = [start, ...(start.replies ?? [])].map((each) => ({ ...each, id: randomUUID() }));
    return thread.map((comment, index) => ({
      ...comment,
      parentId: index > 0 ? thread[0]?.id : undefined,
      answered: thread[index - 1],
    }));
  });
  for (const comment of comments.toSorted((first, second) => second.hoursAgo - first.hoursAgo)) {
    const { id, parentId, answered, body } = comment;
    const authorId = MEMBER_IDS[comment.by];
    await insertRow(sql, "comments", {
      id,
      authorId,
      postId: post.id,
      parentId,
      answeredId: answered?.id,
      body,
      createdAt: momentOf(comment),
      waitingSince: comment.report && momentOf(comment),
    });
    await seedReport(sql, comment, { targetType: "comment", targetId: id, postId: post.id });
    for (const userId of othersThan(comment.by).slice(0, comment.sadhus ?? 0)) {
      await insertRow(sql, "comment_sadhus", { commentId: id, userId });
    }
    await visits.subscribe(sql, authorId, post.id, "following");
    await notices.addComment(sql, id, answered && MEMBER_IDS[answered.by]);
  }
}

async function seedReport(
  sql: Sql,
  { report, body }: SampleWriting,
  target: Target & { postId: string },
): Promise<void> {
  if (!report) return;
  const { by, ...form } = report;
  await insertRow(sql, "reports", { ...target, ...form, body, reporterId: MEMBER_IDS[by] });
}
