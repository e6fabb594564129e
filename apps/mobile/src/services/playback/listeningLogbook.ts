import { splitAtMidnight } from "@savana/core";
import { z } from "zod";
import type { Device } from "../../device/device";
import type { Records } from "../../stores/records";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";

// Sums of fractions can fall a hair short of a whole second.
const ROUNDING_SEC = 1e-6;

const openRowsSchema = z.object({ day: z.string(), idsByItem: z.record(z.string(), z.string()) });
type OpenRows = z.infer<typeof openRowsSchema>;

interface Dependencies {
  device: Pick<Device, "newId">;
  ownerStorage: StorageArea;
  records: Records;
}

/** Adds listening to this phone's own log row for the talk and the day. */
export class ListeningLogbook {
  /** Other phones' rows for the same talk and day arrive by sync, and must never be added to. */
  private readonly openRows: StoredValue<OpenRows>;
  private spareSec = 0;

  constructor(private readonly deps: Dependencies) {
    const none = { day: "", idsByItem: {} };
    this.openRows = deps.ownerStorage.value("openLogs", openRowsSchema, none);
  }

  add(itemId: string, seconds: number, endedAtMs: number): void {
    for (const share of splitAtMidnight(seconds, endedAtMs)) {
      const exactSec = share.seconds + this.spareSec;
      const wholeSec = Math.floor(exactSec + ROUNDING_SEC);
      this.spareSec = exactSec - wholeSec;
      if (wholeSec > 0) this.addToRow(itemId, share.day, wholeSec);
    }
  }

  private addToRow(itemId: string, day: string, seconds: number): void {
    const logs = this.deps.records.listeningLogs;
    const open = this.openRows.get();
    const idsByItem = open.day === day ? open.idsByItem : {};

    const row = logs.get(idsByItem[itemId] ?? "");
    if (row) return logs.save({ ...row, seconds: row.seconds + seconds });

    const id = this.deps.device.newId();
    logs.save({ id, itemId, day, seconds });
    this.openRows.set({ day, idsByItem: { ...idsByItem, [itemId]: id } });
  }
}
