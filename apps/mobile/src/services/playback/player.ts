import { areFarApart, type ContentSummary, shownPosition, type Speed } from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { AudioEvent } from "../../device/audio";
import { Emitter } from "../../stores/emitter";
import { cuedPosition, isSounding, livePosition, type PlayerState } from "./playerState";
import { type Listening, PositionSaver, type SaverDependencies } from "./positionSaver";
import type { RecentTalks } from "./recentTalks";
import type { Speeds } from "./speeds";
import { TalkSession } from "./talkSession";
import type { Tracks } from "./tracks";
import type { UpNext } from "./upNext";

interface Dependencies extends SaverDependencies {
  recentTalks: RecentTalks;
  speeds: Speeds;
  tracks: Tracks;
  upNext: UpNext;
}

/** Plays one talk at a time. Seeking in another talk, or setting its speed, never disturbs it. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({
    item: null,
    status: "paused",
    positionSec: null,
    cue: null,
  }));
  /** A talk was loaded. */
  readonly started = new Emitter<ContentSummary>();
  /** A talk was played from the listener's own position, and not from a chosen moment. */
  readonly resumed = new Emitter<ContentSummary>();
  readonly listened = new Emitter<Listening>();
  readonly ended = new Emitter<ContentSummary>();
  /** The talk was put away, or a sitting took the audio engine. */
  readonly stopped = new Emitter();
  private session: TalkSession | null = null;

  constructor(private readonly deps: Dependencies) {
    deps.positions.store.subscribe(() => this.onSavedPositionChange());
  }

  get state(): PlayerState {
    return this.store.getState();
  }

  positionOf(item: ContentSummary): number {
    const savedSec = this.deps.positions.savedSec(item.id);
    return livePosition(this.state, item.id) ?? shownPosition(savedSec, item.durationSec ?? 0);
  }

  /** Resumes a talk, or plays it from exactly `atSec`. */
  play(item: ContentSummary, atSec = this.linkedSec(item)): void {
    if (atSec !== undefined) this.seek(item, atSec);
    if (this.isPlaying(item)) return;
    const session = this.sessionOf(item);
    if (session) session.play();
    else this.start(this.deps.tracks.withPlayedMedia(item));
    if (atSec === undefined) this.resumed.emit(item);
  }

  pause(): void {
    this.session?.pause();
  }

  toggle(item: ContentSummary): void {
    if (this.isPlaying(item)) this.pause();
    else this.play(item);
  }

  seek(item: ContentSummary, wantedSec: number): void {
    const durationSec = item.durationSec ?? 0;
    const toSec = Math.min(Math.max(Math.round(wantedSec), 0), durationSec);
    const session = this.sessionOf(item);
    this.dropCue(item.id);
    if (!session) return this.seekUnloaded(item, toSec);

    // A drag from the middle to the very end may be a slip, so no other talk may follow it.
    const fromSec = this.positionOf(item);
    const mayBeSlip = areFarApart(fromSec, 0) && areFarApart(fromSec, durationSec);
    if (toSec === durationSec && (mayBeSlip || !this.isPlaying(item))) session.stopAtEnd();
    else session.seekTo(toSec);
  }

  skip(item: ContentSummary, bySec: number): void {
    this.seek(item, this.positionOf(item) + bySec);
  }

  /** Shows a link's moment and saves nothing. If that very talk is playing, it jumps there. */
  cueAt(item: ContentSummary, positionSec: number): void {
    if (positionSec >= (item.durationSec ?? 0)) return;
    if (this.isPlaying(item)) this.seek(item, positionSec);
    else this.store.setState({ cue: { itemId: item.id, positionSec, source: "link" } });
  }

  dropCue(itemId: string): void {
    if (this.state.cue?.itemId === itemId) this.store.setState({ cue: null });
  }

  setSpeed(item: ContentSummary, speed: Speed): void {
    this.deps.speeds.choose(item, speed);
    if (this.isCurrent(item)) this.session?.setSpeed(speed);
  }

  /** Lasts until the next track is loaded. */
  setVolume(volume: number): void {
    this.session?.track.setVolume(volume);
  }

  markHeard(item: ContentSummary): void {
    if (this.isCurrent(item)) this.putAway();
    this.deps.positions.markHeard(item);
    this.deps.upNext.remove(item.id);
  }

  markUnheard(item: ContentSummary): void {
    if (this.isCurrent(item)) this.putAway();
    this.deps.positions.markUnheard(item);
  }

  save(): void {
    this.session?.saver.save();
  }

  /** Ends the sound and clears the lock screen. The mini player then shows `item`, not loaded. */
  stop(item: ContentSummary | null = null): void {
    this.session?.track.stop();
    this.session?.close();
    this.session = null;
    this.store.setState({ item, status: "paused", positionSec: null });
    this.stopped.emit();
  }

  /** Closes the mini player until a talk is played again, across restarts too. */
  putAway(): void {
    this.deps.recentTalks.isPutAway.set(true);
    this.stop();
  }

  /** Shows the current talk's latest details, in the present language. */
  refreshDetails(latest = this.state.item): void {
    if (!latest || !this.isCurrent(latest)) return;
    const item = this.deps.tracks.withPlayedMedia(latest);
    this.store.setState({ item });
    this.session?.refreshDetails(item);
  }

  retryNow(): void {
    this.session?.recovery.retryNow();
  }

  updateSource(): void {
    this.session?.updateSource();
  }

  private linkedSec(item: ContentSummary): number | undefined {
    return this.state.cue?.source === "link" ? cuedPosition(this.state, item.id) : undefined;
  }

  private isCurrent(item: ContentSummary): boolean {
    return this.state.item?.id === item.id;
  }

  private isPlaying(item: ContentSummary): boolean {
    return this.isCurrent(item) && isSounding(this.state.status);
  }

  private sessionOf(item: ContentSummary): TalkSession | null {
    return this.isCurrent(item) && this.state.positionSec !== null ? this.session : null;
  }

  private seekUnloaded(item: ContentSummary, positionSec: number): void {
    this.deps.positions.saveJump(item, positionSec);
    if (positionSec === item.durationSec) return;
    this.store.setState({ cue: { itemId: item.id, positionSec, source: "seek" } });
  }

  private start(item: ContentSummary): void {
    const { recentTalks, speeds, tracks, upNext } = this.deps;
    this.session?.close();
    speeds.keep(item);
    recentTalks.notePlayed(item);
    upNext.remove(item.id);

    const start = { cuedSec: cuedPosition(this.state, item.id), speed: speeds.of(item) };
    const saver = new PositionSaver(item, start, this.deps, this.listened);
    this.session = new TalkSession(saver, tracks, this.store, (event) =>
      this.onAudioEvent(saver.item, event),
    );
    this.dropCue(item.id);
    this.started.emit(item);
  }

  /** If sync changed the position while paused, Play reloads the talk instead of resuming it. */
  private onSavedPositionChange(): void {
    const { cue, status } = this.state;
    if (cue?.source === "seek" && cue.positionSec !== this.deps.positions.savedSec(cue.itemId)) {
      this.dropCue(cue.itemId);
    }
    if (!isSounding(status) && this.session?.saver.wasChangedBySync) {
      this.store.setState({ positionSec: null });
    }
  }

  private onAudioEvent(item: ContentSummary, event: AudioEvent): void {
    if (event.type === "playing") this.dropCue(item.id);
    if (event.type === "ended") this.ended.emit(item);
    if (event.type === "replaced") this.stop(item);
    if (event.type === "playPressed") this.play(item);
    if (event.type === "pausePressed") this.pause();
    if (event.type === "skipPressed") this.skip(item, event.bySec);
    if (event.type === "seekPressed") this.seek(item, event.toSec);
  }
}
