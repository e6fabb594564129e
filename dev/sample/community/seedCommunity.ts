// The discussions are model-written samples, and their members are not real people.
import { randomUUID } from "node:crypto";
import { type InboxNotice, REACTION_TYPES, type Target, whoHearsOfComment } from "@savana/core";
import type { Sql } from "../../../apps/server/src/database/sql";
import { insertRow } from "../../../apps/server/test/support/builders";
import { LOGINS } from "../../logins";
import { ENGLISH_POSTS } from "./englishPosts";
import { MEMBER_NAMES, type MemberKey } from "./members";
import type { SampleComment, SamplePost, SampleWriting } from "./samplePost";
import { SINHALA_POSTS } from "./sinhalaPosts";

const MEMBER_IDS = Object.fromEntries([
  ...Object.keys(MEMBER_NAMES).map((key) => [key, randomUUID()]),
  ...Object.values(LOGINS).map(({ role, id }) => [role, id]),
]) as Record<MemberKey, string>;

type SeededPost = SamplePost & { id: string };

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
    for (const comment of post.comments ?? []) await seedThread(sql, post, comment);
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
  await seedInboxEntry(sql, post, { userId: authorId, kind: "approve", postId: post.id });
}

async function seedReactions(sql: Sql, { id, by, reactions = {} }: SeededPost): Promise<void> {
  const others = Object.values(MEMBER_IDS).filter((userId) => userId !== MEMBER_IDS[by]);
  for (const type of REACTION_TYPES) {
    for (const userId of others.splice(0, reactions[type] ?? 0)) {
      await insertRow(sql, "reactions", { postId: id, userId, type });
    }
  }
}

async function seedThread(sql: Sql, post: SeededPost, start: SampleComment): Promise<void> {
  const thread: { id: string; authorId: string }[] = [];
  for (const writing of [start, ...(start.replies ?? [])]) {
    const comment = { id: randomUUID(), authorId: MEMBER_IDS[writing.by] };
    const answered = thread.at(-1);
    await insertRow(sql, "comments", {
      ...comment,
      postId: post.id,
      parentId: thread[0]?.id,
      answeredId: answered?.id,
      body: writing.body,
      createdAt: momentOf(writing),
      waitingSince: writing.report && momentOf(writing),
    });
    await seedReport(sql, writing, {
      targetType: "comment",
      targetId: comment.id,
      postId: post.id,
    });
    const notices = whoHearsOfComment(comment.authorId, MEMBER_IDS[post.by], answered?.authorId);
    for (const notice of notices) {
      await seedInboxEntry(sql, writing, { ...notice, postId: post.id, commentId: comment.id });
    }
    thread.push(comment);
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

/** What came in the last day is still unread. */
function seedInboxEntry(
  sql: Sql,
  writing: SampleWriting,
  entry: InboxNotice & { postId: string; commentId?: string },
): Promise<void> {
  const isRead = writing.hoursAgo > 24;
  return insertRow(sql, "inbox_entries", { ...entry, isRead, createdAt: momentOf(writing) });
}
