import { LOGINS } from "../../dev/logins";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import { listenerWithANote, openMyNotes } from "../support/myNotes";
import { signIn } from "../support/signIn";

async function editNote(phone, text) {
  await phone.press("Options for the note at 05:10");
  await phone.press("Edit");
  await phone.control("textbox", "Your note").fill(text);
  await phone.press("Save");
}

test("acceptance check 11: a note made offline on one phone is in My Notes on another", async ({
  openPhone,
  stack,
}) => {
  const [first, second] = await Promise.all([openPhone(), openPhone()]);
  await signIn(first, stack, LOGINS.listener.email);
  await signIn(second, stack, LOGINS.listener.email);

  await first.text("Mindfulness of Breathing").click();
  await setAirplaneMode(first, true);
  await first.press("Add note");
  await first.control("textbox", "Your note").fill("impermanence");
  await first.press("Save");
  await first.control("tab", "My notes 1").waitFor();
  const notesOnServer = () => stack.sql.rows("SELECT 1 FROM notes WHERE text = 'impermanence'");
  expect(await notesOnServer()).toHaveLength(0);

  await setAirplaneMode(first, false);
  await expect.poll(notesOnServer).toHaveLength(1);
  await second.openTab("Me");
  await second.press("My notes");
  await expect(second.control("button", "Play from 00:00: impermanence")).toBeVisible();
});

test("a note edited on two phones keeps the losing words as a marked second note", async ({
  openPhone,
  stack,
}) => {
  await listenerWithANote(stack, "first thought");
  const [offline, online] = [await openMyNotes(openPhone), await openMyNotes(openPhone)];

  await setAirplaneMode(offline, true);
  await editNote(offline, "on the bus");
  await editNote(online, "at home");
  await expect
    .poll(() => stack.sql.rows("SELECT 1 FROM notes WHERE text = 'at home'"))
    .toHaveLength(1);
  await setAirplaneMode(offline, false);

  await expect(offline.control("button", "Play from 05:10: at home")).toBeVisible();
  await expect(offline.control("button", "Play from 05:10: on the bus")).toBeVisible();
  await expect(offline.text(/^Another version/)).toBeVisible();
});

test("a phone erases an account that was deleted elsewhere, and says why", async ({
  openPhone,
  stack,
}) => {
  const elsewhere = await listenerWithANote(stack, "a private thought");
  const phone = await openMyNotes(openPhone);

  await elsewhere.delete("/account");
  await phone.page.reload();

  await expect(phone.text(/has been deleted, so its notes and practice were erased/)).toBeVisible();
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toContain("a private thought");
  expect(stored).not.toContain(LOGINS.listener.email);
});
