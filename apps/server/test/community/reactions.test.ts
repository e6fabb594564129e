import { REACTION_TYPES } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { decide, everyItem, openPost, react, writeComment, writePost } from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { guest, members, moderator } = await startCommunityServer();

describe("reactions", () => {
  test("set a state and never toggle", async () => {
    const post = await writePost(moderator);
    await react(moderator, post, "sadhu");
    const { body } = await react(moderator, post, "sadhu");
    expect(body).toEqual({
      reactions: { sadhu: 1, grateful: 0, inspired: 0 },
      myReaction: "sadhu",
    });
  });

  test("Sadhu, none, Grateful on a post with four Sadhus end at Sadhu 4, Grateful 1", async () => {
    const post = await writePost(moderator);
    const [reader, ...others] = await members(5);
    await Promise.all(others.map((other) => react(other, post, "sadhu")));
    for (const wish of ["sadhu", null, "grateful"]) await react(reader, post, wish);

    const state = { reactions: { sadhu: 4, grateful: 1, inspired: 0 }, myReaction: "grateful" };
    expect([await openPost(reader, post), ...(await everyItem(reader, "/posts"))]).toMatchObject([
      state,
      state,
    ]);
  });

  test("changed by 50 members at once leave exact counts", async () => {
    const post = await writePost(moderator);
    const wishes = [...REACTION_TYPES, null];
    const change = async (reader, index) => {
      const racing = await Promise.all(wishes.map((wish) => react(reader, post, wish)));
      return [...racing, await react(reader, post, wishes[index % wishes.length])];
    };
    const replies = (await Promise.all((await members(50)).map(change))).flat();

    expect(replies.filter((reply) => reply.status !== 200)).toEqual([]);
    expect((await openPost(guest, post)).reactions).toEqual({
      sadhu: 13,
      grateful: 13,
      inspired: 12,
    });
    expect(await everyItem(guest, `/reactions/${post.id}`)).toHaveLength(38);
  });

  test("are listed by type, with a name and no address", async () => {
    const post = await writePost(moderator);
    const [first, second] = await members(2);
    await react(first, post, "sadhu");
    await react(second, post, "inspired");
    const given = await everyItem(guest, `/reactions/${post.id}?type=inspired`);
    expect(given.map((reaction) => reaction.member)).toEqual([
      { id: second.id, displayName: "A listener", isMonastery: false },
    ]);
  });
});

describe("Sadhu on a comment", () => {
  let reader, post, comment, path;
  beforeEach(async () => {
    [reader] = await members(1);
    post = await writePost(moderator);
    comment = await writeComment(moderator, post);
    path = `/comments/${comment.id}/sadhu`;
  });

  const seenBy = async (client) => (await everyItem(client, `/posts/${post.id}/comments`))[0];

  test("sets a state and never toggles", async () => {
    await reader.put(path);
    expect((await reader.put(path)).body).toEqual({ sadhuCount: 1, hasMySadhu: true });
  });

  test("can be taken back", async () => {
    await reader.put(path);
    expect((await reader.delete(path)).body).toEqual({ sadhuCount: 0, hasMySadhu: false });
  });

  test("sent twice by 20 members at once counts 20", async () => {
    await Promise.all((await members(20)).flatMap((each) => [each.put(path), each.put(path)]));
    expect(await seenBy(guest)).toMatchObject({ sadhuCount: 20, hasMySadhu: false });
  });

  test("is listed by name", async () => {
    await reader.put(path);
    expect(await everyItem(guest, path)).toMatchObject([{ member: { id: reader.id } }]);
  });

  test("goes with a deleted account", async () => {
    await reader.put(path);
    await reader.delete("/account");
    expect((await seenBy(guest)).sadhuCount).toBe(0);
  });

  test("is refused from a suspended member", async () => {
    await moderator.post("/moderation/suspensions", { userId: reader.id, days: 7 });
    expect((await reader.put(path)).body.code).toBe("suspended");
  });

  test.each(["comment", "post"])("is refused while the %s is hidden", async (hidden) => {
    await decide(moderator, "hide", { comment, post }[hidden]);
    expect((await moderator.put(path)).body.code).toBe("not_visible");
  });
});
