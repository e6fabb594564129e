import { beforeEach, describe, expect, test } from "vitest";
import { REPORT_LIMIT } from "../../src/community/limits";
import {
  decide,
  everyItem,
  report,
  writeComment,
  writePost,
  writeReply,
} from "../support/community";
import { startModerationServer } from "../support/moderationServer";

const {
  database,
  guest,
  member,
  moderator,
  publish,
  reporters,
  queue,
  history,
  actionsOn,
  statusOf,
  reportByThree,
} = await startModerationServer();

let author, post;
beforeEach(async () => {
  author = await member();
  post = await publish(author);
});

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

  test("of a text that was reviewed and kept are told so", async () => {
    await report(reporters[0], post);
    await decide(moderator, "approve", post);
    expect((await report(reporters[0], post)).body.code).toBe("already_reviewed");
  });

  test("sent again before a decision are accepted, and count once", async () => {
    await report(reporters[0], post);
    expect((await report(reporters[0], post)).status).toBe(204);
    expect(await queue()).toMatchObject([{ openReportCount: 1 }]);
  });
});

describe("a reported text", () => {
  async function reportedAndDeleted() {
    await report(reporters[0], post);
    await author.delete(`/posts/${post.id}`);
  }

  test("stays with its case when its writer deletes the post", async () => {
    await reportedAndDeleted();
    expect(await queue()).toMatchObject([
      { status: "deleted", author: { id: author.id }, reports: [{ body: post.body }] },
    ]);
  });

  test("stays with its case when its writer deletes the comment", async () => {
    const comment = await writeComment(author, post, "Harsh");
    await report(reporters[0], comment);
    await author.delete(`/comments/${comment.id}`);
    expect(await queue()).toMatchObject([{ status: "deleted", reports: [{ body: "Harsh" }] }]);
  });

  test("stays with its case when the post above it is deleted", async () => {
    const reply = await writeReply(await member(), await writeComment(author, post), "Harsh");
    await report(reporters[0], reply);
    await author.delete(`/posts/${post.id}`);
    expect(await queue()).toMatchObject([
      { targetId: reply.id, postStatus: "deleted", reports: [{ body: "Harsh" }] },
    ]);
  });

  test("that was deleted cannot be approved", async () => {
    await reportedAndDeleted();
    expect((await decide(moderator, "approve", post)).body.code).toBe("status_changed");
  });

  test("that was deleted leaves the queue when the case is closed", async () => {
    await reportedAndDeleted();
    await decide(moderator, "close", post);
    expect(await queue()).toEqual([]);
  });

  test("that was deleted is erased when the case is closed", async () => {
    await reportedAndDeleted();
    await decide(moderator, "close", post);
    expect(await database.rows("SELECT body FROM reports")).toEqual([]);
  });

  test.each([
    ["?allDecisions=true", true],
    ["", false],
  ])("whose case was closed is in /moderation/history%s: %s", async (query, isListed) => {
    await reportedAndDeleted();
    await decide(moderator, "close", post);
    const { items } = (await moderator.get(`/moderation/history${query}`)).body;
    expect(items.some(({ action }) => action === "close")).toBe(isListed);
  });

  test("whose case two moderators close at once is closed once", async () => {
    await reportedAndDeleted();
    const moderators = [moderator, await member("moderator")];
    const replies = await Promise.all(moderators.map((each) => decide(each, "close", post)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test("has a case exactly when its report beat the deletion", async () => {
    const [{ status }] = await Promise.all([
      report(reporters[0], post),
      author.delete(`/posts/${post.id}`),
    ]);
    expect(await queue()).toHaveLength({ 204: 1, 404: 0 }[status]);
  });
});

test("a pending post that nobody reported leaves the queue when it is deleted", async () => {
  await author.delete(`/posts/${(await writePost(author)).id}`);
  expect(await queue()).toEqual([]);
});
