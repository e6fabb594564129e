import { beforeEach, describe, expect, test } from "vitest";
import {
  commentCount,
  everyItem,
  inboxKinds,
  react,
  threads,
  unread,
  writeComment,
  writeReply,
} from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { database, guest, member, members, publish } = await startCommunityServer();

const UNNAMED = { isBlocked: true, member: { displayName: "Blocked member" } };

let author, asker, replier, post;
beforeEach(async () => {
  [author, asker, replier] = await members(3);
  post = await publish(author);
});

describe("a block", () => {
  test("takes a member's posts from the blocker alone", async () => {
    await asker.put(`/blocks/${author.id}`);
    expect(await everyItem(asker, "/posts")).toEqual([]);
    expect((await asker.get(`/posts/${post.id}`)).status).toBe(404);
    expect(await everyItem(replier, "/posts")).toHaveLength(1);
  });

  test("takes a member's comments out of threads and counts", async () => {
    await writeComment(replier, post);
    await writeReply(replier, await writeComment(asker, post, "Kept"));
    await author.put(`/blocks/${replier.id}`);
    expect(await threads(author, post)).toMatchObject([
      { body: "Kept", replies: [], replyCount: 0 },
    ]);
    expect([await commentCount(author, post), await commentCount(guest, post)]).toEqual([1, 3]);
  });

  test("takes a member out of the inbox", async () => {
    await writeReply(replier, await writeComment(asker, post));
    await asker.put(`/blocks/${replier.id}`);
    expect([await inboxKinds(asker), await unread(asker)]).toEqual([[], 0]);
  });

  test("leaves a member's reaction in the list, as in the count, but without their name", async () => {
    await react(replier, post, "sadhu");
    await asker.put(`/blocks/${replier.id}`);
    expect(await everyItem(asker, `/reactions/${post.id}`)).toMatchObject([UNNAMED]);
  });

  test("leaves a member's Sadhu on a comment in the list, without their name", async () => {
    const { id } = await writeComment(author, post);
    await replier.put(`/comments/${id}/sadhu`);
    await asker.put(`/blocks/${replier.id}`);
    expect(await everyItem(asker, `/comments/${id}/sadhu`)).toMatchObject([UNNAMED]);
  });

  test("leaves the posts of former members in the feed", async () => {
    await asker.put(`/blocks/${replier.id}`);
    await database.run("DELETE FROM users WHERE id = $1", [author.id]);
    expect(await everyItem(asker, "/posts")).toHaveLength(1);
  });

  test("is listed once, however often it is sent", async () => {
    for (const { id } of [author, author, replier]) await asker.put(`/blocks/${id}`);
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

  test("does not keep a comment from a moderator", async () => {
    const blocker = await member("moderator");
    const { id } = await writeComment(asker, post);
    await blocker.put(`/blocks/${asker.id}`);
    expect(await everyItem(blocker, `/posts/${post.id}/comments`)).toMatchObject([
      { id, status: "visible" },
    ]);
  });

  test("does not keep a moderator from opening a post", async () => {
    const blocker = await member("moderator");
    await blocker.put(`/blocks/${author.id}`);
    expect((await blocker.get(`/posts/${post.id}`)).status).toBe(200);
  });
});
