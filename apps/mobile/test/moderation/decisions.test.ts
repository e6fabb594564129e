import { useDiscussion } from "../../src/hooks/community/useDiscussion";
import { useFeed } from "../../src/hooks/community/useFeed";
import { useItemList } from "../../src/hooks/moderation/useItemList";
import { offeredActions } from "../../src/services/moderation/offeredActions";
import { mount } from "../support/mount";
import { loseNextReply, slowDown } from "../support/network";
import { settle } from "../support/screens";
import { asSeen, moderatorWithPost, targetOf } from "./support";

test.each([
  ["pending", null, ["approve", "hide", "remove"]],
  ["visible", "2027-01-07T05:00:00Z", ["approve", "hide", "remove"]],
  ["hidden", "2027-01-07T05:00:00Z", ["approve", "hide", "remove"]],
  ["visible", null, ["hide", "remove"]],
  ["hidden", null, ["restore", "remove"]],
  ["removed", null, ["restore"]],
  ["deleted", null, []],
])("a %s item waiting since %s is offered %j", (status, waitingSince, actions) => {
  expect(offeredActions({ status, waitingSince })).toEqual(actions);
});

test("an approved post joins the feed", async () => {
  const { phone, post } = await moderatorWithPost("pending");
  const feed = await mount(phone, () => useFeed({}));
  await settle(() => phone.services.community.moderation.decisions.make("approve", asSeen(post)));
  expect(feed.current.items).toMatchObject([{ id: post.id }]);
});

test("a hidden post leaves the feed before the feed is fetched again", async () => {
  const { phone, post } = await moderatorWithPost("visible");
  const feed = await mount(phone, () => useFeed({}));
  slowDown(phone);
  await settle(() => phone.services.community.moderation.decisions.make("hide", asSeen(post)), 3);
  expect(feed.current.items).toEqual([]);
});

test("a removed comment is marked in its thread and leaves the feed's count", async () => {
  const { phone, writer, post } = await moderatorWithPost("visible");
  const comment = phone.server.addComment(writer, post.id);
  const shown = await mount(phone, () => [useFeed({}).items, useDiscussion(post.id).list.items]);
  const seen = { ...comment, targetType: "comment", targetId: comment.id };
  await settle(() => phone.services.community.moderation.decisions.make("remove", seen));
  expect(shown.current).toMatchObject([
    [{ commentCount: 0 }],
    [{ comment: { status: "removed" } }],
  ]);
});

test("a decision never overturns one that another moderator made first", async () => {
  const { phone, post } = await moderatorWithPost("pending");
  const lists = await mount(phone, () => [
    useItemList("waiting").items,
    useItemList("hidden").items,
  ]);
  const other = phone.server.addMember({ role: "moderator" });
  phone.server.addDecision(other, { ...targetOf(post), action: "hide" });

  const refused = jest.fn();
  const [[seen]] = lists.current;
  await settle(() =>
    phone.services.community.moderation.decisions.make("approve", seen).catch(refused),
  );
  expect(refused).toHaveBeenCalledWith(expect.objectContaining({ code: "status_changed" }));
  expect(lists.current).toMatchObject([[], [{ targetId: post.id }]]);
});

test("an approval whose reply was lost can be made again", async () => {
  const { phone, post } = await moderatorWithPost("pending");
  const approve = () => phone.services.community.moderation.decisions.make("approve", asSeen(post));
  loseNextReply(phone, "/moderation/actions");
  await settle(() => approve().catch(() => undefined), 20);
  await expect(approve()).resolves.toBeUndefined();
});

test("a blocked member's posts leave the feed before it is fetched again", async () => {
  const { phone, writer } = await moderatorWithPost("visible");
  const feed = await mount(phone, () => useFeed({}));
  slowDown(phone);
  await settle(() => phone.services.community.moderation.blocks.add(writer.id), 3);
  expect(feed.current.items).toEqual([]);
});
