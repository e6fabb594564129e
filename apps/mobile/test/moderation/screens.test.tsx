import { screen } from "@testing-library/react-native";
import { refuse } from "../../../../test/fakeApi";
import { aPage, aQueueItem } from "../community/builders";
import { memberWithPost, openPost, sent, WORDS } from "../community/support";
import { requestsTo } from "../support/network";
import { openTab, press, settle, type } from "../support/screens";

async function openMenu(role) {
  const arranged = await memberWithPost({}, role);
  await openTab(arranged.phone, "Community");
  await press("More options");
  return arranged;
}

async function openQueue(fields) {
  const arranged = await memberWithPost({ status: "pending" }, "moderator");
  const { phone, post } = arranged;
  phone.server.reply("GET /moderation/waiting", { count: 1 });
  phone.server.reply("GET /moderation/queue", aPage(aQueueItem(post, fields)));
  await openTab(phone, "Me");
  await press(/1 waiting for a decision/);
  return arranged;
}

function answerDecisions({ server }, status) {
  server.reply("POST /moderation/actions", ({ body }) => ({ ...body, status }));
}

describe("a member", () => {
  async function reporting(reply) {
    const arranged = await openMenu();
    arranged.phone.server.reply("POST /reports", reply);
    await press("Report");
    await press("Off topic", "radio");
    await type(/^Note for/, "It is about cricket.");
    await press("Send report");
    return arranged;
  }

  test("keeps a report's reason and note through a failure", async () => {
    const { phone, post } = await reporting(() => refuse(500, "internal"));
    expect(screen.getByText("Something went wrong. Please try again.")).toBeOnTheScreen();

    phone.server.reply("POST /reports");
    await press("Send report");
    expect(sent(phone, "POST", "/reports").at(-1)).toEqual({
      targetType: "post",
      targetId: post.id,
      reason: "off_topic",
      note: "It is about cricket.",
    });
    expect(screen.queryByText("Send report")).toBeNull();
  });

  test("who reports an approved text again is told that it was reviewed", async () => {
    await reporting(() => refuse(409, "already_reviewed"));
    expect(screen.getByText(/A moderator has reviewed it/)).toBeOnTheScreen();
  });

  test("who blocks a post's writer is taken back to a feed without it", async () => {
    const { phone } = await memberWithPost();
    await openPost(phone);
    phone.server.reply("PUT /blocks/:id", () => phone.server.reply("GET /posts", aPage()));
    await press("More options");
    await press("Block A lay follower");
    await press("Block");
    expect(await screen.findByText("No reflections yet")).toBeOnTheScreen();
  });

  test("unblocks someone in Settings", async () => {
    const { phone, post } = await memberWithPost();
    phone.server.reply("GET /blocks", aPage({ ...post.author, blockedAt: post.createdAt }));
    phone.server.reply("DELETE /blocks/:id");
    await openTab(phone, "Me");
    await press("Settings");
    await press("Blocked members");
    await press("Unblock: A lay follower");
    await press("Unblock");
    expect(screen.getByText("You have not blocked anyone")).toBeOnTheScreen();
  });
});

describe("a moderator", () => {
  test("is shown the new text when it changed before their approval", async () => {
    const { phone, post } = await openQueue();
    phone.server.reply("POST /moderation/actions", () => refuse(409, "text_changed"));
    phone.server.reply(
      "GET /moderation/queue",
      aPage(aQueueItem(post, { body: "Cushions at half price." })),
    );
    await press("Approve");
    expect(screen.getByText(/^Its writer has just changed the text/)).toBeOnTheScreen();
    expect(screen.getByText("Cushions at half price.")).toBeOnTheScreen();
  });

  test("removes a post with a reason", async () => {
    const { phone } = await openMenu("moderator");
    answerDecisions(phone, "removed");
    await press(/^Remove/);
    await press(/^Advertising/, "radio");
    await press("Remove");
    expect(sent(phone, "POST", "/actions")).toMatchObject([
      { action: "remove", reason: "advertising" },
    ]);
  });

  test("cannot hide a post without a reason", async () => {
    const { phone } = await openMenu("moderator");
    await press(/^Hide/);
    await press("Hide");
    expect(screen.getByText("Please choose a reason.")).toBeOnTheScreen();
    expect(sent(phone, "POST", "/actions")).toEqual([]);
  });

  test("pins a post", async () => {
    const { phone } = await openMenu("moderator");
    phone.server.reply("PUT /posts/:id/pin");
    await press(/^Pin to the top/);
    expect(screen.getByText("Pinned to the top of the feed.")).toBeOnTheScreen();
  });

  test("finds a removed post again and restores it", async () => {
    const { phone, post } = await openQueue();
    phone.server.reply(
      "GET /moderation/items",
      aPage(aQueueItem(post, { status: "removed", waitingSince: null })),
    );
    answerDecisions(phone, "visible");
    await press("Removed", "tab");
    await press("Restore");
    expect(screen.getByText("Everyone can see it now")).toBeOnTheScreen();
  });

  test("reads a reported text that was deleted, and closes its case", async () => {
    const report = {
      reason: "spam",
      note: null,
      title: null,
      body: "Cushions!",
      createdAt: new Date().toISOString(),
    };
    const { phone } = await openQueue({
      status: "deleted",
      body: "",
      openReportCount: 1,
      reports: [report],
    });
    expect(screen.getByText("Cushions!")).toBeOnTheScreen();
    answerDecisions(phone, "deleted");
    await press("Close the case");
    expect(screen.getByText("The case is closed now")).toBeOnTheScreen();
  });

  test("sees what a deleted comment was answering", async () => {
    const context = { postText: "The kettle", answeredText: "How long do you sit?" };
    await openQueue({ targetType: "comment", status: "deleted", body: "", context });
    expect(screen.getByText("How long do you sit?")).toBeOnTheScreen();
  });

  test("suspends a writer with a reason, naming their post", async () => {
    const { phone, writer, post } = await openMenu("moderator");
    await press("Suspend A lay follower");
    await press(/^Unkind/, "radio");
    await press("For 30 days", "radio");
    await press("Suspend");
    expect(sent(phone, "POST", "/suspensions")).toMatchObject([
      { userId: writer.id, days: 30, reason: "unkind", target: { targetId: post.id } },
    ]);
  });

  test("lifts a suspension", async () => {
    const {
      phone: { server },
      post,
    } = await openQueue();
    server.reply(
      "GET /moderation/suspensions",
      aPage({ ...post.author, suspendedUntil: "2027-02-06T09:00:00Z" }),
    );
    server.reply("DELETE /moderation/suspensions/:id", () =>
      server.reply("GET /moderation/suspensions", aPage()),
    );
    await press("Suspended", "tab");
    await press("Lift suspension: A lay follower");
    await press("Lift suspension");
    expect(screen.getByText("Nobody is suspended")).toBeOnTheScreen();
  });

  test("finds new arrivals in a queue left open, at the cost of one request", async () => {
    const { phone, writer, post } = await openQueue();
    await press(WORDS);
    const arrival = phone.server.addPost(writer, { body: "One more thought." });
    phone.server.reply("GET /moderation/waiting", { count: 2 });
    phone.server.reply("GET /moderation/queue", aPage(aQueueItem(post), aQueueItem(arrival)));
    await settle(undefined, 61);
    await press("Back");
    expect(await screen.findByText("One more thought.")).toBeOnTheScreen();
    expect(requestsTo(phone, "/moderation/queue")).toHaveLength(2);
  });

  test("can read the queue offline, but not decide", async () => {
    const { phone } = await openQueue();
    await settle(() => phone.setNetwork("none"));
    expect(screen.getByText(WORDS)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
  });

  test("who loses the role loses the queue", async () => {
    const { phone } = await openQueue();
    phone.server.findMember(phone.services.owner.profile.get().email).role = "listener";
    phone.server.reply("POST /moderation/actions", () => refuse(403, "forbidden"));
    await press("Approve");
    expect(await screen.findByText("This page is for moderators")).toBeOnTheScreen();
  });
});
