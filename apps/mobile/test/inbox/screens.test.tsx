import { screen } from "@testing-library/react-native";
import { memberWithPost } from "../community/support";
import { requestsTo, slowDown } from "../support/network";
import { openTab, press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

async function comeBackLater(phone) {
  await settle(() => phone.setForeground(false), 61);
  await settle(() => phone.setForeground(true));
}

describe("the inbox", () => {
  test("costs a guest no request", async () => {
    const phone = await startPhone();
    await openTab(phone, "Community");
    await press("Inbox");
    expect(screen.getByText("Replies to you will be here")).toBeOnTheScreen();
    expect([...requestsTo(phone, "/inbox"), ...requestsTo(phone, "/moderation")]).toEqual([]);
  });

  test("is not polled, and shows its dot when the app comes back", async () => {
    const { phone, writer } = await memberWithPost();
    await showApp(phone);
    phone.server.addComment(writer, phone.server.addPost(phone.services.owner.profile.get()).id);
    await settle(undefined, 600);
    expect(requestsTo(phone, "/inbox")).toHaveLength(1);
    await comeBackLater(phone);
    expect(screen.getByRole("tab", { name: "Community, something new" })).toBeOnTheScreen();
  });

  test("clears its dot when read, and lands on a reply that is pages down", async () => {
    const { phone, writer, post } = await memberWithPost();
    for (let count = 0; count < 25; count++) phone.server.addComment(writer, post.id);
    const mine = phone.server.addComment(phone.services.owner.profile.get(), post.id);
    const reply = phone.server.addComment(writer, post.id, { parentId: mine.id });
    await openTab(phone, "Community");
    await press("Inbox, something new");
    expect(await screen.findByRole("tab", { name: /^Community$/ })).toBeOnTheScreen();
    await press(/A lay follower replied to you/);
    expect(requestsTo(phone, `/comments/${reply.id}`)).toHaveLength(1);
  });
});

describe("an inbox with a comment from the monastery and one that gets hidden", () => {
  async function openInbox() {
    const { phone, writer } = await memberWithPost();
    const { server, services } = phone;
    const editor = server.addMember({ role: "editor" });
    const post = server.addPost(services.owner.profile.get());
    const harsh = server.addComment(writer, post.id, { body: "Harsh words." });
    server.addComment(editor, post.id, { body: "Kind words." });
    await openTab(phone, "Community");
    await press("Inbox, something new");
    await screen.findByText("Harsh words.");
    await server.handle({
      method: "POST",
      path: "/moderation/actions",
      headers: { authorization: `Bearer ${editor.accessToken}` },
      body: { targetType: "comment", targetId: harsh.id, action: "hide" },
    });
    return phone;
  }

  test("badges the monastery", async () => {
    await openInbox();
    expect(screen.getByText("Monastery")).toBeOnTheScreen();
  });

  test("drops the hidden one on coming back to the front, and keeps the other's mark", async () => {
    await openInbox();
    await press(/Kind words/);
    await press("Back");
    expect(await screen.findByLabelText("New")).toBeOnTheScreen();
    expect(screen.queryByText("Harsh words.")).toBeNull();
  });

  test("does not show the hidden one while the next visit loads", async () => {
    const phone = await openInbox();
    await press("Back");
    slowDown(phone);
    await press("Inbox");
    expect(screen.queryByText("Harsh words.")).toBeNull();
  });
});
