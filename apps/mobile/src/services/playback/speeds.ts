import { type ContentSummary, type Speed, speedSchema } from "@savana/core";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection, StoredValue } from "../../stores/storage/storedCollection";

export function startingSpeed(item: ContentSummary, lastChosen: Speed): Speed {
  return item.kind === "meditation" ? 1 : lastChosen;
}

/** Each talk keeps its speed. A new talk starts at the last one chosen, a meditation at 1×. */
export class Speeds {
  readonly byItem: StoredCollection<Speed>;
  readonly lastChosen: StoredValue<Speed>;

  constructor(ownerStorage: StorageArea) {
    this.byItem = ownerStorage.collection("speeds", speedSchema);
    this.lastChosen = ownerStorage.value("lastSpeed", speedSchema, 1);
  }

  of(item: ContentSummary): Speed {
    return this.byItem.get(item.id) ?? startingSpeed(item, this.lastChosen.get());
  }

  choose(item: ContentSummary, speed: Speed): void {
    this.byItem.put(item.id, speed);
    if (item.kind !== "meditation") this.lastChosen.set(speed);
  }

  /** Ties a talk to the speed it starts at, so that a later choice for another leaves it alone. */
  keep(item: ContentSummary): void {
    if (this.byItem.get(item.id) === undefined) this.byItem.put(item.id, this.of(item));
  }
}
