import { signIn } from "../support/signIn";
import { noteTaker } from "./support";

const stored = (phone, id) => phone.services.records.notes.get(id);
const draftTexts = (phone) => phone.services.notes.drafts.all().map((draft) => draft.text);

test("a note written offline outlasts a kill, with its whole second and its talk's titles", async () => {
  const { phone, write } = await noteTaker();
  phone.setNetwork("none");
  const id = write(310.8, "  අනිත්‍යය \n");
  await phone.restart();
  expect(stored(phone, id)).toMatchObject({
    positionSec: 310,
    text: "අනිත්‍යය",
    itemTitleEn: "On patience",
    itemTitleSi: "ඉවසීම",
  });
});

test("an edit is stamped later than the note, even after the clock was set back", async () => {
  const { phone, write } = await noteTaker();
  const before = stored(phone, write(310, "first"));
  jest.setSystemTime(Date.now() - 3_600_000);
  phone.services.notes.save({ ...before, text: "second" });
  const after = stored(phone, before.id);
  expect(after).toMatchObject({ text: "second", createdAt: before.createdAt });
  expect(Date.parse(after.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
});

test("a deleted note is kept as a deletion, with none of its words left on the phone", async () => {
  const { phone, write } = await noteTaker();
  const id = write(310, "a private thought");
  phone.services.notes.keepDraft({ ...stored(phone, id), text: "a private thought, and more" });
  phone.services.notes.remove(stored(phone, id));
  await phone.restart();
  expect(stored(phone, id)).toMatchObject({ text: "", deletedAt: expect.any(String) });
  expect([...phone.stored.values()].join()).not.toContain("private thought");
});

test("saving an edit brings back a note that was deleted meanwhile", async () => {
  const { phone, write } = await noteTaker();
  const note = stored(phone, write(310, "first"));
  phone.services.notes.remove(note);
  phone.services.notes.save({ ...note, text: "second" });
  expect(stored(phone, note.id)).toMatchObject({ text: "second", deletedAt: null });
});

test("a draft that is too long to save outlasts a kill whole", async () => {
  const { phone, talk } = await noteTaker();
  const text = "ක".repeat(2500);
  phone.services.notes.keepDraft({ ...phone.services.notes.begin(talk, 310), text });
  await phone.restart();
  expect(draftTexts(phone)).toEqual([text]);
});

test("text typed back to what is saved leaves no draft", async () => {
  const { phone, write } = await noteTaker();
  const note = stored(phone, write(310, "first"));
  phone.services.notes.keepDraft({ ...note, text: "first!" });
  phone.services.notes.keepDraft({ ...note, text: "first " });
  expect(draftTexts(phone)).toEqual([]);
});

test("the next person to sign in on the phone finds none of the last one's drafts", async () => {
  const { phone, talk } = await noteTaker();
  phone.services.notes.keepDraft({ ...phone.services.notes.begin(talk, 310), text: "mine" });
  await phone.services.account.signOut();
  await signIn(phone, { email: "second@example.org" });
  expect(draftTexts(phone)).toEqual([]);
});
