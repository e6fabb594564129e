import { screen } from "@testing-library/react-native";
import { memberWithPost } from "../community/support";
import { requestsTo } from "../support/network";
import { openTab, press, settle, type } from "../support/screens";
import { moderatorWithPost, targetOf, WORDS } from "./support";

async function openQueue() {
  const arranged = await moderatorWithPost("pending");
  await openTab(arranged.phone, "Me");
  await press(/1 waiting for a decision/);
  return arranged;
}

describe("a member", () => {
  test("keeps a report's reason and note through a failure", async () => {
    const { phone, post } = await memberWithPost();
    await openTab(phone, "Community");
    await press("More options");
    await press("Report");
    await press("Off topic", "radio");
    await type(/^Note for/, "It is about cricket.");
    const { wire } = phone;
    phone.wire = async () => ({ status: 500, body: { code: "internal", message: "Failed." } });
    await press("Send report");
    expect(screen.getByText("Something went wrong. Please try again.")).toBeOnTheScreen();

    phone.wire = wire;
    await press("Send report");
    expect(requestsTo(phone, "/reports").at(-1).body).toEqual({
      ...targetOf(post),
      reason: "off_topic",
      note: "It is about cricket.",
    });
    expect(screen.queryByText("Send report")).toBeNull();
  });

  test("blocks someone from their post, and unblocks them in Settings", async () => {
    await openTab((await memberWithPost()).phone, "Community");
    await press("On the breath.");
    await press("More options");
    await press("Block A lay follower");
    await press("Block");
    expect(await screen.findByText("No reflections yet")).toBeOnTheScreen();

    await press("Me", "tab");
    await press("Settings");
    await press("Blocked members");
    await press("Unblock: A lay follower");
    await press("Unblock");
    await press("Community", "tab");
    expect(screen.getByText("On the breath.")).toBeOnTheScreen();
  });
});

describe("a moderator", () => {
  test("is shown the new text when it changed before their approval", async () => {
    const { phone, writer, post } = await openQueue();
    await phone.server.handle({
      method: "PATCH",
      path: `/posts/${post.id}`,
      headers: { authorization: `Bearer ${writer.accessToken}` },
      body: { body: "Cushions at half price." },
    });
    await press("Approve");
    expect(screen.getByText(/^Its writer has just changed the text/)).toBeOnTheScreen();
    expect(screen.getByText("Cushions at half price.")).toBeOnTheScreen();
    expect(screen.getByText("Needs approval")).toBeOnTheScreen();
  });

  test("removes a post from the feed, finds it again and restores it", async () => {
    await openTab((await moderatorWithPost("visible")).phone, "Community");
    await press("More options");
    await press(/^Remove/);
    await press("Remove");
    expect(screen.queryByText(WORDS)).toBeNull();

    await press("Me", "tab");
    await press("Moderation");
    await press("Removed", "tab");
    await press("Restore");
    await press("History", "tab");
    expect(screen.getAllByText(/^(Restored|Removed) by A moderator$/)).toHaveLength(2);
  });

  test("suspends a writer for 30 days, and lifts it", async () => {
    const { writer } = await openQueue();
    await press("More options");
    await press("Suspend A visitor");
    await press("For 30 days", "radio");
    await press("Suspend");
    expect(await screen.findByText(/Suspended until 6 February 2027/)).toBeOnTheScreen();

    await press("Suspended", "tab");
    await press("Lift suspension: A visitor");
    await press("Lift suspension");
    expect(screen.getByText("Nobody is suspended")).toBeOnTheScreen();
    expect(writer.suspendedUntil).toBeNull();
  });

  test("finds new arrivals in a queue left open, at the cost of one request", async () => {
    const { phone, writer } = await openQueue();
    await press(WORDS);
    phone.server.addPost(writer, { body: "One more thought.", status: "pending" });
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
    await press("Approve");
    expect(await screen.findByText("This page is for moderators")).toBeOnTheScreen();
  });
});
