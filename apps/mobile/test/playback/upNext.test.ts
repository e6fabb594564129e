import { playingAt, savePlace } from "../support/listening";
import { pass } from "../support/time";

async function nearTheEnd(...titles) {
  const listener = await playingAt(3590);
  const { upNext } = listener.phone.services.playback;
  const queued = titles.map((titleEn) => listener.phone.server.addItem({ titleEn }));
  queued.forEach((talk) => upNext.add(talk, "last"));
  return { ...listener, upNext, queued };
}

const titlesOn = (phone) => phone.services.playback.upNext.items().map((talk) => talk.titleEn);

test("keeps its order across a restart", async () => {
  const { phone, upNext } = await nearTheEnd("Second", "Third");
  upNext.add(phone.server.addItem({ titleEn: "First" }), "first");
  await phone.restart();
  expect(titlesOn(phone)).toEqual(["First", "Second", "Third"]);
});

test("a talk that is queued again moves, and is not doubled", async () => {
  const { phone, upNext, queued } = await nearTheEnd("Giving", "Patience");
  upNext.add(queued[1], "first");
  expect(titlesOn(phone)).toEqual(["Patience", "Giving"]);
});

test("takes no more than fifty talks", async () => {
  const { phone, upNext } = await nearTheEnd(...Array(50).fill("A talk"));
  expect(upNext.add(phone.server.addItem(), "last")).toBe(false);
});

test("when a talk ends the first in the queue follows, from its own position", async () => {
  const { phone, queued } = await nearTheEnd("Giving", "Patience");
  savePlace(phone, queued[0], 750);
  await pass(10);
  expect(phone.audio.track).toMatchObject({ title: "Giving", startSec: 747 });
});

test("a talk that follows leaves the queue", async () => {
  const { phone, queued } = await nearTheEnd("Giving", "Patience");
  savePlace(phone, queued[0], 750);
  await pass(10);
  expect(titlesOn(phone)).toEqual(["Patience"]);
});

test("a stream that is cut off does not move the queue on", async () => {
  const { phone, player, talk } = await nearTheEnd("Giving");
  player.seek(talk, 1400);
  phone.audio.end();
  expect(titlesOn(phone)).toEqual(["Giving"]);
});

test("dragging a paused talk to its end starts nothing", async () => {
  const { phone, player, talk } = await nearTheEnd("Giving");
  player.pause();
  player.seek(talk, 3600);
  phone.audio.end();
  await pass();
  expect(phone.audio.isPlaying).toBe(false);
});

test.each([
  ["a slip to the very end of the bar holds the queue back", 3600, ["Giving"]],
  ["after a jump to the last seconds, the queue follows", 3595, []],
])("%s", async (_name, toSec, stillQueued) => {
  const { phone, player, talk } = await playingAt(1320);
  phone.services.playback.upNext.add(phone.server.addItem({ titleEn: "Giving" }), "last");
  player.seek(talk, toSec);
  await pass(10);
  expect(titlesOn(phone)).toEqual(stillQueued);
});

test("offline, a talk that is not downloaded stays in the queue", async () => {
  const { phone } = await nearTheEnd("Giving");
  phone.setNetwork("none");
  await pass(15);
  expect(titlesOn(phone)).toEqual(["Giving"]);
});
