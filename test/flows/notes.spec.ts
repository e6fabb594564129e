import { LOGINS } from "../../dev/logins";
import { expect, test } from "../support/fixtures";
import { completeSignIn } from "../support/signIn";

test("a guest's note keeps its moment through sign-in, plays from it, and is swiped away", async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone();
  await phone.text("Mindfulness of Breathing").click();
  await phone.control("button", "Forward 15 seconds").click({ clickCount: 2 });
  await phone.press("Add note");
  await completeSignIn(phone, stack, LOGINS.listener.email);
  await phone.control("textbox", "Your note").fill("සතිපට්ඨානය");
  await phone.press("Save");
  await phone.control("tab", "My notes 1").waitFor();
  await phone.control("button", "Forward 15 seconds").click({ clickCount: 2 });
  await phone.press("Close the player");

  await phone.openTab("Me");
  await phone.press("My notes");
  const note = phone.control("button", "Play from 00:30: සතිපට්ඨානය");
  await note.click();
  await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true, startedAtSec: 30 });
  await phone.press("Close the player");

  await note.dragTo(note, {
    sourcePosition: { x: 300, y: 20 },
    targetPosition: { x: 40, y: 20 },
    steps: 10,
  });
  await phone.press("Delete");
  await expect(phone.text("No notes yet")).toBeVisible();
});
