import { offeredSecs, playingAt, savedSec } from "../support/listening";
import { pass } from "../support/time";

async function inBed(choice, positionSec = 600) {
  const listener = await playingAt(positionSec);
  const { sleepTimer, upNext } = listener.phone.services.playback;
  sleepTimer.set(choice);
  listener.phone.setForeground(false);
  return { ...listener, sleepTimer, upNext };
}

test("pauses when the time is up", async () => {
  const { phone } = await inBed(15);
  await pass(1000);
  expect(phone.audio.isPlaying).toBe(false);
});

test("saves the position where it paused", async () => {
  const { phone, talk } = await inBed(15);
  await pass(1000);
  expect(savedSec(phone, talk)).toBe(1500);
});

test("needs only the player's ticks, since a locked phone runs no timers", async () => {
  const { phone } = await inBed(15);
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + 900_000);
  phone.audio.send({ type: "progress", positionSec: 1500 });
  expect(phone.audio.isPlaying).toBe(false);
});

test.each([
  [880, 1],
  [890, 0.25],
  [898, 0.01],
])("after %i s of 900 the volume is %f", async (seconds, volume) => {
  const { phone } = await inBed(15);
  await pass(seconds);
  expect(phone.audio.volume).toBeCloseTo(volume);
});

test("the next Play is at full volume, and goes on", async () => {
  const { phone, player, talk } = await inBed(15);
  await pass(1000);
  player.play(talk);
  await pass(60);
  expect(phone.audio).toMatchObject({ isPlaying: true, volume: 1 });
});

test("a time that ran out during a pause does not stop the next Play", async () => {
  const { phone, player, talk } = await inBed(15);
  player.pause();
  await pass(1000);
  player.play(talk);
  await pass(60);
  expect(phone.audio.isPlaying).toBe(true);
});

test("setting it again during the fade brings the volume back", async () => {
  const { phone, sleepTimer } = await inBed(15);
  await pass(895);
  sleepTimer.set(15);
  expect(phone.audio.volume).toBe(1);
});

test("next time, offers the position where it was set", async () => {
  const { phone, talk } = await inBed(15);
  await pass(1000);
  await phone.restart();
  expect(offeredSecs(phone, talk)).toEqual([600]);
});

test("offers that position too when a flat headset stopped the talk first", async () => {
  const { phone, talk } = await inBed(15);
  await pass(500);
  phone.audio.interrupt();
  await pass(1000);
  await phone.restart();
  expect(offeredSecs(phone, talk)).toEqual([600]);
});

test("set before going back to last night's position, it offers that position again", async () => {
  const { phone, player, sleepTimer, talk } = await inBed(15);
  await pass(1000);
  sleepTimer.set(15);
  player.play(talk, 600);
  await pass(1000);
  expect(offeredSecs(phone, talk)).toEqual([600]);
});

test("set for the end of the talk, it holds Up next back", async () => {
  const { phone, upNext } = await inBed("endOfTalk", 3300);
  upNext.add(phone.server.addItem(), "last");
  await pass(310);
  expect(phone.audio.loads).toHaveLength(1);
});

test("set for the end of the talk, it offers the position where it was set", async () => {
  const { phone, talk, upNext } = await inBed("endOfTalk", 3300);
  upNext.add(phone.server.addItem(), "last");
  await pass(310);
  expect(offeredSecs(phone, talk)).toEqual([3300]);
});

test("its minutes run on into a queued talk", async () => {
  const { phone, upNext } = await inBed(15, 3300);
  const next = phone.server.addItem();
  upNext.add(next, "last");
  await pass(1000);
  expect(savedSec(phone, next)).toBe(600);
});

test("a talk that ends during the fade is the last", async () => {
  const { phone, upNext } = await inBed(15, 2710);
  upNext.add(phone.server.addItem(), "last");
  await pass(1000);
  expect(phone.audio.loads).toHaveLength(1);
});

test("never cuts a guided meditation short", async () => {
  const { phone, player } = await inBed(15);
  player.play(phone.server.addItem({ kind: "meditation" }));
  await pass(1000);
  expect(phone.audio).toMatchObject({ isPlaying: true, volume: 1 });
});

test("ends when a sitting takes the engine", async () => {
  const { phone, sleepTimer } = await inBed(15);
  phone.audio.load({ ...phone.audio.track, url: "file:///sitting.mp3" }, () => undefined);
  expect(sleepTimer.store.getState()).toBeNull();
});
