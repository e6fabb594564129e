import type { ContentSummary } from "@savana/core";
import { createStore } from "zustand/vanilla";
import { isSounding, type NowPlaying, type Player } from "./player";
import { areFarApart, type ReturnPoints } from "./returnPoints";

export const SLEEP_CHOICES = [15, 30, 45, 60, "endOfTalk"] as const;
export type SleepChoice = (typeof SLEEP_CHOICES)[number];

const FADE_MS = 20_000;

export interface SleepSetting {
  choice: SleepChoice;
  /** Infinity for the end of the talk. */
  endsAtMs: number;
}

/** Fades the talk out and pauses it. A locked phone runs no timers, so the player's ticks drive it. */
export class SleepTimer {
  readonly store = createStore<SleepSetting | null>(() => null);
  /** The last place in the present talk that the listener is sure to have heard. */
  private awakeAt: { item: ContentSummary; positionSec: number } | null = null;
  private isFaded = false;

  constructor(
    private readonly player: Player,
    private readonly returnPoints: ReturnPoints,
  ) {
    player.ticks.subscribe(() => this.onTick());
    player.store.subscribe((now, before) => this.onStatus(now, before));
    player.started.subscribe((item) =>
      item.kind === "meditation" ? this.cancel() : this.markPlace(),
    );
    player.jumped.subscribe(({ item, fromSec, toSec }) => {
      if (item.id === this.awakeAt?.item.id && areFarApart(fromSec, toSec)) this.markPlace();
    });
    player.unloaded.subscribe(() => this.cancel());
  }

  get stopsAtEndOfTalk(): boolean {
    return this.store.getState()?.choice === "endOfTalk" || this.leftMs <= FADE_MS;
  }

  set(choice: SleepChoice): void {
    const endsAtMs = choice === "endOfTalk" ? Infinity : Date.now() + choice * 60_000;
    this.store.setState({ choice, endsAtMs });
    this.markPlace();
    this.restoreVolume();
  }

  cancel(): void {
    this.store.setState(null);
    this.restoreVolume();
  }

  /** Unlike `cancel` it leaves the volume low, so that the last moment of sound wakes nobody. */
  finish(): void {
    this.store.setState(null);
  }

  /** Whatever stopped the sound (the timer, the end, a flat headset), the listener may be asleep. */
  private keepReturnPoint(): void {
    if (!this.store.getState() || !this.awakeAt) return;
    const { item, positionSec } = this.awakeAt;
    this.returnPoints.noteSleep(item.id, positionSec, this.player.positionOf(item));
  }

  private get leftMs(): number {
    return (this.store.getState()?.endsAtMs ?? Infinity) - Date.now();
  }

  private markPlace(): void {
    const { item } = this.player.store.getState();
    this.awakeAt = item && { item, positionSec: Math.floor(this.player.positionOf(item)) };
  }

  private onTick(): void {
    if (this.leftMs >= FADE_MS || this.player.store.getState().status !== "playing") return;
    if (this.leftMs > 0) {
      this.isFaded = true;
      // Squared, because the ear hears an even fall in loudness that way.
      return this.player.setVolume((this.leftMs / FADE_MS) ** 2);
    }
    this.player.pause();
    this.finish();
  }

  private onStatus(now: NowPlaying, before: NowPlaying): void {
    if (isSounding(before.status) && !isSounding(now.status)) this.keepReturnPoint();
    if (now.status !== "buffering" || isSounding(before.status)) return;
    // Someone who presses Play during the fade or after it is awake, and wants to listen.
    if (this.leftMs <= FADE_MS) this.cancel();
    else this.restoreVolume();
  }

  private restoreVolume(): void {
    if (this.isFaded) this.player.setVolume(1);
    this.isFaded = false;
  }
}
