import { divert, requestsTo, SERVER_FAULT } from "../support/network";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aMember, noteTexts, reopen, rewriteNote, secondPhoneOf, writeNote } from "./support";

const CHANGES = { displayName: "A new name", reminderTime: "05:30", wifiOnly: false };

async function changeProfile({ services }) {
  const { displayName, ...settings } = CHANGES;
  await services.account.rename(displayName);
  services.settings.setState(settings);
  await pass(2);
}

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

describe("a name and settings that were changed after the backup", () => {
  async function restoredAfterChanges() {
    const { phone, member } = await aMember();
    const restore = phone.server.backUp();
    await changeProfile(phone);
    restore();
    return { phone, member };
  }

  test("are sent again", async () => {
    const { phone, member } = await restoredAfterChanges();
    await reopen(phone);
    expect(phone.server.findMember(member.email)).toMatchObject(CHANGES);
  });

  test("are sent again at the next sign-in", async () => {
    const { phone, member } = await restoredAfterChanges();
    phone.server.endSignIns();
    await reopen(phone);
    await signIn(phone, member);
    expect(phone.server.findMember(member.email)).toMatchObject(CHANGES);
  });

  test.each([
    ["first", (phones) => phones],
    ["last", (phones) => phones.reverse()],
  ])("end at the latest when an out-of-date phone is opened %s", async (_, inOrder) => {
    const { phone, member } = await aMember();
    const restore = phone.server.backUp();
    await phone.services.account.rename("An earlier name");
    const outOfDate = await secondPhoneOf(phone);
    await changeProfile(phone);
    restore();
    for (const each of inOrder([outOfDate, phone])) await reopen(each);
    expect(phone.server.findMember(member.email)).toMatchObject(CHANGES);
  });
});

describe("someone who joined after the backup joins again", () => {
  async function joinAgainAfter(act) {
    const phone = await startPhone();
    phone.server.reply("POST /auth/deleted-accounts", { accountIds: [] });
    const restore = phone.server.backUp();
    const { email } = await signIn(phone);
    await act(phone);
    await pass(2);
    restore();
    await reopen(phone);
    await phone.services.account.codes.send(email);
    await phone.services.account.signIn({ email, code: phone.server.lastCodeFor(email) });
    await pass(2);
    return { phone, email };
  }

  test("and has her notes", async () => {
    const { phone } = await joinAgainAfter((hers) =>
      writeNote(hers, hers.server.addItem(), "hers"),
    );
    expect(noteTexts(await secondPhoneOf(phone))).toEqual(["hers"]);
  });

  test("and has her name and settings", async () => {
    const { phone, email } = await joinAgainAfter(changeProfile);
    expect(phone.server.findMember(email)).toMatchObject(CHANGES);
  });
});

test("two phones that join again keep the words that each wrote on one note", async () => {
  const phone = await startPhone();
  phone.server.reply("POST /auth/deleted-accounts", { accountIds: [] });
  const restore = phone.server.backUp();
  const { email } = await signIn(phone);
  const note = writeNote(phone, phone.server.addItem(), "first");
  await pass(2);
  const other = await secondPhoneOf(phone);
  restore();
  rewriteNote(other, note, "on the other");
  await pass(1);
  rewriteNote(phone, note, "on one");
  await pass(2);
  await signIn(phone, { email });

  // Its pull then ends before it moves the lost account's notes over.
  const mend = divert(other, "/auth/deleted-accounts", async () => SERVER_FAULT);
  await signIn(other, { email });
  mend();
  await reopen(other);

  expect(noteTexts(other)).toEqual(["on one", "on the other"]);
});
