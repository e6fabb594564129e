import { COMMENT_PLACEHOLDER, inboxPageSchema, threadPageSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { COMMENT_LIMIT } from "../src/community/limits";
import { RateLimits } from "../src/platform/rateLimits";
import {
  decide,
  everyItem,
  newComment,
  react,
  writeComment,
  writePost,
  writeReply,
} from "./support/community";
import { startCommunityServer } from "./support/communityServer";

const { app, database, guest, member, members, moderator, publish } = await startCommunityServer();

let author, asker, helper, post;
beforeEach(async () => {
  [author, asker, helper] = await members(3);
  post = await publish(author);
});

const threads = (reader = guest) => everyItem(reader, `/comments?postId=${post.id}&limit=2`);
const commentCount = async (reader = guest) =>
  (await reader.get(`/posts/${post.id}`)).body.commentCount;
const bodies = (comments) => comments.map((comment) => comment.body);
const inboxKinds = async (reader) =>
  (await everyItem(reader, "/inbox?limit=2")).map((entry) => entry.kind);
const unread = async (reader) => (await reader.get("/inbox/unread")).body.count;

/** A comment whose replies read "1", "2" and so on. */
async function longThread(replyCount) {
  const start = await writeComment(asker, post);
  const replies = await database.rows(
    `INSERT INTO comments (id, post_id, parent_id, answered_id, author_id, body)
     SELECT gen_random_uuid(), $1, $2, $2, $3, number FROM generate_series(1, $4::int) number
     RETURNING id`,
    [post.id, start.id, helper.id, replyCount],
  );
  return { start, replies };
}

describe("comments", () => {
  test("come oldest first across pages", async () => {
    for (const body of ["1", "2", "3", "4", "5"]) await writeComment(asker, post, body);
    expect(bodies(await threads())).toEqual(["1", "2", "3", "4", "5"]);
  });

  test("have the shape that the app expects", async () => {
    await longThread(5);
    const { body } = await guest.get(`/comments?postId=${post.id}`);
    expect(threadPageSchema.parse(body)).toEqual(body);
  });

  test("sent three times at once are made, counted and announced once", async () => {
    const comment = newComment(post);
    await Promise.all([1, 2, 3].map(() => asker.post("/comments", comment)));
    expect(await commentCount()).toBe(1);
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
    expect(await threads()).toMatchObject([{ body: "Changed", editedAt: expect.any(String) }]);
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
    const reply = await writeReply(helper, await writeComment(asker, post));
    await decide(moderator, "hide", reply);
    expect([await commentCount(), (await threads())[0].replyCount]).toEqual([1, 0]);
    await decide(moderator, "restore", reply);
    expect([await commentCount(), (await threads())[0].replyCount]).toEqual([2, 1]);
  });

  test("that are hidden show to their author, and removed ones only to moderators", async () => {
    await decide(moderator, "hide", await writeComment(asker, post));
    await decide(moderator, "remove", await writeComment(asker, post));
    const seenBy = async (reader) => (await threads(reader)).map((thread) => thread.status);
    expect(await Promise.all([helper, asker, moderator].map(seenBy))).toEqual([
      [],
      ["hidden"],
      ["hidden", "removed"],
    ]);
  });
});

describe("a thread", () => {
  test("takes in a reply to a reply, which names whom it answers", async () => {
    const start = await writeComment(asker, post);
    const reply = await writeReply(author, await writeReply(helper, start));
    expect(reply).toMatchObject({ parentId: start.id, replyTo: { id: helper.id } });
  });

  test("cannot be answered from another post", async () => {
    const elsewhere = await writeComment(asker, await writePost(moderator));
    const { body } = await helper.post("/comments", newComment(post, { parentId: elsewhere.id }));
    expect(body.fields).toEqual({ parentId: "invalid" });
  });

  test.each([
    ["deleted", (start) => asker.delete(`/comments/${start.id}`)],
    ["hidden", (start) => decide(moderator, "hide", start)],
  ])("whose first comment is %s keeps a placeholder that names nobody", async (_how, withdraw) => {
    const start = await writeComment(asker, post);
    const reply = await writeReply(helper, start);
    await withdraw(start);
    const seen = [...(await threads()), (await guest.get(`/comments/${reply.id}`)).body];
    const thread = { ...COMMENT_PLACEHOLDER, replies: [{ id: reply.id, replyTo: null }] };
    expect(seen).toMatchObject([thread, thread]);
  });

  test("goes once all its comments are deleted", async () => {
    const start = await writeComment(asker, post);
    const reply = await writeReply(asker, start);
    for (const { id } of [start, reply]) await asker.delete(`/comments/${id}`);
    expect(await threads()).toEqual([]);
  });

  test("with many replies brings three, and pages the rest", async () => {
    const { start } = await longThread(250);
    const [{ replies, replyCount, repliesCursor }] = await threads();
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

describe("the inbox", () => {
  test("tells of comments on my post, replies to me and decisions, but not of my own words", async () => {
    await writeReply(author, await writeReply(helper, await writeComment(asker, post)));
    expect(await Promise.all([author, asker, helper].map(inboxKinds))).toEqual([
      ["comment", "comment", "approve"],
      ["reply"],
      ["reply"],
    ]);
  });

  test("names the comment to land on, in the shape that the app expects", async () => {
    const { id } = await writeComment(asker, post, "How long do you sit?");
    const { body } = await author.get("/inbox");
    expect(inboxPageSchema.parse(body)).toEqual(body);
    expect(body.items[0]).toMatchObject({
      postId: post.id,
      comment: { id, body: "How long do you sit?" },
    });
  });

  test("leaves unread what arrived after the entry that was seen", async () => {
    const [seen] = await everyItem(author, "/inbox");
    await writeComment(asker, post);
    await author.post("/inbox/read", { upToId: seen.id });
    expect(await unread(author)).toBe(1);
  });

  test("drops a comment that is hidden, from the list and the count", async () => {
    await decide(moderator, "hide", await writeReply(helper, await writeComment(asker, post)));
    expect([await inboxKinds(asker), await unread(asker)]).toEqual([[], 0]);
  });

  test.each(["hide", "remove"])(
    "tells of a decision to %s without the post's text",
    async (action) => {
      await writeComment(asker, post);
      await decide(moderator, action, post);
      expect(await everyItem(author, "/inbox")).toMatchObject([
        { kind: action, postText: null },
        { kind: "approve", postText: null },
      ]);
    },
  );
});

describe("a block", () => {
  test("takes a member's posts from the blocker alone", async () => {
    await asker.put(`/blocks/${author.id}`);
    expect(await everyItem(asker, "/posts")).toEqual([]);
    expect((await asker.get(`/posts/${post.id}`)).status).toBe(404);
    expect(await everyItem(helper, "/posts")).toHaveLength(1);
  });

  test("takes a member's comments out of threads and counts", async () => {
    await writeComment(helper, post);
    await writeReply(helper, await writeComment(asker, post, "Kept"));
    await author.put(`/blocks/${helper.id}`);
    expect(await threads(author)).toMatchObject([{ body: "Kept", replies: [], replyCount: 0 }]);
    expect([await commentCount(author), await commentCount()]).toEqual([1, 3]);
  });

  test("takes a member out of the inbox and the list of reactions", async () => {
    await writeReply(helper, await writeComment(asker, post));
    await react(helper, post, "sadhu");
    await asker.put(`/blocks/${helper.id}`);
    expect([await inboxKinds(asker), await unread(asker)]).toEqual([[], 0]);
    expect(await everyItem(asker, `/reactions/${post.id}`)).toEqual([]);
  });

  test("leaves the posts of former members in the feed", async () => {
    await asker.put(`/blocks/${helper.id}`);
    await database.run("DELETE FROM users WHERE id = $1", [author.id]);
    expect(await everyItem(asker, "/posts")).toHaveLength(1);
  });

  test("is listed once, however often it is sent", async () => {
    for (const { id } of [author, author, helper]) await asker.put(`/blocks/${id}`);
    expect(await everyItem(asker, "/blocks?limit=1")).toHaveLength(2);
  });

  test("can be undone", async () => {
    await asker.put(`/blocks/${author.id}`);
    await asker.delete(`/blocks/${author.id}`);
    expect(await everyItem(asker, "/posts")).toHaveLength(1);
  });

  test("of oneself is refused", async () => {
    expect((await asker.put(`/blocks/${asker.id}`)).status).toBe(422);
  });

  test("does not keep a moderator from opening a post", async () => {
    const blocker = await member("moderator");
    await blocker.put(`/blocks/${author.id}`);
    expect((await blocker.get(`/posts/${post.id}`)).status).toBe(200);
  });
});
