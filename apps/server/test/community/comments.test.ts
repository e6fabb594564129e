import { COMMENT_PLACEHOLDER, threadPageSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { COMMENT_LIMIT } from "../../src/community/limits";
import { RateLimits } from "../../src/platform/rateLimits";
import {
  commentCount,
  decide,
  everyItem,
  inboxKinds,
  newComment,
  threads,
  writeComment,
  writePost,
  writeReply,
} from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { app, database, guest, members, moderator, publish } = await startCommunityServer();

let author, asker, replier, post;
beforeEach(async () => {
  [author, asker, replier] = await members(3);
  post = await publish(author);
});

const bodies = (comments) => comments.map((comment) => comment.body);

/** A comment whose replies read "1", "2" and so on. */
async function longThread(replyCount) {
  const start = await writeComment(asker, post);
  const replies = await database.rows(
    `INSERT INTO comments (id, post_id, parent_id, answered_id, author_id, body)
     SELECT gen_random_uuid(), $1, $2, $2, $3, number FROM generate_series(1, $4::int) number
     RETURNING id`,
    [post.id, start.id, replier.id, replyCount],
  );
  return { start, replies };
}

describe("comments", () => {
  test("come oldest first across pages", async () => {
    for (const body of ["1", "2", "3", "4", "5"]) await writeComment(asker, post, body);
    expect(bodies(await threads(guest, post))).toEqual(["1", "2", "3", "4", "5"]);
  });

  test("have the shape that the app expects", async () => {
    await longThread(5);
    const { body } = await guest.get(`/comments?postId=${post.id}`);
    expect(threadPageSchema.parse(body)).toEqual(body);
  });

  test("sent three times at once are made, counted and announced once", async () => {
    const comment = newComment(post);
    await Promise.all([1, 2, 3].map(() => asker.post("/comments", comment)));
    expect(await commentCount(guest, post)).toBe(1);
    expect(await inboxKinds(author)).toEqual(["comment", "approve"]);
  });

  test("past the hourly limit are refused", async () => {
    const limits = app.get(RateLimits);
    await Promise.all(
      Array.from({ length: COMMENT_LIMIT.uses }, () => limits.spend(COMMENT_LIMIT, asker.id)),
    );
    expect((await asker.post("/comments", newComment(post))).status).toBe(429);
  });

  test("are marked when edited", async () => {
    const { id } = await writeComment(asker, post);
    await asker.patch(`/comments/${id}`, { body: "Changed" });
    expect(await threads(guest, post)).toMatchObject([
      { body: "Changed", editedAt: expect.any(String) },
    ]);
  });

  test("refuse an edit that was begun before another", async () => {
    const { id } = await writeComment(asker, post);
    await asker.patch(`/comments/${id}`, { body: "Newer", editedAt: null });
    const reply = await asker.patch(`/comments/${id}`, { body: "Older", editedAt: null });
    expect(reply.body.code).toBe("text_changed");
  });

  test("cannot answer one that was deleted", async () => {
    const { id } = await writeComment(asker, post);
    await asker.delete(`/comments/${id}`);
    expect((await replier.post("/comments", newComment(post, { parentId: id }))).status).toBe(404);
  });

  test("cannot be edited or deleted by the post's author", async () => {
    const { id } = await writeComment(asker, post);
    expect((await author.patch(`/comments/${id}`, { body: "Changed" })).status).toBe(403);
    expect((await author.delete(`/comments/${id}`)).status).toBe(403);
  });

  test("cannot be added to one's own pending post", async () => {
    const reply = await author.post("/comments", newComment(await writePost(author)));
    expect(reply).toMatchObject({ status: 409, body: { code: "not_visible" } });
  });

  test("count only while visible", async () => {
    const reply = await writeReply(replier, await writeComment(asker, post));
    await decide(moderator, "hide", reply);
    expect([await commentCount(guest, post), (await threads(guest, post))[0].replyCount]).toEqual([
      1, 0,
    ]);
    await decide(moderator, "restore", reply);
    expect([await commentCount(guest, post), (await threads(guest, post))[0].replyCount]).toEqual([
      2, 1,
    ]);
  });

  test("that are hidden show to their author, and removed ones only to moderators", async () => {
    await decide(moderator, "hide", await writeComment(asker, post));
    await decide(moderator, "remove", await writeComment(asker, post));
    const seenBy = async (reader) => (await threads(reader, post)).map((thread) => thread.status);
    expect(await Promise.all([replier, asker, moderator].map(seenBy))).toEqual([
      [],
      ["hidden"],
      ["hidden", "removed"],
    ]);
  });
});

describe("a thread", () => {
  test("takes in a reply to a reply, which names whom it answers", async () => {
    const start = await writeComment(asker, post);
    const reply = await writeReply(author, await writeReply(replier, start));
    expect(reply).toMatchObject({ parentId: start.id, replyTo: { id: replier.id } });
  });

  test("cannot be answered from another post", async () => {
    const elsewhere = await writeComment(asker, await writePost(moderator));
    const { body } = await replier.post("/comments", newComment(post, { parentId: elsewhere.id }));
    expect(body.fields).toEqual({ parentId: "invalid" });
  });

  test.each([
    ["deleted", (start) => asker.delete(`/comments/${start.id}`)],
    ["hidden", (start) => decide(moderator, "hide", start)],
  ])("whose first comment is %s keeps a placeholder that names nobody", async (_how, withdraw) => {
    const start = await writeComment(asker, post);
    const reply = await writeReply(replier, start);
    await withdraw(start);
    const seen = [...(await threads(guest, post)), (await guest.get(`/comments/${reply.id}`)).body];
    const thread = { ...COMMENT_PLACEHOLDER, replies: [{ id: reply.id, replyTo: null }] };
    expect(seen).toMatchObject([thread, thread]);
  });

  test("goes once all its comments are deleted", async () => {
    const start = await writeComment(asker, post);
    const reply = await writeReply(asker, start);
    for (const { id } of [start, reply]) await asker.delete(`/comments/${id}`);
    expect(await threads(guest, post)).toEqual([]);
  });

  test("with many replies brings three, and pages the rest", async () => {
    const { start } = await longThread(250);
    const [{ replies, replyCount, repliesCursor }] = await threads(guest, post);
    const rest = await everyItem(guest, `/comments/${start.id}/replies?limit=100`, repliesCursor);
    expect([bodies(replies), replyCount]).toEqual([["1", "2", "3"], 250]);
    expect([rest.length, rest[0].body, rest.at(-1).body]).toEqual([247, "4", "250"]);
  });

  test("opens at its 900th reply in one request", async () => {
    const { start, replies } = await longThread(1000);
    const { body } = await guest.get(`/comments/${replies[899].id}`);
    expect(body).toMatchObject({
      id: start.id,
      hasEarlierReplies: true,
      repliesCursor: expect.any(String),
    });
    expect(bodies(body.replies)).toEqual(["898", "899", "900", "901", "902"]);
  });
});
