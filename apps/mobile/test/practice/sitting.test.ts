import { CLOSING_BELL_SEC } from "@savana/core";
import { loggedSec, playingAt, savedSec } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { beginSitting, sessions } from "./support";

async function sittingFor(minutes, bells?) {
  const phone = await startPhone();
  phone.setNetwork("none");
  await beginSitting(phone, minutes, bells);
  return { phone, sitting: phone.services.practice.sitting };
}

describe("finishing", () => {
  test("a sitting is saved at its planned end", async () => {
    const { phone } = await sittingFor(2);
    await pass(120);
    expect(sessions(phone)).toMatchObject([
      { itemId: null, plannedSec: 120, actualSec: 120, day: "2027-01-07" },
    ]);
  });

  test("a sitting is never logged as listening", async () => {
    const { phone } = await sittingFor(2);
    await pass(120);
    expect(loggedSec(phone)).toBe(0);
  });

  test("the closing bell rings out", async () => {
    const { phone } = await sittingFor(1);
    await pass(60 + CLOSING_BELL_SEC - 1);
    expect(phone.audio.isPlaying).toBe(true);
  });

  test("after the closing bell, no track, file or notice is left", async () => {
    const { phone } = await sittingFor(1);
    await pass(60 + CLOSING_BELL_SEC - 1);
    await pass(1);
    expect(phone.audio.track).toBeNull();
    expect(phone.files.stored.size).toBe(0);
    expect(phone.sittingAids.noticeAtMs).toBeNull();
  });

  test("unplugging headphones during the closing bell leaves nothing on the lock screen", async () => {
    const { phone } = await sittingFor(1);
    await pass(65);
    phone.audio.interrupt();
    await pass();
    expect(phone.audio.track).toBeNull();
    expect(phone.files.stored.size).toBe(0);
  });

  test.each([
    [59, [], 0],
    [60, [{ plannedSec: 600, actualSec: 60 }], 1],
    [437, [{ plannedSec: 600, actualSec: 437 }], 1],
  ])("ending after %i s saves %j", async (seconds, saved, bellsRung) => {
    const { phone, sitting } = await sittingFor(10);
    await pass(seconds);
    sitting.endEarly();
    await pass(600);
    expect(sessions(phone)).toMatchObject(saved);
    expect(phone.sittingAids).toMatchObject({ bellsRung, noticeAtMs: null });
    expect(phone.audio.track).toBeNull();
  });

  test("a sitting from 23:58 to 00:03 counts on the day it began", async () => {
    jest.setSystemTime(new Date(2027, 0, 4, 23, 58));
    const { phone } = await sittingFor(5);
    await pass(300);
    expect(sessions(phone)).toMatchObject([{ actualSec: 300, day: "2027-01-04" }]);
  });

  test("ending before the file is ready plays nothing and leaves no file", async () => {
    const phone = await startPhone();
    const beginning = beginSitting(phone, 5);
    phone.services.practice.sitting.endEarly();
    await beginning;
    expect(phone.audio.loads).toEqual([]);
    expect(phone.files.stored.size).toBe(0);
  });

  test("a sitting begun while the last one's bell still rings is its own record", async () => {
    const { phone } = await sittingFor(1);
    await pass(65);
    await beginSitting(phone, 2);
    await pass(200);
    expect(sessions(phone)).toMatchObject([{ actualSec: 60 }, { actualSec: 120 }]);
  });
});

describe("on a locked phone", () => {
  const ON_TIME = {
    actualSec: 1200,
    day: "2027-01-04",
    endedAt: new Date(2027, 0, 4, 23, 55).toISOString(),
  };
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 4, 23, 35)));

  test("with JavaScript frozen from minute 1 to minute 27, one record of 1,200 s is saved", async () => {
    const { phone } = await sittingFor(20);
    await pass(60);
    jest.setSystemTime(Date.now() + 26 * 60_000);
    await pass(1);
    await phone.restart();
    expect(sessions(phone)).toMatchObject([ON_TIME]);
  });

  test("events that all arrive at minute 27 still end the sitting at minute 20", async () => {
    const { phone } = await sittingFor(20);
    await pass(60);
    const heldBack = jest.spyOn(phone.audio, "send").mockImplementation(() => undefined);
    await pass(26 * 60);
    const events = heldBack.mock.calls.map(([event]) => event);
    heldBack.mockRestore();
    for (const event of events) phone.audio.send(event);
    expect(sessions(phone)).toMatchObject([ON_TIME]);
  });

  test("the lock screen can pause and resume, but not seek", async () => {
    const { phone, sitting } = await sittingFor(5);
    await pass(100);
    phone.audio.send({ type: "pausePressed" });
    await pass(500);
    phone.audio.send({ type: "playPressed" });
    phone.audio.send({ type: "seekPressed", toSec: 290 });
    await pass(50);
    expect(phone.audio.track).toMatchObject({ seekable: false, speed: 1 });
    expect(sitting.store.getState()).toMatchObject({ status: "running", elapsedSec: 150 });
  });

  test("a pause cancels the backup notice", async () => {
    const { phone, sitting } = await sittingFor(5);
    await pass(100);
    sitting.pause();
    await pass(30);
    expect(phone.sittingAids.noticeAtMs).toBeNull();
  });

  test("resuming sets the backup notice for the new end", async () => {
    const { phone, sitting } = await sittingFor(5);
    await pass(100);
    sitting.pause();
    await pass(30);
    sitting.resume();
    await pass();
    expect(phone.sittingAids.noticeAtMs).toBe(Date.now() + (200 + CLOSING_BELL_SEC) * 1000);
  });

  test("a call pauses the sitting and leaves the backup notice", async () => {
    const { phone, sitting } = await sittingFor(5);
    await pass(100);
    phone.audio.interrupt();
    await pass();
    expect(sitting.store.getState().status).toBe("paused");
    expect(phone.sittingAids.noticeAtMs).toBe(Date.now() + (200 + CLOSING_BELL_SEC) * 1000);
  });
});

describe("after a kill", () => {
  test("the sitting is saved once, up to its last recorded position and on its own day", async () => {
    const { phone } = await sittingFor(20);
    await pass(437);
    phone.kill();
    jest.setSystemTime(new Date(2027, 0, 9));
    await phone.restart();
    await phone.restart();
    expect(sessions(phone)).toMatchObject([
      { plannedSec: 1200, actualSec: 430, day: "2027-01-07" },
    ]);
  });

  test("less than a minute leaves no record, file or notice", async () => {
    const { phone } = await sittingFor(5);
    await pass(55);
    await phone.restart();
    expect(sessions(phone)).toEqual([]);
    expect(phone.files.stored.size).toBe(0);
    expect(phone.sittingAids.noticeAtMs).toBeNull();
  });
});

describe("beside talks", () => {
  test("a sitting saves a playing talk's position and time", async () => {
    const { phone, player, talk } = await playingAt(600);
    player.setSpeed(talk, 1.5);
    await pass(4);
    await beginSitting(phone, 1);
    await pass(100);
    expect([savedSec(phone, talk), loggedSec(phone)]).toEqual([606, 4]);
  });

  test("after a sitting, the talk resumes at its own speed", async () => {
    const { phone, player, talk } = await playingAt(600);
    player.setSpeed(talk, 1.5);
    await pass(4);
    await beginSitting(phone, 1);
    await pass(100);
    player.play(talk);
    expect(phone.audio.track).toMatchObject({ startSec: 603, speed: 1.5 });
  });

  test("starting a talk saves the time sat", async () => {
    const { phone, player, talk } = await playingAt(0);
    await beginSitting(phone, 10);
    await pass(95);
    player.play(talk);
    await pass(5);
    expect(sessions(phone)).toMatchObject([{ actualSec: 95 }]);
  });

  test("a talk takes over from a sitting's track", async () => {
    const { phone, player, talk } = await playingAt(0);
    await beginSitting(phone, 10);
    await pass(95);
    player.play(talk);
    await pass(5);
    expect(phone.audio).toMatchObject({ isPlaying: true, track: { seekable: true } });
  });
});

describe("when the bells cannot play", () => {
  test("a sitting fails on a full phone", async () => {
    const phone = await startPhone();
    const { sitting } = phone.services.practice;
    phone.files.capacityBytes = 300_000;
    await beginSitting(phone, 5);
    expect(sitting.store.getState().status).toBe("failed");
  });

  test("a sitting that failed on a full phone starts once there is room", async () => {
    const phone = await startPhone();
    const { sitting } = phone.services.practice;
    phone.files.capacityBytes = 300_000;
    await beginSitting(phone, 5);
    phone.files.capacityBytes = 2_000_000;
    sitting.resume();
    await pass(300);
    expect(sessions(phone)).toMatchObject([{ actualSec: 300 }]);
  });

  test("a track that ends before its time is a failure", async () => {
    const { phone, sitting } = await sittingFor(20);
    await pass(90);
    phone.audio.end();
    expect(sitting.store.getState().status).toBe("failed");
  });

  test("a track that ends before its time earns only the time sat", async () => {
    const { phone, sitting } = await sittingFor(20);
    await pass(90);
    phone.audio.end();
    sitting.endEarly();
    expect(sessions(phone)).toMatchObject([{ actualSec: 90 }]);
  });

  test("after an engine error the sitting goes on from where it was", async () => {
    const { phone, sitting } = await sittingFor(5);
    await pass(125);
    phone.audio.fail();
    sitting.resume();
    await pass(175);
    expect(sessions(phone)).toMatchObject([{ actualSec: 300 }]);
  });
});

describe("when the sign-in ends during a sitting of ten minutes", () => {
  async function satThroughIt() {
    const phone = await startPhone();
    const { email } = await signIn(phone);
    await beginSitting(phone, 10);
    await pass(240);
    phone.server.endSignIns();
    await phone.services.sync.now();
    await pass(360);
    return { phone, email };
  }

  test("the whole sitting is saved", async () => {
    const { phone } = await satThroughIt();
    expect([phone.services.owner.isGuest, sessions(phone)]).toMatchObject([
      true,
      [{ actualSec: 600 }],
    ]);
  });

  test("it reaches the account once, at the next sign-in", async () => {
    const { phone, email } = await satThroughIt();
    await signIn(phone, { email });
    expect(sessions(phone)).toMatchObject([{ actualSec: 600 }]);
  });
});
