import { FORMER_MEMBER } from "@savana/core";
import { describe, expect, test } from "vitest";
import { openPost, react, writeComment, writePost, writeReply } from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { database, guest, member, members, moderator, publish } = await startCommunityServer();

const deleteAccount = (account) => database.run("DELETE FROM users WHERE id = $1", [account.id]);

describe("a deleted account", () => {
  test("leaves its posts and comments as a former member's", async () => {
    const author = await member();
    const post = await publish(author);
    const comment = await writeComment(author, post);
    await deleteAccount(author);
    expect((await openPost(guest, post)).author).toEqual(FORMER_MEMBER);
    expect((await guest.get(`/comments/${comment.id}`)).body).toMatchObject({
      author: FORMER_MEMBER,
      body: comment.body,
    });
  });

  test("takes its reactions out of the counts", async () => {
    const [post, reader] = [await writePost(moderator), await member()];
    await react(reader, post, "sadhu");
    await deleteAccount(reader);
    expect((await openPost(guest, post)).reactions.sadhu).toBe(0);
  });

  test("fails nobody who is answering it at that moment", async () => {
    const post = await writePost(moderator);
    const leaving = await members(15);
    const comments = await Promise.all(leaving.map((each) => writeComment(each, post)));
    await Promise.all(leaving.map((each) => react(each, post, "sadhu")));

    const answers = comments.map((comment) => writeReply(moderator, comment));
    await Promise.race(answers);
    await Promise.all([...answers, ...leaving.map(deleteAccount)]);
    expect(await openPost(guest, post)).toMatchObject({
      reactions: { sadhu: 0 },
      commentCount: 30,
    });
  });

  test("does not open its pending post to guests", async () => {
    const author = await member();
    const post = await writePost(author);
    await deleteAccount(author);
    expect((await openPost(guest, post)).code).toBe("not_found");
  });
});
