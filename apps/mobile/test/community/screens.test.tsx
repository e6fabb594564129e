import { screen } from "@testing-library/react-native";
import { slowDown } from "../support/network";
import { press, settle, showApp, type } from "../support/screens";
import { memberWithPost } from "./support";

async function openCommunity(arrange) {
  const arranged = await memberWithPost();
  await arrange?.(arranged);
  await showApp(arranged.phone);
  await press(/^Community/, "tab");
  return arranged;
}

function actAs(phone, member, request) {
  const headers = { authorization: `Bearer ${member.accessToken}` };
  return phone.server.handle({ ...request, headers });
}

test("a reaction shows with a light tap before the server has it", async () => {
  const { phone } = await openCommunity();
  slowDown(phone);
  await press("Sadhu 0", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Sadhu 1" })).toBeChecked();
  expect(phone.lightTaps).toBe(1);
});

test("a reaction refused for a suspension is taken back, and the feed says until when", async () => {
  const { phone } = await openCommunity();
  await actAs(phone, phone.server.addMember({ role: "moderator" }), {
    method: "POST",
    path: "/moderation/suspensions",
    body: { userId: phone.services.owner.id.get(), days: 7 },
  });
  await press("Sadhu 0", "checkbox");
  expect(screen.getByText(/^Your reaction was not saved/)).toBeOnTheScreen();
  expect(screen.getByText(/suspended until 14 January 2027/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Sadhu 0" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Share a reflection…" })).toBeDisabled();
});

test("a first post waits for the guidelines, and is then shown as waiting for approval", async () => {
  const { phone } = await openCommunity();
  await press("Share a reflection…");
  await type("Your reflection", "The mind settled by itself.");
  await press("Publish");
  expect(phone.requests).not.toContainEqual(
    expect.objectContaining({ method: "POST", path: "/posts" }),
  );
  await press("I agree");
  expect(await screen.findByText("Waiting for approval")).toBeOnTheScreen();
  expect(phone.services.community.posts.waitingDrafts()).toEqual([]);
});

test("a post that is too short says so beside the field", async () => {
  await openCommunity();
  await press("Share a reflection…");
  await type("Your reflection", "Sadhu");
  await press("Publish");
  expect(screen.getByText("Please write at least 10 characters.")).toBeOnTheScreen();
});

test("the editor closes when the server ends the sign-in, leaving the guest no draft", async () => {
  const { phone } = await openCommunity();
  await press("Share a reflection…");
  await type("Your reflection", "Not for the next person.");
  phone.server.endSignIns();
  await settle(() => phone.services.account.refreshProfile(), 1);
  expect(screen.queryByLabelText("Your reflection")).toBeNull();
  expect(phone.services.community.posts.waitingDrafts()).toEqual([]);
});

async function editOwnPost() {
  await openCommunity(({ phone }) => {
    phone.server.addPost(phone.services.owner.profile.get());
    phone.services.community.hasAcceptedGuidelines.set(true);
  });
  await press("My posts", "tab");
  await press("More options");
  await press("Edit");
  await type("Your reflection", "Said more carefully.");
  await press("Save");
}

test("a newcomer who edits a post is told that it waits for a moderator again", async () => {
  await editOwnPost();
  expect(await screen.findByText(/^Saved. A moderator will read it/)).toBeOnTheScreen();
});

test("an edited post shows its new words and the mark in the feed", async () => {
  await editOwnPost();
  expect(await screen.findByText("Said more carefully.")).toBeOnTheScreen();
  expect(screen.getByText(/· edited$/)).toBeOnTheScreen();
});

test("a reply that the server refuses with 422 stays in the composer, with the reason", async () => {
  const { phone } = await openCommunity(({ phone: { server, services }, writer, post }) => {
    server.addComment(writer, post.id);
    services.community.hasAcceptedGuidelines.set(true);
  });
  await press("1 comment");
  await press("Reply to A lay follower");
  await type("Write a kind comment", "Thank you.");
  const body = { code: "invalid_input", message: "", fields: { body: "invalid" } };
  phone.wire = async () => ({ status: 422, body });
  await press("Send");
  expect(screen.getByText(/^This does not look right/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Thank you.")).toBeOnTheScreen();
  expect(screen.getByText("Replying to A lay follower")).toBeOnTheScreen();
});

test("a post's talk plays from exactly its moment", async () => {
  const { phone } = await openCommunity(({ phone: { server }, writer }) =>
    server.addPost(writer, { linkedItemId: server.addItem().id, linkedPositionSec: 310 }),
  );
  await press(/Listen from 05:10/);
  expect(phone.audio.track.startSec).toBe(310);
  expect(await screen.findByRole("tab", { name: "Reflections 1" })).toBeOnTheScreen();
});

test("after a restart offline, the feed and an opened thread can be read but not answered", async () => {
  const { phone } = await openCommunity(({ phone: { server }, writer, post }) =>
    server.addComment(writer, post.id, { body: "Well said." }),
  );
  await press("1 comment");
  screen.unmount();
  phone.setNetwork("none");
  await phone.restart();
  await showApp(phone);
  await press(/^Community/, "tab");
  await press("1 comment");
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Well said.")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Sadhu 0" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reply to A lay follower" })).toBeDisabled();
});

test("a deleted account is a former member in the reader's language", async () => {
  const { phone } = await openCommunity((arranged) =>
    actAs(arranged.phone, arranged.writer, { method: "DELETE", path: "/account" }),
  );
  await settle(() => phone.services.settings.setState({ language: "si" }));
  expect(screen.getByText("හිටපු සාමාජිකයෙක්")).toBeOnTheScreen();
});
