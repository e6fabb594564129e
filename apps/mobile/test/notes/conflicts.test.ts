import {
  aMember,
  noteTexts,
  reopen,
  rewriteNote,
  secondPhoneOf,
  writeNote,
} from "../account/support";
import { pass } from "../support/time";

async function twoPhonesWithANote() {
  const { phone, talk } = await aMember();
  const note = writeNote(phone, talk, "first");
  await pass(2);
  return { phone, other: await secondPhoneOf(phone), note };
}

test("a note edited on two phones is two notes on both, and the earlier edit is marked", async () => {
  const { phone, other, note } = await twoPhonesWithANote();
  other.setNetwork("none");
  rewriteNote(other, note, "earlier");
  await pass(60);
  rewriteNote(phone, note, "later");
  await pass(2);
  other.setNetwork("wifi");
  await pass();
  await reopen(phone);

  for (const { services } of [phone, other]) {
    const marks = services.records.notes.all().map((each) => [each.text, each.isConflictCopy]);
    expect(marks.sort()).toEqual([
      ["earlier", true],
      ["later", undefined],
    ]);
  }
});

test("an edit that arrives while the editor is open is kept", async () => {
  const { phone, other, note } = await twoPhonesWithANote();
  const anchor = phone.services.notes.edit(note);
  rewriteNote(other, note, "arrived meanwhile");
  await pass(2);
  await reopen(phone);
  phone.services.notes.save({ ...anchor, text: "typed here" });
  await pass(2);
  expect(noteTexts(phone)).toEqual(["arrived meanwhile", "typed here"]);
});

test("an edit outlasts a deletion on a phone that never saw it", async () => {
  const { phone, other, note } = await twoPhonesWithANote();
  rewriteNote(other, note, "unseen");
  await pass(2);
  rewriteNote(phone, note, "");
  await pass(2);
  expect(noteTexts(phone)).toEqual(["unseen"]);
});

test("edits made in turn leave one note", async () => {
  const { phone, other, note } = await twoPhonesWithANote();
  rewriteNote(other, note, "second");
  await pass(2);
  await reopen(phone);
  rewriteNote(phone, note, "third");
  await pass(2);
  expect(noteTexts(phone)).toEqual(["third"]);
});
