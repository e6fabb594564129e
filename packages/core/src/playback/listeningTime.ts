import dayjs from "dayjs";

/** Where the audio was at one moment. */
export interface PlaybackSample {
  positionSec: number;
  atMs: number;
}

/**
 * The real seconds heard between two samples. The distance played caps it during a stall, and the
 * clock caps it across a jump.
 */
export function secondsHeard(from: PlaybackSample, to: PlaybackSample, speed: number): number {
  const played = (to.positionSec - from.positionSec) / speed;
  const elapsed = (to.atMs - from.atMs) / 1000;
  return Math.max(0, Math.min(played, elapsed));
}

/** The calendar date of a moment in this device's time zone. */
export function localDay(atMs: number): string {
  return dayjs(atMs).format("YYYY-MM-DD");
}

export interface DaySeconds {
  day: string;
  seconds: number;
}

/** Shares a stretch of listening between the local days that it touches, earliest first. */
export function splitAtMidnight(seconds: number, endedAtMs: number): DaySeconds[] {
  const midnightMs = dayjs(endedAtMs).startOf("day").valueOf();
  const afterMidnight = Math.min(seconds, (endedAtMs - midnightMs) / 1000);
  return [
    { day: localDay(midnightMs - 1), seconds: seconds - afterMidnight },
    { day: localDay(endedAtMs), seconds: afterMidnight },
  ].filter((share) => share.seconds > 0);
}
