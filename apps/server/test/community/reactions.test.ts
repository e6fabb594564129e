import { REACTION_TYPES } from "@savana/core";
import { describe, expect, test } from "vitest";
import { everyItem, openPost, react, writePost } from "../support/community";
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
