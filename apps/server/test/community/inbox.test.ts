import { inboxPageSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import {
  decide,
  everyItem,
  inboxKinds,
  report,
  unread,
  writeComment,
  writeReply,
} from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { members, moderator, publish } = await startCommunityServer();

let author, asker, replier, post;
beforeEach(async () => {
  [author, asker, replier] = await members(3);
  post = await publish(author);
});

describe("the inbox", () => {
  test("tells of comments where I have written, replies to me and decisions, but not of my own words", async () => {
    await writeReply(author, await writeReply(replier, await writeComment(asker, post)));
    expect(await Promise.all([author, asker, replier].map(inboxKinds))).toEqual([
      ["comment", "approve"],
      ["comment", "reply"],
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
    await decide(moderator, "hide", await writeReply(replier, await writeComment(asker, post)));
    expect([await inboxKinds(asker), await unread(asker)]).toEqual([[], 0]);
  });

  test("gives only the unread entries after the one that a phone knows", async () => {
    const [approval] = await everyItem(author, "/inbox");
    await writeComment(asker, post);
    expect(await everyItem(author, `/inbox?unreadAfter=${approval.id}`)).toMatchObject([
      { kind: "comment" },
    ]);
  });

  test("counts a reply as read once it was read in its discussion", async () => {
    await writeReply(replier, await writeComment(asker, post));
    await asker.put(`/posts/${post.id}/read`, {});
    expect(await unread(asker)).toBe(0);
  });
});

describe("a follower", () => {
  const subscribe = (reader, subscription) =>
    reader.put(`/posts/${post.id}/subscription`, { subscription });

  beforeEach(() => subscribe(asker, "following"));

  test("gets one entry for a discussion's unread comments, with the latest", async () => {
    for (const body of ["1", "2", "3"]) await writeComment(replier, post, body);
    expect(await everyItem(asker, "/inbox")).toMatchObject([
      { commentCount: 3, comment: { body: "3" } },
    ]);
  });

  test("gets one entry for ten comments written at once", async () => {
    await Promise.all((await members(10)).map((writer) => writeComment(writer, post)));
    expect(await everyItem(asker, "/inbox")).toMatchObject([{ commentCount: 10 }]);
  });

  test("gets a new entry for what comes after they read the inbox", async () => {
    await writeComment(replier, post);
    await asker.post("/inbox/read", { upToId: (await everyItem(asker, "/inbox"))[0].id });
    await writeComment(replier, post);
    expect(await everyItem(asker, "/inbox")).toMatchObject([
      { commentCount: 1, isRead: false },
      { isRead: true },
    ]);
  });

  test("keeps an entry unread if a comment joined it after it was seen", async () => {
    await writeComment(replier, post);
    const [seen] = await everyItem(asker, "/inbox");
    await writeComment(replier, post);
    await asker.post("/inbox/read", { upToId: seen.id });
    expect(await unread(asker)).toBe(1);
  });

  test("is shown the comment before, when the latest is hidden", async () => {
    await writeComment(replier, post, "Kind");
    await decide(moderator, "hide", await writeComment(replier, post, "Harsh"));
    expect(await everyItem(asker, "/inbox")).toMatchObject([
      { commentCount: 1, comment: { body: "Kind" } },
    ]);
  });

  test("who mutes the discussion hears of nothing, not even a reply", async () => {
    const question = await writeComment(asker, post);
    await subscribe(asker, "muted");
    await writeReply(replier, question);
    expect(await inboxKinds(asker)).toEqual([]);
  });

  test("is anyone who has written in the discussion", async () => {
    await writeComment(replier, post);
    await writeComment(asker, post);
    expect(await inboxKinds(replier)).toEqual(["comment"]);
  });
});

describe("a writer", () => {
  const newestOf = async (writer) => (await everyItem(writer, "/inbox?allDecisions=true"))[0];

  test.each([
    ["hide", true],
    ["remove", false],
  ])("is told which post a moderator chose to %s, and why", async (action, canOpen) => {
    await decide(moderator, action, post, "off_topic");
    expect(await newestOf(author)).toMatchObject({
      kind: action,
      postText: null,
      decision: { reason: "off_topic", target: { targetId: post.id, excerpt: post.body, canOpen } },
    });
  });

  test("is told which comment was removed, and why", async () => {
    await decide(moderator, "remove", await writeComment(asker, post, "Harsh"), "unkind");
    expect((await newestOf(asker)).decision).toMatchObject({
      reason: "unkind",
      target: { targetType: "comment", excerpt: "Harsh" },
    });
  });

  test("is told when reports hide a post", async () => {
    for (const reporter of await members(3)) await report(reporter, post);
    expect((await newestOf(author)).decision.reason).toBe("reported");
  });

  test("is told the reason when a moderator keeps it hidden", async () => {
    for (const reporter of await members(3)) await report(reporter, post);
    await decide(moderator, "hide", post, "privacy");
    expect((await newestOf(author)).decision.reason).toBe("privacy");
  });

  test("is not told of a report that came to nothing", async () => {
    const comment = await writeComment(asker, post);
    await report(replier, comment);
    await decide(moderator, "approve", comment);
    expect(await inboxKinds(asker)).toEqual([]);
  });
});
