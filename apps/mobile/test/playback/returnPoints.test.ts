import { aMember, secondPhoneOf } from "../account/support";
import { offeredSecs, playingAt, savedSec, savePlace, stoppedAt } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

test.each([
  [60, []],
  [61, [1320]],
  [-61, [1320]],
])("a jump of %i s from 22:00 offers %j", async (bySec, offered) => {
  const { phone, player, talk } = await playingAt(1320);
  player.skip(talk, bySec);
  expect(offeredSecs(phone, talk)).toEqual(offered);
});

test("a jump in a talk that was never begun offers nothing", async () => {
  const { phone, player, talk } = await stoppedAt(0);
  player.play(talk, 900);
  expect(offeredSecs(phone, talk)).toEqual([]);
});

describe("after a jump from 22:00", () => {
  async function jumped() {
    const listener = await stoppedAt(1320);
    listener.player.play(listener.talk, 310);
    await pass(5);
    return listener;
  }

  test("the offer outlasts a restart", async () => {
    const { phone, talk } = await jumped();
    await phone.restart();
    expect(offeredSecs(phone, talk)).toEqual([1320]);
  });

  test("searching along the bar adds no other offer", async () => {
    const { phone, player, talk } = await jumped();
    [900, 2500, 1800].forEach((toSec) => player.seek(talk, toSec));
    expect(offeredSecs(phone, talk)).toEqual([1320]);
  });

  test("a later jump from a place of real listening offers both", async () => {
    const { phone, player, talk } = await jumped();
    await pass(185);
    player.seek(talk, 3000);
    expect(offeredSecs(phone, talk)).toEqual([1320, 500]);
  });

  test("every place of real listening stays on offer, however many jumps follow", async () => {
    const { phone, player, talk } = await jumped();
    await pass(185);
    player.seek(talk, 2400);
    await pass(120);
    player.seek(talk, 900);
    expect(offeredSecs(phone, talk)).toEqual([1320, 500, 2520]);
  });

  test("a slip the next day keeps the place where that jump landed", async () => {
    const { phone, player, talk } = await jumped();
    player.pause();
    jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
    player.seek(talk, 3000);
    expect(offeredSecs(phone, talk)).toEqual([1320, 315]);
  });

  test("a second slip straight after going back keeps the place again", async () => {
    const { phone, player, talk } = await jumped();
    await pass(185);
    [3000, 500, 3300].forEach((toSec) => player.seek(talk, toSec));
    expect(offeredSecs(phone, talk)).toEqual([1320, 500]);
  });

  test("going back uses the offer up", async () => {
    const { phone, player, talk } = await jumped();
    player.seek(talk, 1320);
    expect(offeredSecs(phone, talk)).toEqual([]);
  });
});

test.each([
  [3430, [3430]],
  [3590, []],
])("a talk left at %i s of 3,600 starts again, and offers %j", async (leftAtSec, offered) => {
  const { phone, player, talk } = await stoppedAt(leftAtSec);
  player.play(talk);
  expect(offeredSecs(phone, talk)).toEqual(offered);
});

describe("40:00 from another phone", () => {
  test("is offered to a guest who signs in during the talk's first minute", async () => {
    const { phone: oldPhone, member, talk } = await aMember();
    savePlace(oldPhone, talk, 2400);
    const phone = await startPhone({ server: oldPhone.server });
    phone.services.playback.player.play(talk);
    await pass(20);
    await signIn(phone, { email: member.email });
    expect(offeredSecs(phone, talk)).toEqual([2400]);
  });

  test.each([
    ["is offered when it arrives just after Play", () => undefined, [2400]],
    ["needs no offer when it moves a paused talk", (player) => player.pause(), []],
  ])("%s", async (_name, afterPlay, offered) => {
    const { phone, talk } = await aMember();
    const { account, playback } = phone.services;
    playback.player.play(talk);
    afterPlay(playback.player);
    savePlace(await secondPhoneOf(phone), talk, 2400);
    await pass(3);
    await phone.services.sync.now();
    expect(offeredSecs(phone, talk)).toEqual(offered);
  });
});

describe("a link's moment", () => {
  test("is shown, and stores nothing", async () => {
    const { phone, player, talk } = await stoppedAt(1320);
    player.cueAt(talk, 3500);
    expect(player.positionOf(talk)).toBe(3500);
    expect(savedSec(phone, talk)).toBe(1320);
  });

  test("plays exactly, with the listener's own place on offer", async () => {
    const { phone, player, talk } = await stoppedAt(1320);
    player.cueAt(talk, 310);
    player.toggle(talk);
    expect(phone.audio.positionSec).toBe(310);
    expect(offeredSecs(phone, talk)).toEqual([1320]);
  });

  test("is ignored when it lies past the end", async () => {
    const { player, talk } = await playingAt(1320);
    player.cueAt(talk, 9000);
    expect(player.positionOf(talk)).toBe(1320);
  });
});
