import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Jump } from "./player";

const NEARBY_SEC = 60;

const returnPointSchema = z.object({ positionSec: z.int(), reason: z.enum(["jump", "sleep"]) });
export type ReturnPoint = z.infer<typeof returnPointSchema>;

const offerSchema = z.object({
  points: z.array(returnPointSchema),
  /** Where the last long jump landed, or where the sleep timer stopped. */
  landedSec: z.number(),
});
type Offer = z.infer<typeof offerSchema>;

function areFarApart(firstSec: number, secondSec: number): boolean {
  return Math.abs(firstSec - secondSec) > NEARBY_SEC;
}

/** The first point stays until it is used or dismissed. Beside it there is room for the latest. */
function withPoint(points: ReturnPoint[], point: ReturnPoint): ReturnPoint[] {
  const others = points.filter((other) => areFarApart(other.positionSec, point.positionSec));
  return [...others.slice(0, 1), point];
}

/** The places that "Back to 22:00" offers, for each talk. Seeking to one uses it up. */
export class ReturnPoints {
  readonly byItem: StoredCollection<Offer>;

  constructor(ownerStorage: StorageArea) {
    this.byItem = ownerStorage.collection("returnPoints", offerSchema);
  }

  of(itemId: string): ReturnPoint[] {
    return this.byItem.get(itemId)?.points ?? [];
  }

  noteJump({ item, fromSec, toSec }: Jump): void {
    const offer = this.byItem.get(item.id);
    const unused = this.of(item.id).filter((point) => point.positionSec !== toSec);
    if (!areFarApart(fromSec, toSec)) return this.store(item.id, unused, offer?.landedSec ?? toSec);

    // Jumping again from where the last jump landed is searching, and leaves no place behind.
    const isSearching = offer !== undefined && !areFarApart(offer.landedSec, fromSec);
    const leavesPlace = !isSearching && fromSec > 0 && fromSec < (item.durationSec ?? 0);
    const left = { positionSec: fromSec, reason: "jump" } as const;
    this.store(item.id, leavesPlace ? withPoint(unused, left) : unused, toSec);
  }

  noteSleep(itemId: string, setAtSec: number, stoppedAtSec: number): void {
    if (!areFarApart(setAtSec, stoppedAtSec)) return;
    const jumps = this.of(itemId).filter((point) => point.reason === "jump");
    this.store(itemId, withPoint(jumps, { positionSec: setAtSec, reason: "sleep" }), stoppedAtSec);
  }

  dismiss(itemId: string): void {
    if (this.byItem.get(itemId)) this.byItem.remove([itemId]);
  }

  private store(itemId: string, points: ReturnPoint[], landedSec: number): void {
    if (points.length === 0) this.dismiss(itemId);
    else this.byItem.put(itemId, { points, landedSec });
  }
}
