import { areFarApart } from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { Player } from "./player";
import { isSounding, type PlayerState } from "./playerState";
import type { Listening } from "./positionSaver";
import type { ReturnPoints } from "./returnPoints";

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
  /** Where the timer was set, or where the last seek or change of talk after that landed. */
  private awakeAt: { stretchId: string; positionSec: number; isSaved: boolean } | null = null;
  private isFaded = false;

  constructor(
    private readonly player: Player,
    private readonly returnPoints: ReturnPoints,
  ) {
    player.store.subscribe((state, before) => this.onPlayerChange(state, before));
    player.listened.subscribe((listening) => this.saveReturnPoint(listening));
    player.started.subscribe(({ kind }) => kind === "meditation" && this.cancel());
    player.stopped.subscribe(() => this.cancel());
  }

  /** In the fade, or past it. */
  get isRunningOut(): boolean {
    return this.leftMs <= FADE_MS;
  }

  get stopsAtEndOfTalk(): boolean {
    return this.store.getState()?.choice === "endOfTalk" || this.isRunningOut;
  }

  get isCountingDown(): boolean {
    return this.store.getState() !== null && !this.stopsAtEndOfTalk;
  }

  set(choice: SleepChoice): void {
    this.player.save();
    this.awakeAt = null;
    const endsAtMs = choice === "endOfTalk" ? Infinity : Date.now() + choice * 60_000;
    this.store.setState({ choice, endsAtMs });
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

  private get leftMs(): number {
    return (this.store.getState()?.endsAtMs ?? Infinity) - Date.now();
  }

  private saveReturnPoint({ item, stretch, fromSec, toSec }: Listening): void {
    if (!this.store.getState()) return;
    if (this.awakeAt?.stretchId !== stretch.id) {
      this.awakeAt = { stretchId: stretch.id, positionSec: fromSec, isSaved: false };
    }
    if (this.awakeAt.isSaved || !areFarApart(this.awakeAt.positionSec, toSec)) return;
    this.awakeAt.isSaved = true;
    this.returnPoints.replace(item.id, "sleep", this.awakeAt.positionSec);
  }

  private onPlayerChange({ status }: PlayerState, before: PlayerState): void {
    if (status === "playing") return this.fadeIfDue();
    if (status !== "buffering" || isSounding(before.status)) return;
    // Someone who presses Play during the fade or after it is awake, and wants to listen.
    if (this.isRunningOut) this.cancel();
    else this.restoreVolume();
  }

  private fadeIfDue(): void {
    if (!this.isRunningOut) return;
    if (this.leftMs > 0) {
      this.isFaded = true;
      // Squared, because the ear hears an even fall in loudness that way.
      return this.player.setVolume((this.leftMs / FADE_MS) ** 2);
    }
    this.player.pause();
    this.finish();
  }

  private restoreVolume(): void {
    if (this.isFaded) this.player.setVolume(1);
    this.isFaded = false;
  }
}
