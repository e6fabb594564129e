import { divert, WIFI_LOGIN_PAGE } from "../support/network";
import { signIn } from "../support/signIn";
import { pass } from "../support/time";
import { aMember, noteTexts, reopen, secondPhoneOf, toastOn, writeNote } from "./support";

const UNCONFIRMED = { code: "deletion_unconfirmed" };
const lost = () => Promise.reject(new Error("Lost on the way"));

/** A member, on a server that tells her phones once her account has gone. */
async function aDeletableMember() {
  const { phone, member, talk } = await aMember();
  phone.server.reply("POST /auth/deleted-accounts", () => ({
    accountIds: phone.server.findMember(member.email)?.id === member.id ? [] : [member.id],
  }));
  return { phone, member, talk };
}

async function deleteElsewhere(phone) {
  await (await secondPhoneOf(phone)).services.account.delete();
}

async function memberWithHistory() {
  const { phone, member, talk } = await aDeletableMember();
  writeNote(phone, talk, "private");
  phone.services.settings.setState({ reminderTime: "04:45" });
  phone.services.playback.player.play(talk);
  await pass(25);
  return { phone, member };
}

function tracesOf(member, phone) {
  const trace = RegExp(`${member.id}|${member.email}|private|04:45`);
  return [...phone.stored, ...phone.storedSecrets].filter((entry) => trace.test(entry.join()));
}

function divertDeletion(phone, wire) {
  divert(phone, "/account", (request) =>
    request.method === "DELETE" ? wire(request) : phone.server.handle(request),
  );
}

test("deleting the account leaves nothing of it on the phone", async () => {
  const { phone, member } = await memberWithHistory();
  await phone.services.account.delete();
  await pass(60);
  expect(tracesOf(member, phone)).toEqual([]);
  expect(phone.server.findMember(member.email)).toBeUndefined();
});

test("a deletion whose reply was lost succeeds", async () => {
  const { phone, member } = await memberWithHistory();
  divertDeletion(phone, (request) => phone.server.handle(request).then(lost));
  await phone.services.account.delete();
  await pass();
  expect(tracesOf(member, phone)).toEqual([]);
});

test("a deletion that outlasts the app's wait is not reported as failed", async () => {
  const { phone } = await aDeletableMember();
  divertDeletion(phone, () => new Promise(() => undefined));
  const outcome = phone.services.account.delete().catch((error) => error);
  await pass(15);
  expect(await outcome).toMatchObject(UNCONFIRMED);
});

describe("when the network goes just as the deletion arrives", () => {
  async function deleteAndLoseNetwork(phone) {
    divertDeletion(phone, async (request) => {
      await phone.server.handle(request);
      phone.setNetwork("none");
      return lost();
    });
    return phone.services.account.delete().catch((error) => error);
  }

  test("the outcome is reported as unknown", async () => {
    const { phone } = await memberWithHistory();
    expect(await deleteAndLoseNetwork(phone)).toMatchObject(UNCONFIRMED);
  });

  test("the phone erases the account once it is back online", async () => {
    const { phone, member } = await memberWithHistory();
    await deleteAndLoseNetwork(phone);
    phone.setNetwork("wifi");
    await pass();
    expect(tracesOf(member, phone)).toEqual([]);
  });
});

test("a deletion that a kill cut short is finished at the next start", async () => {
  const { phone, member } = await memberWithHistory();
  const stuck = jest
    .spyOn(phone.storage, "multiRemove")
    .mockReturnValue(new Promise(() => undefined));
  void phone.services.account.delete();
  await pass();
  stuck.mockRestore();
  await phone.restart();
  expect(tracesOf(member, phone)).toEqual([]);
});

test("a deletion that never arrived erases nothing when the sign-in ends later", async () => {
  const { phone, member, talk } = await aDeletableMember();
  divertDeletion(phone, lost);
  await expect(phone.services.account.delete()).rejects.toMatchObject(UNCONFIRMED);
  await reopen(phone);
  phone.server.endSignIns();
  writeNote(phone, talk, "unsent");
  await pass(2);
  await signIn(phone, member);
  expect(noteTexts(phone)).toEqual(["unsent"]);
});

test("a sign-in that had already ended is not taken for a deleted account", async () => {
  const { phone } = await aDeletableMember();
  phone.server.endSignIns();
  await expect(phone.services.account.delete()).rejects.toMatchObject({ status: 401 });
  await pass();
  expect(toastOn(phone)).toMatch("You have been signed out");
});

test("a Wi-Fi login page is not taken for a deleted account", async () => {
  const { phone, talk } = await aDeletableMember();
  writeNote(phone, talk, "kept");
  divertDeletion(phone, async () => WIFI_LOGIN_PAGE);
  await expect(phone.services.account.delete()).rejects.toMatchObject(UNCONFIRMED);
  expect(noteTexts(phone)).toEqual(["kept"]);
});

test("after deletion, the second phone's push signs it out and recreates nothing", async () => {
  const { phone, member, talk } = await aDeletableMember();
  const other = await secondPhoneOf(phone);
  await phone.services.account.delete();
  writeNote(other, talk, "too late");
  await pass(2);
  expect(other.services.owner.isGuest).toBe(true);
  expect(phone.server.findMember(member.email)).toBeUndefined();

  await signIn(other, { email: member.email });
  expect(noteTexts(other)).toEqual([]);
});

test("a phone erases an account that was deleted elsewhere", async () => {
  const { phone, member } = await memberWithHistory();
  await deleteElsewhere(phone);
  await reopen(phone);
  await pass(60);
  expect(tracesOf(member, phone)).toEqual([]);
});

test("a phone says why it erased an account", async () => {
  const { phone } = await aDeletableMember();
  await deleteElsewhere(phone);
  await reopen(phone);
  expect(toastOn(phone)).toMatch("has been deleted, so its notes and practice were erased");
});

test("a signed-out account is erased after its deletion, and the next person's is not", async () => {
  const { phone, member } = await memberWithHistory();
  const other = await secondPhoneOf(phone);
  await phone.services.account.signOut();
  await signIn(phone);
  writeNote(phone, phone.server.addItem(), "the next person's");

  await other.services.account.delete();
  await reopen(phone);

  expect(tracesOf(member, phone)).toEqual([]);
  expect(noteTexts(phone)).toEqual(["the next person's"]);
});
