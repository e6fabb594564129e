import { aMember, noteTexts, rewriteNote, toastOn, writeNote } from "../account/support";
import { playingAt } from "../support/listening";
import { pass } from "../support/time";

/** A note is written offline on a full phone, and then some room is made. */
async function refusedNote() {
  const { phone, talk } = await aMember();
  phone.setNetwork("none");
  const full = jest.spyOn(phone.storage, "multiSet").mockRejectedValue(new Error("Full"));
  const note = writeNote(phone, talk, "refused");
  await pass();
  full.mockRestore();
  return { phone, talk, note };
}

test("a phone that is too full for a note says so", async () => {
  const { phone } = await refusedNote();
  expect(toastOn(phone)).toBe(phone.services.i18n.t("errors.couldNotSave"));
});

test("a phone that is too full for a position says so", async () => {
  const { phone } = await playingAt(100);
  phone.storage.multiSet = () => Promise.reject(new Error("The disk is full"));
  await pass(10);
  expect(toastOn(phone)).toMatch("could not save");
});

test("a refused note is saved once the phone takes anything else", async () => {
  const { phone, talk } = await refusedNote();
  writeNote(phone, talk, "later");
  await pass();
  await phone.restart();
  expect(noteTexts(phone)).toEqual(["later", "refused"]);
});

test("a refused version never comes back over a later one", async () => {
  const { phone, note } = await refusedNote();
  rewriteNote(phone, note, "edited");
  await pass();
  await phone.restart();
  expect(noteTexts(phone)).toEqual(["edited"]);
});
