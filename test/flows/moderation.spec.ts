import { report } from "../../apps/server/test/support/community";
import { LOGINS } from "../../dev/logins";
import { expect, test } from "../support/fixtures";
import { clientOf } from "../support/member";

async function findInQueue(moderator, text) {
  await moderator.openTab("Me");
  await moderator.press(/^Moderation/);
  return moderator.page.getByRole("article").filter({ hasText: text });
}

test("acceptance check 8: a new user's post is pending, and hidden from others until approved", async ({
  openPhone,
  stack,
}) => {
  const words = "My first sitting was restless, and I stayed.";
  const [newcomer, moderator, other] = await Promise.all([
    openPhone({ signedInAs: "newcomer@savana.test" }),
    openPhone({ signedInAs: LOGINS.moderator.email }),
    clientOf(stack, LOGINS.listener.email),
  ]);
  const othersFeed = async () => (await other.get("/posts")).body.items.map(({ body }) => body);

  await newcomer.openTab("Community");
  await newcomer.press("Share a reflection…");
  await newcomer.control("textbox", "Your reflection").fill(words);
  await newcomer.press("Publish");
  await newcomer.press("I agree");
  await newcomer.press("No, thank you");
  await expect(newcomer.text("Waiting for approval")).toBeVisible();
  expect(await othersFeed()).not.toContain(words);

  const card = await findInQueue(moderator, words);
  await card.getByRole("button", { name: "Approve" }).click();
  await expect(card).toContainText("Everyone can see it now");
  expect(await othersFeed()).toContain(words);
  await moderator.openTab("Community");
  await expect(moderator.text(words)).toBeInViewport();

  await newcomer.press("Back");
  await newcomer.press(/^Inbox/);
  await expect(newcomer.text("Your reflection was approved")).toBeVisible();
});

test("acceptance check 9: a post that three users report is hidden, and appears in the queue", async ({
  openPhone,
  stack,
}) => {
  const title = "While the kettle boiled";
  const [reader, moderator, ...reporters] = await Promise.all([
    openPhone({ signedInAs: LOGINS.listener.email }),
    openPhone({ signedInAs: LOGINS.moderator.email }),
    clientOf(stack, "first@savana.test"),
    clientOf(stack, "second@savana.test"),
  ]);
  const post = (await reporters[0].get("/posts")).body.items.find((each) => each.title === title);
  for (const reporter of reporters) await report(reporter, post);

  await reader.openTab("Community");
  await expect(reader.text(title)).toBeVisible();
  await reader.press("More options");
  await reader.press("Report");
  await reader.control("radio", "Off topic").click();
  await reader.control("textbox", /^Note/).fill("This is about tea.");
  await reader.press("Send report");
  await expect(reader.control("button", "Share a reflection…")).toBeVisible();
  await expect(reader.text(title)).toBeHidden();
  expect((await reporters[0].get(`/posts/${post.id}`)).status).toBe(404);

  const card = await findInQueue(moderator, title);
  await expect(card).toContainText(/Hidden by reports.*3 reports.*Off topic.*This is about tea/);
});
