import { playingAt } from "../support/listening";
import { pass } from "../support/time";

async function playingFast() {
  const listener = await playingAt(600);
  listener.player.setSpeed(listener.talk, 1.5);
  return listener;
}

test("at 1.5×, a skip, a pause and Play from the lock screen leave it at 1.5×", async () => {
  const { phone } = await playingFast();
  phone.audio.send({ type: "skipPressed", bySec: 15 });
  phone.audio.send({ type: "pausePressed" });
  await pass(5);
  phone.audio.send({ type: "playPressed" });
  await pass(10);
  expect(phone.audio.positionSec).toBe(630);
});

test("changing speed while paused starts nothing", async () => {
  const { phone, player, talk } = await playingAt(600);
  player.pause();
  player.setSpeed(talk, 2);
  await pass(5);
  expect(phone.audio.isPlaying).toBe(false);
});

test("a new talk starts at the speed chosen last", async () => {
  const { phone, player } = await playingFast();
  player.play(phone.server.addItem());
  expect(phone.audio.speed).toBe(1.5);
});

test("a guided meditation starts at 1×", async () => {
  const { phone, player } = await playingFast();
  player.play(phone.server.addItem({ kind: "meditation" }));
  expect(phone.audio.speed).toBe(1);
});

test("a talk keeps its own speed across a restart", async () => {
  const { phone, player, talk } = await playingFast();
  player.setSpeed(phone.server.addItem(), 0.75);
  await phone.restart();
  phone.services.playback.player.play(talk);
  expect(phone.audio.speed).toBe(1.5);
});

test("of talks that are finished, only the last hundred keep a speed", async () => {
  const { phone, player } = await playingAt(3500);
  for (let count = 0; count < 120; count += 1) {
    player.play(phone.server.addItem(), 3500);
    await pass(1);
  }
  await phone.restart();
  expect(phone.services.playback.speeds.byItem.all()).toHaveLength(100);
});
