import { loggedSec, playingAt, savedSec } from "../support/listening";
import { divert, requestsTo, SERVER_FAULT, WIFI_LOGIN_PAGE } from "../support/network";
import { pass } from "../support/time";
import { aMember, noteTexts, secondPhoneOf, writeNote } from "./support";

afterEach(() => jest.restoreAllMocks());

/** From here on no timer of the app's fires. The audio engine goes on reporting. */
function lock(phone) {
  phone.setForeground(false);
  jest.spyOn(globalThis, "setTimeout").mockReturnValue(0);
}

test("a guest's listening is sent nowhere", async () => {
  const { phone } = await playingAt(0);
  await pass(120);
  expect(phone.requests.filter(({ path }) => /sync|account/.test(path))).toEqual([]);
});

test("an idle app syncs nothing, even when it is put away", async () => {
  const { phone } = await aMember();
  phone.requests.length = 0;
  await pass(3600);
  phone.setForeground(false);
  await pass();
  expect(phone.requests.filter(({ path }) => /sync|account/.test(path))).toEqual([]);
});

test("ten minutes of listening on a locked phone cost ten pushes and no pull", async () => {
  const { phone, talk } = await aMember();
  phone.services.playback.player.play(talk);
  await pass(10);
  lock(phone);
  phone.requests.length = 0;
  await pass(600);
  expect(phone.requests.map(({ path }) => path)).toEqual(Array(10).fill("/sync/push"));
});

test("a pause on a locked phone is pushed at once", async () => {
  const { phone, talk } = await aMember();
  phone.services.playback.player.play(talk);
  await pass();
  lock(phone);
  await pass(25);
  phone.services.playback.player.pause();
  await pass();
  const other = await secondPhoneOf(phone);
  expect([savedSec(other, talk), loggedSec(other)]).toEqual([25, 25]);
});

test("a note is pushed as the app is put away", async () => {
  const { phone, talk } = await aMember();
  writeNote(phone, talk, "in time");
  phone.setForeground(false);
  await pass();
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["in time"]);
});

test("a note does not wait for the playing talk's minute", async () => {
  const { phone, talk } = await aMember();
  phone.services.playback.player.play(talk);
  await pass(15);
  writeNote(phone, talk, "soon");
  await pass(2);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["soon"]);
});

test.each([
  ["with a 500", SERVER_FAULT],
  ["though the server answers its probe", WIFI_LOGIN_PAGE],
])("a push that keeps failing %s is tried ever less often", async (_name, reply) => {
  const { phone, talk } = await aMember();
  const mend = divert(phone, "/sync/push", async () => reply);
  writeNote(phone, talk, "patient");
  await pass(600);
  expect(requestsTo(phone, "/sync/push")).toHaveLength(9);

  mend();
  await pass(300);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["patient"]);
});

test("a clock that is put back does not hold up a push", async () => {
  const { phone, talk } = await aMember();
  writeNote(phone, talk, "on time");
  jest.setSystemTime(Date.now() - 3_600_000);
  await pass(2);
  expect(requestsTo(phone, "/sync/push")).toHaveLength(1);
});

test("signing out first sends what is waiting", async () => {
  const { phone, talk } = await aMember();
  const other = await secondPhoneOf(phone);
  phone.services.playback.player.play(talk);
  await pass(25);
  await phone.services.account.signOut();
  await other.services.sync.now();
  expect(savedSec(other, talk)).toBe(25);
});

test("a server that never answers holds up a sign-out for five seconds at most", async () => {
  const { phone, talk } = await aMember();
  phone.wire = () => new Promise(() => undefined);
  writeNote(phone, talk, "waiting");
  void phone.services.account.signOut();
  await pass(5);
  expect(phone.services.owner.isGuest).toBe(true);
});
