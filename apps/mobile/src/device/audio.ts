/** What the lock screen and the notification say. */
export interface TrackCaption {
  title: string;
  artist: string;
  /** An address, or a bundled picture. */
  artwork: string | number;
}

export interface Track extends TrackCaption {
  url: string;
  durationSec: number;
  startSec: number;
  speed: number;
  /** Whether the lock screen offers skipping and seeking. */
  seekable: boolean;
}

export type AudioEvent =
  /** About once a second while playing, and never from before the last seek. */
  | { type: "progress"; positionSec: number }
  | { type: "playing" }
  | { type: "buffering" }
  /** By the app, by a call, or by unplugged headphones. */
  | { type: "paused"; positionSec: number }
  | { type: "ended"; positionSec: number }
  | { type: "failed" }
  /** Another track has taken the engine. No event follows this one. */
  | { type: "replaced" }
  /** Buttons on the lock screen or a headset. They only ask: the listener acts on them. */
  | { type: "playPressed" }
  | { type: "pausePressed" }
  | { type: "skipPressed"; bySec: number }
  | { type: "seekPressed"; toSec: number };

export type AudioListener = (event: AudioEvent) => void;

/** Controls one track. Once that track is replaced or stopped, its controls do nothing. */
export interface LoadedTrack {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setSpeed(speed: number): void;
  setVolume(volume: number): void;
  setCaption(caption: TrackCaption): void;
  /** Clears the lock screen and gives up the audio session. To change track, load the next. */
  stop(): void;
}

/** Background audio. It holds one track at a time. */
export interface AudioEngine {
  /** Call it while the app is in front if `load` may come later: Android refuses set-up after that. */
  prepare(): void;
  /** Starts playing a track at full volume. The listener hears about this track alone. */
  load(track: Track, listener: AudioListener): LoadedTrack;
}
