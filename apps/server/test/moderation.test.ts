import { historyPageSchema, PERMANENT_SUSPENSION } from "@savana/core";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { REPORT_LIMIT } from "../src/community/limits";
import { RemindersService } from "../src/community/reminders/reminders.service";
import { Mailer } from "../src/platform/mailer";
import {
  decide,
  everyItem,
  newComment,
  newPost,
  react,
  report,
  targetOf,
  writeComment,
  writePost,
  writeReply,
} from "./support/community";
import { startCommunityServer } from "./support/communityServer";

const { app, database, guest, inbox, member, members, moderator, publish } =
  await startCommunityServer();
const reporters = await members(3);

let author, post;
beforeEach(async () => {
  author = await member();
  post = await publish(author);
});

const queue = () => everyItem(moderator, "/moderation/queue?limit=2");
const history = () => everyItem(moderator, "/moderation/history?limit=2");
const actionsOn = async (item) =>
  (await history())
    .filter((entry) => entry.target?.targetId === item.id)
    .map((entry) => entry.action);
const statusOf = async (item) =>
  (await moderator.get(`/${targetOf(item).targetType}s/${item.id}`)).body.status;
const reportByThree = (item) => Promise.all(reporters.map((reporter) => report(reporter, item)));
const suspend = (account, days, by = moderator) =>
  by.post("/moderation/suspensions", { userId: account.id, days });

describe("reports", () => {
  test("acceptance check 9: three different users' reports hide a post and put it in the queue", async () => {
    for (const reporter of reporters) {
      expect(await everyItem(guest, "/posts")).toHaveLength(1);
      await report(reporter, post);
    }
    expect(await everyItem(guest, "/posts")).toEqual([]);
    expect(await queue()).toMatchObject([
      { targetId: post.id, status: "hidden", openReportCount: 3 },
    ]);
  });

  test("sent by three people at once hide an item once", async () => {
    const comment = await writeComment(author, post);
    await reportByThree(comment);
    expect([await statusOf(comment), await actionsOn(comment)]).toEqual(["hidden", ["auto_hide"]]);
  });

  test("by one person of three wordings hide nothing", async () => {
    const comment = await writeComment(author, post);
    for (const body of ["One", "Two", "Three"]) {
      await author.patch(`/comments/${comment.id}`, { body });
      await report(reporters[0], comment);
    }
    expect(await queue()).toMatchObject([{ status: "visible", openReportCount: 3 }]);
  });

  test("by the same three after an approval change nothing, while a fourth person's opens", async () => {
    await reportByThree(post);
    await decide(moderator, "approve", post);
    await reportByThree(post);
    expect([await statusOf(post), await queue()]).toEqual(["visible", []]);

    await report(await member(), post);
    expect(await queue()).toMatchObject([{ status: "visible", openReportCount: 1 }]);
  });

  test("of one's own words are refused", async () => {
    expect((await report(author, post)).body.code).toBe("own_content");
  });

  test("past the hourly limit are refused", async () => {
    const reporter = await member();
    await Promise.all(Array.from({ length: REPORT_LIMIT.uses }, () => report(reporter, post)));
    expect((await report(reporter, post)).status).toBe(429);
  });

  test("never tell anyone who made them", async () => {
    await reportByThree(post);
    const seen = JSON.stringify([
      await queue(),
      await history(),
      await everyItem(author, "/inbox"),
    ]);
    for (const secret of ["@", ...reporters.map(({ id }) => id)])
      expect(seen).not.toContain(secret);
  });

  test("stay in the queue when the reporter's account is deleted", async () => {
    const reporter = await member();
    await report(reporter, post);
    await database.run("DELETE FROM users WHERE id = $1", [reporter.id]);
    expect(await queue()).toMatchObject([{ openReportCount: 1 }]);
  });

  test("on a post and its comments close when the author deletes it", async () => {
    await report(reporters[0], await writeComment(moderator, post));
    await report(reporters[0], post);
    await author.delete(`/posts/${post.id}`);
    expect(await queue()).toEqual([]);
    expect(await database.rows("SELECT id FROM reports WHERE status = 'open'")).toEqual([]);
  });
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

describe("a suspension", () => {
  test("stops posting, commenting, editing and reacting at the next request", async () => {
    const comment = await writeComment(author, post);
    await suspend(author, 7);
    const replies = await Promise.all([
      author.post("/posts", newPost()),
      author.patch(`/posts/${post.id}`, { title: "New" }),
      author.post("/comments", newComment(post)),
      author.patch(`/comments/${comment.id}`, { body: "New" }),
      react(author, post, "sadhu"),
    ]);
    expect(replies).toMatchObject(
      replies.map(() => ({ status: 403, body: { code: "suspended" } })),
    );
  });

  test("leaves a member free to read and to delete their own words", async () => {
    await suspend(author, null);
    expect(await everyItem(author, "/posts")).toHaveLength(1);
    expect((await author.delete(`/posts/${post.id}`)).status).toBe(204);
  });

  test("is listed with its end", async () => {
    const { body } = await suspend(author, 30);
    expect(await everyItem(moderator, "/moderation/suspensions?limit=1")).toContainEqual(body);
  });

  test("can be lifted, and the history shows both steps", async () => {
    await suspend(author, 30);
    await moderator.delete(`/moderation/suspensions/${author.id}`);
    expect((await react(author, post, "sadhu")).status).toBe(200);
    expect((await history()).map((entry) => entry.action)).toEqual([
      "lift_suspension",
      "suspend",
      "approve",
    ]);
  });

  test.each([undefined, 1, "7"])("for %s days is refused", async (days) => {
    expect((await suspend(author, days)).status).toBe(422);
  });

  test.each(["moderator", "editor"])(
    "of a fellow %s is not a moderator's to give",
    async (role) => {
      expect((await suspend(await member(role), 7)).status).toBe(403);
    },
  );

  test("by an editor stops a moderator from deciding", async () => {
    const suspended = await member("moderator");
    await suspend(suspended, 7, await member("editor"));
    expect((await decide(suspended, "hide", post)).body.code).toBe("suspended");
  });
});

describe("the moderators' mail", () => {
  const remind = () => app.get(RemindersService).remindModerators();

  beforeEach(() =>
    database.run("DELETE FROM users WHERE role <> 'listener' AND id <> $1", [moderator.id]),
  );

  test("is not sent while nothing waits", async () => {
    const { email } = await member("moderator");
    await remind();
    expect(inbox.mailsTo(email)).toEqual([]);
  });

  test("goes once to each moderator in their language, however many instances run", async () => {
    const english = await member("moderator", { language: "en" });
    const sinhala = await member("editor", { language: "si" });
    await writePost(author);
    await Promise.all([remind(), remind()]);
    await remind();
    expect([english, sinhala, author].map(({ email }) => inbox.mailsTo(email))).toMatchObject([
      [{ text: expect.stringContaining("waiting for review:\n\n1\n") }],
      [{ text: expect.stringContaining("ගණන:\n\n1\n") }],
      [],
    ]);
  });

  test("comes again the next day", async () => {
    const { email } = await member("moderator");
    await writePost(author);
    await remind();
    await database.run("UPDATE queue_reminders SET sent_on = sent_on - 1");
    await remind();
    expect(inbox.mailsTo(email)).toHaveLength(2);
  });

  test("is tried again after the mail server refused it", async () => {
    const { email } = await member("moderator");
    await writePost(author);
    const send = vi.spyOn(app.get(Mailer), "send").mockRejectedValue(new Error("Refused"));
    await remind();
    send.mockRestore();
    await remind();
    expect(inbox.mailsTo(email)).toHaveLength(1);
  });
});
