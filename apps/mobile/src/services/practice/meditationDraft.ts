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
 * The meditation that is under way. It counts on the day it began. A draft that a kill left behind
 * is saved at the next start, under the id it always had, so never twice.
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

  begin(itemId: string | null, plannedSec: number, atMs = Date.now()): void {
    const id = this.deps.device.newId();
    const endedAt = this.serverTimeOf(atMs);
    this.replace({ id, itemId, plannedSec, actualSec: 0, endedAt, day: localDay(atMs) });
  }

  /** Saves the present draft, and goes on with another. */
  replace(session: MeditationSession): void {
    this.save();
    this.stored.set(session);
  }

  /** Removes the draft without saving it, and returns it. */
  take(): MeditationSession | null {
    const { session } = this;
    if (session) this.stored.set(null);
    return session;
  }

  note(actualSec: number, atMs: number): void {
    const { session } = this;
    if (session) this.stored.set({ ...session, actualSec, endedAt: this.serverTimeOf(atMs) });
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
    this.take();
  }

  private serverTimeOf(atMs: number): string {
    return new Date(this.deps.clock.nowMs() - (Date.now() - atMs)).toISOString();
  }
}
