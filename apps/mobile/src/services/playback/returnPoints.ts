import { areFarApart, livePointsOf, type ReturnPoint, SHORTEST_STRETCH_SEC } from "@savana/core";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";

const MOST_LISTENING_POINTS = 6;

/** Listening that no seek has broken. Its return point has its id, and moves on with each save. */
export interface Stretch {
  id: string;
  startSec: number;
}

export interface HeardSpan {
  stretch: Stretch;
  fromSec: number;
  toSec: number;
}

function isLong({ stretch, toSec }: HeardSpan): boolean {
  return toSec - stretch.startSec >= SHORTEST_STRETCH_SEC;
}

/** Listening on after a short skip forward counts, or every such skip would end in an offer. */
function isListenedPast({ positionSec }: ReturnPoint, span: HeardSpan): boolean {
  const { startSec } = span.stretch;
  if (positionSec < startSec) return isLong(span) && !areFarApart(positionSec, startSec);
  return positionSec >= span.fromSec && positionSec <= span.toSec;
}

/** The positions that "Back to 22:00" can offer. They sync with the account. */
export class ReturnPoints {
  constructor(
    private readonly records: SyncedRecords<"returnPoints">,
    private readonly clock: Clock,
    private readonly newId: () => string,
  ) {}

  newStretch(startSec: number): Stretch {
    return { id: this.newId(), startSec };
  }

  /** A stretch is remembered from 20 s on, or at once if it carries on from a remembered point. */
  noteHeard(itemId: string, span: HeardSpan): void {
    const { stretch, toSec } = span;
    const passed = this.of(itemId).filter((point) => isListenedPast(point, span));
    if (passed.length === 0 && !isLong(span)) return;

    this.write({ id: stretch.id, itemId, positionSec: toSec, reason: "listening" });
    this.clear(passed.filter(({ id }) => id !== stretch.id));
    const listening = this.of(itemId).filter(({ reason }) => reason === "listening");
    this.clear(listening.slice(MOST_LISTENING_POINTS));
  }

  /** A talk keeps one point for each of these reasons. */
  replace(itemId: string, reason: "sleep" | "skippedToEnd", positionSec: number): void {
    this.clear(this.of(itemId).filter((point) => point.reason === reason));
    this.write({ id: this.newId(), itemId, positionSec, reason });
  }

  /** Where the listener was when a jump completed the talk. */
  skipToEndOf(itemId: string): ReturnPoint | undefined {
    return this.of(itemId).find(({ reason }) => reason === "skippedToEnd");
  }

  /** Also clears the points near these, which would otherwise be offered in their place. */
  dismiss(offered: ReturnPoint[]): void {
    for (const { itemId, positionSec } of offered) {
      this.clear(this.of(itemId).filter((point) => !areFarApart(point.positionSec, positionSec)));
    }
  }

  /** The stamp stays, so that a point survives if its own phone has moved it on meanwhile. */
  clear(points: ReturnPoint[]): void {
    for (const point of points) this.records.save({ ...point, cleared: true });
  }

  private of(itemId: string): ReturnPoint[] {
    return livePointsOf(this.records.all(), itemId);
  }

  private write(point: Omit<ReturnPoint, "cleared" | "updatedAt">): void {
    const updatedAt = this.clock.stamp(this.records.get(point.id)?.updatedAt);
    this.records.save({ ...point, cleared: false, updatedAt });
  }
}
