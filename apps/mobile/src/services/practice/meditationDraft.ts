import { localDay, type MeditationSession, meditationSessionSchema } from "@savana/core";
import type { Device } from "../../device/device";
import type { Records } from "../../stores/records";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { Clock } from "../clock";

export interface DraftDependencies {
  clock: Clock;
  device: Pick<Device, "newId">;
  ownerStorage: StorageArea;
  records: Records;
}

/**
 * The meditation that is under way. It is kept apart from the synced records because a record's
 * day can never change, and its day is known only when it ends. A draft that a kill left behind is
 * saved at the next start, under the id it always had, so never twice.
 */
export class MeditationDraft {
  private readonly stored: StoredValue<MeditationSession | null>;

  constructor(
    private readonly deps: DraftDependencies,
    name: string,
    private readonly shortestSec: number,
  ) {
    this.stored = deps.ownerStorage.value(name, meditationSessionSchema.nullable(), null);
  }

  get session(): MeditationSession | null {
    return this.stored.get();
  }

  begin(itemId: string | null, plannedSec: number): void {
    this.save();
    const id = this.deps.device.newId();
    this.stored.set({ id, itemId, plannedSec, actualSec: 0, ...this.endingAt(Date.now()) });
  }

  note(actualSec: number, atMs: number): void {
    if (this.session) this.stored.set({ ...this.session, actualSec, ...this.endingAt(atMs) });
  }

  /** Writes the record, unless it is too short or has not grown. */
  save(): void {
    const { session } = this;
    const records = this.deps.records.meditationSessions;
    if (!session || session.actualSec < this.shortestSec) return;
    if (session.actualSec > (records.get(session.id)?.actualSec ?? 0)) records.save(session);
  }

  close(): void {
    this.save();
    if (this.session) this.stored.set(null);
  }

  private endingAt(atMs: number): Pick<MeditationSession, "endedAt" | "day"> {
    const correctedMs = this.deps.clock.nowMs() - (Date.now() - atMs);
    return { endedAt: new Date(correctedMs).toISOString(), day: localDay(atMs) };
  }
}
