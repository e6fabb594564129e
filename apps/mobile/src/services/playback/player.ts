import type { ContentSummary, Speed } from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { AudioEngine, AudioEvent, Track } from "../../device/audio";
import { Signal } from "../../stores/signal";
import { Bookkeeper, type Listening } from "./bookkeeper";
import type { Moment, Places } from "./places";
import type { Speeds } from "./speeds";
import { type PlayerStatus, TalkSession } from "./talkSession";

export interface NowPlaying {
  /** The talk in the mini player. It is loaded only once it is played. */
  item: ContentSummary | null;
  status: PlayerStatus;
}

export interface Jump {
  item: ContentSummary;
  fromSec: number;
  toSec: number;
}

interface PlayerParts {
  audio: AudioEngine;
  places: Places;
  speeds: Speeds;
  trackOf(item: ContentSummary, startSec: number): Track;
  /** A downloaded copy may have another length than the server's audio has now. */
  asKept(item: ContentSummary): ContentSummary;
  /** Called once every listener has heard of the end, so it may start another talk. */
  afterEnd(item: ContentSummary): void;
}

export function isSounding(status: PlayerStatus): boolean {
  return status === "playing" || status === "buffering";
}

/** Plays one talk at a time. Seeking in another talk, or setting its speed, never disturbs it. */
export class Player {
  readonly store = createStore<NowPlaying>(() => ({ item: null, status: "paused" }));
  /** The loaded talk's position. It has a store of its own, so that a tick draws little. */
  readonly ticks = createStore<number>(() => 0);
  /** A moment that a link points at. It becomes the listener's place only if they play it. */
  readonly cue = createStore<Moment | null>(() => null);
  readonly started = new Signal<ContentSummary>();
  readonly listened = new Signal<Listening>();
  readonly jumped = new Signal<Jump>();
  readonly ended = new Signal<ContentSummary>();
  /** The talk has left the engine: it was put away, or a sitting began. */
  readonly unloaded = new Signal();

  private session: TalkSession | null = null;

  constructor(private readonly parts: PlayerParts) {}

  /** The position to show. */
  positionOf(item: ContentSummary): number {
    return this.cuedSec(item) ?? this.placeOf(item);
  }

  /** The listener's own place, whatever moment a link is showing. */
  placeOf(item: ContentSummary): number {
    return this.sessionOf(item) ? this.ticks.getState() : this.parts.places.savedSec(item);
  }

  /** Resumes a talk, or plays it from exactly `atSec`. */
  play(item: ContentSummary, atSec = this.cuedSec(item)): void {
    if (atSec !== undefined) this.seek(item, atSec);
    const session = this.sessionOf(item);
    if (session) session.play();
    else this.start(this.parts.asKept(item));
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
    const fromSec = Math.floor(this.placeOf(item));
    const toSec = Math.min(Math.max(Math.round(wantedSec), 0), durationSec);
    // A paused engine that is sent to the end says "ended", which would start Up next.
    if (toSec === durationSec && this.sessionOf(item) && !this.isPlaying(item)) this.offer(item);

    const session = this.sessionOf(item);
    if (session) session.seekTo(toSec);
    else this.parts.places.pick(item, toSec);
    this.dropCue(item.id);
    this.jumped.send({ item, fromSec, toSec });
  }

  skip(item: ContentSummary, bySec: number): void {
    this.seek(item, this.positionOf(item) + bySec);
  }

  /** Shows a moment and stores nothing, unless that very talk is playing: then it jumps there. */
  cueAt(item: ContentSummary, positionSec: number): void {
    if (positionSec >= (item.durationSec ?? 0)) return;
    if (this.isPlaying(item)) this.seek(item, positionSec);
    else this.cue.setState({ itemId: item.id, positionSec });
  }

  dropCue(itemId: string): void {
    if (this.cue.getState()?.itemId === itemId) this.cue.setState(null);
  }

  setSpeed(item: ContentSummary, speed: Speed): void {
    this.parts.speeds.choose(item, speed);
    if (this.session?.item.id === item.id) this.session.setSpeed(speed);
  }

  /** Lasts until the next track is loaded. */
  setVolume(volume: number): void {
    this.session?.track.setVolume(volume);
  }

  save(): void {
    this.session?.books.save();
  }

  onNetworkBack(): void {
    this.session?.onNetworkBack();
  }

  onDownloaded(item: ContentSummary): void {
    this.redescribe(item);
    this.sessionOf(item)?.onDownloaded();
  }

  /** Shows new details, or another language, for the talk in the mini player. */
  redescribe(latest: ContentSummary): void {
    if (this.store.getState().item?.id !== latest.id) return;
    const item = this.parts.asKept(latest);
    this.store.setState({ item });
    this.session?.redescribe(item);
  }

  /** Stops, clears the lock screen, and puts `item` in the mini player without loading it. */
  offer(item: ContentSummary | null): void {
    this.session?.track.stop();
    this.closeSession();
    this.store.setState({ item, status: "paused" });
    this.unloaded.send();
  }

  private cuedSec(item: ContentSummary): number | undefined {
    const cue = this.cue.getState();
    return cue?.itemId === item.id ? cue.positionSec : undefined;
  }

  private isPlaying(item: ContentSummary): boolean {
    return this.sessionOf(item) !== null && isSounding(this.store.getState().status);
  }

  /** A talk that has ended, or that another phone moved on while it rested, counts as not loaded. */
  private sessionOf(item: ContentSummary): TalkSession | null {
    const { status } = this.store.getState();
    if (this.session?.item.id !== item.id || status === "ended") return null;
    return !isSounding(status) && this.session.books.wasMovedElsewhere ? null : this.session;
  }

  private start(item: ContentSummary): void {
    const { audio, places, speeds, trackOf } = this.parts;
    this.closeSession();
    speeds.keep(item);

    const start = places.takeStart(item);
    const books = new Bookkeeper(item, start, speeds.of(item), places, this.listened);
    this.session = new TalkSession(books, start.startSec, {
      audio,
      trackOf,
      onStatus: (status) => this.onStatus(books.item, status),
      onPosition: (positionSec) => this.ticks.setState(positionSec),
      onButton: (event) => this.onButton(books.item, event),
      onReplaced: () => this.offer(books.item),
    });
    this.store.setState({ item, status: "buffering" });
    this.ticks.setState(start.startSec);
    this.started.send(item);
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  private onStatus(item: ContentSummary, status: PlayerStatus): void {
    this.store.setState({ status });
    if (status === "playing") this.dropCue(item.id);
    if (status !== "ended") return;
    this.ended.send(item);
    this.parts.afterEnd(item);
  }

  private onButton(item: ContentSummary, event: AudioEvent): void {
    if (event.type === "playPressed") this.play(item);
    if (event.type === "pausePressed") this.pause();
    if (event.type === "skipPressed") this.skip(item, event.bySec);
    if (event.type === "seekPressed") this.seek(item, event.toSec);
  }
}
