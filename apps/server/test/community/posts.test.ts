import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { POST_LIMIT } from "../../src/community/limits";
import {
  decide,
  editPost,
  idsAt,
  newComment,
  newPost,
  react,
  report,
  writeComment,
  writePost,
  writePosts,
} from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { guest, member, members, moderator, publish } = await startCommunityServer();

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
    const [third, fourth] = await writePosts(author, 2);
    await decide(moderator, "approve", third);
    expect([fourth.status, (await writePost(author)).status]).toEqual(["pending", "visible"]);
  });

  test("is still held after one post was approved three times", async () => {
    const author = await member();
    const post = await publish(author);
    for (const body of ["A second wording.", "A third wording."]) {
      await decide(moderator, "approve", (await editPost(author, post, { body })).body);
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

  test("sent again after its removal is said to have been removed", async () => {
    const author = await member();
    const post = await writePost(author);
    await decide(moderator, "remove", post);
    expect((await author.post("/posts", newPost({ id: post.id }))).body.code).toBe(
      "already_removed",
    );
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
    const [{ id }] = await writePosts(author, POST_LIMIT.uses);
    expect((await author.post("/posts", newPost())).status).toBe(429);
    expect((await author.post("/posts", newPost({ id }))).status).toBe(201);
  });
});

describe("an edit", () => {
  test("sends a newcomer's visible post back to pending", async () => {
    const author = await member();
    const { body } = await editPost(author, await publish(author), { title: "New" });
    expect(body).toMatchObject({ title: "New", status: "pending", editedAt: expect.any(String) });
  });

  test("leaves the post of a member with three approvals visible", async () => {
    const author = await member();
    const [post] = await Promise.all([1, 2, 3].map(() => publish(author)));
    expect((await editPost(author, post, { title: "New" })).body.status).toBe("visible");
  });

  test("leaves a hidden post hidden", async () => {
    const author = await member();
    const post = await publish(author);
    await decide(moderator, "hide", post);
    expect((await editPost(author, post, { title: "New" })).body.status).toBe("hidden");
  });

  test("that changes nothing leaves no mark", async () => {
    const author = await member();
    const post = await publish(author);
    const { body } = await editPost(author, post, { title: "", body: post.body });
    expect(body).toMatchObject({ status: "visible", editedAt: null });
  });

  test("begun before another edit is refused", async () => {
    const post = await writePost(moderator);
    await editPost(moderator, post, { body: "Rewritten on another phone.", editedAt: null });
    const reply = await editPost(moderator, post, {
      title: "New",
      body: post.body,
      editedAt: null,
    });
    expect(reply).toMatchObject({ status: 409, body: { code: "text_changed" } });
  });

  test("whose reply was lost can be sent again", async () => {
    const post = await writePost(moderator);
    const changes = { title: "New", editedAt: null };
    await editPost(moderator, post, changes);
    expect((await editPost(moderator, post, changes)).status).toBe(200);
  });

  test("made on two phones at once is accepted from one", async () => {
    const post = await writePost(moderator);
    const replies = await Promise.all(
      ["One", "Two"].map((title) => editPost(moderator, post, { title, editedAt: null })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each([
    [2, true],
    [3, false],
  ])("after %i approvals is known beforehand to be held: %s", async (count, isHeld) => {
    const author = await member();
    await Promise.all(Array.from({ length: count }, () => publish(author)));
    expect((await author.get("/standing")).body.isHeldForReview).toBe(isHeld);
  });

  test("is for the author alone", async () => {
    const post = await publish(await member());
    expect((await editPost(moderator, post, { title: "New" })).status).toBe(403);
  });
});

test("only its author can delete a post", async () => {
  const post = await publish(await member());
  expect((await moderator.delete(`/posts/${post.id}`)).status).toBe(403);
});

test.each([
  ["pending", (author, post) => editPost(author, post, { title: "New" })],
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
    editPost(other, post, { title: "Mine" }),
    other.delete(`/posts/${post.id}`),
    other.get(`/comments?postId=${post.id}`),
    other.get(`/comments/${own.id}`),
    other.get(`/comments/${own.id}/replies`),
    other.post("/comments", newComment(post)),
    other.patch(`/comments/${own.id}`, { body: "Changed" }),
    other.get(`/reactions/${post.id}`),
    react(other, post, "sadhu"),
    react(other, post, null),
    other.get(`/posts/${post.id}/comments`),
    other.get(`/posts/${post.id}/new-comments?since=0`),
    other.put(`/posts/${post.id}/read`, {}),
    other.put(`/posts/${post.id}/subscription`, { subscription: "following" }),
    other.get(`/comments/${authors.id}/sadhu`),
    other.put(`/comments/${authors.id}/sadhu`),
    other.delete(`/comments/${authors.id}/sadhu`),
    report(other, post),
    report(other, authors),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => 404));
});
