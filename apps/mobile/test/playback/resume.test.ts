import { playingAt, savedSec, savePlace, stoppedAt } from "../support/listening";
import { pass } from "../support/time";

const stateOf = (phone, talk) => phone.services.records.playbackStates.get(talk.id);

test("resumes three seconds before the saved position", async () => {
  const { phone, player, talk } = await stoppedAt(750);
  player.play(talk);
  expect(phone.audio.positionSec).toBe(747);
});

test("a chosen moment plays exactly", async () => {
  const { phone, player, talk } = await stoppedAt(750);
  player.play(talk, 310);
  expect(phone.audio.positionSec).toBe(310);
});

test("saves the position every ten seconds", async () => {
  const { phone, talk } = await playingAt(100);
  await pass(29);
  await phone.restart();
  expect(savedSec(phone, talk)).toBe(120);
});

test("saves the position on pause", async () => {
  const { phone, player, talk } = await playingAt(100);
  await pass(4);
  player.pause();
  expect(savedSec(phone, talk)).toBe(104);
});

test("saves the position when the app goes to the background", async () => {
  const { phone, talk } = await playingAt(100);
  await pass(4);
  phone.setForeground(false);
  expect(savedSec(phone, talk)).toBe(104);
});

test("saves the position when another talk starts", async () => {
  const { phone, player, talk } = await playingAt(100);
  await pass(4);
  player.play(phone.server.addItem());
  await pass(30);
  expect(savedSec(phone, talk)).toBe(104);
});

test("takes no step back after a pause", async () => {
  const { phone, player, talk } = await playingAt(100);
  await pass(4);
  player.pause();
  await pass(60);
  player.play(talk);
  expect(phone.audio.positionSec).toBe(104);
});

test("never stores the step back", async () => {
  const { phone, player, talk } = await stoppedAt(750);
  player.play(talk);
  await pass(1);
  player.pause();
  await pass();
  expect(savedSec(phone, talk)).toBe(750);
});

test("five opens without playing leave the saved position and its stamp alone", async () => {
  const { phone, talk } = await playingAt(750);
  const before = stateOf(phone, talk);
  for (let open = 0; open < 5; open += 1) {
    await phone.restart();
    await pass(60);
    phone.setForeground(false);
  }
  expect(stateOf(phone, talk)).toEqual(before);
});

test("offers the last talk after a restart", async () => {
  const { phone, talk } = await playingAt(750);
  await phone.restart();
  expect(phone.services.playback.player.store.getState()).toMatchObject({
    item: { id: talk.id },
    status: "paused",
  });
});

test("loads no audio after a restart", async () => {
  const { phone } = await playingAt(750);
  await phone.restart();
  expect(phone.audio.track).toBeNull();
});

describe("completion", () => {
  test.each([
    [3419, false],
    [3420, true],
  ])("at %i s of 3,600, completed is %s", async (positionSec, completed) => {
    const { phone, player, talk } = await playingAt(positionSec - 2);
    await pass(2);
    player.pause();
    expect(stateOf(phone, talk)).toMatchObject({ positionSec, completed });
  });

  test("a completed talk starts from the beginning", async () => {
    const { phone, player, talk } = await stoppedAt(3420);
    player.play(talk);
    expect(phone.audio.positionSec).toBe(0);
  });

  test("a second listen keeps its own position and leaves the talk completed", async () => {
    const { phone, player, talk } = await playingAt(3590);
    await pass(10);
    player.play(talk);
    await pass(20);
    expect(stateOf(phone, talk)).toMatchObject({ positionSec: 20, completed: true });
  });
});

describe("a position from another phone", () => {
  test("moves a paused talk: 35:00 starts at 34:57", async () => {
    const { phone, player, talk } = await playingAt(600);
    player.pause();
    await pass();
    savePlace(phone, talk, 2100);
    player.play(talk);
    expect(phone.audio.positionSec).toBe(2097);
  });

  test("never moves a talk that is playing", async () => {
    const { phone, talk } = await playingAt(600);
    savePlace(phone, talk, 2100);
    await pass(5);
    expect(phone.audio.positionSec).toBe(605);
  });
});

test("seeking in another talk leaves the playing one alone", async () => {
  const { phone, player } = await playingAt(600);
  player.seek(phone.server.addItem(), 1200);
  await pass(5);
  expect(phone.audio.positionSec).toBe(605);
});

test("saved at 750 s, a 0 from the engine while it loads is never stored", async () => {
  const { phone, player, talk } = await stoppedAt(750);
  player.play(talk);
  phone.audio.send({ type: "progress", positionSec: 0 });
  phone.setForeground(false);
  await phone.restart();
  expect(savedSec(phone, talk)).toBe(750);
});

test("a call saves the position", async () => {
  const { phone, talk } = await playingAt(100);
  await pass(4);
  phone.audio.interrupt();
  await pass(600);
  expect(savedSec(phone, talk)).toBe(104);
});

test("after a call the talk goes on from where it was", async () => {
  const { phone, player, talk } = await playingAt(100);
  await pass(4);
  phone.audio.interrupt();
  await pass(600);
  phone.audio.resume();
  await pass(2);
  expect(player.positionOf(talk)).toBe(106);
});

test("after the end, Pause and then Play on the lock screen start the talk again", async () => {
  const { phone } = await playingAt(3595);
  await pass(6);
  phone.audio.send({ type: "pausePressed" });
  phone.audio.interrupt();
  await pass();
  phone.audio.send({ type: "playPressed" });
  await pass(2);
  expect(phone.audio.positionSec).toBe(2);
});
