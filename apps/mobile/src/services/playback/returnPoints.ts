import type { ContentSummary } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Jump } from "./player";

const NEARBY_SEC = 60;
const JUST_NOW_MS = 60_000;

const returnPointSchema = z.object({ positionSec: z.int(), reason: z.enum(["jump", "sleep"]) });
export type ReturnPoint = z.infer<typeof returnPointSchema>;

const offerSchema = z.object({
  points: z.array(returnPointSchema),
  /** Where the last long jump landed, or where the sleep timer stopped. */
  landedSec: z.number(),
});
type Offer = z.infer<typeof offerSchema>;

export function areFarApart(firstSec: number, secondSec: number): boolean {
  return Math.abs(firstSec - secondSec) > NEARBY_SEC;
}

/** A new point takes the place of any within a minute of it, so a talk holds only so many. */
function withPoint(points: ReturnPoint[], point: ReturnPoint): ReturnPoint[] {
  const others = points.filter((other) => areFarApart(other.positionSec, point.positionSec));
  return [...others, point];
}

/** The places that "Back to 22:00" offers, for each talk. Seeking to one uses it up. */
export class ReturnPoints {
  readonly byItem: StoredCollection<Offer>;
  /** Going back does not count: it lands on a place that is the listener's own. */
  private jumpedAtMs = 0;

  constructor(ownerStorage: StorageArea) {
    this.byItem = ownerStorage.collection("jumpOffers", offerSchema);
  }

  of(itemId: string): ReturnPoint[] {
    return this.byItem.get(itemId)?.points ?? [];
  }

  noteJump({ item, fromSec, toSec }: Jump): void {
    const offer = this.byItem.get(item.id);
    const points = this.of(item.id);
    const unused = points.filter((point) => point.positionSec !== toSec);
    if (!areFarApart(fromSec, toSec)) return this.store(item.id, unused, offer?.landedSec ?? toSec);

    // Where a jump landed is no place of the listener's, if they go back or search on at once.
    const isWhereItLanded = offer !== undefined && !areFarApart(offer.landedSec, fromSec);
    const isGoingBack = unused.length < points.length;
    const isPassing = isWhereItLanded && (isGoingBack || this.hasJustJumped);
    const leavesPlace = !isPassing && fromSec > 0 && fromSec < (item.durationSec ?? 0);
    const left = { positionSec: fromSec, reason: "jump" } as const;
    this.store(item.id, leavesPlace ? withPoint(unused, left) : unused, toSec);
    this.jumpedAtMs = isGoingBack ? 0 : Date.now();
  }

  /** Keeps a place further on, which listening at `presentSec` is about to overwrite. */
  noteOverwritten(item: ContentSummary, placeSec: number, presentSec: number): void {
    const leftSec = (item.durationSec ?? 0) - placeSec;
    if (placeSec - presentSec <= NEARBY_SEC || leftSec <= NEARBY_SEC) return;
    const point = { positionSec: placeSec, reason: "jump" } as const;
    this.store(item.id, withPoint(this.of(item.id), point), presentSec);
  }

  /** Whether the thumb has just gone from well inside the talk to the very end of the bar. */
  hasSlippedToEnd(item: ContentSummary): boolean {
    const offer = this.byItem.get(item.id);
    if (!this.hasJustJumped || offer?.landedSec !== item.durationSec) return false;
    return offer.points.some((point) => point.positionSec > NEARBY_SEC);
  }

  noteSleep(itemId: string, setAtSec: number, stoppedAtSec: number): void {
    if (!areFarApart(setAtSec, stoppedAtSec)) return;
    const jumps = this.of(itemId).filter((point) => point.reason === "jump");
    this.store(itemId, withPoint(jumps, { positionSec: setAtSec, reason: "sleep" }), stoppedAtSec);
  }

  dismiss(itemId: string): void {
    if (this.byItem.get(itemId)) this.byItem.remove([itemId]);
  }

  private get hasJustJumped(): boolean {
    return Math.abs(Date.now() - this.jumpedAtMs) < JUST_NOW_MS;
  }

  private store(itemId: string, points: ReturnPoint[], landedSec: number): void {
    if (points.length === 0) this.dismiss(itemId);
    else this.byItem.put(itemId, { points, landedSec });
  }
}
