import { APP_LINKS, talkLink } from "@savana/core";
import Slider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { beginSitting } from "../practice/support";
import { playingAt, savedSec, savePlace } from "../support/listening";
import { press, settle, showApp } from "../support/screens";

async function onThePlayer(positionSec, fields = {}) {
  const listener = await playingAt(positionSec, { titleEn: "On patience", ...fields });
  await showApp(listener.phone);
  await settle(() => listener.phone.openLink("trackplayer://notification.click"));
  return listener;
}

const slide = (event, value) => settle(() => screen.UNSAFE_getByType(Slider).props[event](value));

test("the bar follows the finger while the talk plays on, and stays where it is let go", async () => {
  const { phone } = await onThePlayer(1320);
  await slide("onSlidingStart", 1320);
  await slide("onValueChange", 2400);
  await settle(undefined, 3);
  expect(screen.getAllByText("40:00")).toHaveLength(2);

  await settle(() => phone.audio.stall());
  await slide("onSlidingComplete", 2400);
  expect(screen.getByText("40:00")).toBeOnTheScreen();
});

test("a screen reader moves the bar fifteen seconds a step", async () => {
  const { player, talk } = await onThePlayer(1320);
  const step = { nativeEvent: { actionName: "decrement" } };
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", step);
  expect(player.positionOf(talk)).toBe(1305);
});

test("buffering shows, and Pause is still there", async () => {
  const { phone } = await onThePlayer(1320);
  await settle(() => phone.audio.stall());
  expect(screen.getByText("Loading…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("the page follows the queue when its talk ends", async () => {
  const { phone } = await onThePlayer(3595);
  const next = phone.server.addItem({ titleEn: "On giving" });
  await settle(() => phone.services.playback.upNext.add(next, "last"), 6);
  expect(screen.getByRole("heading", { name: "On giving" })).toBeOnTheScreen();
});

test("a slip to the end offers the way back, and the queued talk", async () => {
  const { phone, player, talk } = await onThePlayer(1320);
  const next = phone.server.addItem({ titleEn: "On giving" });
  await settle(() => phone.services.playback.upNext.add(next, "last"));
  await settle(() => player.seek(talk, 3600), 2);
  expect(screen.getByRole("button", { name: "Back to 22:00" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play On giving" })).toBeOnTheScreen();
});

test("a finished talk offers the next of its series", async () => {
  const { phone, player } = await onThePlayer(0);
  const { id: seriesId } = phone.server.addSeries();
  const first = phone.server.addItem({ seriesId, seriesPosition: 1 });
  phone.server.addItem({ seriesId, seriesPosition: 2, titleEn: "On giving" });
  await settle(() => player.play(first, 3598), 3);
  await settle(() => phone.openLink(APP_LINKS.player));
  await press("Play On giving");
  expect(phone.audio.track.title).toBe("On giving");
});

test("a shared moment is a link to its public page", async () => {
  const { phone, talk } = await onThePlayer(747);
  await press("Share");
  fireEvent.press(screen.getByText("From 12:27"));
  expect(phone.sharedTexts).toEqual([
    `On patience · The Abbot · From 12:27\nhttps://savana.example.org/talk/${talk.id}?lang=en&t=747`,
  ]);
});

test("a link shows its moment, and disturbs neither the talk playing nor the saved place", async () => {
  const { phone } = await onThePlayer(600);
  const linked = phone.server.addItem();
  await settle(() => savePlace(phone, linked, 1320));
  await settle(() => phone.openLink(talkLink(linked.id, 310)));
  expect(await screen.findByText("05:10")).toBeOnTheScreen();
  expect(phone.audio).toMatchObject({ isPlaying: true, track: { title: "On patience" } });
  expect(savedSec(phone, linked)).toBe(1320);
});

test("a link to an unpublished talk says that it is gone", async () => {
  const { phone } = await onThePlayer(600);
  await settle(() => phone.openLink(talkLink(phone.server.addItem({ status: "unpublished" }).id)));
  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
});

test("a widget's links pause and play the current talk", async () => {
  const { phone } = await onThePlayer(600);
  await settle(() => phone.openLink(APP_LINKS.pause));
  expect(phone.audio.isPlaying).toBe(false);
  await settle(() => phone.openLink(APP_LINKS.play));
  expect(phone.audio.isPlaying).toBe(true);
});

test("a guided meditation has no sleep timer or queue", async () => {
  await onThePlayer(200, { kind: "meditation" });
  expect(screen.queryByRole("button", { name: /Sleep timer|Up next/ })).toBeNull();
});

test("a guided meditation can be begun again", async () => {
  const { player, talk } = await onThePlayer(200, { kind: "meditation" });
  await press("Play from the beginning");
  expect(player.positionOf(talk)).toBe(0);
});

test("during a sitting, the notification and a widget's Play leave the sitting in place", async () => {
  const { phone } = await onThePlayer(600);
  await act(() => beginSitting(phone, 10));
  await settle(() => phone.openLink("trackplayer://notification.click"));
  await settle(() => phone.openLink(APP_LINKS.play));
  expect(phone.audio).toMatchObject({ isPlaying: true, track: { seekable: false } });
  expect(screen.queryByRole("heading", { name: "On patience" })).toBeNull();
});
