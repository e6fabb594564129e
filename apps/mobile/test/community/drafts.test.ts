import { screen } from "@testing-library/react-native";
import { refuse } from "../../../../test/fakeApi";
import { useFeed } from "../../src/hooks/community/useFeed";
import { usePost } from "../../src/hooks/community/usePost";
import { mount } from "../support/mount";
import { loseNextReply } from "../support/network";
import { settle } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aComment, aDiscussion } from "./builders";
import { memberWithPost, sent } from "./support";

const SIX_HUNDRED_CHARACTERS = "සාධු!!".repeat(100);

async function writingReply() {
  const { phone, post } = await memberWithPost();
  const answered = aComment(post);
  phone.server.reply("POST /comments", ({ body }) => aComment(post, body));
  phone.server.reply("PATCH /comments/:id", ({ id, body }) => aComment(post, { id, ...body }));
  const comments = () => phone.services.community.comments;
  comments().answer(post.id, answered);
  comments().write(post.id, SIX_HUNDRED_CHARACTERS);
  await pass();
  const draft = () => comments().draftOn(post.id);
  const typed = { body: SIX_HUNDRED_CHARACTERS, answering: { id: answered.id } };
  return { phone, post, comments, draft, typed, send: () => attempt(comments().send(draft())) };
}

async function attempt(sending) {
  const outcome = sending.catch((error) => error);
  await pass(16);
  return outcome;
}

function writePost(phone, body, prefill) {
  const { posts } = phone.services.community;
  const draft = { ...posts.draftFor(prefill), body };
  posts.keep(draft);
  return draft;
}

const waitingBodies = (phone) =>
  phone.services.community.posts.waitingDrafts().map(({ body }) => body);

describe("600 characters typed in a reply", () => {
  test("come back with their target after a kill", async () => {
    const { phone, draft, typed } = await writingReply();
    await phone.restart();
    expect(draft()).toMatchObject(typed);
  });

  test("are kept through a timeout", async () => {
    const { phone, draft, typed, send } = await writingReply();
    phone.wire = () => new Promise(() => undefined);
    expect(await send()).toMatchObject({ code: "timeout" });
    expect(draft()).toMatchObject(typed);
  });

  test("are kept through a 422", async () => {
    const { phone, draft, typed, send } = await writingReply();
    phone.wire = async () => ({ status: 422, body: { code: "invalid_input", message: "" } });
    expect(await send()).toMatchObject({ status: 422 });
    expect(draft()).toMatchObject(typed);
  });

  test("keep their id through a lost reply, a kill and a retry", async () => {
    const { phone, draft, send } = await writingReply();
    const { id } = draft();
    loseNextReply(phone, "/comments");
    await send();
    await phone.restart();
    await send();
    expect(sent(phone, "POST", "/comments")).toMatchObject([{ id }, { id }]);
    expect(draft()).toBeUndefined();
  });

  test("come back once an edit of another comment is saved", async () => {
    const { post, comments, draft, typed, send } = await writingReply();
    comments().beginEdit(aComment(post));
    comments().write(post.id, "Sadhu, sadhu!");
    expect(await send()).toMatchObject({ body: "Sadhu, sadhu!" });
    expect(draft()).toMatchObject(typed);
  });
});

test("a comment reworded after an earlier try arrived is kept under a new id", async () => {
  const { phone, post, draft, typed, send } = await writingReply();
  const { id } = draft();
  phone.server.reply("POST /comments", aComment(post, { id, body: "The first wording." }));
  const error = await send();
  expect(error.earlier.id).toBe(id);
  expect(draft()).toMatchObject({ ...typed, id: error.newId });
});

test("a comment's edit that another phone overtook goes through once its writer has been told", async () => {
  const { phone, post, comments, send } = await writingReply();
  const comment = aComment(post);
  const newer = { ...comment, editedAt: post.createdAt };
  phone.server.reply("GET /posts/:id/comments", aDiscussion([newer]));
  phone.server.reply("PATCH /comments/:id", ({ body }) =>
    body.editedAt === newer.editedAt ? newer : refuse(409, "text_changed"),
  );
  comments().beginEdit(comment);
  expect([await send(), await send()]).toMatchObject([{ code: "text_changed" }, newer]);
});

test("the feed counts a comment that arrives after its writer has left the post", async () => {
  const { phone, post, comments, draft } = await writingReply();
  const feed = await mount(phone, () => useFeed({}));
  await mount(phone, () => usePost(post.id));
  screen.unmount();
  phone.server.reply("GET /posts/:id", { ...post, commentCount: 1 });
  await settle(() => comments().send(draft()));
  expect(feed.current.items[0].commentCount).toBe(1);
});

describe("an edit of a post that shows no link", () => {
  async function changesSent(fields) {
    const { phone, post } = await memberWithPost();
    const { posts } = phone.services.community;
    await posts.send({ ...posts.draftOfEdit(post), ...fields });
    return sent(phone, "PATCH", post.id)[0];
  }

  test("leaves the link out, since its talk may only be unpublished", async () => {
    expect(await changesSent({ title: "New" })).not.toHaveProperty("linkedItemId");
  });

  test("clears the link when its writer removes it", async () => {
    expect(await changesSent({ link: null })).toHaveProperty("linkedItemId", null);
  });
});

describe("a post whose reply was lost", () => {
  async function afterLostReply() {
    const phone = await startPhone();
    await signIn(phone, { role: "moderator" });
    const { posts } = phone.services.community;
    loseNextReply(phone, "/posts");
    await attempt(posts.send(writePost(phone, "The first wording.")));
    return { phone, posts };
  }

  test("can still be sent, at a second try, after the first was removed", async () => {
    const { phone, posts } = await afterLostReply();
    const [{ id }] = posts.waitingDrafts();
    phone.server.reply("POST /posts", ({ body, caller }) =>
      body.id === id ? refuse(409, "already_removed") : phone.server.addPost(caller, body),
    );
    const send = () => attempt(posts.send(writePost(phone, "The second wording.")));
    expect([await send(), await send()]).toMatchObject([{ earlier: null }, { status: "visible" }]);
  });

  test("stops waiting as a draft once the feed shows it", async () => {
    const { phone, posts } = await afterLostReply();
    await posts.fetchPage({});
    expect(waitingBodies(phone)).toEqual([]);
  });
});

test("sharing a note begins a second draft and leaves the waiting one whole", async () => {
  const phone = await startPhone();
  writePost(phone, "Half a thought");
  writePost(phone, "A note, and more", { item: phone.server.addItem(), text: "A note" });
  expect(waitingBodies(phone)).toEqual(["A note, and more", "Half a thought"]);
});

test("sharing from the same talk again goes on with its draft and its moment", async () => {
  const phone = await startPhone();
  const item = phone.server.addItem();
  writePost(phone, "Half a thought", { item, positionSec: 310.6 });
  expect(phone.services.community.posts.draftFor({ item, positionSec: 900 })).toMatchObject({
    body: "Half a thought",
    link: { positionSec: 310 },
  });
});

test("a guest's draft joins the account's own at sign-in, and leaves the guest", async () => {
  const phone = await startPhone();
  await signIn(phone, { email: "first@example.org" });
  writePost(phone, "Written signed in");
  await attempt(phone.services.account.signOut());
  writePost(phone, "Written as a guest");
  await signIn(phone, { email: "first@example.org" });
  expect(waitingBodies(phone)).toEqual(["Written as a guest", "Written signed in"]);
  await attempt(phone.services.account.signOut());
  expect(waitingBodies(phone)).toEqual([]);
});

test("another account on the phone sees none of the first one's drafts", async () => {
  const { phone, draft } = await writingReply();
  writePost(phone, "Private so far");
  await attempt(phone.services.account.signOut());
  await signIn(phone, { email: "second@example.org" });
  expect([draft(), waitingBodies(phone)]).toEqual([undefined, []]);
});
