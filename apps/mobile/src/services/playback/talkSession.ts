import { type ContentSummary, isNearEnd, stepBack } from "@savana/core";
import type { StoreApi } from "zustand/vanilla";
import type { AudioEvent, AudioListener, LoadedTrack } from "../../device/audio";
import type { PlayerState, PlayerStatus } from "./playerState";
import type { PositionSaver } from "./positionSaver";
import { Recovery } from "./recovery";
import type { Tracks } from "./tracks";

// The last tick can come this long before the real end.
const END_SLACK_SEC = 5;

/** One talk in the audio engine. It turns the engine's events into the player's state. */
export class TalkSession {
  track: LoadedTrack;
  readonly recovery = new Recovery({
    reload: () => this.reload(),
    showFailure: () => this.setStatus("failed"),
    giveUp: () => this.fail(),
  });
  private url = "";
  private needsReload = false;
  private listener: AudioListener | null = null;

  /** `forward` gets the events that the player acts on, such as the end and the buttons. */
  constructor(
    readonly saver: PositionSaver,
    private readonly tracks: Tracks,
    private readonly store: StoreApi<PlayerState>,
    private readonly forward: AudioListener,
  ) {
    this.track = this.load();
    this.recovery.awaitSound();
    store.setState({ item: saver.item, status: "buffering", positionSec: saver.audioSec });
  }

  play(): void {
    const mustReload = this.needsReload || this.status === "failed";
    this.recovery.end();
    this.recovery.awaitSound();
    this.setStatus("buffering");
    this.saver.restartMeter();
    if (mustReload) this.reload();
    else this.track.play();
  }

  pause(): void {
    if (this.status === "ended") return;
    this.track.pause();
    this.halt("paused");
  }

  seekTo(positionSec: number): void {
    this.saver.jumpTo(positionSec);
    this.store.setState({ positionSec });
    this.track.seekTo(positionSec);
  }

  /** Goes to the end without playing it, so that no other talk follows. */
  stopAtEnd(): void {
    this.track.pause();
    this.finish();
  }

  setSpeed(speed: number): void {
    this.saver.restartMeter(speed);
    this.track.setSpeed(speed);
  }

  refreshDetails(item: ContentSummary): void {
    this.saver.item = item;
    this.track.setCaption(this.tracks.captionOf(item));
  }

  /** Reloads the talk if it should now play from another file, such as its download. */
  updateSource(): void {
    if (this.tracks.urlOf(this.saver.item) === this.url) return;
    if (this.status === "playing") return this.reload(this.saver.positionSec);
    this.needsReload = true;
    this.recovery.retryNow();
  }

  /** Saves, and stops listening to the engine. The caller stops or replaces the track. */
  close(): void {
    this.listener = null;
    this.recovery.end();
    this.saver.save();
  }

  private get status(): PlayerStatus {
    return this.store.getState().status;
  }

  private get durationSec(): number {
    return this.saver.item.durationSec ?? 0;
  }

  private load(): LoadedTrack {
    // Events of an earlier load are dropped, or our own reload would arrive as "replaced".
    const listener: AudioListener = (event) => {
      if (this.listener === listener) this.onEvent(event);
    };
    this.listener = listener;
    this.url = this.tracks.urlOf(this.saver.item);
    return this.tracks.load(this.saver.item, this.saver.audioSec, listener);
  }

  private reload(startSec = stepBack(this.saver.positionSec)): void {
    this.saver.rewindTo(startSec);
    this.needsReload = false;
    this.track = this.load();
    this.store.setState({ positionSec: startSec });
  }

  private onEvent(event: AudioEvent): void {
    // A talk that has ended stays on the lock screen, where its buttons still work.
    if (this.status === "ended") return event.type === "ended" ? undefined : this.forward(event);
    switch (event.type) {
      case "progress":
        // iOS also ticks when a paused track seeks.
        if (this.status !== "paused") this.advanceTo(event.positionSec);
        return;
      case "playing":
        this.needsReload = false;
        this.recovery.end();
        this.setStatus("playing");
        return this.forward(event);
      case "buffering":
        return this.onStall();
      case "paused":
        if (this.needsReload) return;
        this.advanceTo(event.positionSec);
        return this.halt("paused");
      case "failed":
        return this.onError();
      case "ended":
        return this.onEnded(event);
      default:
        return this.forward(event);
    }
  }

  private advanceTo(positionSec: number): void {
    this.saver.advanceTo(positionSec);
    this.store.setState({ positionSec });
  }

  /** No tick comes during a stall, so this is the last chance to save for a while. */
  private onStall(): void {
    if (this.status !== "playing") return;
    this.saver.save();
    this.recovery.awaitSound();
    this.setStatus("buffering");
  }

  private onError(): void {
    const hadFailedAlready = this.needsReload;
    this.needsReload = true;
    if (this.status === "paused" || hadFailedAlready) return;
    this.saver.save();
    if (this.status === "playing") this.setStatus("buffering");
    this.recovery.retrySoon();
  }

  /** A stream that is cut off also says "ended", so the position decides whether the talk is over. */
  private onEnded(event: AudioEvent): void {
    if (!isNearEnd(this.saver.positionSec + END_SLACK_SEC, this.durationSec)) return this.fail();
    this.saver.advanceTo(this.durationSec);
    this.finish();
    this.forward(event);
  }

  private finish(): void {
    this.recovery.end();
    this.saver.jumpTo(this.durationSec);
    this.store.setState({ status: "ended", positionSec: null });
  }

  private fail(): void {
    this.needsReload = true;
    this.track.pause();
    this.halt("failed");
  }

  private halt(status: "paused" | "failed"): void {
    this.recovery.end();
    this.saver.save();
    this.setStatus(status);
  }

  private setStatus(status: PlayerStatus): void {
    this.store.setState({ status });
  }
}
