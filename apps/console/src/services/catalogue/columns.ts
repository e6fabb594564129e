// The catalogue sheet's columns: their headings, and how an item is written under them.
import {
  type CatalogueFields,
  type CatalogueItem,
  inLanguage,
  type Language,
  LANGUAGES,
  MONTH_PATTERN,
  type Names,
} from "@savana/core";
import Papa from "papaparse";
import { TRANSLATIONS } from "../../i18n";
import { Problem } from "../api/apiError";

export const FIELD_COLUMNS = [
  "titleSi",
  "titleEn",
  "descriptionSi",
  "descriptionEn",
  "speaker",
  "topics",
  "seriesId",
  "seriesPosition",
  "givenOn",
  "spokenLanguage",
  "kind",
] as const;
export type FieldColumn = (typeof FIELD_COLUMNS)[number];

const COLUMNS = ["id", "fileName", ...FIELD_COLUMNS, "version"] as const;
export type Column = (typeof COLUMNS)[number];

const FORMULA = /^'*([=+\-@＝＋－＠]|(true|false)$)/i;
// The only words in "14 Feb 2018", "6 PM" and "1e5".
const WORDS_OF_NUMBERS = new RegExp(`${MONTH_PATTERN}|[ap]m|e`, "gi");

/** A spreadsheet would run it as a formula, or turn it into a number or a date. */
function needsApostrophe(text: string): boolean {
  const isNumeric = /\d/.test(text) && !/\p{L}/u.test(text.replace(WORDS_OF_NUMBERS, ""));
  return isNumeric || FORMULA.test(text);
}

function protectText(text: string): string {
  return needsApostrophe(text) ? `'${text}` : text;
}

export function unprotectText(cell: string): string {
  return cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell;
}

export function headingsIn(language: Language): Record<Column, string> {
  const { item, languages, catalogue } = TRANSLATIONS[language];
  return {
    id: "ID",
    fileName: catalogue.fileName,
    titleSi: `${item.title} (${languages.si})`,
    titleEn: `${item.title} (${languages.en})`,
    descriptionSi: `${item.description} (${languages.si})`,
    descriptionEn: `${item.description} (${languages.en})`,
    speaker: item.speaker,
    topics: item.topics,
    seriesId: item.seriesId,
    seriesPosition: item.seriesPosition,
    givenOn: item.givenOn,
    spokenLanguage: item.spokenLanguage,
    kind: item.kind,
    version: catalogue.version,
  };
}

/** For comparing words without regard to case, spaces and punctuation. */
export function simplify(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, "");
}

const COLUMN_BY_HEADING = new Map(
  LANGUAGES.flatMap((language) =>
    COLUMNS.map((column) => [simplify(headingsIn(language)[column]), column] as const),
  ),
);

/** Headings may be in either language. A sheet needs the ID and one column that can be edited. */
export function findColumns(row: string[]): Map<Column, number> | undefined {
  const named = row.map((heading) => COLUMN_BY_HEADING.get(simplify(heading)));
  const found = named.filter((column) => column !== undefined);
  if (!found.includes("id") || !FIELD_COLUMNS.some((column) => found.includes(column))) {
    return undefined;
  }
  if (new Set(found).size < found.length) throw new Problem("repeated_heading");
  return new Map(found.map((column) => [column, named.indexOf(column)]));
}

export function cellOf(
  item: CatalogueFields,
  column: FieldColumn,
  names: Names,
  language: Language,
): string {
  switch (column) {
    case "kind":
      return TRANSLATIONS[language].kind[item.kind];
    case "spokenLanguage":
      return item.spokenLanguage ? TRANSLATIONS[language].languages[item.spokenLanguage] : "";
    case "topics":
      return item.topics.join("; ");
    case "seriesId": {
      const series = names.series.find(({ id }) => id === item.seriesId);
      return series ? inLanguage(series, "title", language) : "";
    }
    default:
      return String(item[column] ?? "");
  }
}

/** CSV with a byte order mark, without which Excel does not read it as UTF-8. */
export function writeCatalogue(items: CatalogueItem[], names: Names, language: Language): string {
  const headings = COLUMNS.map((column) => headingsIn(language)[column]);
  const rows = items.map((item) => {
    const fields = FIELD_COLUMNS.map((column) => {
      const cell = cellOf(item, column, names, language);
      return column === "givenOn" || column === "seriesPosition" ? cell : protectText(cell);
    });
    return [item.id, protectText(item.fileName ?? ""), ...fields, String(item.version)];
  });
  return Papa.BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], { quotes: true });
}
