import { useFeed } from "../../src/hooks/community/useFeed";
import { usePost } from "../../src/hooks/community/usePost";
import { mount } from "../support/mount";
import { loseNextReply, slowDown } from "../support/network";
import { settle } from "../support/screens";
import { pass } from "../support/time";
import { memberWithPost } from "./support";

async function readingPostWithFourSadhus() {
  const { phone, post } = await memberWithPost({
    reactions: { sadhu: 4, grateful: 0, inspired: 0 },
  });
  const shown = await mount(phone, () => ({ feed: useFeed({}), detail: usePost(post.id).data }));
  const wish = (type) => phone.services.community.reactions.set(post.id, type);
  return { phone, shown, wish };
}

const reactionsSent = (phone) =>
  phone.requests.filter(({ path }) => path.startsWith("/reactions")).map(({ body }) => body?.type);

test("Sadhu, Sadhu, Grateful over a slow link with a refetch between ends at Sadhu 4, Grateful 1 in the feed and the post, with Grateful sent last", async () => {
  const { phone, shown, wish } = await readingPostWithFourSadhus();
  slowDown(phone);
  await settle(() => wish("sadhu"), 1);
  await settle(() => wish(null), 1.5);
  // This reads the first Sadhu, and its reply comes after the last reaction's.
  await settle(() => phone.services.queryClient.refetchQueries(), 0.5);
  await settle(() => wish("grateful"), 14);

  const expected = { reactions: { sadhu: 4, grateful: 1, inspired: 0 } };
  expect(shown.current.feed.items[0]).toMatchObject({ ...expected, myReaction: "grateful" });
  expect(shown.current.detail).toMatchObject({ ...expected, myReaction: "grateful" });
  expect(reactionsSent(phone).at(-1)).toBe("grateful");
});

test("taps made while a reaction is on its way send only the latest, afterwards", async () => {
  const { phone, wish } = await readingPostWithFourSadhus();
  slowDown(phone);
  await settle(() => ["sadhu", null, "inspired", "grateful"].forEach(wish), 1);
  expect(reactionsSent(phone)).toEqual(["sadhu"]);
  await settle(undefined, 10);
  expect(reactionsSent(phone)).toEqual(["sadhu", "grateful"]);
});

test("a reaction given while the next page loads is still there when that page arrives", async () => {
  const { phone, writer } = await memberWithPost();
  const posts = Array.from({ length: 25 }, () => phone.server.addPost(writer));
  const feed = await mount(phone, () => useFeed({}));
  slowDown(phone);
  await settle(() => feed.current.loadMore());
  await settle(() => phone.services.community.reactions.set(posts[24].id, "sadhu"), 12);
  expect(feed.current.items).toHaveLength(26);
  expect(feed.current.items[0].myReaction).toBe("sadhu");
});

test("a reaction that arrived although its reply was lost ends up shown", async () => {
  const { phone, shown, wish } = await readingPostWithFourSadhus();
  loseNextReply(phone, "/reactions");
  await settle(() => wish("sadhu"), 20);
  expect(shown.current.feed.items[0].reactions.sadhu).toBe(5);
});

test("a wish still waiting when the member signs out is never sent", async () => {
  const { phone, post } = await memberWithPost();
  slowDown(phone);
  phone.services.community.reactions.set(post.id, "sadhu");
  phone.services.community.reactions.set(post.id, "grateful");
  await pass(1);
  await phone.services.owner.changeToGuest();
  await pass(10);
  expect(reactionsSent(phone)).toEqual(["sadhu"]);
});
