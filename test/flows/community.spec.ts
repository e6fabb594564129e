import { writeComment, writePost, writeReply } from "../../apps/server/test/support/community";
import { LOGINS } from "../../dev/logins";
import { expect, test } from "../support/fixtures";
import { clientOf } from "../support/member";
import { completeSignIn } from "../support/signIn";

test("a guest's comment goes through sign-in, and another phone sees it with their reply and reaction", async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone();
  await phone.openTab("Community");
  await phone.press(/While the kettle boiled/);
  const composer = phone.control("textbox", "Write a kind comment");

  await composer.fill("I will try this tomorrow.");
  await phone.press("Send");
  await completeSignIn(phone, stack, LOGINS.moderator.email);
  await phone.press("I agree");
  await expect(composer).toHaveValue("");
  await expect(phone.text("I will try this tomorrow.")).toBeInViewport();

  await phone.press("Reply to New to sitting");
  await expect(phone.text("Replying to New to sitting")).toBeVisible();
  await composer.fill("So did I.");
  await phone.press("Send");
  await expect(phone.text("To New to sitting")).toBeInViewport();
  await expect(composer).toHaveValue("");

  const saved = phone.page.waitForResponse((reply) => reply.request().method() === "PUT");
  await phone.control("checkbox", "Grateful 3").click();
  await phone.press("Back");
  await expect(phone.control("checkbox", "Grateful 4").first()).toBeChecked();
  await saved;

  const other = await openPhone();
  await other.openTab("Community");
  await other.press(/While the kettle boiled/);
  await expect(other.control("heading", "6 comments")).toBeVisible();
  await expect(other.control("checkbox", "Grateful 4")).not.toBeChecked();
  await expect(other.text("So did I.")).toBeVisible();
});

test("a tap in the inbox scrolls to a reply at the end of a long discussion", async ({
  openPhone,
  stack,
}) => {
  const email = "newcomer@savana.test";
  const [member, editor] = await Promise.all([
    clientOf(stack, email),
    clientOf(stack, LOGINS.editor.email),
  ]);
  const lines = (count) => "The mind wandered, and I brought it back to the breath. ".repeat(count);
  const post = await writePost(editor, { body: lines(25) });
  for (let count = 0; count < 25; count += 1)
    await writeComment(editor, post, lines(1 + (count % 7)));
  const question = await writeComment(member, post, "How long should I sit?");
  const aside = await writeReply(editor, question);
  for (let count = 0; count < 6; count += 1) await writeReply(editor, aside, lines(12));
  await writeReply(editor, question, "Begin with ten minutes.");

  const phone = await openPhone({ signedInAs: email, width: 320 });
  await phone.openTab("Community");
  await phone.press(/^Inbox/);
  await phone.press(/Begin with ten minutes/);
  await expect(phone.control("textbox", "Write a kind comment")).toBeVisible();
  await expect(phone.text("Begin with ten minutes.")).toBeInViewport();
});
