import { Injectable } from "@nestjs/common";
import type { CatalogueChange } from "@savana/core";
import { Database } from "../../database/database";
import { conflict, invalidInput, notFound } from "../../http/refusal";
import { ItemsRepository } from "../items/items.repository";
import { hasTiedPosition, seriesIds } from "../items/seriesPositions";
import { applyChange, type StoredItem } from "../items/storedItem";
import { requireUnchanged } from "../versions";

function changedItem(
  item: StoredItem,
  change: CatalogueChange,
  knownSeries: Set<string>,
): StoredItem {
  requireUnchanged(item, change.version);
  const changed = applyChange(item, change);
  // A book has a media file and an article has none, and an import writes no files.
  if ((changed.kind === "book") !== (item.kind === "book")) throw invalidInput({ kind: "invalid" });
  if (changed.seriesId && !knownSeries.has(changed.seriesId))
    throw invalidInput({ seriesId: "invalid" });
  if ((changed.seriesId === null) !== (changed.seriesPosition === null)) {
    throw invalidInput({ seriesPosition: "invalid" });
  }
  return changed;
}

@Injectable()
export class CatalogueService {
  constructor(
    private readonly database: Database,
    private readonly repository: ItemsRepository,
  ) {}

  /** Saves every change or none. Positions are taken as given, and no other item moves. */
  import(changes: CatalogueChange[]): Promise<void> {
    return this.database.transaction(async (sql) => {
      const ids = changes.map(({ id }) => id);
      const locked = await this.repository.lock(sql, ids, "label");
      const items = new Map(locked.map((item) => [item.id, item]));
      const knownSeries = await seriesIds(sql);
      const changed = changes.map((change) => {
        const item = items.get(change.id);
        if (!item) throw notFound();
        return changedItem(item, change, knownSeries);
      });
      await this.repository.save(sql, changed);
      if (await hasTiedPosition(sql, ids)) {
        throw conflict("position_taken", "Two items would have the same position in a series.");
      }
    });
  }
}
