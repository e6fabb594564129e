import { type ContentSummary, isNearEnd, type PlaybackState, startPosition } from "@savana/core";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";

/** Where the listener is in each talk. */
export class Places {
  constructor(
    private readonly states: SyncedRecords<PlaybackState>,
    private readonly clock: Clock,
  ) {}

  savedSec(item: ContentSummary): number {
    return this.states.get(item.id)?.positionSec ?? 0;
  }

  startSec(item: ContentSummary): number {
    return startPosition(this.savedSec(item), item.durationSec ?? 0);
  }

  /** Only for playing and seeking: a fresh stamp makes this place win over other phones'. */
  save(item: ContentSummary, exactSec: number): void {
    const before = this.states.get(item.id);
    const positionSec = Math.floor(exactSec);
    this.states.save({
      itemId: item.id,
      kind: item.kind,
      positionSec,
      completed: before?.completed === true || isNearEnd(positionSec, item.durationSec ?? 0),
      updatedAt: this.clock.stamp(before?.updatedAt),
    });
  }
}
