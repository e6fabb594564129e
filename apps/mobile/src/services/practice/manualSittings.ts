import { type MeditationSession, removedSession } from "@savana/core";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";

/** Sittings that were done without the phone, and entered afterwards. */
export class ManualSittings {
  constructor(
    private readonly sessions: SyncedRecords<"meditationSessions">,
    private readonly clock: Clock,
    private readonly newId: () => string,
  ) {}

  add(day: string, minutes: number): void {
    this.sessions.save({
      id: this.newId(),
      itemId: null,
      plannedSec: minutes * 60,
      actualSec: minutes * 60,
      endedAt: this.clock.stamp(),
      day,
      isManual: true,
    });
  }

  remove(session: MeditationSession): void {
    this.sessions.save(removedSession(session, this.clock.stamp()));
  }
}
