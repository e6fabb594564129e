import { type ContentSummary, isNearEnd, startPosition } from "@savana/core";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";

export interface Moment {
  itemId: string;
  positionSec: number;
}

export interface StartingPoint {
  startSec: number;
  /** The listener's place. It is later than `startSec` by the step back, which is never stored. */
  placeSec: number;
}

/** Where the listener is in each talk. */
export class Places {
  private picked: Moment | null = null;

  constructor(
    private readonly states: SyncedRecords<"playbackStates">,
    private readonly clock: Clock,
  ) {}

  savedSec(item: ContentSummary): number {
    return this.states.get(item.id)?.positionSec ?? 0;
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

  /** A seek in a talk that is not loaded. Playing it next starts exactly there. */
  pick(item: ContentSummary, positionSec: number): void {
    this.picked = { itemId: item.id, positionSec };
    this.save(item, positionSec);
  }

  takeStart(item: ContentSummary): StartingPoint {
    const savedSec = this.savedSec(item);
    const durationSec = item.durationSec ?? 0;
    const wasPicked = this.picked?.itemId === item.id && this.picked.positionSec === savedSec;
    this.picked = null;
    if (wasPicked && savedSec < durationSec) return { startSec: savedSec, placeSec: savedSec };
    return {
      startSec: startPosition(savedSec, durationSec),
      placeSec: isNearEnd(savedSec, durationSec) ? 0 : savedSec,
    };
  }
}
