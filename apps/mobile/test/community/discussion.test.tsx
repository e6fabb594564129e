import { HIGHEST_COUNT } from "@savana/core";
import { fireEvent, screen } from "@testing-library/react-native";
import { refuse } from "../../../../test/fakeApi";
import { slowDown } from "../support/network";
import { press, settle, type } from "../support/screens";
import { aComment, aDiscussion, aPage } from "./builders";
import { memberWithPost, openPost, sent } from "./support";

/** A post that links an hour's talk, opened with one comment. */
async function openWithComment(fields) {
  const { phone, writer, post } = await memberWithPost({
    reactions: { sadhu: 1, grateful: 0, inspired: 0 },
  });
  const talk = phone.server.addItem();
  phone.server.addPost(writer, { ...post, linkedItemId: talk.id, linkedItem: talk });
  phone.server.reply("GET /posts/:id/comments", aDiscussion([aComment(post, fields)]));
  await openPost(phone);
  return { phone, writer, post, talk };
}

async function see(shown) {
  const viewableItems = shown.map((item) => ({ item }));
  fireEvent(screen.getByText(/^\d+ comments$/), "viewableItemsChanged", { viewableItems });
  await settle();
}

describe("a discussion of 140 comments, of which four are new,", () => {
  let phone, comments;
  const numbered = (first, last) => comments.slice(first - 1, last);

  beforeEach(async () => {
    const arranged = await memberWithPost({
      title: "The kettle",
      commentCount: 140,
      readUpTo: 136,
      newCommentCount: 4,
    });
    const { post } = arranged;
    phone = arranged.phone;
    comments = Array.from({ length: 140 }, (_each, index) => aComment(post, { number: index + 1 }));
    const pages = {
      new: aDiscussion(numbered(135, 138), {
        previousCursor: "earlier",
        earlierCount: 134,
        nextCursor: "later",
      }),
      earlier: aDiscussion(numbered(133, 134)),
      latest: aDiscussion(numbered(139, 140)),
      [comments[138].id]: aDiscussion(numbered(139, 139)),
    };
    phone.server.reply("GET /posts/:id/comments", ({ query }) => pages[query.cursor ?? query.at]);
    phone.server.reply("GET /posts/:id/new-comments", { items: numbered(137, 140) });
    phone.server.reply("PUT /posts/:id/read", ({ body: { upTo = 140 } }) => ({
      ...post,
      readUpTo: upTo,
      newCommentCount: 140 - upTo,
    }));
    await openPost(phone);
  });

  test("opens at the first new one in one tap", () => {
    expect(screen.getByText("4 new since your visit")).toBeOnTheScreen();
    expect(screen.getByText("Comment 137")).toBeOnTheScreen();
  });

  test("leads to the earlier ones", async () => {
    await press("Show 134 earlier");
    expect(screen.getByText("Comment 134")).toBeOnTheScreen();
  });

  test("leads to the latest", async () => {
    await press("Latest");
    expect(screen.getByText("Comment 140")).toBeOnTheScreen();
  });

  test("keeps offering the latest while it scrolls to the first new comment", async () => {
    await see(numbered(135, 135));
    expect(screen.getByRole("button", { name: "Latest" })).toBeOnTheScreen();
  });

  test("leads from old comments to the next new one", async () => {
    await see(numbered(137, 138));
    await see(numbered(135, 135));
    await press("Next new");
    expect(screen.getByText("Comment 139")).toBeOnTheScreen();
  });

  test("stops offering a new one that was removed meanwhile", async () => {
    await see([...numbered(137, 139), ...numbered(135, 135)]);
    phone.server.reply("GET /posts/:id/comments", aDiscussion(numbered(135, 136)));
    await press("Next new");
    expect(screen.queryByText("Next new")).toBeNull();
  });

  test("offers the next new one as soon as old comments follow a new reply", async () => {
    await see([...numbered(137, 137), ...numbered(135, 136)]);
    expect(screen.getByRole("button", { name: "Next new" })).toBeOnTheScreen();
  });

  test("leaves the feed marking those that were not seen", async () => {
    await see(numbered(136, 137));
    await press("Back");
    expect(await screen.findByText("3 new comments")).toBeOnTheScreen();
  });

  test("is not marked read past a new one that was skipped", async () => {
    await see(numbered(138, 138));
    await settle(undefined, 3);
    expect(sent(phone, "PUT", "/read")).toEqual([]);
  });
});

describe("of 250 new comments,", () => {
  let phone, comments;

  /** They are listed a hundred at a time, and the mark is saved after a pause. */
  async function waitForMark() {
    for (const seconds of [1, 1, 3]) await settle(undefined, seconds);
  }

  beforeEach(async () => {
    const arranged = await memberWithPost({ commentCount: 250, readUpTo: 0 });
    const { post } = arranged;
    phone = arranged.phone;
    comments = Array.from({ length: 250 }, (_each, index) => aComment(post, { number: index + 1 }));
    phone.server.reply("GET /posts/:id/comments", aDiscussion(comments.slice(0, 2)));
    phone.server.reply("GET /posts/:id/new-comments", ({ query }) => ({
      items: comments.slice(Number(query.since)).slice(0, HIGHEST_COUNT),
    }));
    phone.server.reply("PUT /posts/:id/read", ({ body }) => ({
      ...post,
      readUpTo: body.upTo ?? 250,
    }));
    await openPost(phone);
  });

  test("none is marked read from the first that was not seen", async () => {
    await see(comments.filter(({ number }) => number !== 230));
    await waitForMark();
    expect(sent(phone, "PUT", "/read").at(-1)).toEqual({ upTo: 229 });
  });

  test("none is offered after Latest", async () => {
    await press("Latest");
    await see(comments.slice(0, 2));
    await waitForMark();
    expect(screen.queryByText("Next new")).toBeNull();
  });
});

test("a first visit marks the whole discussion as read", async () => {
  const { phone } = await openWithComment();
  await settle(undefined, 3);
  expect(sent(phone, "PUT", "/read")).toEqual([{}]);
});

test("Sadhu on a comment shows before the server has it", async () => {
  const { phone } = await openWithComment({ sadhuCount: 4 });
  slowDown(phone);
  await press(/^Sadhu for the comment/, "checkbox");
  expect(screen.getByRole("checkbox", { name: /^Sadhu for the comment.*5$/ })).toBeChecked();
});

test("Sadhu on a comment is taken back when it is refused", async () => {
  const { phone } = await openWithComment({ sadhuCount: 4 });
  phone.server.reply("PUT /comments/:id/sadhu", () => refuse(409, "not_visible"));
  await press(/^Sadhu for the comment/, "checkbox");
  expect(screen.getByRole("checkbox", { name: /^Sadhu for the comment.*4$/ })).not.toBeChecked();
});

test("23:10 in a comment plays the post's talk from there", async () => {
  const { phone } = await openWithComment({ body: "It is answered at 23:10." });
  await press("Listen from 23:10", "link");
  expect(phone.audio.track.startSec).toBe(1390);
});

test("the comment box can add the moment that the talk has reached", async () => {
  const { phone, talk } = await openWithComment();
  await settle(() => phone.services.playback.player.play(talk, 1782));
  await type("Write a kind comment", "Listen at");
  await press("Add 29:42");
  expect(screen.getByDisplayValue(/^Listen at 29:42/)).toBeOnTheScreen();
});

test("a web address opens only after the reader has seen where it leads", async () => {
  const { phone } = await openWithComment({ body: "See https://example.org/sutta." });
  await press("https://example.org/sutta", "link");
  expect(screen.getByText("Open example.org?")).toBeOnTheScreen();
  expect(phone.openedUrls).toEqual([]);
  await press("Open");
  expect(phone.openedUrls).toEqual(["https://example.org/sutta"]);
});

test("the bell follows a discussion, and then mutes it", async () => {
  const { phone, post } = await openWithComment();
  phone.server.reply("PUT /posts/:id/subscription", ({ body }) => ({ ...post, ...body }));
  await press("Follow this discussion");
  await press("Mute this discussion");
  expect(sent(phone, "PUT", "/subscription")).toEqual([
    { subscription: "following" },
    { subscription: "muted" },
  ]);
});

test("See who reacted has counts as fresh as its list", async () => {
  const { phone, writer, post } = await openWithComment();
  phone.server.addPost(writer, { ...post, reactions: { sadhu: 0, grateful: 0, inspired: 0 } });
  phone.server.reply("GET /reactions/:id", aPage());
  await press("See who reacted");
  expect(screen.getByRole("tab", { name: "Sadhu 0" })).toBeOnTheScreen();
});

test("a comment that was just sent is shown where it belongs", async () => {
  const { phone, post } = await openWithComment();
  phone.server.reply("POST /comments", ({ body }) => aComment(post, body));
  phone.server.reply("GET /posts/:id/comments", ({ query }) =>
    aDiscussion([aComment(post, { id: query.at, body: "Thank you." })]),
  );
  await type("Write a kind comment", "Thank you.");
  await press("Send");
  expect(screen.getByText("Thank you.")).toBeOnTheScreen();
});

test("a reply that the server refuses with 422 stays in the composer, with the reason", async () => {
  const { phone } = await openWithComment();
  phone.server.reply("POST /comments", () =>
    refuse(422, "invalid_input", { fields: { body: "invalid" } }),
  );
  await press("Reply to A lay follower");
  await type("Write a kind comment", "Thank you.");
  await press("Send");
  expect(screen.getByText(/^This does not look right/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Thank you.")).toBeOnTheScreen();
  expect(screen.getByText("Replying to A lay follower")).toBeOnTheScreen();
});
