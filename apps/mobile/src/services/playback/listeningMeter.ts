import { type PlaybackSample, secondsHeard } from "@savana/core";

/**
 * Measures one unbroken stretch of listening at one speed. Each reading is taken from the start of
 * the stretch, so that ticks which come late or in bursts lose nothing.
 */
export class ListeningMeter {
  private start: PlaybackSample;
  private lastReadAtMs = Date.now();
  private creditedSec = 0;

  constructor(
    positionSec: number,
    private readonly speed: number,
  ) {
    this.start = { positionSec, atMs: Date.now() };
  }

  /** The real seconds heard since the last reading. */
  read(positionSec: number): number {
    const now = { positionSec, atMs: Date.now() };
    const clockWasSetBack = now.atMs < this.lastReadAtMs;
    if (clockWasSetBack) {
      this.start = now;
      this.creditedSec = 0;
    }
    const newSec = Math.max(0, secondsHeard(this.start, now, this.speed) - this.creditedSec);
    this.creditedSec += newSec;
    this.lastReadAtMs = now.atMs;
    return newSec;
  }
}
