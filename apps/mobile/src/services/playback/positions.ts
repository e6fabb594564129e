import { areFarApart, type ContentSummary, isNearEnd, type ReturnPoint } from "@savana/core";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";
import type { ReturnPoints } from "./returnPoints";

const UNDO_WITHIN_MS = 60_000;

/** Where the listener is in each talk, and which talks are completed. */
export class Positions {
  readonly store: SyncedRecords<"playbackStates">["store"];

  constructor(
    private readonly states: SyncedRecords<"playbackStates">,
    private readonly returnPoints: ReturnPoints,
    private readonly clock: Clock,
  ) {
    this.store = states.store;
  }

  savedSec(itemId: string): number {
    return this.states.get(itemId)?.positionSec ?? 0;
  }

  /** Only for playing and seeking: a fresh stamp makes this position win over other phones'. */
  save(item: ContentSummary, positionSec: number): void {
    if (isNearEnd(positionSec, item.durationSec ?? 0)) this.write(item, positionSec, true);
    else this.write(item, positionSec);
  }

  /** A jump past 95% completes the talk, and going back from that jump undoes it. */
  saveJump(item: ContentSummary, toSec: number): void {
    const isToEnd = isNearEnd(toSec, item.durationSec ?? 0);
    const skip = this.returnPoints.skipToEndOf(item.id);
    if (skip && !isToEnd && this.isGoingBack(skip, toSec)) {
      this.returnPoints.clear([skip]);
      return this.write(item, toSec, false);
    }
    if (isToEnd && !this.states.get(item.id)?.completed) {
      this.returnPoints.replace(item.id, "skippedToEnd", this.savedSec(item.id));
    }
    this.save(item, toSec);
  }

  markHeard(item: ContentSummary): void {
    this.write(item, item.durationSec ?? 0, true);
  }

  markUnheard(item: ContentSummary): void {
    this.write(item, 0, false);
  }

  /** Any seek counts just after the jump. Later only a seek to where it came from does. */
  private isGoingBack(skip: ReturnPoint, toSec: number): boolean {
    const isJustAfter = this.clock.nowMs() - Date.parse(skip.updatedAt) < UNDO_WITHIN_MS;
    return isJustAfter || !areFarApart(skip.positionSec, toSec);
  }

  /** Without `completed`, the flag and its stamp stay as they are. */
  private write(item: ContentSummary, positionSec: number, completed?: boolean): void {
    const before = this.states.get(item.id);
    this.states.save({
      itemId: item.id,
      kind: item.kind,
      positionSec,
      updatedAt: this.clock.stamp(before?.updatedAt),
      completed: completed ?? before?.completed ?? false,
      completedChangedAt:
        completed === undefined
          ? before?.completedChangedAt
          : this.clock.stamp(before?.completedChangedAt ?? before?.updatedAt),
    });
  }
}
