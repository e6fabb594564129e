import { type ContentSummary, isNearEnd, type Speed } from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { AudioEngine, AudioEvent, Track } from "../../device/audio";
import { Signal } from "../../stores/signal";
import { Bookkeeper, type Listening } from "./bookkeeper";
import type { Places } from "./places";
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
}

export function isSounding(status: PlayerStatus): boolean {
  return status === "playing" || status === "buffering";
}

/** Plays one talk at a time. Seeking in another talk, or setting its speed, never disturbs it. */
export class Player {
  readonly store = createStore<NowPlaying>(() => ({ item: null, status: "paused" }));
  /** The loaded talk's position. It has a store of its own, so that a tick draws little. */
  readonly ticks = createStore<number>(() => 0);
  readonly started = new Signal<ContentSummary>();
  readonly listened = new Signal<Listening>();
  readonly jumped = new Signal<Jump>();
  readonly ended = new Signal<ContentSummary>();

  private session: TalkSession | null = null;
  /** A place picked in a talk that was not loaded. Playing it starts exactly there. */
  private picked: { itemId: string; positionSec: number } | null = null;

  constructor(private readonly parts: PlayerParts) {}

  positionOf(item: ContentSummary): number {
    return this.sessionOf(item) ? this.ticks.getState() : this.parts.places.savedSec(item);
  }

  /** Resumes a talk, or plays it from exactly `atSec`. */
  play(item: ContentSummary, atSec?: number): void {
    if (atSec !== undefined) this.seek(item, atSec);
    const session = this.sessionOf(item);
    if (session) session.play();
    else this.start(item);
  }

  pause(): void {
    this.session?.pause();
  }

  toggle(item: ContentSummary): void {
    if (this.sessionOf(item) && isSounding(this.store.getState().status)) this.pause();
    else this.play(item);
  }

  seek(item: ContentSummary, wantedSec: number): void {
    const fromSec = this.positionOf(item);
    const toSec = Math.min(Math.max(Math.round(wantedSec), 0), item.durationSec ?? 0);
    const session = this.sessionOf(item);
    if (session) {
      session.seekTo(toSec);
    } else {
      this.picked = { itemId: item.id, positionSec: toSec };
      this.parts.places.save(item, toSec);
    }
    this.jumped.send({ item, fromSec, toSec });
  }

  skip(item: ContentSummary, bySec: number): void {
    this.seek(item, this.positionOf(item) + bySec);
  }

  setSpeed(item: ContentSummary, speed: Speed): void {
    this.parts.speeds.choose(item, speed);
    this.sessionOf(item)?.setSpeed(speed);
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

  /** Shows new details, or another language, for the talk in the mini player. */
  redescribe(item: ContentSummary): void {
    if (this.store.getState().item?.id !== item.id) return;
    this.store.setState({ item });
    this.session?.track.setCaption(this.parts.trackOf(item, 0));
  }

  /** Stops, clears the lock screen, and puts `item` in the mini player without loading it. */
  offer(item: ContentSummary | null): void {
    this.session?.track.stop();
    this.closeSession();
    this.store.setState({ item, status: "paused" });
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

    const start = { ...this.startOf(item), speed: speeds.of(item) };
    const books = new Bookkeeper(item, start, places, this.listened);
    const latest = (): ContentSummary => {
      const shown = this.store.getState().item;
      return shown?.id === item.id && this.session ? shown : item;
    };
    this.session = new TalkSession(books, start.startSec, {
      audio,
      trackFrom: (startSec) => trackOf(latest(), startSec),
      onStatus: (status) => this.onStatus(item, status),
      onPosition: (positionSec) => this.ticks.setState(positionSec),
      onButton: (event) => this.onButton(latest(), event),
      onReplaced: () => this.offer(latest()),
    });
    this.ticks.setState(start.startSec);
    this.store.setState({ item, status: "buffering" });
    this.started.send(item);
  }

  private startOf(item: ContentSummary): { startSec: number; placeSec: number } {
    const savedSec = this.parts.places.savedSec(item);
    const wasPicked = this.picked?.itemId === item.id && this.picked.positionSec === savedSec;
    this.picked = null;
    if (wasPicked && savedSec !== item.durationSec)
      return { startSec: savedSec, placeSec: savedSec };

    const startsOver = isNearEnd(savedSec, item.durationSec ?? 0);
    return { startSec: this.parts.places.startSec(item), placeSec: startsOver ? 0 : savedSec };
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  private onStatus(item: ContentSummary, status: PlayerStatus): void {
    this.store.setState({ status });
    if (status === "ended") this.ended.send(item);
  }

  private onButton(item: ContentSummary, event: AudioEvent): void {
    if (event.type === "playPressed") this.play(item);
    if (event.type === "pausePressed") this.pause();
    if (event.type === "skipPressed") this.skip(item, event.bySec);
    if (event.type === "seekPressed") this.seek(item, event.toSec);
  }
}
