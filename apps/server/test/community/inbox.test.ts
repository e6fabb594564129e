import { inboxPageSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import {
  decide,
  everyItem,
  inboxKinds,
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
  test("tells of comments on my post, replies to me and decisions, but not of my own words", async () => {
    await writeReply(author, await writeReply(replier, await writeComment(asker, post)));
    expect(await Promise.all([author, asker, replier].map(inboxKinds))).toEqual([
      ["comment", "comment", "approve"],
      ["reply"],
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

  test.each(["hide", "remove"])(
    "tells of a decision to %s without the post's text",
    async (action) => {
      await writeComment(asker, post);
      await decide(moderator, action, post);
      expect(await everyItem(author, "/inbox")).toMatchObject([
        { kind: action, postText: null },
        { kind: "approve", postText: null },
      ]);
    },
  );
});
