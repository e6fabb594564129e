import {
  type CatalogueItem,
  datesInName,
  dayInName,
  inLanguage,
  MAX_ITEMS_AT_ONCE,
  provenOrder,
  readDay,
  type SkipReason,
} from "@savana/core";
import { type ChangeForMany, changeItems } from "../api/itemsApi";

const NATURAL = new Intl.Collator("en", { numeric: true });

export type SelectedItem = Pick<
  CatalogueItem,
  "id" | "version" | "givenOn" | "fileName" | "titleSi" | "titleEn"
>;

export interface BulkOutcome {
  items: SelectedItem[];
  skipped: { id: string; reasons: (SkipReason | "unsaved")[] }[];
  doneCount: number;
}

interface BulkOptions {
  unsavedIds: string[];
  /** Stops the change after the batch that is under way. */
  signal: AbortSignal;
  onProgress: (done: number, total: number) => void;
}

/**
 * By the day taught, then by file name or title, with "Part 2" before "Part 10". A name such as
 * 03.04.2018 gave its item no day, so here it is read as the others are written, or else day first.
 */
export function inSeriesOrder(items: SelectedItem[]): SelectedItem[] {
  const dates = items.flatMap(({ fileName }) => datesInName(fileName ?? ""));
  const order = provenOrder(dates.map(readDay)) ?? "dayFirst";
  return items
    .map((item) => ({
      item,
      day: item.givenOn ?? dayInName(item.fileName ?? "", order) ?? "",
      name: item.fileName ?? inLanguage(item, "title", "en"),
    }))
    .sort(
      (first, second) =>
        NATURAL.compare(first.day, second.day) || NATURAL.compare(first.name, second.name),
    )
    .map(({ item }) => item);
}

/** An item with unsaved changes is not published, because listeners would get it without them. */
export async function changeMany(
  items: SelectedItem[],
  change: ChangeForMany,
  { unsavedIds, signal, onProgress }: BulkOptions,
): Promise<BulkOutcome> {
  const isPublishing = change.status === "published" || change.scheduledFor !== undefined;
  const unsaved = isPublishing ? items.filter(({ id }) => unsavedIds.includes(id)) : [];
  const waiting = inSeriesOrder(items.filter((item) => !unsaved.includes(item)));
  const skipped: BulkOutcome["skipped"] = unsaved.map(({ id }) => ({ id, reasons: ["unsaved"] }));
  let doneCount = 0;

  while (waiting.length > 0 && !signal.aborted) {
    const batch = waiting.splice(0, MAX_ITEMS_AT_ONCE);
    const result = await changeItems(batch, change);
    skipped.push(...result.skipped);
    doneCount += batch.length - result.skipped.length;
    if (waiting.length > 0) onProgress(doneCount, items.length);
  }
  return { items, skipped, doneCount };
}
