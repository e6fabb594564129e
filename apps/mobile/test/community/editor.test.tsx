import { screen } from "@testing-library/react-native";
import { loseNextReply } from "../support/network";
import { openTab, press, settle, type } from "../support/screens";
import { memberWithPost, sent, WORDS } from "./support";

async function startWriting(body) {
  const arranged = await memberWithPost();
  await openTab(arranged.phone, "Community");
  await press("Share a reflection…");
  await type("Your reflection", body);
  return arranged;
}

async function bodiesOnServer({ server }) {
  const { body } = await server.handle({ method: "GET", path: "/posts" });
  return body.items.map((post) => post.body);
}

test("a first post is sent only once the guidelines are accepted", async () => {
  const { phone } = await startWriting("The mind settled by itself.");
  phone.services.community.hasAcceptedGuidelines.set(false);
  await press("Publish");
  expect(sent(phone, "POST", "/posts")).toEqual([]);
  await press("I agree");
  expect(sent(phone, "POST", "/posts")).toHaveLength(1);
});

test("a post that is held is shown as waiting for approval", async () => {
  const { phone, writer } = await startWriting("The mind settled by itself.");
  phone.server.reply("POST /posts", ({ body }) =>
    phone.server.addPost(writer, { ...body, status: "pending" }),
  );
  await press("Publish");
  await press("No, thank you");
  expect(await screen.findByText("Waiting for approval")).toBeOnTheScreen();
});

test("a post that is too short says so beside the field", async () => {
  await startWriting("Sadhu");
  await press("Publish");
  expect(screen.getByText("Please write at least 10 characters.")).toBeOnTheScreen();
});

test("the editor closes when the server ends the sign-in, leaving the guest no draft", async () => {
  const { phone } = await startWriting("Not for the next person.");
  phone.server.endSignIns();
  await settle(() => phone.services.account.refreshProfile(), 1);
  expect(screen.queryByLabelText("Your reflection")).toBeNull();
  expect(phone.services.community.posts.waitingDrafts()).toEqual([]);
});

test("a draft opens offline", async () => {
  const { phone } = await startWriting("Half a thought");
  await press("Back");
  await settle(() => phone.setNetwork("none"));
  await press(/Continue your reflection/);
  expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
});

describe("other words, published after a lost reply and a restart,", () => {
  let phone;
  beforeEach(async () => {
    ({ phone } = await startWriting("The first thought."));
    loseNextReply(phone, "/posts");
    await press("Publish");
    await settle(undefined, 16);
    await type("Your reflection", "Something else entirely.");
    screen.unmount();
    await phone.restart();
    await openTab(phone, "Community");
    await press(/Continue your reflection/);
    await press("Publish");
  });

  test("bring word that the first arrived", () => {
    expect(screen.getByText(/^What you sent earlier did arrive/)).toBeOnTheScreen();
  });

  test("make a second post when published again", async () => {
    await press("Publish");
    expect(await bodiesOnServer(phone)).toEqual([
      "Something else entirely.",
      "The first thought.",
      WORDS,
    ]);
  });

  test("can still be discarded", async () => {
    await press("Discard this draft");
    await press("Discard");
    expect(phone.services.community.posts.waitingDrafts()).toEqual([]);
  });

  test("replace the first when their writer chooses so, leaving no draft", async () => {
    await press("Replace the earlier one");
    expect(await bodiesOnServer(phone)).toEqual(["Something else entirely.", WORDS]);
    expect(phone.services.community.posts.drafts.newestFirst()).toEqual([]);
  });
});

describe("an edit", () => {
  async function beginEdit() {
    await press("More options");
    await press("Edit");
  }

  async function editing() {
    const { phone, post } = await memberWithPost();
    const me = phone.services.owner.profile.get();
    const rewrite = (fields) => phone.server.addPost(me, { id: post.id, ...fields });
    rewrite();
    phone.server.reply("GET /standing", { isHeldForReview: true, suspensionReason: null });
    await openTab(phone, "Community");
    await beginEdit();
    return { phone, post, rewrite };
  }

  async function abandonedAndRewrittenElsewhere() {
    const { phone, post, rewrite } = await editing();
    await type("Your reflection", "Abandoned on this phone.");
    await press("Back");
    rewrite({ body: "Rewritten on another phone.", editedAt: post.createdAt });
    await beginEdit();
    return { phone, post };
  }

  test("by a newcomer says beforehand that it goes back for approval", async () => {
    await editing();
    expect(screen.getByText(/^Once you save, others will not see this/)).toBeOnTheScreen();
  });

  test("that was begun opens offline", async () => {
    const { phone } = await editing();
    await type("Your reflection", "Said more carefully.");
    await press("Back");
    await settle(() => phone.setNetwork("none"));
    await beginEdit();
    expect(screen.getByDisplayValue("Said more carefully.")).toBeOnTheScreen();
  });

  test("shows its new words and the mark in the feed", async () => {
    await editing();
    await type("Your reflection", "Said more carefully.");
    await press("Save");
    expect(await screen.findByText("Said more carefully.")).toBeOnTheScreen();
    expect(screen.getByText(/· edited$/)).toBeOnTheScreen();
  });

  test("that was abandoned names the version it began from, so that the server refuses it", async () => {
    const { phone, post } = await abandonedAndRewrittenElsewhere();
    await press("Save");
    expect(sent(phone, "PATCH", post.id)).toMatchObject([{ editedAt: null }]);
  });

  test.each([
    ["Edit that version", "Rewritten on another phone."],
    ["Keep the words below", "Abandoned on this phone."],
  ])("that was overtaken on another phone goes on after %s", async (choice, body) => {
    const { phone, post } = await abandonedAndRewrittenElsewhere();
    await press(choice);
    await press("Save");
    expect(sent(phone, "PATCH", post.id)).toMatchObject([{ body, editedAt: post.createdAt }]);
  });
});
