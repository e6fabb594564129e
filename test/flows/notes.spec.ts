import { LOGINS } from "../../dev/logins";
import { expect, test } from "../support/fixtures";
import { listenerWithANote, openMyNotes } from "../support/myNotes";
import { completeSignIn } from "../support/signIn";

test("a guest's note keeps its moment through sign-in", async ({ openPhone, stack }) => {
  const phone = await openPhone();
  await phone.text("Mindfulness of Breathing").click();
  await phone.control("button", "Forward 15 seconds").click({ clickCount: 2 });
  await phone.press("Add note");
  await completeSignIn(phone, stack, LOGINS.listener.email);
  await phone.control("textbox", "Your note").fill("සතිපට්ඨානය");
  await phone.press("Save");

  await phone.control("tab", "My notes 1").click();
  await expect(phone.control("button", "Play from 00:30: සතිපට්ඨානය")).toBeVisible();
});

test("a note plays its talk from its second", async ({ openPhone, stack }) => {
  await listenerWithANote(stack, "impermanence");
  const phone = await openMyNotes(openPhone);
  await phone.press("Play from 05:10: impermanence");
  await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true, startedAtSec: 310 });
});

test("a note is deleted by a swipe", async ({ openPhone, stack }) => {
  await listenerWithANote(stack, "impermanence");
  const phone = await openMyNotes(openPhone);
  const note = phone.control("button", "Play from 05:10: impermanence");
  await note.dragTo(note, {
    sourcePosition: { x: 300, y: 20 },
    targetPosition: { x: 40, y: 20 },
    steps: 10,
  });
  await phone.press("Delete");
  await expect(phone.text("No notes yet")).toBeVisible();
});
