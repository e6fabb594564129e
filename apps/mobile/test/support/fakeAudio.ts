import type {
  AudioEngine,
  AudioEvent,
  AudioListener,
  LoadedTrack,
  Track,
} from "../../src/device/audio";

/** An audio engine that plays in the test's fake time, with a tick each second. */
export class FakeAudio implements AudioEngine {
  /** Every track loaded so far. */
  readonly loads: Track[] = [];
  track: Track | null = null;
  speed = 1;
  volume = 1;
  isPlaying = false;
  /** While false, loading a stream fails. Files on the phone still play. */
  canStream = true;

  private listener: AudioListener | null = null;
  private wantsToPlay = false;
  private isStalled = false;
  private anchor = { positionSec: 0, atMs: 0 };
  private ticker?: ReturnType<typeof setInterval>;

  get positionSec(): number {
    const playedSec = this.isPlaying ? ((Date.now() - this.anchor.atMs) / 1000) * this.speed : 0;
    return Math.min(this.anchor.positionSec + playedSec, this.track?.durationSec ?? 0);
  }

  readonly prepare = jest.fn();

  load(track: Track, listener: AudioListener): LoadedTrack {
    this.send({ type: "replaced" });
    this.unload();
    this.loads.push(track);
    Object.assign(this, { track, listener, speed: track.speed, volume: 1, wantsToPlay: true });
    this.moveTo(track.startSec);
    this.isStalled = !this.canStream && track.url.startsWith("http");
    this.later(() => (this.isStalled ? this.fail() : this.sound()));

    const ifCurrent =
      <Value>(act: (value: Value) => unknown) =>
      (value: Value): void => {
        if (this.listener === listener) act(value);
      };
    return {
      play: ifCurrent<void>(() => this.resume()),
      pause: ifCurrent<void>(() => this.interrupt()),
      stop: ifCurrent<void>(() => this.unload()),
      seekTo: ifCurrent((positionSec) => this.moveTo(positionSec)),
      setVolume: ifCurrent((volume) => (this.volume = volume)),
      setCaption: ifCurrent(({ title, artist }) => (this.track = { ...track, title, artist })),
      setSpeed: ifCurrent((speed) => {
        this.moveTo(this.positionSec);
        this.speed = speed;
      }),
    };
  }

  /** Any event, such as a button on the lock screen. */
  send(event: AudioEvent): void {
    this.listener?.(event);
  }

  /** Pauses as a call or unplugged headphones do. */
  interrupt(): void {
    this.wantsToPlay = false;
    this.fallSilent();
    this.later(
      () => this.wantsToPlay || this.send({ type: "paused", positionSec: this.positionSec }),
    );
  }

  resume(): void {
    this.wantsToPlay = true;
    this.later(() => this.sound());
  }

  stall(): void {
    this.isStalled = true;
    this.fallSilent();
    this.send({ type: "buffering" });
  }

  endStall(): void {
    this.isStalled = false;
    this.sound();
  }

  fail(): void {
    this.isStalled = true;
    this.fallSilent();
    this.send({ type: "failed" });
  }

  /** Says "ended" wherever it is, as a stream that is cut off does. */
  end(): void {
    this.fallSilent();
    this.send({ type: "ended", positionSec: this.positionSec });
  }

  unload(): void {
    this.fallSilent();
    this.listener = null;
    this.track = null;
  }

  private sound(): void {
    if (this.isPlaying || this.isStalled || !this.wantsToPlay) return;
    this.moveTo(this.positionSec);
    this.isPlaying = true;
    this.ticker = setInterval(() => this.tick(), 1000);
    this.send({ type: "playing" });
  }

  private tick(): void {
    if (this.positionSec === this.track?.durationSec) this.end();
    else this.send({ type: "progress", positionSec: this.positionSec });
  }

  private fallSilent(): void {
    this.moveTo(this.positionSec);
    this.isPlaying = false;
    clearInterval(this.ticker);
  }

  private moveTo(positionSec: number): void {
    this.anchor = { positionSec, atMs: Date.now() };
  }

  /** A real engine never answers during the call that asked. */
  private later(act: () => unknown): void {
    const { listener } = this;
    queueMicrotask(() => this.listener === listener && act());
  }
}
