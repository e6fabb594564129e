import { useDiscussion } from "../../src/hooks/community/useDiscussion";
import { useFeed } from "../../src/hooks/community/useFeed";
import { mount } from "../support/mount";
import { settle } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { memberWithPost } from "./support";

const numbered = (prefix, first, last) =>
  Array.from({ length: last - first + 1 }, (_each, index) => `${prefix}${first + index}`);

/** Comments c1, c2 and so on, of which the last has the replies r1, r2 and so on. */
async function discussionOf({ comments, replies = 0, landOn }) {
  const { phone, writer, post } = await memberWithPost();
  const add = (body, parentId) => phone.server.addComment(writer, post.id, { body, parentId });
  const threads = numbered("c", 1, comments).map((body) => add(body));
  const all = [
    ...threads,
    ...numbered("r", 1, replies).map((body) => add(body, threads.at(-1).id)),
  ];
  const named = (name) => all.find(({ body }) => body === name);
  const discussion = await mount(phone, () => useDiscussion(post.id, named(landOn)?.id));
  const service = phone.services.community.comments;

  async function send(body, answered = null) {
    service.answer(post.id, answered);
    service.write(post.id, body);
    let sent;
    await settle(async () => {
      sent = await service.send(service.draftOn(post.id));
      discussion.current.showSent(sent);
    });
    return sent;
  }

  async function showMoreReplies() {
    const { range } = discussion.current.list.items.find(({ kind }) => kind === "moreReplies");
    await settle(() => discussion.current.replies.load(range));
  }

  const rows = () => discussion.current.list.items.map((row) => row.comment?.body ?? row.kind);
  return { discussion, service, add, named, rows, send, showMoreReplies };
}

test("of 45 posts with one timestamp, the other 25 each arrive once although two new ones follow page one", async () => {
  const phone = await startPhone();
  const writer = phone.server.addMember();
  const ids = Array.from({ length: 45 }, () => phone.server.addPost(writer).id);
  const feed = await mount(phone, () => useFeed({}));
  phone.server.addPost(writer);
  phone.server.addPost(writer);
  await settle(() => feed.current.loadMore());
  await settle(() => feed.current.loadMore());
  expect(feed.current.items.map(({ id }) => id)).toEqual(ids.reverse());
});

test("a long thread opens a page of replies at a time", async () => {
  const { rows, showMoreReplies } = await discussionOf({ comments: 1, replies: 30 });
  expect(rows()).toEqual(["c1", "r1", "r2", "r3", "moreReplies"]);
  await showMoreReplies();
  expect(rows()).toEqual(["c1", ...numbered("r", 1, 23), "moreReplies"]);
});

test("landing on a reply far down shows it without fetching what lies between", async () => {
  const { rows } = await discussionOf({ comments: 30, replies: 12, landOn: "r8" });
  expect(rows().slice(19)).toEqual([
    "c20",
    "moreThreads",
    "c30",
    "moreReplies",
    ...numbered("r", 6, 10),
  ]);
});

test("filling the gaps around a landing leaves each comment once, in order", async () => {
  const { discussion, rows, showMoreReplies } = await discussionOf({
    comments: 30,
    replies: 12,
    landOn: "r8",
  });
  await settle(() => discussion.current.loadThreads());
  await showMoreReplies();
  expect(rows()).toEqual([...numbered("c", 1, 30), ...numbered("r", 1, 12)]);
});

test("a new comment shows even when earlier pages are unread", async () => {
  const { rows, send } = await discussionOf({ comments: 30 });
  await send("mine");
  expect(rows().slice(19)).toEqual(["c20", "moreThreads", "mine"]);
});

test("a reply to a reply shows at the end of the same thread", async () => {
  const { rows, send, named } = await discussionOf({ comments: 1, replies: 5 });
  await send("mine", named("r2"));
  expect(rows()).toEqual(["c1", "r1", "r2", "r3", "moreReplies", "mine"]);
});

test("a deleted comment with no replies leaves nothing", async () => {
  const { rows, send, service } = await discussionOf({ comments: 1 });
  const mine = await send("mine");
  await settle(() => service.delete(mine));
  expect(rows()).toEqual(["c1"]);
});

test("a deleted comment that has replies leaves a placeholder", async () => {
  const { rows, send, service, add } = await discussionOf({ comments: 1 });
  const mine = await send("mine");
  add("theirs", mine.id);
  await settle(() => service.delete(mine));
  expect(rows()).toEqual(["c1", "", "theirs"]);
});
