import { aMember, secondPhoneOf } from "../account/support";
import { listenUpTo, offeredSecs, playingAt, savedSec, stoppedAt } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function listenedUpTo(positionSec) {
  const listener = await stoppedAt(0);
  await listenUpTo(listener.phone, listener.talk, positionSec);
  return listener;
}

test.each([
  [60, []],
  [61, [1320]],
  [-61, [1320]],
])("a jump of %i s from 22:00 offers %j", async (bySec, offered) => {
  const { phone, player, talk } = await listenedUpTo(1320);
  player.skip(talk, bySec);
  expect(offeredSecs(phone, talk)).toEqual(offered);
});

test.each([
  [19, []],
  [20, [620]],
])("a jump after %i s of listening from 10:00 offers %j", async (seconds, offered) => {
  const { phone, player, talk } = await playingAt(600);
  await pass(seconds);
  player.seek(talk, 2400);
  expect(offeredSecs(phone, talk)).toEqual(offered);
});

test("listening on after a skip of 15 s offers nothing", async () => {
  const { phone, player, talk } = await listenedUpTo(1320);
  player.skip(talk, 15);
  await pass(90);
  expect(offeredSecs(phone, talk)).toEqual([]);
});

test("listening that a kill ended is offered", async () => {
  const { phone, talk } = await listenedUpTo(1320);
  await phone.restart();
  phone.services.playback.player.seek(talk, 3000);
  expect(offeredSecs(phone, talk)).toEqual([1320]);
});

test("a slip three seconds after resuming offers the position reached", async () => {
  const { phone, player, talk } = await listenedUpTo(1320);
  player.stop();
  player.play(talk);
  await pass(6);
  player.seek(talk, 3000);
  expect(offeredSecs(phone, talk)).toEqual([1323]);
});

test("only the last six stretches of a talk are kept", async () => {
  const { phone, player, talk } = await stoppedAt(0);
  for (const toSec of [300, 600, 900, 1200, 1500, 1800, 2100]) await listenUpTo(phone, talk, toSec);
  player.seek(talk, 0);
  expect(offeredSecs(phone, talk)).toEqual([2100, 1800, 1500, 1200, 900, 600]);
});

describe("after a jump from 22:00 to 20:00", () => {
  async function jumped() {
    const listener = await listenedUpTo(1320);
    listener.player.seek(listener.talk, 1200);
    return listener;
  }

  test("searching along the bar adds no other offer", async () => {
    const { phone, player, talk } = await jumped();
    [900, 2500, 1800].forEach((toSec) => player.seek(talk, toSec));
    expect(offeredSecs(phone, talk)).toEqual([1320]);
  });

  test("a slip half a minute later offers both positions", async () => {
    const { phone, player, talk } = await jumped();
    await pass(30);
    player.seek(talk, 3000);
    expect(offeredSecs(phone, talk)).toEqual([1230, 1320]);
  });

  test("a second slip straight after going back offers 22:00 again", async () => {
    const { phone, player, talk } = await jumped();
    [1320, 3300].forEach((toSec) => player.seek(talk, toSec));
    expect(offeredSecs(phone, talk)).toEqual([1320]);
  });

  test("going back and listening on ends the offer", async () => {
    const { phone, player, talk } = await jumped();
    player.seek(talk, 1320);
    await pass(90);
    expect(offeredSecs(phone, talk)).toEqual([]);
  });

  test("listening past 22:00 ends the offer", async () => {
    const { phone, talk } = await jumped();
    await pass(240);
    expect(offeredSecs(phone, talk)).toEqual([]);
  });
});

test.each([
  [3430, [3430]],
  [3590, []],
])("a talk left at %i s of 3,600 starts again, and offers %j", async (leftAtSec, offered) => {
  const { phone, player, talk } = await listenedUpTo(leftAtSec);
  player.stop();
  player.play(talk);
  expect(offeredSecs(phone, talk)).toEqual(offered);
});

describe("40:00, reached on a member's phone,", () => {
  async function memberAt40() {
    const listener = await aMember();
    await listenUpTo(listener.phone, listener.talk, 2400);
    listener.phone.services.playback.player.pause();
    await pass();
    return listener;
  }

  test("is offered to a guest who plays three seconds and signs in", async () => {
    const { phone: first, member, talk } = await memberAt40();
    const second = await startPhone({ server: first.server });
    second.services.playback.player.play(talk);
    await pass(3);
    second.services.playback.player.pause();
    await pass(60);
    await signIn(second, { email: member.email });
    expect(offeredSecs(second, talk)).toEqual([2400]);
  });

  test("is offered on a second phone after a shared moment was played", async () => {
    const { phone, talk } = await memberAt40();
    phone.services.playback.player.play(talk, 310);
    await pass(5);
    await phone.services.sync.now();
    expect(offeredSecs(await secondPhoneOf(phone), talk)).toEqual([2400]);
  });

  test("leads to two offers when two phones go on from it offline", async () => {
    const { phone: first, talk } = await memberAt40();
    const second = await secondPhoneOf(first);
    for (const [phone, seconds] of [
      [first, 300],
      [second, 100],
    ]) {
      phone.setNetwork("none");
      phone.audio.canStream = true;
      phone.services.playback.player.play(talk, 2400);
      await pass(seconds);
      phone.services.playback.player.seek(talk, 0);
      phone.services.playback.player.pause();
    }
    for (const phone of [first, second]) {
      phone.setNetwork("wifi");
      await pass(5);
    }
    expect(offeredSecs(second, talk)).toEqual([2500, 2700]);
  });
});

describe("a link's moment", () => {
  test("is shown", async () => {
    const { player, talk } = await stoppedAt(1320);
    player.cueAt(talk, 3500);
    expect(player.positionOf(talk)).toBe(3500);
  });

  test("is not saved", async () => {
    const { phone, player, talk } = await stoppedAt(1320);
    player.cueAt(talk, 3500);
    expect(savedSec(phone, talk)).toBe(1320);
  });

  test("plays exactly", async () => {
    const { phone, player, talk } = await stoppedAt(1320);
    player.cueAt(talk, 310);
    player.toggle(talk);
    expect(phone.audio.positionSec).toBe(310);
  });

  test("has the listener's own position on offer", async () => {
    const { phone, player, talk } = await listenedUpTo(1320);
    player.pause();
    player.cueAt(talk, 310);
    expect(offeredSecs(phone, talk)).toEqual([1320]);
  });

  test("is ignored when it lies past the end", async () => {
    const { player, talk } = await playingAt(1320);
    player.cueAt(talk, 9000);
    expect(player.positionOf(talk)).toBe(1320);
  });
});
