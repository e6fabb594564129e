import { beforeEach, describe, expect, test } from "vitest";
import {
  decide,
  everyItem,
  newComment,
  newPost,
  react,
  targetOf,
  writeComment,
} from "../support/community";
import { startModerationServer } from "../support/moderationServer";

const { member, moderator, publish, history, suspend } = await startModerationServer();

let author, post;
beforeEach(async () => {
  author = await member();
  post = await publish(author);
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

  test("tells the member why, and over which words", async () => {
    const target = targetOf(await writeComment(author, post, "Buy cushions"));
    await moderator.post("/moderation/suspensions", {
      userId: author.id,
      days: 7,
      reason: "advertising",
      target,
    });
    expect((await everyItem(author, "/inbox?allDecisions=true"))[0]).toMatchObject({
      kind: "suspend",
      decision: { reason: "advertising", target: { excerpt: "Buy cushions" } },
    });
  });

  test("stays out of the inbox of an app that does not ask for it", async () => {
    await suspend(author, 7);
    expect(await everyItem(author, "/inbox")).toMatchObject([{ kind: "approve" }]);
    expect((await author.get("/inbox/unread")).body.count).toBe(1);
  });

  test("has its reason in the member's standing", async () => {
    await moderator.post("/moderation/suspensions", {
      userId: author.id,
      days: 7,
      reason: "unkind",
    });
    expect((await author.get("/standing")).body.suspensionReason).toBe("unkind");
  });

  test("cannot name someone else's words", async () => {
    const suspension = { userId: (await member()).id, days: 7, target: targetOf(post) };
    expect((await moderator.post("/moderation/suspensions", suspension)).status).toBe(422);
  });

  test("can be lifted", async () => {
    await suspend(author, 30);
    await moderator.delete(`/moderation/suspensions/${author.id}`);
    expect((await react(author, post, "sadhu")).status).toBe(200);
  });

  test("and its lifting are both in the history", async () => {
    await suspend(author, 30);
    await moderator.delete(`/moderation/suspensions/${author.id}`);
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
