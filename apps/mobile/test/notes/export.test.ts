import { aMember } from "../account/support";
import { pass } from "../support/time";

async function exportNote(arrange = (_talk, _phone) => undefined) {
  const { phone } = await aMember();
  const { notes, notesExport, records } = phone.services;
  const talk = phone.server.addItem({
    titleEn: "Patience",
    speakerEn: "The Abbot",
    givenOn: "2026-12-30",
  });
  notes.save({ ...notes.begin(talk, 310), text: "අනිත්‍ය {{time}} <b>" });
  arrange(talk, phone);
  await notesExport.share(records.notes.all());
  const [path] = [...phone.files.stored.keys()];
  expect(phone.sharedFileUrls).toEqual([phone.files.urlOf(path)]);
  return { phone, talk, text: await phone.files.readText(path) };
}

test("a note comes out with its talk, teacher, date and a link to its moment", async () => {
  const { talk, text } = await exportNote();
  expect(text).toContain(
    [
      "Patience",
      "The Abbot",
      "30 December 2026",
      "",
      "At 05:10, written on 7 January 2027",
      "අනිත්‍ය {{time}} <b>",
      `https://savana.example.org/talk/${talk.id}?lang=en&t=310`,
    ].join("\n"),
  );
});

test("a note on an unpublished talk comes out under the title it was written with", async () => {
  const { text } = await exportNote((talk) => void (talk.status = "unpublished"));
  expect(text).toContain("Patience\n\nAt 05:10");
});

test("offline, a note comes out under the title it was written with", async () => {
  const { text } = await exportNote((_talk, phone) => void phone.setNetwork("none"));
  expect(text).toContain("Patience\n\nAt 05:10");
});

test("the shared file leaves the phone with its account", async () => {
  const { phone } = await exportNote();
  await phone.services.account.signOut();
  await pass();
  expect(phone.files.stored.size).toBe(0);
});
