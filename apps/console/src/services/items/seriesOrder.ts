import { type EditorSummary, inLanguage } from "@savana/core";

const NATURAL = new Intl.Collator("en", { numeric: true });

type Orderable = Pick<EditorSummary, "givenOn" | "titleSi" | "titleEn">;

/** By the day taught and then by title, with "Part 2" before "Part 10". */
export function inSeriesOrder<Item extends Orderable>(items: Item[]): Item[] {
  return items.toSorted(
    (first, second) =>
      NATURAL.compare(first.givenOn ?? "", second.givenOn ?? "") ||
      NATURAL.compare(inLanguage(first, "title", "en"), inLanguage(second, "title", "en")),
  );
}
