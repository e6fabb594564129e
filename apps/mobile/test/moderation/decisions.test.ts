import { statusAfter } from "@savana/core";
import { useDiscussion } from "../../src/hooks/community/useDiscussion";
import { useFeed } from "../../src/hooks/community/useFeed";
import { offeredActions } from "../../src/services/moderation/decisions";
import { aComment, aDiscussion, aQueueItem } from "../community/builders";
import { memberWithPost, sent } from "../community/support";
import { mount } from "../support/mount";
import { slowDown } from "../support/network";
import { settle } from "../support/screens";

test.each([
  ["pending", null, ["approve", "hide", "remove"]],
  ["visible", "2027-01-07T05:00:00Z", ["approve", "hide", "remove"]],
  ["hidden", "2027-01-07T05:00:00Z", ["approve", "hide", "remove"]],
  ["visible", null, ["hide", "remove"]],
  ["hidden", null, ["restore", "remove"]],
  ["removed", null, ["restore"]],
  ["deleted", "2027-01-07T05:00:00Z", ["close"]],
])("a %s item waiting since %s is offered %j", (status, waitingSince, actions) => {
  expect(offeredActions({ status, waitingSince })).toEqual(actions);
});

async function moderatorWithFeed() {
  const arranged = await memberWithPost({}, "moderator");
  const { phone } = arranged;
  const feed = await mount(phone, () => useFeed({}));
  phone.server.reply("POST /moderation/actions", ({ body }) => ({
    ...body,
    status: statusAfter(body.action, body.seenStatus),
  }));
  return { ...arranged, feed, ...phone.services.community.moderation };
}

test("an approved post joins the feed", async () => {
  const { phone, writer, feed, decisions } = await moderatorWithFeed();
  const approved = phone.server.addPost(writer);
  await settle(() => decisions.make("approve", aQueueItem(approved, { status: "pending" })));
  expect(feed.current.items[0].id).toBe(approved.id);
});

test("a hidden post leaves the feed before the feed is fetched again", async () => {
  const { phone, post, feed, decisions } = await moderatorWithFeed();
  slowDown(phone);
  await settle(() => decisions.make("hide", aQueueItem(post)), 3);
  expect(feed.current.items).toEqual([]);
});

test("a removed comment is marked in its discussion", async () => {
  const { phone, post, decisions } = await moderatorWithFeed();
  const comment = aComment(post);
  phone.server.reply("GET /posts/:id/comments", aDiscussion([comment]));
  const discussion = await mount(phone, () => useDiscussion(post.id));
  await settle(() =>
    decisions.make("remove", aQueueItem(post, { targetType: "comment", targetId: comment.id })),
  );
  expect(discussion.current.list.items).toMatchObject([{ status: "removed" }]);
});

test("a decision says how the item stood when it was seen", async () => {
  const { phone, post, decisions } = await moderatorWithFeed();
  await settle(() => decisions.make("approve", aQueueItem(post, { status: "pending" })));
  expect(sent(phone, "POST", "/actions")).toMatchObject([
    { seenStatus: "pending", wasWaiting: true, editedAt: null },
  ]);
});

test("a blocked member's posts leave the feed before it is fetched again", async () => {
  const { phone, writer, feed, blocks } = await moderatorWithFeed();
  phone.server.reply("PUT /blocks/:id");
  slowDown(phone);
  await settle(() => blocks.add(writer.id), 3);
  expect(feed.current.items).toEqual([]);
});
