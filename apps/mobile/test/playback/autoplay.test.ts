import { download, withTalk } from "../support/downloading";
import { playingAt } from "../support/listening";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const titlesPlayed = (phone) => phone.audio.loads.map(({ title }) => title);

/** Three parts of five minutes, with the first just begun. */
async function inASeries({ keepPlaying }) {
  const phone = await startPhone();
  const { playback } = phone.services;
  const { id: seriesId } = phone.server.addSeries();
  const [first] = ["One", "Two", "Three"].map((titleEn, index) =>
    phone.server.addItem({ titleEn, seriesId, seriesPosition: index + 1, durationSec: 300 }),
  );
  playback.player.play(first);
  playback.autoplay.keepPlaying.put(seriesId, keepPlaying);
  await pass();
  return { phone, first, ...playback };
}

describe("Repeat", () => {
  test.each([3, 7])("plays a recording %i times", async (times) => {
    const { phone, talk } = await playingAt(0, { durationSec: 30 });
    phone.services.playback.repeat.set(talk.id, times);
    await pass(300);
    expect(phone.audio.loads.map(({ startSec }) => startSec)).toEqual(Array(times).fill(0));
  });

  test("until the sleep timer ends starts a timer of 30 minutes if none is set", async () => {
    const { first, repeat, sleepTimer } = await inASeries({ keepPlaying: false });
    repeat.set(first.id, "untilSleep");
    expect(sleepTimer.store.getState()).toMatchObject({ choice: 30 });
  });

  test("until the sleep timer ends is over once that timer is switched off", async () => {
    const { phone, first, repeat, sleepTimer } = await inASeries({ keepPlaying: false });
    repeat.set(first.id, "untilSleep");
    sleepTimer.cancel();
    await pass(310);
    expect(titlesPlayed(phone)).toEqual(["One"]);
  });

  test("ends when another recording is played", async () => {
    const { phone, first, player, repeat } = await inASeries({ keepPlaying: false });
    repeat.set(first.id, 7);
    player.play(phone.server.addItem());
    expect(repeat.store.getState()).toBeNull();
  });
});

describe("Keep playing", () => {
  test.each([
    [true, ["One", "Two", "Three"]],
    [false, ["One"]],
  ])("set to %s plays %j", async (keepPlaying, titles) => {
    const { phone } = await inASeries({ keepPlaying });
    await pass(1000);
    expect(titlesPlayed(phone)).toEqual(titles);
  });

  test("lets Up next go first", async () => {
    const { phone, upNext } = await inASeries({ keepPlaying: true });
    upNext.add(phone.server.addItem({ titleEn: "Queued" }), "last");
    await pass(310);
    expect(titlesPlayed(phone)).toEqual(["One", "Queued"]);
  });

  test("offline, starts no part that is not downloaded", async () => {
    const { phone } = await inASeries({ keepPlaying: true });
    phone.setNetwork("none");
    await pass(310);
    expect(titlesPlayed(phone)).toEqual(["One"]);
  });

  test("offline, goes on with the next downloaded part", async () => {
    const seriesId = "5e41e500-0000-4000-8000-000000000001";
    const { phone, talk } = await withTalk({ seriesId, seriesPosition: 1 });
    const { mediaKey, mediaBytes } = talk;
    const fields = { titleEn: "Two", seriesId, seriesPosition: 2, mediaKey, mediaBytes };
    for (const part of [talk, phone.server.addItem(fields)]) await download(phone, part);
    phone.setNetwork("none");
    phone.services.playback.autoplay.keepPlaying.put(seriesId, true);
    phone.services.playback.player.play(talk, 3595);
    await pass(10);
    expect(phone.audio).toMatchObject({ isPlaying: true, track: { title: "Two" } });
  });
});

describe("on a locked phone whose timers never fire", () => {
  /** Moves the clock and sends the engine's events, without running any timer. */
  async function playLocked({ audio }, seconds) {
    for (let second = 0; second < seconds && audio.isPlaying; second += 1) {
      jest.setSystemTime(Date.now() + 1000);
      if (audio.positionSec === audio.track.durationSec) audio.end();
      else audio.send({ type: "progress", positionSec: audio.positionSec });
      jest.runAllTicks();
      await Promise.resolve();
    }
  }

  test("a part repeats three times, the series goes on, and the sleep timer stops it", async () => {
    const { phone, first, player, repeat, sleepTimer } = await inASeries({ keepPlaying: true });
    player.seek(first, 100);
    repeat.set(first.id, 3);
    sleepTimer.set(15);
    phone.setForeground(false);
    await playLocked(phone, 3600);
    expect({ played: titlesPlayed(phone), stoppedAtSec: phone.audio.positionSec }).toEqual({
      played: ["One", "One", "One", "Two"],
      stoppedAtSec: 100,
    });
  });

  test.each([
    [3, ["One", "One", "One"]],
    ["untilSleep", ["One"]],
  ])("Repeat (%s) with a sleep timer for the talk's end plays %j", async (choice, titles) => {
    const { phone, first, repeat, sleepTimer } = await inASeries({ keepPlaying: true });
    repeat.set(first.id, choice);
    sleepTimer.set("endOfTalk");
    phone.setForeground(false);
    await playLocked(phone, 3600);
    expect(titlesPlayed(phone)).toEqual(titles);
  });

  test("a recording repeats until the sleep timer ends", async () => {
    const { phone, first, player, repeat, sleepTimer } = await inASeries({ keepPlaying: true });
    player.seek(first, 100);
    sleepTimer.set(15);
    repeat.set(first.id, "untilSleep");
    phone.setForeground(false);
    await playLocked(phone, 3600);
    expect(titlesPlayed(phone)).toEqual(["One", "One", "One", "One"]);
  });
});
