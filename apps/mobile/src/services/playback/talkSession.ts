import { type ContentSummary, isNearEnd, stepBack } from "@savana/core";
import type {
  AudioEngine,
  AudioEvent,
  AudioListener,
  LoadedTrack,
  Track,
} from "../../device/audio";
import type { Bookkeeper } from "./bookkeeper";
import { Recovery } from "./recovery";

// The last tick can come this long before the real end.
const END_SLACK_SEC = 5;

export type PlayerStatus = "paused" | "buffering" | "playing" | "failed" | "ended";

export interface SessionHost {
  audio: AudioEngine;
  /** Asked at each load, because the talk may have been downloaded or given new audio since. */
  trackOf(item: ContentSummary, startSec: number): Track;
  onStatus(status: PlayerStatus): void;
  onPosition(positionSec: number): void;
  onButton(event: AudioEvent): void;
  onReplaced(): void;
}

/** One talk's time in the audio engine, from loading until it ends or another track takes over. */
export class TalkSession {
  track: LoadedTrack;
  private status: PlayerStatus = "buffering";
  private needsReload = false;
  private listener: AudioListener | null = null;
  private readonly recovery = new Recovery({
    reload: () => this.reload(),
    showFailure: () => this.setStatus("failed"),
    giveUp: () => this.fail(),
  });

  constructor(
    readonly books: Bookkeeper,
    startSec: number,
    private readonly host: SessionHost,
  ) {
    this.track = this.load(startSec);
    this.recovery.awaitSound();
  }

  get item(): ContentSummary {
    return this.books.item;
  }

  play(): void {
    if (this.status === "playing" || this.status === "buffering") return;
    const mustReload = this.needsReload || this.status === "failed";
    this.recovery.end();
    this.recovery.awaitSound();
    this.setStatus("buffering");
    this.books.beginStretch();
    if (mustReload) this.reload();
    else this.track.play();
  }

  pause(): void {
    if (this.status === "ended") return;
    this.track.pause();
    this.rest("paused");
  }

  seekTo(positionSec: number): void {
    this.books.jumpTo(positionSec);
    this.host.onPosition(positionSec);
    this.track.seekTo(positionSec);
  }

  setSpeed(speed: number): void {
    this.books.beginStretch(speed);
    this.track.setSpeed(speed);
  }

  redescribe(item: ContentSummary): void {
    this.books.item = item;
    this.track.setCaption(this.host.trackOf(item, 0));
  }

  /** Leaves the stream, which would go on spending data. */
  onDownloaded(): void {
    if (this.status === "playing") return this.reload(this.books.placeSec);
    this.needsReload = true;
    this.recovery.retryNow();
  }

  onNetworkBack(): void {
    this.recovery.retryNow();
  }

  /** Saves, and stops listening to the engine. The caller stops or replaces the track. */
  close(): void {
    this.listener = null;
    this.recovery.end();
    this.books.save();
  }

  private load(startSec: number): LoadedTrack {
    // Only the latest load is heard, so replacing our own track is not taken for losing the engine.
    const listener: AudioListener = (event) => {
      if (this.listener === listener) this.onEvent(event);
    };
    this.listener = listener;
    return this.host.audio.load(this.host.trackOf(this.item, startSec), listener);
  }

  private reload(startSec = stepBack(this.books.placeSec)): void {
    this.books.rewindTo(startSec);
    this.host.onPosition(startSec);
    this.needsReload = false;
    this.track = this.load(startSec);
  }

  private onEvent(event: AudioEvent): void {
    if (event.type === "replaced") return this.host.onReplaced();
    // A talk that has ended stays on the lock screen, where only its buttons still matter.
    if (this.status === "ended") return this.host.onButton(event);
    switch (event.type) {
      case "progress":
        // iOS also ticks when a paused track seeks.
        if (this.status !== "paused") this.advanceTo(event.positionSec);
        return;
      case "playing":
        this.needsReload = false;
        this.recovery.end();
        return this.setStatus("playing");
      case "buffering":
        return this.onSilence();
      case "paused":
        if (this.needsReload) return;
        this.advanceTo(event.positionSec);
        return this.rest("paused");
      case "failed":
        return this.onError();
      case "ended":
        return this.onEnded();
      default:
        return this.host.onButton(event);
    }
  }

  private advanceTo(positionSec: number): void {
    this.books.advanceTo(positionSec);
    this.host.onPosition(positionSec);
  }

  /** No tick comes during a stall, so this is the last chance to save for a while. */
  private onSilence(): void {
    if (this.status !== "playing") return;
    this.books.save();
    this.recovery.awaitSound();
    this.setStatus("buffering");
  }

  private onError(): void {
    const wasBrokenAlready = this.needsReload;
    this.needsReload = true;
    if (this.status === "paused" || wasBrokenAlready) return;
    this.books.save();
    if (this.status === "playing") this.setStatus("buffering");
    this.recovery.retrySoon();
  }

  /** A stream that is cut off also says "ended", so the place decides whether the talk is over. */
  private onEnded(): void {
    const durationSec = this.item.durationSec ?? 0;
    if (!isNearEnd(this.books.placeSec + END_SLACK_SEC, durationSec)) return this.fail();
    this.books.advanceTo(durationSec);
    this.books.jumpTo(durationSec);
    this.host.onPosition(durationSec);
    this.rest("ended");
  }

  private fail(): void {
    this.needsReload = true;
    this.track.pause();
    this.rest("failed");
  }

  private rest(status: PlayerStatus): void {
    this.recovery.end();
    this.books.save();
    this.setStatus(status);
  }

  private setStatus(status: PlayerStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.host.onStatus(status);
  }
}
