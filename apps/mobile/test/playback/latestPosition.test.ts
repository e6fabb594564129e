import { aMember, secondPhoneOf } from "../account/support";
import { listenUpTo, offeredSecs, savedSec, stoppedAt } from "../support/listening";
import { divert, holdReplies, requestsTo, SERVER_FAULT } from "../support/network";
import { pass } from "../support/time";

/** This phone is open, and has not heard that the member's other phone has paused at 21:50. */
async function behindTheOtherPhone() {
  const { phone: other, talk } = await aMember();
  const phone = await secondPhoneOf(other);
  await listenUpTo(other, talk, 1310);
  other.services.playback.player.pause();
  await pass(1);
  const letReplyIn = holdReplies(phone, `/sync/positions/${talk.id}`);
  return { phone, other, talk, letReplyIn, player: phone.services.playback.player };
}

test("opening a talk brings the other phone's position", async () => {
  const { phone, talk, letReplyIn } = await behindTheOtherPhone();
  void phone.services.playback.latestPositions.fetch(talk.id);
  await letReplyIn();
  expect(savedSec(phone, talk)).toBe(1310);
});

test("the sound does not wait for the reply", async () => {
  const { phone, player, talk } = await behindTheOtherPhone();
  player.play(talk);
  await pass();
  expect(phone.audio.isPlaying).toBe(true);
});

test("a reply in the first seconds moves the audio to 21:50", async () => {
  const { phone, player, talk, letReplyIn } = await behindTheOtherPhone();
  player.play(talk);
  await pass(12);
  await letReplyIn();
  expect(phone.audio.positionSec).toBe(1310);
});

test("the move is announced", async () => {
  const { phone, player, talk, letReplyIn } = await behindTheOtherPhone();
  player.play(talk);
  await letReplyIn();
  expect(phone.services.overlays.store.getState().toast).toBe(
    "Moved to 21:50, where you stopped on your other phone",
  );
});

test("after three seconds and a pause, a slow reply still leaves both phones at 21:50", async () => {
  const { phone, other, player, talk, letReplyIn } = await behindTheOtherPhone();
  player.play(talk);
  await pass(3);
  player.pause();
  await letReplyIn();
  await pass(5);
  await other.services.sync.now();
  expect([savedSec(phone, talk), savedSec(other, talk)]).toEqual([1310, 1310]);
});

test("a pull in the first seconds moves the audio too", async () => {
  const { phone, player, talk } = await behindTheOtherPhone();
  player.play(talk);
  await pass(3);
  await phone.services.sync.now();
  expect(phone.audio.positionSec).toBe(1310);
});

test("a reply never undoes the listener's own seek", async () => {
  const { phone, player, talk, letReplyIn } = await behindTheOtherPhone();
  player.play(talk);
  player.seek(talk, 600);
  await letReplyIn();
  expect(phone.audio.positionSec).toBe(600);
});

test("a position that arrives after the first seconds is offered instead", async () => {
  const { phone, player, talk } = await behindTheOtherPhone();
  const mendServer = divert(phone, "/sync/pull", async () => SERVER_FAULT);
  player.play(talk);
  await pass(25);
  mendServer();
  await phone.services.sync.now();
  expect(offeredSecs(phone, talk)).toEqual([1310]);
});

test("an older position on the server moves nothing", async () => {
  const { phone, player, talk, letReplyIn } = await behindTheOtherPhone();
  player.seek(talk, 600);
  player.play(talk);
  await letReplyIn();
  expect(phone.audio.positionSec).toBe(600);
});

test("a seek made before the other phone listened does not hide its position", async () => {
  const { phone, talk } = await aMember();
  phone.services.playback.player.seek(talk, 600);
  await pass(5);
  const other = await secondPhoneOf(phone);
  await listenUpTo(other, talk, 1310);
  await other.services.sync.now();
  phone.services.playback.player.play(talk);
  await pass();
  expect(phone.audio.positionSec).toBe(1310);
});

test("opening a talk after a slip on the other phone offers the way back", async () => {
  const { phone, other, talk, letReplyIn } = await behindTheOtherPhone();
  other.services.playback.player.seek(talk, 300);
  await pass(5);
  void phone.services.playback.latestPositions.fetch(talk.id);
  await letReplyIn();
  expect(offeredSecs(phone, talk)).toEqual([1310]);
});

test("a talk that the other phone marked as unheard is not moved to 00:00", async () => {
  const { phone, other, player, talk, letReplyIn } = await behindTheOtherPhone();
  await phone.services.sync.now();
  other.services.playback.player.markUnheard(talk);
  await pass(5);
  player.play(talk);
  await letReplyIn();
  expect(phone.audio.positionSec).toBe(1307);
});

test("a guest's Play asks for no position", async () => {
  const { phone, player, talk } = await stoppedAt(600);
  player.play(talk);
  await pass();
  expect(requestsTo(phone, "/sync")).toEqual([]);
});
