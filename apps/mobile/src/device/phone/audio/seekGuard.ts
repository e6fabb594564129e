const SLACK_SEC = 3;
const FASTEST_SPEED = 2;

/**
 * After a seek, a change of track or an error, the player reports 0 or the place it left for a
 * moment. This believes only a position that playing could have reached.
 */
export class SeekGuard {
  private hasLanded = false;
  private readonly askedAtMs = Date.now();

  /** `knownSec` is the seek's target, and then the last position that was believed. */
  constructor(public knownSec: number) {}

  accepts(positionSec: number): boolean {
    const elapsedSec = Math.abs(Date.now() - this.askedAtMs) / 1000;
    const furthestSec = this.knownSec + SLACK_SEC + elapsedSec * FASTEST_SPEED;
    if (positionSec === 0 || positionSec < this.knownSec - SLACK_SEC) return false;
    if (!this.hasLanded && positionSec > furthestSec) return false;
    this.hasLanded = true;
    this.knownSec = positionSec;
    return true;
  }
}
