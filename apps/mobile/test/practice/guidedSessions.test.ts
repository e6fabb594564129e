import { playingAt } from "../support/listening";
import { pass } from "../support/time";
import { beginSitting, sessions } from "./support";

const following = () => playingAt(0, { kind: "meditation", durationSec: 600 });

test("a guided meditation followed to its end is one record of meditation", async () => {
  const { phone, talk } = await following();
  await pass(601);
  expect(sessions(phone)).toMatchObject([{ itemId: talk.id, plannedSec: 600, actualSec: 600 }]);
});

test("a guided meditation counts as neither listening nor a completed talk", async () => {
  const { phone } = await following();
  await pass(601);
  expect(phone.services.practice.progress.getState()).toMatchObject({
    total: { listeningSec: 0, meditationSec: 600 },
    talksCompleted: 0,
  });
});

test("the record grows across a pause and a kill", async () => {
  const { phone, player, talk } = await following();
  await pass(65);
  player.pause();
  await pass(120);
  player.play(talk);
  await pass(41);
  await phone.restart();
  phone.services.playback.player.play(talk);
  await pass(30);
  expect(sessions(phone)).toMatchObject([{ actualSec: 136 }]);
});

test("going on after an hour's break is a new session", async () => {
  const { phone, player, talk } = await following();
  await pass(100);
  player.pause();
  await pass(3600);
  player.play(talk);
  await pass(50);
  player.pause();
  expect(sessions(phone)).toMatchObject([{ actualSec: 100 }, { actualSec: 50 }]);
});

test("following it again straight away is a new session", async () => {
  const { phone, player, talk } = await following();
  await pass(601);
  player.play(talk);
  await pass(20);
  expect(sessions(phone)).toMatchObject([{ actualSec: 600 }, { actualSec: 20 }]);
});

test("a sitting that takes over from a guided meditation leaves one record of each", async () => {
  const { phone, talk } = await following();
  await pass(75);
  await beginSitting(phone, 1);
  await pass(60);
  expect(sessions(phone)).toMatchObject([
    { itemId: talk.id, actualSec: 75 },
    { itemId: null, actualSec: 60 },
  ]);
});

describe("begun at 23:56", () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 4, 23, 56)));

  test("it counts whole on the day it began", async () => {
    const { phone } = await following();
    await pass(601);
    expect(sessions(phone)).toMatchObject([{ actualSec: 600, day: "2027-01-04" }]);
  });

  test("a kill before midnight leaves it on that day", async () => {
    const { phone } = await following();
    await pass(120);
    phone.kill();
    await pass(3600);
    await phone.restart();
    expect(sessions(phone)).toMatchObject([{ actualSec: 120, day: "2027-01-04" }]);
  });

  test("a pause over midnight leaves it one session", async () => {
    const { phone, player, talk } = await following();
    await pass(120);
    player.pause();
    await pass(300);
    player.play(talk);
    await pass(481);
    expect(sessions(phone)).toMatchObject([{ actualSec: 600, day: "2027-01-04" }]);
  });
});
