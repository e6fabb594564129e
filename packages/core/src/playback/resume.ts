export const SAVE_INTERVAL_SEC = 10;
export const SKIP_SEC = 15;
const STEP_BACK_SEC = 3;
const COMPLETED_PERCENT = 95;

export function isNearEnd(positionSec: number, durationSec: number): boolean {
  return durationSec > 0 && positionSec * 100 >= durationSec * COMPLETED_PERCENT;
}

/** Begun and not at its end. A completed talk is under way again during a second listen. */
export function isUnderWay(positionSec: number, durationSec: number): boolean {
  return positionSec > 0 && !isNearEnd(positionSec, durationSec);
}

/** A few seconds earlier, so that the listener hears the last words again. */
export function stepBack(positionSec: number): number {
  return Math.max(0, positionSec - STEP_BACK_SEC);
}

/** Where a talk starts when it is loaded. */
export function startPosition(savedSec: number, durationSec: number): number {
  return isNearEnd(savedSec, durationSec) ? 0 : stepBack(savedSec);
}

/** Where a talk that is not loaded is shown. From 95% that is its end, since Play starts it again. */
export function shownPosition(savedSec: number, durationSec: number): number {
  return isNearEnd(savedSec, durationSec) ? durationSec : savedSec;
}
