import { download, withTalk } from "../support/downloading";
import { playingAt, savedSec } from "../support/listening";
import { pass } from "../support/time";

const statusOf = (player) => player.store.getState().status;

async function cutOffAt(positionSec) {
  const listener = await playingAt(positionSec);
  listener.phone.setNetwork("none");
  listener.phone.audio.fail();
  return listener;
}

test('"ended" at 1,400 s of 3,600 shows the error', async () => {
  const { phone, player } = await playingAt(1395);
  await pass(5);
  phone.audio.end();
  await pass();
  expect(statusOf(player)).toBe("failed");
});

test('after "ended" at 1,400 s of 3,600, Retry starts at 1,397', async () => {
  const { phone, player, talk } = await playingAt(1395);
  await pass(5);
  phone.audio.end();
  await pass();
  player.play(talk);
  expect(phone.audio.positionSec).toBe(1397);
});

test("a dropped connection shows as buffering at first", async () => {
  const { player } = await cutOffAt(1400);
  await pass(14);
  expect(statusOf(player)).toBe("buffering");
});

test("fifteen seconds without sound show the error", async () => {
  const { player } = await cutOffAt(1400);
  await pass(15);
  expect(statusOf(player)).toBe("failed");
});

test("goes on by itself at the same position when the network returns", async () => {
  const { phone, player } = await cutOffAt(1400);
  await pass(60);
  phone.setNetwork("mobileData");
  await pass();
  expect(statusOf(player)).toBe("playing");
  expect(phone.audio.positionSec).toBe(1397);
});

test("many failed tries never move the saved position", async () => {
  const { phone, talk } = await cutOffAt(1400);
  await pass(120);
  expect(savedSec(phone, talk)).toBe(1400);
});

test("stays silent when the network returns after more than five minutes", async () => {
  const { phone } = await cutOffAt(1400);
  await pass(301);
  phone.setNetwork("wifi");
  await pass(10);
  expect(phone.audio.isPlaying).toBe(false);
});

test("stays silent when the listener paused during the outage", async () => {
  const { phone, player } = await cutOffAt(1400);
  player.pause();
  phone.setNetwork("wifi");
  await pass(10);
  expect(phone.audio.isPlaying).toBe(false);
});

test("a connection that hangs with no error is opened again", async () => {
  const { phone, player } = await playingAt(1400);
  phone.audio.stall();
  await pass(45);
  expect(statusOf(player)).toBe("playing");
});

test("goes on with the new audio when an editor has replaced it", async () => {
  const { phone, talk } = await playingAt(1400);
  phone.server.addItem({ ...talk, mediaKey: "new.mp3", durationSec: 3000 });
  phone.audio.canStream = false;
  phone.audio.fail();
  await pass(20);
  expect(phone.audio.track).toMatchObject({
    url: expect.stringMatching(/new.mp3$/),
    durationSec: 3000,
  });
});

test("a stream gives way to its download, at the same position", async () => {
  const { phone, talk } = await withTalk();
  phone.services.playback.player.play(talk, 1400);
  await pass();
  await download(phone, talk);
  expect(phone.audio.track).toMatchObject({ url: expect.stringMatching(/^file:/), startSec: 1400 });
});
