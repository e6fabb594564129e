import { LOGINS } from "../../dev/logins";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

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
