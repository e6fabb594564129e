import { splitAtMidnight } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { SyncedRecords } from "../../stores/syncedRecords";

// Sums of fractions can fall just short of a whole second.
const ROUNDING_SEC = 1e-6;

const ownLogsSchema = z.object({ day: z.string(), idsByItem: z.record(z.string(), z.string()) });

/** Adds listening time to this phone's own log for the talk and the day. */
export class ListeningLogs {
  /** Other phones' logs for the same talk and day arrive by sync, and must never be added to. */
  private readonly ownLogs: StoredValue<z.infer<typeof ownLogsSchema>>;
  private spareSec = 0;

  constructor(
    private readonly logs: SyncedRecords<"listeningLogs">,
    ownerStorage: StorageArea,
    private readonly newId: () => string,
  ) {
    this.ownLogs = ownerStorage.value("openLogs", ownLogsSchema, { day: "", idsByItem: {} });
  }

  add(itemId: string, seconds: number, endedAtMs: number): void {
    for (const share of splitAtMidnight(seconds, endedAtMs)) {
      const exactSec = share.seconds + this.spareSec;
      const wholeSec = Math.floor(exactSec + ROUNDING_SEC);
      this.spareSec = exactSec - wholeSec;
      if (wholeSec > 0) this.addToLog(itemId, share.day, wholeSec);
    }
  }

  private addToLog(itemId: string, day: string, seconds: number): void {
    const own = this.ownLogs.get();
    const idsByItem = own.day === day ? own.idsByItem : {};

    const log = this.logs.get(idsByItem[itemId] ?? "");
    if (log) return this.logs.save({ ...log, seconds: log.seconds + seconds });

    const id = this.newId();
    this.logs.save({ id, itemId, day, seconds });
    this.ownLogs.set({ day, idsByItem: { ...idsByItem, [itemId]: id } });
  }
}
