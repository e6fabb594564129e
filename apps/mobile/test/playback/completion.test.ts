import { aMember, secondPhoneOf } from "../account/support";
import { listenUpTo, playingAt } from "../support/listening";
import { pass } from "../support/time";

const isCompleted = (phone, talk) => phone.services.records.playbackStates.get(talk.id).completed;

describe.each([3600, 3595])("a slip from 22:00 to %i s of 3,600", (toSec) => {
  async function slipped(sleepChoice) {
    const listener = await playingAt(1320);
    if (sleepChoice) listener.phone.services.playback.sleepTimer.set(sleepChoice);
    listener.player.seek(listener.talk, toSec);
    await pass(10);
    return listener;
  }

  test("completes the talk", async () => {
    const { phone, talk } = await slipped();
    expect(isCompleted(phone, talk)).toBe(true);
  });

  test("is undone by dragging back at once, to anywhere", async () => {
    const { phone, player, talk } = await slipped();
    player.seek(talk, 900);
    expect(isCompleted(phone, talk)).toBe(false);
  });

  test("is undone by going back to 22:00 the next day", async () => {
    const { phone, talk } = await slipped();
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    await phone.restart();
    phone.services.playback.player.seek(talk, 1320);
    expect(isCompleted(phone, talk)).toBe(false);
  });

  test.each([30, "endOfTalk"])("leaves the sleep timer (%s) on", async (choice) => {
    const { phone, player, talk } = await slipped(choice);
    player.play(talk, 1320);
    expect(phone.services.playback.sleepTimer.store.getState()).toMatchObject({ choice });
  });
});

test("going back on a second phone undoes the slip on the first", async () => {
  const { phone, talk } = await aMember();
  await listenUpTo(phone, talk, 1320);
  phone.services.playback.player.seek(talk, 3600);
  await pass(120);
  const second = await secondPhoneOf(phone);
  second.services.playback.player.seek(talk, 1320);
  await pass(5);
  await phone.services.sync.now();
  expect(isCompleted(phone, talk)).toBe(false);
});

test("seeking back in a talk that was heard to its end leaves it completed", async () => {
  const { phone, player, talk } = await playingAt(3410);
  await pass(20);
  player.seek(talk, 1320);
  expect(isCompleted(phone, talk)).toBe(true);
});

test("going back from a slip during a second listen leaves the talk completed", async () => {
  const { phone, player, talk } = await playingAt(3410);
  await pass(20);
  [1320, 3600, 1320].forEach((toSec) => player.seek(talk, toSec));
  expect(isCompleted(phone, talk)).toBe(true);
});

test("a talk marked as heard is completed", async () => {
  const { phone, player, talk } = await playingAt(600);
  player.markHeard(talk);
  expect(isCompleted(phone, talk)).toBe(true);
});

test("a talk marked as heard stops playing", async () => {
  const { phone, player, talk } = await playingAt(600);
  player.markHeard(talk);
  expect(phone.audio.isPlaying).toBe(false);
});

test("a talk marked as unheard is unheard on the member's other phone too", async () => {
  const { phone, talk } = await aMember();
  phone.services.playback.player.markHeard(talk);
  await pass(5);
  const second = await secondPhoneOf(phone);
  second.services.playback.player.markUnheard(talk);
  await pass(5);
  await phone.services.sync.now();
  expect(isCompleted(phone, talk)).toBe(false);
});
