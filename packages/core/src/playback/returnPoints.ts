import type { ReturnPoint } from "../sync/records";

export const SHORTEST_STRETCH_SEC = 20;
const NEARBY_SEC = 60;

export function areFarApart(firstSec: number, secondSec: number): boolean {
  return Math.abs(firstSec - secondSec) > NEARBY_SEC;
}

/** A talk's points that were neither dismissed nor listened past, the latest first. */
export function livePointsOf(points: ReturnPoint[], itemId: string): ReturnPoint[] {
  return points
    .filter((point) => point.itemId === itemId && !point.cleared)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Leaves out points at the talk's very start, and those near the position, the end or each other. */
export function pointsToOffer(
  livePoints: ReturnPoint[],
  positionSec: number,
  durationSec: number,
): ReturnPoint[] {
  const offered: ReturnPoint[] = [];
  for (const point of livePoints) {
    const takenSecs = [positionSec, ...offered.map((other) => other.positionSec)];
    const isInside =
      point.positionSec >= SHORTEST_STRETCH_SEC && point.positionSec < durationSec - NEARBY_SEC;
    if (isInside && takenSecs.every((sec) => areFarApart(sec, point.positionSec))) {
      offered.push(point);
    }
  }
  return offered;
}
