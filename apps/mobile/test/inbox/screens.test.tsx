import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { anInboxEntry, aPage, MONASTERY } from "../community/builders";
import { comeBackLater, memberWithPost } from "../community/support";
import { requestsTo, slowDown } from "../support/network";
import { openTab, press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

/** An inbox with an entry for each set of fields. */
async function openInbox(...entryFields) {
  const { phone, post } = await memberWithPost({ readUpTo: 0 });
  const entries = entryFields.map((fields, index) =>
    anInboxEntry(post, { id: 9 - index, ...fields }),
  );
  phone.server.reply("GET /inbox", aPage(...entries));
  phone.server.reply("GET /inbox/unread", { count: entries.length });
  phone.server.reply("POST /inbox/read", () =>
    phone.server.reply("GET /inbox/unread", { count: 0 }),
  );
  await openTab(phone, "Community");
  await press("Inbox, something new");
  await settle();
  return { phone, post, entries };
}

const saying = (body) => ({ comment: { id: randomUUID(), author: MONASTERY, body } });

describe("the inbox", () => {
  test("costs a guest no request", async () => {
    const phone = await startPhone();
    await openTab(phone, "Community");
    await press("Inbox");
    expect(screen.getByText("Replies to you will be here")).toBeOnTheScreen();
    expect([...requestsTo(phone, "/inbox"), ...requestsTo(phone, "/moderation")]).toEqual([]);
  });

  test("is not polled, and shows its dot when the app comes back", async () => {
    const { phone } = await memberWithPost();
    await showApp(phone);
    phone.server.reply("GET /inbox/unread", { count: 1 });
    await settle(undefined, 600);
    expect(requestsTo(phone, "/inbox")).toHaveLength(1);
    await comeBackLater(phone);
    expect(screen.getByRole("tab", { name: "Community, something new" })).toBeOnTheScreen();
  });

  test("clears its dot when read", async () => {
    await openInbox({});
    expect(await screen.findByRole("tab", { name: /^Community$/ })).toBeOnTheScreen();
  });

  test("opens a discussion at the reply that was pressed", async () => {
    const {
      phone,
      entries: [{ postId, comment }],
    } = await openInbox({ kind: "reply" });
    await press(/A lay follower replied to you/);
    expect(requestsTo(phone, `/posts/${postId}/comments`)).toMatchObject([
      { query: { at: comment.id } },
    ]);
  });

  test("says so when the comment that was pressed has gone", async () => {
    await openInbox({});
    await press(/A lay follower commented/);
    expect(await screen.findByText("That comment is no longer here.")).toBeOnTheScreen();
  });

  test("words a discussion's comments as one row", async () => {
    await openInbox({ commentCount: 4 });
    expect(screen.getByText("4 comments, the latest by A lay follower")).toBeOnTheScreen();
  });

  test("opens a row of several comments at the first that is new", async () => {
    const { phone, post } = await openInbox({ commentCount: 4 });
    await press(/4 comments, the latest/);
    expect(requestsTo(phone, `/posts/${post.id}/comments`)).toMatchObject([
      { query: { at: "new" } },
    ]);
  });

  test("says which comment was removed, and why", async () => {
    const target = {
      targetType: "comment",
      targetId: randomUUID(),
      excerpt: "Harsh words.",
      canOpen: false,
    };
    await openInbox({ kind: "remove", decision: { reason: "unkind", target } });
    expect(screen.getByText("Your comment was removed")).toBeOnTheScreen();
    expect(screen.getByText("Reason: Unkind or indecent words")).toBeOnTheScreen();
    expect(screen.getByText("“Harsh words.”")).toBeOnTheScreen();
  });

  test("quotes a long text up to its last whole word", async () => {
    const excerpt = "සතිය ".repeat(15) + "භාවනා";
    const target = { targetType: "post", targetId: randomUUID(), excerpt, canOpen: false };
    await openInbox({ kind: "remove", decision: { reason: "unkind", target } });
    expect(screen.getByText(/සතිය…”$/)).toBeOnTheScreen();
  });

  test("badges the monastery", async () => {
    await openInbox(saying("Kind words."));
    expect(screen.getByText("Monastery")).toBeOnTheScreen();
  });
});

describe("an inbox with a comment that gets hidden", () => {
  let phone;
  beforeEach(async () => {
    const opened = await openInbox(saying("Kind words."), saying("Harsh words."));
    phone = opened.phone;
    phone.server.reply("GET /inbox", aPage({ ...opened.entries[0], isRead: true }));
  });

  test("drops it on coming back to the front, and keeps the other's mark", async () => {
    await press(/Kind words/);
    await press("Back");
    expect(await screen.findByLabelText("New")).toBeOnTheScreen();
    expect(screen.queryByText("Harsh words.")).toBeNull();
  });

  test("does not show it while the next visit loads", async () => {
    await press("Back");
    slowDown(phone);
    await press("Inbox");
    expect(screen.queryByText("Harsh words.")).toBeNull();
  });
});
