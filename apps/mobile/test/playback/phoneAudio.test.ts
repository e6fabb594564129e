// The order of events follows the source of KotlinAudio (Android) and SwiftAudioEx (iOS).
import { native } from "./nativePlayer";
import { DeviceEventEmitter } from "react-native";
import { createPhoneAudio } from "../../src/device/phone/audio/phoneAudio";
import { Emitter } from "../../src/stores/emitter";
import { pass } from "../support/time";

const TRACK = {
  url: "https://savana.example.org/media/talk.mp3",
  title: "On patience",
  artist: "The Abbot",
  artwork: "https://savana.example.org/media/cover.jpg",
  durationSec: 3600,
  startSec: 747,
  speed: 1.5,
  seekable: true,
};

let engine;
let foreground;

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  Object.assign(native, {
    commands: [],
    position: 0,
    playWhenReady: false,
    setUpRefusal: null,
    isFocusRefused: false,
  });
  foreground = new Emitter();
  engine = createPhoneAudio({ onForegroundChange: (listener) => foreground.subscribe(listener) });
});

function load(fields = {}) {
  const heard = [];
  return { heard, track: engine.load({ ...TRACK, ...fields }, (event) => heard.push(event)) };
}

/** A track that is sounding at 748 s, with nothing noted yet. */
async function playing() {
  const loaded = load();
  await pass();
  await native.states("loading", "buffering", "ready", "playing");
  await native.ticks(748);
  loaded.heard.length = 0;
  native.commands.length = 0;
  return loaded;
}

const types = (heard) => heard.map((event) => event.type);
const sent = (name) => native.commands.filter(([each]) => each === name).map((call) => call.at(-1));

describe("loading", () => {
  test("plays only once the place, the speed and the volume are set", async () => {
    load();
    await pass();
    expect(native.commands.slice(3, 8)).toEqual([
      ["load", expect.objectContaining({ url: TRACK.url })],
      ["seekTo", 747],
      ["setRate", 1.5],
      ["setVolume", 1],
      ["play"],
    ]);
  });

  test("iOS: the 0 that it reports until the seek lands is never passed on", async () => {
    const { heard } = load();
    await pass();
    await native.states("loading");
    await native.ticks(0, 0);
    await native.states("ready", "playing");
    await native.ticks(0.2, 748);
    expect(heard).toEqual([{ type: "playing" }, { type: "progress", positionSec: 748 }]);
  });

  test("a pause while loading is at the start position, not at 0", async () => {
    const { heard } = load();
    await pass();
    await native.changePlayWhenReady(false);
    expect(heard).toEqual([{ type: "paused", positionSec: 747 }]);
  });

  test("iOS: the 0 of a player rebuilt after an error is never passed on", async () => {
    const { heard } = await playing();
    await native.states("error");
    await native.ticks(0);
    expect(types(heard)).toEqual(["failed"]);
  });

  test("Android: a set-up refused in the background is made when the app is in front", async () => {
    native.setUpRefusal = "android_cannot_setup_player_in_background";
    load();
    await pass(5);
    expect(sent("load")).toEqual([]);
    native.setUpRefusal = null;
    foreground.emit(true);
    await pass();
    expect(native.playWhenReady).toBe(true);
  });

  test("a set-up that fails is reported, and tried again with the next track", async () => {
    native.setUpRefusal = "unknown";
    const { heard } = load();
    await pass();
    expect(types(heard)).toEqual(["failed"]);
    native.setUpRefusal = null;
    load();
    await pass();
    expect(native.playWhenReady).toBe(true);
  });
});

describe("seeking", () => {
  test.each([100, 2000])("after a seek to %i, a tick from before it is dropped", async (toSec) => {
    const { heard, track } = await playing();
    track.seekTo(toSec);
    await native.ticks(749, toSec + 1);
    expect(heard).toEqual([{ type: "progress", positionSec: toSec + 1 }]);
  });

  test("a seek that never lands is asked for again", async () => {
    const { track } = await playing();
    track.seekTo(2000);
    await native.ticks(749, 750, 751);
    expect(sent("seekTo")).toEqual([2000, 2000]);
  });
});

describe("changing track", () => {
  test("late events from the track before reach neither listener", async () => {
    const first = await playing();
    const second = load({ startSec: 100 });
    await Promise.all([native.states("ended"), native.states("error"), native.ticks(749)]);
    await native.ticks(750);
    await native.emit("playback-play-when-ready-changed", { playWhenReady: false });
    expect(types(first.heard)).toEqual(["replaced"]);
    expect(second.heard).toEqual([]);
  });

  test("a listener that stops its track on being replaced leaves the new one playing", async () => {
    const first = engine.load(TRACK, () => first.stop());
    await pass();
    load();
    await pass(1);
    expect(sent("reset")).toEqual([]);
  });

  test("Android: the next track waits for a reset, which would clear it", async () => {
    const { track } = await playing();
    track.stop();
    load();
    load();
    await pass(0.29);
    expect(sent("load")).toHaveLength(0);
    await pass(0.02);
    expect(sent("load")).toHaveLength(1);
  });
});

describe("interruptions", () => {
  async function beginCall() {
    await native.changePlayWhenReady(false);
    await native.emit("remote-duck", { paused: true });
  }

  async function endCall() {
    await native.changePlayWhenReady(true);
    await native.emit("remote-duck", { paused: false });
  }

  test("Android: unplugged headphones pause once, at the exact place", async () => {
    const { heard } = await playing();
    native.position = 748.6;
    await native.changePlayWhenReady(false);
    await native.states("paused");
    expect(heard).toEqual([{ type: "paused", positionSec: 748.6 }]);
  });

  test("iOS: the last tick after unplugged headphones is not taken for sound", async () => {
    const { heard } = await playing();
    await native.changePlayWhenReady(false);
    await native.ticks(748.6);
    expect(types(heard)).toEqual(["paused", "progress"]);
  });

  test("iOS: a call pauses and resumes, even when no state says so", async () => {
    const { heard } = await playing();
    await beginCall();
    await pass(120);
    await endCall();
    await native.ticks(749, 750);
    expect(types(heard).filter((type) => type !== "progress")).toEqual(["paused", "playing"]);
  });

  test.each([
    ["the listener", (track) => track.pause()],
    ["unplugged headphones", () => undefined],
  ])("iOS: what %s paused stays paused after a call", async (_cause, pause) => {
    const { heard, track } = await playing();
    pause(track);
    await native.changePlayWhenReady(false);
    await pass(60);
    await native.emit("remote-duck", { paused: true });
    await endCall();
    await native.states("playing");
    expect(native.playWhenReady).toBe(false);
    expect(types(heard)).toEqual(["paused"]);
  });

  test("Android: a stall and its end are reported", async () => {
    const { heard } = await playing();
    await native.states("buffering", "ready", "playing");
    expect(types(heard)).toEqual(["buffering", "playing"]);
  });

  test("the end is reported with the place where it came", async () => {
    const { heard } = await playing();
    await native.states("ended");
    expect(heard).toEqual([{ type: "ended", positionSec: 748 }]);
  });
});

describe("the lock screen", () => {
  test("shows the title, the speaker and the artwork", async () => {
    load();
    await pass();
    const { title, artist, artwork } = TRACK;
    expect(sent("updateMetadataForTrack")).toMatchObject([{ title, artist, artwork }]);
  });

  test.each([
    [true, ["JUMP_BACKWARD", "PLAY", "PAUSE", "JUMP_FORWARD", "SEEK_TO"]],
    [false, ["PLAY", "PAUSE"]],
  ])("with seekable %s, offers %j", async (seekable, capabilities) => {
    load({ seekable });
    await pass();
    expect(sent("updateOptions")).toMatchObject([{ capabilities, forwardJumpInterval: 15 }]);
  });

  test("Android: the seek to no time that comes before Play on an ended track is dropped", async () => {
    const { heard } = await playing();
    await native.states("ended");
    await native.emit("remote-seek", { position: -(2 ** 63) / 1000 });
    await native.emit("remote-play");
    expect(types(heard)).toEqual(["ended", "playPressed"]);
  });

  test.each([
    ["remote-play", undefined, { type: "playPressed" }],
    ["remote-pause", undefined, { type: "pausePressed" }],
    ["remote-seek", { position: 90 }, { type: "seekPressed", toSec: 90 }],
    ["remote-jump-forward", { interval: 15 }, { type: "skipPressed", bySec: 15 }],
    ["remote-jump-backward", { interval: 15 }, { type: "skipPressed", bySec: -15 }],
  ])("passes on %s", async (event, body, expected) => {
    const { heard } = await playing();
    await native.emit(event, body);
    expect(heard).toEqual([expected]);
  });
});

describe("what Android does not announce", () => {
  test("a player prepared in front plays a track that is loaded after the phone is locked", async () => {
    engine.prepare();
    await pass();
    native.setUpRefusal = "android_cannot_setup_player_in_background";
    load();
    await pass();
    expect(native.playWhenReady).toBe(true);
  });

  test("refused audio focus is reported as a pause", async () => {
    native.isFocusRefused = true;
    const { heard } = load();
    await pass();
    expect(heard).toEqual([{ type: "paused", positionSec: 747 }]);
  });

  test("ticks that stop for a call are reported as a pause", async () => {
    const { heard } = await playing();
    await pass(6);
    expect(heard).toEqual([{ type: "paused", positionSec: 748 }]);
  });

  test("ticks that return after a call are reported as playing", async () => {
    const { heard } = await playing();
    await pass(60);
    await native.ticks(749, 750);
    expect(types(heard)).toEqual(["paused", "progress", "playing", "progress"]);
  });

  test("a track that has ended is not also reported as paused", async () => {
    const { heard } = await playing();
    await native.states("ended");
    await pass(6);
    expect(types(heard)).toEqual(["ended"]);
  });

  test("a service that was refused the foreground asks again when the app is opened", async () => {
    await playing();
    await native.emit("player-error", { code: "android-foreground-service-start-not-allowed" });
    foreground.emit(true);
    await pass();
    expect(native.commands).toEqual([["play"]]);
  });
});
