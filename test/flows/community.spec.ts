import { writeComment, writePost, writeReply } from "../../apps/server/test/support/community";
import { LOGINS } from "../../dev/logins";
import { expect, test } from "../support/fixtures";
import { clientOf } from "../support/member";
import { completeSignIn } from "../support/signIn";

async function openKettlePost(phone) {
  await phone.openTab("Community");
  await phone.press(/While the kettle boiled/);
  return phone;
}

test("a guest's reply is sent once they have signed in", async ({ openPhone, stack }) => {
  const phone = await openKettlePost(await openPhone());
  const composer = phone.control("textbox", "Write a kind comment");
  await phone.press("Reply to New to sitting");
  await composer.fill("So did I.");
  await phone.press("Send");
  await completeSignIn(phone, stack, LOGINS.moderator.email);
  await phone.press("I agree");
  await expect(composer).toHaveValue("");
  await expect(phone.text("To New to sitting")).toBeInViewport();
  await expect(phone.text("So did I.")).toBeInViewport();
});

test("a reaction reaches another phone", async ({ openPhone }) => {
  const phone = await openKettlePost(await openPhone({ signedInAs: LOGINS.moderator.email }));
  const saved = phone.page.waitForResponse(
    (reply) => reply.request().method() === "PUT" && reply.url().includes("/reactions/"),
  );
  await phone.control("checkbox", "Grateful 3").click();
  await saved;

  const other = await openKettlePost(await openPhone());
  await expect(other.control("checkbox", "Grateful 4")).not.toBeChecked();
});

/** Taps a post with 5,000 comments, of which the member has read 4,950. */
async function openLongDiscussion(openPhone, stack) {
  const [member, editor] = await Promise.all(
    [LOGINS.listener, LOGINS.editor].map(({ email }) => clientOf(stack, email)),
  );
  const post = await writePost(editor, { title: "A long discussion" });
  const comments = await stack.sql.rows(
    `INSERT INTO comments (id, post_id, author_id, body)
     SELECT gen_random_uuid(), $1, $2, 'Comment ' || turn FROM generate_series(1, 5000) turn
     RETURNING number`,
    [post.id, post.author.id],
  );
  await editor.put(`/posts/${post.id}/pin`);
  await member.put(`/posts/${post.id}/read`, { upTo: comments[4949].number });

  const phone = await openPhone({ signedInAs: LOGINS.listener.email, width: 320 });
  await phone.openTab("Community");
  await phone.press(/A long discussion/);
  return phone;
}

test("one tap opens 5,000 comments at the first unread", async ({ openPhone, stack }) => {
  const phone = await openLongDiscussion(openPhone, stack);
  await expect(phone.text("50 new since your visit")).toBeInViewport();
  await expect(phone.text("Comment 4951")).toBeInViewport();
});

test("Latest goes to the last of 5,000 comments", async ({ openPhone, stack }) => {
  const phone = await openLongDiscussion(openPhone, stack);
  await expect(phone.text("Comment 4951")).toBeInViewport();
  await phone.press("Latest");
  await expect(phone.text("Comment 5000")).toBeInViewport();
  await expect(phone.control("button", "Latest")).toBeHidden();
});

test("a comment sent from the middle of 5,000 is shown at their end", async ({
  openPhone,
  stack,
}) => {
  const phone = await openLongDiscussion(openPhone, stack);
  await phone.control("textbox", "Write a kind comment").fill("So did I.");
  await phone.press("Send");
  await phone.press("I agree");
  await expect(phone.text("Comment 5000")).toBeInViewport();
  await expect(phone.text("So did I.")).toBeInViewport();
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
