import {
  type CatalogueItem,
  datesInName,
  dayInName,
  inLanguage,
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
  unsavedIds: string[],
): Promise<BulkOutcome> {
  const isPublishing = change.status === "published" || change.scheduledFor !== undefined;
  const unsaved = isPublishing ? items.filter(({ id }) => unsavedIds.includes(id)) : [];
  const others = items.filter((item) => !unsaved.includes(item));
  const { skipped } = await changeItems(inSeriesOrder(others), change);
  return {
    items,
    skipped: [...unsaved.map(({ id }) => ({ id, reasons: ["unsaved" as const] })), ...skipped],
  };
}
