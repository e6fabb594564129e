import { createStore } from "zustand/vanilla";
import type { Player } from "./player";
import type { SleepTimer } from "./sleepTimer";

export const REPEAT_CHOICES = [3, 7, "untilSleep"] as const;
export type RepeatChoice = (typeof REPEAT_CHOICES)[number];

/** "Until the sleep timer ends" starts a timer of this length, if none is counting down. */
export const REPEAT_SLEEP_MINUTES = 30;

export interface RepeatSetting {
  itemId: string;
  choice: RepeatChoice;
  /** Which time the recording is playing, counted from 1. */
  round: number;
}

/** How often one recording is to be played. Starting another recording ends it. */
export class Repeat {
  readonly store = createStore<RepeatSetting | null>(() => null);

  constructor(
    player: Player,
    private readonly sleepTimer: SleepTimer,
  ) {
    player.started.subscribe(({ id }) => id !== this.store.getState()?.itemId && this.cancel());
    player.stopped.subscribe(() => this.cancel());
    sleepTimer.store.subscribe(() => {
      if (!sleepTimer.isCountingDown && this.store.getState()?.choice === "untilSleep")
        this.cancel();
    });
  }

  set(itemId: string, choice: RepeatChoice): void {
    if (choice === "untilSleep" && !this.sleepTimer.isCountingDown) {
      this.sleepTimer.set(REPEAT_SLEEP_MINUTES);
    }
    this.store.setState({ itemId, choice, round: 1 });
  }

  cancel(): void {
    this.store.setState(null);
  }

  /** Call it when a recording ends. True if it should play again. */
  nextRound(itemId: string): boolean {
    const setting = this.store.getState();
    if (setting?.itemId !== itemId) return false;
    const isOver = setting.round === setting.choice;
    this.store.setState(isOver ? null : { ...setting, round: setting.round + 1 });
    return !isOver;
  }
}
