import { FORMER_MEMBER, FORMER_MEMBER_NAMES, withReaction } from "@savana/core";
import { screen } from "@testing-library/react-native";
import { refuse } from "../../../../test/fakeApi";
import { useFeed } from "../../src/hooks/community/useFeed";
import { mount } from "../support/mount";
import { holdReplies, slowDown } from "../support/network";
import { openTab, press, settle, type } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { aComment, aDiscussion, aPage } from "./builders";
import { comeBackLater, memberWithPost, openPost, WORDS } from "./support";

async function openFeed(fields) {
  const arranged = await memberWithPost(fields);
  await openTab(arranged.phone, "Community");
  return arranged;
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

test("a reaction shows with a light tap before the server has it", async () => {
  const { phone } = await openFeed();
  slowDown(phone);
  await press("Sadhu 0", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Sadhu 1" })).toBeChecked();
  expect(phone.lightTaps).toBe(1);
});

describe("a reaction refused for a suspension", () => {
  beforeEach(async () => {
    const { server, services } = (await openFeed()).phone;
    server.findMember(services.owner.profile.get().email).suspendedUntil =
      "2027-01-14T09:00:00.000Z";
    server.reply("PUT /reactions/:id", () => refuse(403, "suspended"));
    server.reply("GET /standing", { isHeldForReview: false, suspensionReason: "unkind" });
    await press("Sadhu 0", "checkbox");
  });

  test("is taken back, and cannot be given again", () => {
    expect(screen.getByText(/^Your reaction was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Sadhu 0" })).toBeDisabled();
  });

  test("makes the feed say why, and until when", async () => {
    expect(screen.getByText(/suspended until 14 January 2027/)).toBeOnTheScreen();
    expect(await screen.findByText(/^Reason: Unkind/)).toBeOnTheScreen();
  });
});

test("a post's talk plays from exactly its moment", async () => {
  const { phone, writer } = await memberWithPost();
  phone.server.addPost(writer, { linkedItemId: phone.server.addItem().id, linkedPositionSec: 310 });
  await openTab(phone, "Community");
  await press(/Listen from 05:10/);
  expect(phone.audio.track.startSec).toBe(310);
});

test("a deleted account is a former member in the reader's language", async () => {
  const { phone } = await openFeed({ author: FORMER_MEMBER });
  await settle(() => phone.services.settings.setState({ language: "si" }));
  expect(screen.getByText(FORMER_MEMBER_NAMES.si)).toBeOnTheScreen();
});

test("a post is marked with its new comments", async () => {
  await openFeed({ newCommentCount: 4 });
  expect(screen.getByText("4 new comments")).toBeOnTheScreen();
});

test("a muted post is not marked", async () => {
  await openFeed({ newCommentCount: 4, subscription: "muted" });
  expect(screen.queryByText("4 new comments")).toBeNull();
});

test("a search keeps to the chosen filter", async () => {
  const { phone, post } = await openFeed();
  phone.server.reply("GET /posts", ({ query }) =>
    aPage({ ...post, body: `${query.q} ${query.following}` }),
  );
  await press("Following", "tab");
  await press("Search reflections");
  await type("Search reflections", "සතිය");
  expect(await screen.findByText("සතිය true")).toBeOnTheScreen();
});

test("Android's back button closes the search", async () => {
  const { phone } = await openFeed();
  await press("Search reflections");
  await settle(() => phone.pressBack());
  expect(screen.getByRole("button", { name: "Search reflections" })).toBeOnTheScreen();
});

describe("a post that arrives while the feed is open", () => {
  let phone, writer, post;
  beforeEach(async () => {
    ({ phone, writer, post } = await openFeed());
    await settle(undefined, 1);
    phone.server.addPost(writer, { body: "A later thought." });
    phone.server.reply("GET /posts/count", ({ query }) => ({
      count: query.after === post.publishedAt ? 1 : 0,
    }));
    await comeBackLater(phone);
  });

  test("does not move the feed", () => {
    expect(screen.queryByText("A later thought.")).toBeNull();
  });

  test("does not move the feed when a reaction fails", async () => {
    phone.server.reply("PUT /reactions/:id", () => refuse(409, "not_visible"));
    await press("Sadhu 0", "checkbox");
    expect(screen.queryByText("A later thought.")).toBeNull();
  });

  test("does not move the feed after a report", async () => {
    const report = { targetType: "post", targetId: post.id, reason: "spam" };
    await settle(() => phone.services.community.moderation.report(report));
    expect(screen.queryByText("A later thought.")).toBeNull();
  });

  test("is shown by New reflections", async () => {
    await press("New reflections");
    expect(screen.getByText("A later thought.")).toBeOnTheScreen();
    expect(screen.queryByText("New reflections")).toBeNull();
  });
});

test("a removed post leaves the feed when it is next shown", async () => {
  const { phone } = await openFeed();
  await press(/^Me/, "tab");
  phone.server.reply("POST /posts/states", { items: [] });
  await press(/^Community/, "tab");
  expect(screen.getByText("No reflections yet")).toBeOnTheScreen();
});

test("a removed post leaves the feed of a moderator, who can still open it", async () => {
  const { phone, post } = await openFeed();
  phone.server.reply("POST /posts/states", { items: [{ ...post, status: "removed" }] });
  await comeBackLater(phone);
  expect(screen.getByText("No reflections yet")).toBeOnTheScreen();
});

test("a reaction given on another phone shows when the feed is next shown", async () => {
  const { phone, post } = await openFeed();
  phone.server.reply("POST /posts/states", { items: [withReaction(post, "sadhu")] });
  await comeBackLater(phone);
  expect(screen.getByRole("checkbox", { name: "Sadhu 1" })).toBeChecked();
});

test("a reaction is not undone by an older state that arrives after it", async () => {
  const { phone, post } = await openFeed();
  phone.server.reply("POST /posts/states", { items: [post] });
  const release = holdReplies(phone, "/posts/states");
  await comeBackLater(phone);
  await press("Sadhu 0", "checkbox");
  await settle(release);
  expect(screen.getByRole("checkbox", { name: "Sadhu 1" })).toBeChecked();
});

test("an edited post has its new words when the feed is next shown", async () => {
  const { phone, writer, post } = await openFeed();
  const edited = phone.server.addPost(writer, {
    ...post,
    body: "Said again.",
    editedAt: post.createdAt,
  });
  phone.server.reply("POST /posts/states", { items: [edited] });
  await comeBackLater(phone);
  expect(screen.getByText("Said again.")).toBeOnTheScreen();
});

describe("a saved discussion", () => {
  async function visitThenGoOffline(changeDuringVisit) {
    const { phone, writer, post } = await memberWithPost();
    phone.server.reply("GET /posts/:id/comments", aDiscussion([aComment(post)]));
    await openPost(phone);
    const changed = phone.server.addPost(writer, { ...post, ...changeDuringVisit });
    phone.server.reply("POST /posts/states", { items: [changed] });
    await settle(() => phone.services.community.cache.refreshPost(post.id));
    await press("Back");
    screen.unmount();
    phone.setNetwork("none");
    await phone.restart();
    await openPost(phone);
  }

  test("can be read offline, but not answered", async () => {
    await visitThenGoOffline({});
    expect(screen.getByText("Comment 1")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reply to A lay follower" })).toBeDisabled();
  });

  test("loses its comments once the feed learns that one was removed", async () => {
    await visitThenGoOffline({ withdrawnCommentCount: 1 });
    expect(screen.getByText(WORDS)).toBeOnTheScreen();
    expect(screen.queryByText("Comment 1")).toBeNull();
  });
});

describe("while a proxy answers 502, the banner", () => {
  let phone;
  beforeEach(async () => {
    ({ phone } = await openFeed());
    phone.wire = async () => ({ status: 502, body: "<html>" });
    await comeBackLater(phone);
  });

  test("says that the server cannot answer", () => {
    expect(screen.getByText("Savana cannot answer just now")).toBeOnTheScreen();
    expect(screen.queryByText("Offline")).toBeNull();
  });

  test("says Offline once the network goes too", async () => {
    await settle(() => phone.setNetwork("none"));
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });
});
