import { requestsTo } from "../support/network";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aMember, noteTexts, reopen, rewriteNote, secondPhoneOf, writeNote } from "./support";

async function memberWhoWroteAfterTheBackup() {
  const { phone, member, talk } = await aMember();
  const note = writeNote(phone, talk, "before");
  await pass(2);
  const restore = phone.server.backUp();
  rewriteNote(phone, note, "edited after");
  writeNote(phone, talk, "written after");
  await pass(2);
  restore();
  return { phone, member };
}

test("a phone sends again what a restore lost", async () => {
  const { phone } = await memberWhoWroteAfterTheBackup();
  await reopen(phone);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["edited after", "written after"]);
});

test("a phone that the restore signed out sends it all at the next sign-in", async () => {
  const { phone, member } = await memberWhoWroteAfterTheBackup();
  phone.server.endSignIns();
  await reopen(phone);
  await signIn(phone, member);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["edited after", "written after"]);
});

test("a phone sends everything only once for each restore", async () => {
  const { phone } = await memberWhoWroteAfterTheBackup();
  await reopen(phone);
  phone.requests.length = 0;
  await reopen(phone);
  expect(requestsTo(phone, "/sync/push")).toEqual([]);
});

test("someone who joined after the backup joins again and has her notes", async () => {
  const phone = await startPhone();
  phone.server.reply("POST /auth/deleted-accounts", { accountIds: [] });
  const restore = phone.server.backUp();
  const { email } = await signIn(phone);
  writeNote(phone, phone.server.addItem(), "hers");
  await pass(2);
  restore();
  await reopen(phone);

  await signIn(phone, { email });

  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["hers"]);
});
