import { historyPageSchema, PERMANENT_SUSPENSION } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { insertItem } from "../support/builders";
import {
  decide,
  everyItem,
  report,
  targetOf,
  writeComment,
  writePost,
  writeReply,
} from "../support/community";
import { startModerationServer } from "../support/moderationServer";

const {
  database,
  member,
  moderator,
  publish,
  reporters,
  queue,
  actionsOn,
  statusOf,
  reportByThree,
  suspend,
} = await startModerationServer();

let author, post;
beforeEach(async () => {
  author = await member();
  post = await publish(author);
});

describe("the queue", () => {
  test.each(["queue", "waiting", "items?status=hidden", "history", "suspensions"])(
    "keeps /moderation/%s from listeners",
    async (path) => expect((await author.get(`/moderation/${path}`)).status).toBe(403),
  );

  test("lists and counts what waits, longest wait first", async () => {
    const pending = await writePost(author);
    const comment = await writeComment(author, post);
    for (const item of [comment, post]) await report(reporters[0], item);
    await report(reporters[1], comment);
    expect((await queue()).map((item) => item.targetId)).toEqual([pending.id, comment.id, post.id]);
    expect((await moderator.get("/moderation/waiting")).body).toEqual({ count: 3 });
  });

  test("shows a reply with its reason, its context and the text as it was reported", async () => {
    const reply = await writeReply(author, await writeComment(moderator, post, "Why?"), "Harsh");
    await report(reporters[0], reply, { reason: "offensive", note: "Unkind" });
    await author.patch(`/comments/${reply.id}`, { body: "Gentle" });
    expect(await queue()).toMatchObject([
      {
        body: "Gentle",
        context: { postText: post.body, answeredText: "Why?" },
        reports: [{ reason: "offensive", note: "Unkind", body: "Harsh" }],
      },
    ]);
  });

  test("takes back a hidden post that its author has mended, with its earlier reports", async () => {
    await report(reporters[0], post);
    await decide(moderator, "hide", post);
    await author.patch(`/posts/${post.id}`, { body: "Said more gently." });
    expect(await queue()).toMatchObject([
      { status: "hidden", body: "Said more gently.", reports: [{ body: post.body }] },
    ]);
  });

  test("takes back a hidden comment that its author has mended", async () => {
    const comment = await writeComment(author, post, "Harsh");
    await decide(moderator, "hide", comment);
    await author.patch(`/comments/${comment.id}`, { body: "Gentle" });
    expect(await queue()).toMatchObject([{ status: "hidden", body: "Gentle" }]);
  });

  test("shows the state and the talk of a comment's post", async () => {
    const talk = await insertItem(database);
    const linked = await writePost(moderator, { linkedItemId: talk.id, linkedPositionSec: 310 });
    await report(reporters[0], await writeComment(author, linked));
    await decide(moderator, "hide", linked);
    expect(await queue()).toMatchObject([
      { postStatus: "hidden", linkedTalk: { titleEn: "A talk", positionSec: 310 } },
    ]);
  });

  test("shows the author's record", async () => {
    await decide(moderator, "remove", await writeComment(author, post));
    await writePost(author);
    await suspend(author, null);
    expect((await queue())[0].authorRecord).toMatchObject({
      approvedPosts: 1,
      hiddenItems: 0,
      removedItems: 1,
      suspensions: 1,
      suspendedUntil: PERMANENT_SUSPENSION,
    });
  });
});

describe("a decision", () => {
  test("is not a listener's to make", async () => {
    expect((await decide(author, "approve", await writePost(author))).status).toBe(403);
  });

  test.each([null, undefined])(
    "to approve text edited since it was read (editedAt %s) gets 409",
    async (editedAt) => {
      await author.patch(`/posts/${post.id}`, { body: "Something else entirely." });
      const reply = await decide(moderator, "approve", { ...post, editedAt });
      expect(reply).toMatchObject({ status: 409, body: { code: "text_changed" } });
    },
  );

  test("cannot restore what its author deleted", async () => {
    await decide(moderator, "hide", post);
    await author.delete(`/posts/${post.id}`);
    expect((await decide(moderator, "restore", post)).status).toBe(404);
  });

  test.each([
    ["hide", "hidden"],
    ["remove", "removed"],
  ])(
    "to %s moves an item from the queue to where it can be found again",
    async (action, status) => {
      await reportByThree(post);
      await decide(moderator, action, post);
      expect(await queue()).toEqual([]);
      expect(await everyItem(moderator, `/moderation/items?status=${status}`)).toMatchObject([
        { targetId: post.id, openReportCount: 0, reports: { length: 3 } },
      ]);
    },
  );

  test("is kept in the history with who made it", async () => {
    const { body } = await moderator.get("/moderation/history");
    expect(historyPageSchema.parse(body)).toEqual(body);
    expect(body.items).toMatchObject([
      {
        action: "approve",
        moderator: { id: moderator.id },
        member: { id: author.id },
        target: { text: post.body },
      },
    ]);
  });

  test("made by two moderators at once is recorded and announced once", async () => {
    const [second, newcomer] = [await member("editor"), await member()];
    const pending = await writePost(newcomer);
    await Promise.all([moderator, second].map((each) => decide(each, "approve", pending)));
    expect(await actionsOn(pending)).toEqual(["approve"]);
    expect(await everyItem(newcomer, "/inbox")).toHaveLength(1);
  });

  test("to approve and another to hide, both from the queue, lets only the first through", async () => {
    const [second, pending] = [await member("moderator"), await writePost(author)];
    const seen = { ...targetOf(pending), seenStatus: "pending", wasWaiting: true };
    const replies = await Promise.all([
      moderator.post("/moderation/actions", { ...seen, action: "approve" }),
      second.post("/moderation/actions", { ...seen, action: "hide" }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await actionsOn(pending)).toHaveLength(1);
  });

  test("to approve and another to remove at once leave one consistent state", async () => {
    const [second, pending] = [await member("moderator"), await writePost(author)];
    const [approval] = await Promise.all([
      decide(moderator, "approve", pending),
      decide(second, "remove", pending),
    ]);
    const expected = { 200: ["remove", "approve"], 409: ["remove"] }[approval.status];
    expect([await statusOf(pending), await actionsOn(pending), await queue()]).toEqual([
      "removed",
      expected,
      [],
    ]);
  });
});
