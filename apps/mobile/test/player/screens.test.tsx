import Slider from "@react-native-community/slider";
import { APP_LINKS, talkLink } from "@savana/core";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { beginSitting } from "../practice/support";
import { playingAt, savedSec, savePlace } from "../support/listening";
import { press, settle, showApp } from "../support/screens";
import { pass } from "../support/time";

async function onThePlayer(positionSec, fields = {}) {
  const listener = await playingAt(positionSec, { titleEn: "On patience", ...fields });
  await showApp(listener.phone);
  await settle(() => listener.phone.openLink("trackplayer://notification.click"));
  return listener;
}

const slide = (event, value) => settle(() => screen.UNSAFE_getByType(Slider).props[event](value));

test("the bar follows the finger while the talk plays on", async () => {
  await onThePlayer(1320);
  await slide("onSlidingStart", 1320);
  await slide("onValueChange", 2400);
  await settle(undefined, 3);
  expect(screen.getAllByText("40:00")).toHaveLength(2);
});

test("the bar stays where it is let go, while the audio loads", async () => {
  const { phone } = await onThePlayer(1320);
  await slide("onSlidingStart", 1320);
  await slide("onValueChange", 2400);
  await settle(undefined, 3);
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

test("a slip to the end offers the way back", async () => {
  const { player, talk } = await onThePlayer(1320);
  await settle(() => player.seek(talk, 3600), 2);
  expect(screen.getByRole("button", { name: "Back to 22:00" })).toBeOnTheScreen();
});

test("Stay here dismisses the way back", async () => {
  const { player, talk } = await onThePlayer(1320);
  await settle(() => player.seek(talk, 3600), 2);
  await press("Stay here");
  expect(screen.queryByRole("button", { name: /^Back to/ })).toBeNull();
});

test("a slip to the end offers the queued talk", async () => {
  const { phone, player, talk } = await onThePlayer(1320);
  const next = phone.server.addItem({ titleEn: "On giving" });
  await settle(() => phone.services.playback.upNext.add(next, "last"));
  await settle(() => player.seek(talk, 3600), 2);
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

test('a link shared "From the beginning" names second 0', async () => {
  const { phone } = await onThePlayer(747);
  await press("Share");
  fireEvent.press(screen.getByText("From the beginning"));
  expect(phone.sharedTexts).toEqual([expect.stringMatching(/&t=0$/)]);
});

test("a link to second 0 plays from there, and not from the listener's own position", async () => {
  const { phone, player, talk } = await onThePlayer(747);
  await settle(() => player.pause());
  await settle(() => phone.openLink(talkLink(talk.id, 0)));
  await press("Play");
  expect(Math.floor(phone.audio.positionSec)).toBe(0);
});

test("a link shows its moment", async () => {
  const { phone } = await onThePlayer(600);
  const linked = phone.server.addItem();
  await settle(() => savePlace(phone, linked, 1320));
  await settle(() => phone.openLink(talkLink(linked.id, 310)));
  expect(await screen.findByText("05:10")).toBeOnTheScreen();
});

test("a link to another talk leaves the playing one alone", async () => {
  const { phone } = await onThePlayer(600);
  const linked = phone.server.addItem();
  await settle(() => savePlace(phone, linked, 1320));
  await settle(() => phone.openLink(talkLink(linked.id, 310)));
  expect(phone.audio).toMatchObject({ isPlaying: true, track: { title: "On patience" } });
});

test("a link's moment is not saved", async () => {
  const { phone } = await onThePlayer(600);
  const linked = phone.server.addItem();
  await settle(() => savePlace(phone, linked, 1320));
  await settle(() => phone.openLink(talkLink(linked.id, 310)));
  expect(savedSec(phone, linked)).toBe(1320);
});

test("a link to an unpublished talk says that it is gone", async () => {
  const { phone } = await onThePlayer(600);
  await settle(() => phone.openLink(talkLink(phone.server.addItem({ status: "unpublished" }).id)));
  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
});

test("a widget's link pauses the current talk", async () => {
  const { phone } = await onThePlayer(600);
  await settle(() => phone.openLink(APP_LINKS.pause));
  expect(phone.audio.isPlaying).toBe(false);
});

test("a widget's link plays the paused talk", async () => {
  const { phone } = await onThePlayer(600);
  await settle(() => phone.openLink(APP_LINKS.pause));
  await settle(() => phone.openLink(APP_LINKS.play));
  expect(phone.audio.isPlaying).toBe(true);
});

test("Repeat shows which round is playing", async () => {
  await onThePlayer(3595);
  await press("Repeat: Off");
  await press("3 times", "radio");
  await settle(undefined, 10);
  expect(screen.getByText("2/3")).toBeOnTheScreen();
});

test("Pause stays in reach once the controls have scrolled away", async () => {
  const { phone } = await onThePlayer(1320);
  const heading = screen.getByRole("heading", { name: "On patience" });
  fireEvent(heading, "layout", { nativeEvent: { layout: { height: 600 } } });
  fireEvent.scroll(heading, { nativeEvent: { contentOffset: { y: 700 } } });
  await press("Pause On patience");
  expect(phone.audio.isPlaying).toBe(false);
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

describe("the mini player", () => {
  const miniPlayer = () => screen.getByRole("button", { name: /^Open the player/ });

  test("counts the talk's speed in the time left", async () => {
    const { phone, player, talk } = await playingAt(1800);
    player.setSpeed(talk, 1.5);
    await showApp(phone);
    expect(miniPlayer()).toHaveTextContent(/20 min left/);
  });

  test.each([
    ["still loaded, so that Play goes on", (player) => player.pause(), /3 min left/],
    ["not loaded, so that Play starts again", (player, talk) => player.stop(talk), /Finished/],
  ])("agrees with Play for a talk past 95%% that is %s", async (_name, leave, words) => {
    const { phone, player, talk } = await playingAt(3430);
    leave(player, talk);
    await showApp(phone);
    expect(miniPlayer()).toHaveTextContent(words);
  });

  async function afterFirstPart() {
    const { phone, player } = await playingAt(0);
    const { id: seriesId } = phone.server.addSeries();
    const first = phone.server.addItem({ seriesId, seriesPosition: 1 });
    phone.server.addItem({ seriesId, seriesPosition: 2, titleEn: "On giving" });
    player.play(first, 3598);
    await pass(3);
    await phone.restart();
    return phone;
  }

  test("plays the next part in one tap, after a restart too", async () => {
    const phone = await afterFirstPart();
    await showApp(phone);
    await screen.findByRole("button", { name: "Open the player: On giving" });
    await press("Play");
    expect(phone.audio.track.title).toBe("On giving");
  });

  test("the widget names the next part too", async () => {
    expect((await afterFirstPart()).widgets.player.title).toBe("On giving");
  });

  test("the widget's Play starts the next part too", async () => {
    const phone = await afterFirstPart();
    await showApp(phone);
    await settle(() => phone.openLink(APP_LINKS.play));
    expect(phone.audio.track.title).toBe("On giving");
  });

  test("plays a queued talk before the next part", async () => {
    const phone = await afterFirstPart();
    phone.services.playback.upNext.add(phone.server.addItem({ titleEn: "Queued" }), "last");
    await showApp(phone);
    await press("Play");
    expect(phone.audio.track.title).toBe("Queued");
  });
});
