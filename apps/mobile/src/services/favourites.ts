import type { SyncedRecords } from "../stores/syncedRecords";
import type { Clock } from "./clock";

export class Favourites {
  constructor(
    private readonly records: SyncedRecords<"favourites">,
    private readonly clock: Clock,
  ) {}

  set(itemId: string, isFavourite: boolean): void {
    const updatedAt = this.clock.stamp(this.records.get(itemId)?.updatedAt);
    this.records.save({ itemId, isFavourite, updatedAt });
  }
}
