import { DeviceEventEmitter, NativeModules } from "react-native";
import { pass } from "../support/time";

const PLAIN_COMMANDS = [
  "updateOptions",
  "load",
  "seekTo",
  "setRate",
  "setVolume",
  "updateMetadataForTrack",
];
const CAPABILITIES = ["PLAY", "PAUSE", "SEEK_TO", "JUMP_FORWARD", "JUMP_BACKWARD"];
const ANDROID_RESET_MS = 300;

/**
 * The native half of react-native-track-player. It notes commands and sends only the events that a
 * test gives it. Import it before the library, whose own JavaScript runs unchanged.
 */
export const native = {
  commands: [] as [name: string, ...values: unknown[]][],
  position: 0,
  playWhenReady: false,
  isFocusRefused: false,
  setUpRefusal: null as string | null,

  async emit(event: string, body?: object): Promise<void> {
    DeviceEventEmitter.emit(event, body);
    await pass();
  },

  async states(...states: string[]): Promise<void> {
    for (const state of states) await this.emit("playback-state", { state });
  },

  async ticks(...positions: number[]): Promise<void> {
    for (const position of positions) {
      this.position = position;
      await this.emit("playback-progress-updated", { position });
    }
  },

  async changePlayWhenReady(playWhenReady: boolean): Promise<void> {
    this.playWhenReady = playWhenReady;
    await this.emit("playback-play-when-ready-changed", { playWhenReady });
  },
};

function command(name: string, act?: () => unknown): [string, unknown] {
  const run = async (...values: unknown[]): Promise<void> => {
    native.commands.push([name, ...values]);
    await act?.();
  };
  return [name, run];
}

NativeModules.TrackPlayerModule = Object.fromEntries([
  ...CAPABILITIES.map((name) => [`CAPABILITY_${name}`, name]),
  ...PLAIN_COMMANDS.map((name) => command(name)),
  command(
    "setupPlayer",
    () => native.setUpRefusal && Promise.reject({ code: native.setUpRefusal }),
  ),
  command("play", () => (native.playWhenReady = !native.isFocusRefused)),
  command("pause", () => (native.playWhenReady = false)),
  command("reset", () => new Promise((resolve) => setTimeout(resolve, ANDROID_RESET_MS))),
  ["getProgress", async () => ({ position: native.position })],
  ["getPlayWhenReady", async () => native.playWhenReady],
  ["addListener", () => undefined],
  ["removeListeners", () => undefined],
]);
