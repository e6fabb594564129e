import TrackPlayer, { Event } from "react-native-track-player";
import type { AudioEngine } from "../../audio";
import type { Lifecycle } from "../../device";
import { PhoneTrack } from "./phoneTrack";
import { nextForeground, setUpPlayer } from "./playerSetUp";

function forwardEvents(current: () => PhoneTrack | undefined): void {
  const on = TrackPlayer.addEventListener;
  on(Event.PlaybackProgressUpdated, ({ position }) => current()?.onProgress(position));
  on(Event.PlaybackState, ({ state }) => current()?.onState(state));
  on(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    if (!playWhenReady) void current()?.onToldToStop();
  });
  on(Event.RemoteDuck, (event) => current()?.onInterruption(event));

  on(Event.RemotePlay, () => current()?.report({ type: "playPressed" }));
  on(Event.RemotePause, () => current()?.report({ type: "pausePressed" }));
  on(Event.RemoteStop, () => current()?.report({ type: "pausePressed" }));
  on(Event.RemoteSeek, ({ position }) => {
    // Once a track has ended, Android sends a seek to "no time", a huge negative, before each Play.
    if (position >= 0) current()?.report({ type: "seekPressed", toSec: position });
  });
  on(Event.RemoteJumpForward, ({ interval }) =>
    current()?.report({ type: "skipPressed", bySec: interval }),
  );
  on(Event.RemoteJumpBackward, ({ interval }) =>
    current()?.report({ type: "skipPressed", bySec: -interval }),
  );
}

/** Call it once, while the entry file runs: Android looks for the playback task from then on. */
export function createPhoneAudio(lifecycle: Lifecycle): AudioEngine {
  let current: PhoneTrack | undefined;
  let playerReady: Promise<void> | undefined;

  // Android starts this task each time playback begins, so the listeners are added outside it. It
  // keeps timers running in the background, and the patched service ends it.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => undefined));
  forwardEvents(() => current);

  // Android refused to make the service a foreground one. Playing with the app in front asks again.
  TrackPlayer.addEventListener(Event.PlayerError, async () => {
    await nextForeground(lifecycle);
    if (await TrackPlayer.getPlayWhenReady()) current?.play();
  });

  function setUpOnce(): Promise<void> {
    playerReady ??= setUpPlayer(lifecycle).catch((error: unknown) => {
      playerReady = undefined;
      throw error;
    });
    return playerReady;
  }

  return {
    // If it fails, `load` tries again and reports it.
    prepare: () => void setUpOnce().catch(() => undefined),

    load(track, listener) {
      current = new PhoneTrack(track, listener, Promise.all([setUpOnce(), current?.giveWay()]));
      return current;
    },
  };
}
