import { z } from "zod";
import { loggedSec, playingAt, savedSec, savePlace } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aMember, secondPhoneOf } from "./support";

const FIRST = { email: "first@example.org" };

async function guestWhoListened(seconds) {
  const guest = await playingAt(0);
  await pass(seconds);
  guest.player.pause();
  return guest;
}

/** Runs `before` ahead of each call that reads or writes the phone's storage or keychain. */
function interceptStorage(phone, before) {
  for (const part of [phone.storage, phone.secrets]) {
    for (const [name, call] of Object.entries(part)) {
      jest.spyOn(part, name).mockImplementation((...given) => before(() => call(...given)));
    }
  }
}

/** Resolves with false if the sign-in needed fewer calls than that. */
async function killSignInAtCall(phone, fatalCall) {
  const { account } = phone.services;
  await account.codes.send(FIRST.email);
  let calls = 0;
  interceptStorage(phone, (proceed) => {
    if ((calls += 1) < fatalCall) return proceed();
    phone.kill();
    return new Promise(() => undefined);
  });
  void account.signIn({ ...FIRST, code: phone.server.lastCodeFor(FIRST.email) });
  await pass();
  jest.restoreAllMocks();
  await phone.restart();
  return calls >= fatalCall;
}

test("a guest's place and listening reach the account's other phones", async () => {
  const { phone, talk } = await guestWhoListened(30);
  await signIn(phone);
  const other = await secondPhoneOf(phone);
  expect([savedSec(other, talk), loggedSec(other)]).toEqual([30, 30]);
});

test("whatever else the guest stored moves to the account, and the next guest has none of it", async () => {
  const phone = await startPhone();
  const anything = phone.services.owner.storage.collection("anything", z.string());
  anything.put("a/key", "the guest's");
  await signIn(phone, FIRST);
  await phone.services.account.signOut();
  expect(anything.all()).toEqual([]);
  await signIn(phone, FIRST);
  expect(anything.get("a/key")).toBe("the guest's");
});

test("a guest's later place wins, and the account's talk stays completed", async () => {
  const { phone, member, talk } = await aMember();
  phone.services.playback.player.seek(talk, 3500);
  await phone.services.account.signOut();
  await pass(60);
  savePlace(phone, talk, 120);
  await signIn(phone, member);
  const place = phone.services.records.playbackStates.get(talk.id);
  expect(place).toMatchObject({ positionSec: 120, completed: true });
});

test("a guest's older place gives way to the account's", async () => {
  const { phone: other, member, talk } = await aMember();
  const phone = await startPhone({ server: other.server });
  savePlace(phone, talk, 120);
  await pass(60);
  savePlace(other, talk, 900);
  await pass(2);
  await signIn(phone, member);
  expect(savedSec(phone, talk)).toBe(900);
});

test("a talk plays on through a sign-in on slow storage, and loses no second", async () => {
  const { phone, player, talk } = await playingAt(0);
  const { account } = phone.services;
  const { track } = phone.audio;
  await pass(25);
  interceptStorage(phone, (proceed) => new Promise((go) => setTimeout(go, 7000)).then(proceed));
  await account.codes.send(FIRST.email);
  void account.signIn({ ...FIRST, code: phone.server.lastCodeFor(FIRST.email) });
  await pass(100);
  expect(phone.audio.track).toBe(track);

  player.pause();
  await pass(30);
  const other = await secondPhoneOf(phone);
  expect([savedSec(other, talk), loggedSec(other)]).toEqual([125, 125]);
  expect([...phone.stored.keys()].filter((key) => key.startsWith("guest/"))).toEqual([]);
});

test("a kill at any point of the merge leaves all of the guest's data with one account", async () => {
  const outcomes = new Set();
  for (let call = 1, wasKilled = true; wasKilled; call += 1) {
    const { phone, talk } = await guestWhoListened(12);
    wasKilled = await killSignInAtCall(phone, call);

    const held = [];
    for (const email of ["second@example.org", FIRST.email]) {
      await phone.services.account.signOut();
      await signIn(phone, { email });
      const other = await secondPhoneOf(phone);
      held.push(`${loggedSec(other)} s at ${savedSec(other, talk) ?? 0}`);
    }
    outcomes.add(`second: ${held[0]}, first: ${held[1]}`);
  }
  expect([...outcomes]).toEqual([
    "second: 12 s at 12, first: 0 s at 0",
    "second: 0 s at 0, first: 12 s at 12",
  ]);
});

test("a merge that a full phone could not save is made again at the next start", async () => {
  const { phone } = await guestWhoListened(30);
  const { multiSet } = phone.storage;
  phone.storage.multiSet = (entries) =>
    entries[0][0].includes("/listeningLogs/")
      ? Promise.reject(new Error("Full"))
      : multiSet(entries);
  await signIn(phone);
  phone.storage.multiSet = multiSet;
  phone.setNetwork("none");
  await phone.restart();
  expect([phone.services.owner.isGuest, loggedSec(phone)]).toEqual([false, 30]);
});
