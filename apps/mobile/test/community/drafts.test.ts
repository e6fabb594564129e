import { loseNextReply } from "../support/network";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { memberWithPost } from "./support";

const SIX_HUNDRED_CHARACTERS = "සාධු!!".repeat(100);

async function writingReply() {
  const { phone, writer, post } = await memberWithPost();
  const answered = phone.server.addComment(writer, post.id);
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

async function listedOn(phone, path, query = {}) {
  return (await phone.server.handle({ method: "GET", path, query })).body.items;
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

  test("are posted once after a lost reply, a kill and a retry", async () => {
    const { phone, post, draft, send } = await writingReply();
    loseNextReply(phone, "/comments");
    await send();
    await phone.restart();
    await send();
    expect(await listedOn(phone, "/comments", { postId: post.id })).toMatchObject([
      { replies: [{ body: SIX_HUNDRED_CHARACTERS }] },
    ]);
    expect(draft()).toBeUndefined();
  });

  test("come back once an edit of another comment is saved", async () => {
    const { phone, post, comments, draft, typed, send } = await writingReply();
    comments().beginEdit(phone.server.addComment(phone.services.owner.profile.get(), post.id));
    comments().write(post.id, "Sadhu, sadhu!");
    expect(await send()).toMatchObject({ body: "Sadhu, sadhu!", editedAt: expect.any(String) });
    expect(draft()).toMatchObject(typed);
  });
});

test("a comment reworded after a lost reply is posted once, in its new words", async () => {
  const { phone, post, comments, send } = await writingReply();
  loseNextReply(phone, "/comments");
  await send();
  comments().write(post.id, "In fewer words.");
  await send();
  expect(await listedOn(phone, "/comments", { postId: post.id })).toMatchObject([
    { replies: [{ body: "In fewer words." }] },
  ]);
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

  test("is posted once, in its latest words", async () => {
    const { phone, posts } = await afterLostReply();
    await attempt(posts.send(writePost(phone, "The second wording.")));
    expect(await listedOn(phone, "/posts")).toMatchObject([{ body: "The second wording." }]);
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
