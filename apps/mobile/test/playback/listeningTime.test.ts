import { loggedSec, playingAt } from "../support/listening";
import { pass } from "../support/time";

test("acceptance check 3: at 1.5× playback speeds up, and 60 s of real time logs 60 s", async () => {
  const { phone, player, talk } = await playingAt(0);
  player.setSpeed(talk, 1.5);
  await pass(60);
  expect(phone.audio.positionSec).toBe(90);
  expect(loggedSec(phone)).toBe(60);
});

test("neither a seek nor buffering is listening", async () => {
  const { phone, player, talk } = await playingAt(0);
  await pass(30);
  player.skip(talk, 20 * 60);
  phone.audio.stall();
  await pass(40);
  phone.audio.endStall();
  await pass(30);
  player.pause();
  expect(loggedSec(phone)).toBe(60);
});

test("150 s at 2× and 150 s at 0.75× log 300 s", async () => {
  const { phone, player, talk } = await playingAt(0);
  player.setSpeed(talk, 2);
  await pass(150);
  player.setSpeed(talk, 0.75);
  await pass(150);
  expect(loggedSec(phone)).toBe(300);
});

test("listening from 23:56 to 00:06 gives the two days 240 s and 360 s", async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 23, 56));
  const { phone } = await playingAt(0);
  await pass(600);
  expect(phone.services.records.listeningLogs.all()).toMatchObject([
    { day: "2027-01-04", seconds: 240 },
    { day: "2027-01-05", seconds: 360 },
  ]);
});

test("a talk's log for the day stays one row across a restart", async () => {
  const { phone, talk } = await playingAt(0);
  await pass(20);
  await phone.restart();
  phone.services.playback.player.play(talk);
  await pass(30);
  expect(phone.services.records.listeningLogs.all()).toMatchObject([{ seconds: 50 }]);
});

test("a guided meditation is never logged as listening", async () => {
  const { phone } = await playingAt(0, { kind: "meditation" });
  await pass(60);
  expect(loggedSec(phone)).toBe(0);
});

test("a call is not listening", async () => {
  const { phone, player } = await playingAt(0);
  await pass(15);
  phone.audio.interrupt();
  await pass(600);
  phone.audio.resume();
  await pass(15);
  player.pause();
  expect(loggedSec(phone)).toBe(30);
});

test("ticks that come twice a second, as on iOS at 2×, count real time only", async () => {
  const { phone, player, talk } = await playingAt(0);
  player.setSpeed(talk, 2);
  setInterval(
    () => phone.audio.send({ type: "progress", positionSec: phone.audio.positionSec }),
    500,
  );
  await pass(60);
  expect(loggedSec(phone)).toBe(60);
});

test("a clock that is set forward adds no listening", async () => {
  const { phone, player } = await playingAt(0);
  await pass(5);
  jest.setSystemTime(Date.now() + 3_600_000);
  phone.audio.send({ type: "progress", positionSec: 6 });
  player.save();
  expect(loggedSec(phone)).toBe(6);
});
