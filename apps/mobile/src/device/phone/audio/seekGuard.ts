const SLACK_SEC = 3;
const FASTEST_SPEED = 2;

/**
 * After a seek or a change of track, the player goes on for a moment reporting 0 or the place it
 * left. This tells those reports from real ones.
 */
export class SeekGuard {
  private hasLanded = false;
  private readonly askedAtMs = Date.now();

  constructor(readonly targetSec: number) {}

  accepts(positionSec: number): boolean {
    const elapsedSec = Math.abs(Date.now() - this.askedAtMs) / 1000;
    const furthestSec = this.targetSec + SLACK_SEC + elapsedSec * FASTEST_SPEED;
    this.hasLanded ||= positionSec >= this.targetSec - SLACK_SEC && positionSec <= furthestSec;
    return this.hasLanded;
  }
}
