import { randomUUID } from "node:crypto";
import { FORMER_MEMBER, postPageSchema, REACTION_TYPES } from "@savana/core";
import { describe, expect, test, vi } from "vitest";
import { POST_LIMIT } from "../src/community/limits";
import { insertItem } from "./support/builders";
import {
  decide,
  everyItem,
  newComment,
  newPost,
  react,
  report,
  writeComment,
  writePost,
  writeReply,
} from "./support/community";
import { startCommunityServer } from "./support/communityServer";

const { database, guest, member, members, moderator, publish } = await startCommunityServer();

const idsAt = async (reader, path) => (await everyItem(reader, path)).map((item) => item.id);
const open = async (post, reader = guest) => (await reader.get(`/posts/${post.id}`)).body;
const edit = (author, post, changes) => author.patch(`/posts/${post.id}`, changes);
const writeMany = (author, count) =>
  Promise.all(Array.from({ length: count }, () => writePost(author)));
const deleteAccount = (account) => database.run("DELETE FROM users WHERE id = $1", [account.id]);

describe("a new post", () => {
  test("acceptance check 8: a new user's post is pending and unseen until a moderator approves it", async () => {
    const [author, other] = await members(2);
    const post = await writePost(author);
    expect(post.status).toBe("pending");
    expect(await idsAt(other, "/posts")).toEqual([]);

    await decide(moderator, "approve", post);
    expect(await idsAt(other, "/posts")).toEqual([post.id]);
  });

  test("is held until three of its author's posts have been approved", async () => {
    const author = await member();
    await publish(author);
    await publish(author);
    const [third, fourth] = await writeMany(author, 2);
    await decide(moderator, "approve", third);
    expect([fourth.status, (await writePost(author)).status]).toEqual(["pending", "visible"]);
  });

  test("is still held after one post was approved three times", async () => {
    const author = await member();
    const post = await publish(author);
    for (const body of ["A second wording.", "A third wording."]) {
      await decide(moderator, "approve", (await edit(author, post, { body })).body);
    }
    expect((await writePost(author)).status).toBe("pending");
  });

  test("by an editor is visible at once and marked as the monastery's", async () => {
    const post = await writePost(await member("editor"));
    expect(post).toMatchObject({ status: "visible", author: { isMonastery: true } });
  });

  test("sent three times at once is made once", async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => writePost(moderator, { id })));
    expect(await idsAt(guest, "/posts")).toEqual([id]);
  });

  test("sent again after its deletion stays deleted", async () => {
    const { id } = await writePost(moderator);
    await moderator.delete(`/posts/${id}`);
    await moderator.post("/posts", newPost({ id }));
    expect(await idsAt(guest, "/posts")).toEqual([]);
  });

  test("cannot take the id of someone else's", async () => {
    const { id } = await writePost(moderator);
    expect((await (await member()).post("/posts", newPost({ id }))).body.code).toBe("id_taken");
  });

  test("keeps the joiner, markup and quotes as they were typed", async () => {
    const body = "සූත්‍රය <b>'); DROP TABLE posts; --";
    expect((await writePost(moderator, { body })).body).toBe(body);
  });

  test.each([
    [{ body: " nine char " }, { body: "too_short" }],
    [{ body: "🙏".repeat(3001) }, { body: "too_long" }],
    [{ body: "A null \u0000 byte" }, { body: "invalid" }],
    [{ title: "a".repeat(121) }, { title: "too_long" }],
    [{ linkedItemId: randomUUID() }, { linkedItemId: "invalid" }],
    [{ linkedPositionSec: 10 }, { linkedPositionSec: "invalid" }],
  ])("with bad input is refused, naming the field (%#)", async (input, fields) => {
    const reply = await moderator.post("/posts", newPost(input));
    expect(reply).toMatchObject({ status: 422, body: { fields } });
  });

  test("past the hourly limit is refused, though a retry of an earlier one is not", async () => {
    const author = await member();
    const [{ id }] = await writeMany(author, POST_LIMIT.uses);
    expect((await author.post("/posts", newPost())).status).toBe(429);
    expect((await author.post("/posts", newPost({ id }))).status).toBe(201);
  });
});

describe("the feed", () => {
  test("gives the other 25 of 45 posts once each, across equal timestamps and new arrivals", async () => {
    const editor = await member("editor");
    const posts = await writeMany(editor, 45);
    await database.run("UPDATE posts SET published_at = '2020-01-01T00:00:00Z'");
    const { items, nextCursor } = (await guest.get("/posts?limit=20")).body;
    await writeMany(editor, 2);

    const rest = await everyItem(guest, "/posts?limit=20", nextCursor);
    const sortedIds = (list) => list.map((post) => post.id).sort();
    expect(sortedIds([...items, ...rest])).toEqual(sortedIds(posts));
  });

  test("places a post by when it first became visible", async () => {
    const held = await writePost(await member());
    const earlier = await writePost(moderator);
    await decide(moderator, "hide", earlier);
    await decide(moderator, "approve", held);
    await decide(moderator, "restore", earlier);
    expect(await idsAt(guest, "/posts")).toEqual([held.id, earlier.id]);
  });

  test("takes one query after the access check, however many posts a page holds", async () => {
    await writeMany(await member("editor"), 20);
    const query = vi.spyOn(database.pool, "query");
    const { body } = await moderator.get("/posts");
    expect([body.items.length, query.mock.calls.length]).toEqual([20, 2]);
    query.mockRestore();
  });

  test("of my posts holds my pending and hidden ones, and no removed one", async () => {
    const author = await member();
    const [, hidden, removed] = await writeMany(author, 3);
    await writePost(moderator);
    await decide(moderator, "hide", hidden);
    await decide(moderator, "remove", removed);
    const mine = await everyItem(author, "/posts?mine=true&limit=1");
    expect(mine.map((post) => post.status).sort()).toEqual(["hidden", "pending"]);
  });

  test("refuses a cursor that it did not issue", async () => {
    expect((await guest.get("/posts?cursor=nonsense")).status).toBe(422);
  });
});

describe("a linked talk", () => {
  const link = async (fields = {}) => {
    const talk = await insertItem(database);
    return writePost(moderator, { linkedItemId: talk.id, linkedPositionSec: 310, ...fields });
  };
  const unpublish = (post) =>
    database.run("UPDATE content_items SET status = 'unpublished' WHERE id = $1", [
      post.linkedItemId,
    ]);

  test("comes with its post, in the shape that the app expects", async () => {
    await link();
    const { body } = await guest.get("/posts");
    expect(postPageSchema.parse(body)).toEqual(body);
    expect(body.items).toMatchObject([
      { linkedItem: { titleEn: "A talk" }, linkedPositionSec: 310 },
    ]);
  });

  test("lists and counts only its own visible reflections", async () => {
    const [{ id, linkedItemId }] = [await link(), await link()];
    await writePost(await member(), { linkedItemId });
    expect(await idsAt(guest, `/posts?linkedItemId=${linkedItemId}`)).toEqual([id]);
    expect((await guest.get(`/posts/count?linkedItemId=${linkedItemId}`)).body.count).toBe(1);
  });

  test("leaves the post when it is unpublished", async () => {
    const post = await link();
    await unpublish(post);
    expect(await open(post)).toMatchObject({
      linkedItem: null,
      linkedItemId: null,
      linkedPositionSec: null,
    });
  });

  test("that was unpublished does not stop an edit of the text", async () => {
    const post = await link();
    await unpublish(post);
    expect((await edit(moderator, post, { title: "New" })).status).toBe(200);
  });
});

describe("an edit", () => {
  test("sends a newcomer's visible post back to pending", async () => {
    const author = await member();
    const { body } = await edit(author, await publish(author), { title: "New" });
    expect(body).toMatchObject({ title: "New", status: "pending", editedAt: expect.any(String) });
  });

  test("leaves the post of a member with three approvals visible", async () => {
    const author = await member();
    const [post] = await Promise.all([1, 2, 3].map(() => publish(author)));
    expect((await edit(author, post, { title: "New" })).body.status).toBe("visible");
  });

  test("leaves a hidden post hidden", async () => {
    const author = await member();
    const post = await publish(author);
    await decide(moderator, "hide", post);
    expect((await edit(author, post, { title: "New" })).body.status).toBe("hidden");
  });

  test("that changes nothing leaves no mark", async () => {
    const author = await member();
    const post = await publish(author);
    const { body } = await edit(author, post, { title: "", body: post.body });
    expect(body).toMatchObject({ status: "visible", editedAt: null });
  });

  test("or a deletion is for the author alone", async () => {
    const post = await publish(await member());
    expect((await edit(moderator, post, { title: "New" })).status).toBe(403);
    expect((await moderator.delete(`/posts/${post.id}`)).status).toBe(403);
  });
});

test.each([
  ["pending", (author, post) => edit(author, post, { title: "New" })],
  ["hidden", (_author, post) => decide(moderator, "hide", post)],
  ["removed", (_author, post) => decide(moderator, "remove", post)],
  ["deleted", (author, post) => author.delete(`/posts/${post.id}`)],
])("a %s post gives others 404 on every route that touches it", async (_status, withdraw) => {
  const [author, other] = await members(2);
  const post = await publish(author);
  const [own, authors] = [await writeComment(other, post), await writeComment(author, post)];
  await withdraw(author, post);

  const replies = await Promise.all([
    guest.get(`/posts/${post.id}`),
    other.get(`/posts/${post.id}`),
    edit(other, post, { title: "Mine" }),
    other.delete(`/posts/${post.id}`),
    other.get(`/comments?postId=${post.id}`),
    other.get(`/comments/${own.id}`),
    other.get(`/comments/${own.id}/replies`),
    other.post("/comments", newComment(post)),
    other.patch(`/comments/${own.id}`, { body: "Changed" }),
    other.get(`/reactions/${post.id}`),
    react(other, post, "sadhu"),
    react(other, post, null),
    report(other, post),
    report(other, authors),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => 404));
});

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
    expect([await open(post, reader), ...(await everyItem(reader, "/posts"))]).toMatchObject([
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
    expect((await open(post)).reactions).toEqual({ sadhu: 13, grateful: 13, inspired: 12 });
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

describe("a deleted account", () => {
  test("leaves its posts and comments as a former member's", async () => {
    const author = await member();
    const post = await publish(author);
    const comment = await writeComment(author, post);
    await deleteAccount(author);
    expect((await open(post)).author).toEqual(FORMER_MEMBER);
    expect((await guest.get(`/comments/${comment.id}`)).body).toMatchObject({
      author: FORMER_MEMBER,
      body: comment.body,
    });
  });

  test("takes its reactions out of the counts", async () => {
    const [post, reader] = [await writePost(moderator), await member()];
    await react(reader, post, "sadhu");
    await deleteAccount(reader);
    expect((await open(post)).reactions.sadhu).toBe(0);
  });

  test("fails nobody who is answering it at that moment", async () => {
    const post = await writePost(moderator);
    const leaving = await members(15);
    const comments = await Promise.all(leaving.map((each) => writeComment(each, post)));
    await Promise.all(leaving.map((each) => react(each, post, "sadhu")));

    const answers = comments.map((comment) => writeReply(moderator, comment));
    await Promise.race(answers);
    await Promise.all([...answers, ...leaving.map(deleteAccount)]);
    expect(await open(post)).toMatchObject({ reactions: { sadhu: 0 }, commentCount: 30 });
  });

  test("does not open its pending post to guests", async () => {
    const author = await member();
    const post = await writePost(author);
    await deleteAccount(author);
    expect((await open(post)).code).toBe("not_found");
  });
});
