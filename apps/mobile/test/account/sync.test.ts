import { DAY_MS, PULL_PAGE_SIZE } from "@savana/core";
import { loggedSec, savedSec, savePlace } from "../support/listening";
import { divert, holdReplies, requestsTo, WIFI_LOGIN_PAGE } from "../support/network";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aMember, noteTexts, reopen, rewriteNote, secondPhoneOf, writeNote } from "./support";

test("a note and a 200 s log pushed three times, two at once, are one note and 200 s", async () => {
  const { phone, talk } = await aMember();
  const { device, records } = phone.services;
  const mend = divert(phone, "/sync/push", async (request) => {
    mend();
    await Promise.all([phone.server.handle(request), phone.server.handle(request)]);
    throw new Error("The reply was lost");
  });
  writeNote(phone, talk, "once");
  const log = { id: device.newId(), itemId: talk.id, seconds: 200, day: "2027-01-07" };
  records.listeningLogs.save(log);
  await pass(10);

  const other = await secondPhoneOf(phone);
  expect(requestsTo(phone, "/sync/push")).toHaveLength(2);
  expect([noteTexts(other), loggedSec(other)]).toEqual([["once"], 200]);
});

test("a note written offline last week reaches a phone that pulled yesterday", async () => {
  const { phone, talk } = await aMember();
  phone.setNetwork("none");
  writeNote(phone, talk, "last week");
  jest.setSystemTime(Date.now() + 6 * DAY_MS);
  const other = await secondPhoneOf(phone);
  writeNote(other, talk, "yesterday");
  await pass(2);

  jest.setSystemTime(Date.now() + DAY_MS);
  await phone.restart();
  phone.setNetwork("mobileData");
  await pass();
  await reopen(other);
  expect(noteTexts(other)).toEqual(["last week", "yesterday"]);
});

test("a Wi-Fi login page that answers a push leaves the queue intact", async () => {
  const { phone, talk } = await aMember();
  const mend = divert(phone, "/sync/push", async () => WIFI_LOGIN_PAGE);
  const note = writeNote(phone, talk, "kept");
  await pass(10);
  expect(phone.services.records.notes.withStatus("queued")).toEqual([note]);

  mend();
  await pass(60);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["kept"]);
});

test("a note edited while its push is on the way is pushed again", async () => {
  const { phone, talk } = await aMember();
  const release = holdReplies(phone, "/sync/push");
  const note = writeNote(phone, talk, "first");
  await pass(2);
  rewriteNote(phone, note, "second");
  await release();
  expect(noteTexts(phone)).toEqual(["second"]);
  await pass(2);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["second"]);
});

test("a refused record stays on the phone, is sent once and holds up no other", async () => {
  const { phone, talk } = await aMember();
  writeNote(phone, { id: phone.services.device.newId() }, "on no talk");
  writeNote(phone, talk, "good");
  await pass(60);
  await phone.restart();

  expect(phone.services.records.notes.withStatus("rejected")).toMatchObject([
    { text: "on no talk" },
  ]);
  expect(requestsTo(phone, "/sync/push")).toHaveLength(1);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["good"]);
});

test("a deleted note leaves the other phone too", async () => {
  const { phone, talk } = await aMember();
  const note = writeNote(phone, talk, "passing");
  await pass(2);
  const other = await secondPhoneOf(phone);
  rewriteNote(other, note, "");
  await pass(2);
  await reopen(phone);
  expect(noteTexts(phone)).toEqual([]);
});

test("a phone whose clock is a day slow still has the later word", async () => {
  const { phone, talk } = await aMember();
  const slow = await secondPhoneOf(phone);
  slow.services.clock.correct(new Date(Date.now() - DAY_MS).toUTCString(), Date.now());
  slow.wire = async (request) => ({
    ...(await slow.server.handle(request)),
    headers: { date: new Date().toUTCString() },
  });
  await reopen(slow);

  savePlace(phone, talk, 600);
  await pass(60);
  savePlace(slow, talk, 300);
  await pass(2);
  await reopen(phone);
  expect(savedSec(phone, talk)).toBe(300);
});

test("a reply that waited hours in a suspended app does not put the clock back", async () => {
  const { phone } = await aMember();
  divert(phone, "/account", async (request) => {
    const headers = { date: new Date().toUTCString() };
    jest.setSystemTime(Date.now() + DAY_MS / 3);
    return { ...(await phone.server.handle(request)), headers };
  });
  await phone.services.account.refreshProfile();
  expect(phone.services.clock.nowMs()).toBe(Date.now());
});

test("more records than fit in a push or a pull all arrive", async () => {
  const { phone, talk } = await aMember();
  for (let count = 0; count <= PULL_PAGE_SIZE; count += 1) writeNote(phone, talk, `${count}`);
  await pass(2);
  const other = await secondPhoneOf(phone);
  other.setNetwork("none");
  await other.restart();
  expect(noteTexts(other)).toHaveLength(PULL_PAGE_SIZE + 1);
});

test("a new phone takes no position from a pull until its last page, across a kill", async () => {
  const { phone, member, talk } = await aMember();
  savePlace(phone, talk, 600);
  await pass(2);
  for (let count = 0; count < PULL_PAGE_SIZE; count += 1) writeNote(phone, talk, "a note");
  await pass(2);
  const newPhone = await startPhone({ server: phone.server });
  const mend = divert(newPhone, "/sync/pull", async (request) =>
    request.query.since === "0" ? phone.server.handle(request) : WIFI_LOGIN_PAGE,
  );

  await signIn(newPhone, member);
  expect(savedSec(newPhone, talk)).toBeUndefined();
  mend();
  await newPhone.restart();
  expect(savedSec(newPhone, talk)).toBe(600);
});

test("a page that a full phone could not save is pulled again", async () => {
  const { phone, talk } = await aMember();
  const full = await secondPhoneOf(phone);
  writeNote(phone, talk, "large");
  await pass(2);
  jest.spyOn(full.storage, "multiSet").mockImplementation(async (entries) => {
    if (entries.some(([key]) => key.includes("/notes/"))) throw new Error("The disk is full");
    entries.forEach(([key, value]) => full.stored.set(key, value));
  });
  await reopen(full);
  await pass(10);
  full.storage.multiSet.mockRestore();
  await full.restart();
  expect(noteTexts(full)).toEqual(["large"]);
});

test("a phone paused at 10:00 that pulls 35:00 starts at 34:57", async () => {
  const { phone, talk } = await aMember();
  const { player } = phone.services.playback;
  player.play(talk, 590);
  await pass(10);
  player.pause();
  await pass(60);

  savePlace(await secondPhoneOf(phone), talk, 35 * 60);
  await pass(2);
  await reopen(phone);
  player.play(talk);
  expect(phone.audio.track.startSec).toBe(34 * 60 + 57);
});

test("a pull never moves audio that is playing", async () => {
  const { phone, talk } = await aMember();
  const { player } = phone.services.playback;
  player.play(talk, 600);
  await pass(1);
  savePlace(await secondPhoneOf(phone), talk, 35 * 60);
  await pass(2);
  await phone.services.sync.now();
  await pass(7);
  expect([player.positionOf(talk), savedSec(phone, talk)]).toEqual([610, 610]);
});

test("a pull brings the milestones that the server awarded", async () => {
  const { phone, talk } = await aMember();
  const { device, records } = phone.services;
  for (const day of ["2027-01-04", "2027-01-05", "2027-01-06"]) {
    records.listeningLogs.save({ id: device.newId(), itemId: talk.id, seconds: 400, day });
  }
  await pass(2);
  const other = await secondPhoneOf(phone);
  expect(other.services.records.milestones.all()).toMatchObject([{ code: "streak_3" }]);
});
