import { MOST_QUOTES_AT_ONCE, normaliseText, type QuoteFields } from "@savana/core";
import Papa from "papaparse";
import { Problem } from "../api/apiError";
import { extensionOf, readText } from "../files/readText";

type Column = keyof QuoteFields;

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Record<Column, string>;
  /** A stray separator or quotation mark has moved its text out of place. */
  isBroken: boolean;
}

export const SHEET_EXTENSIONS = ".csv,.tsv,.txt";
const SEPARATORS = [",", ";", "\t"];

// A heading is the first of these that it matches, so "Source (English)" is the source.
const HEADINGS: [Column, RegExp][] = [
  ["source", /source|reference|මූලාශ්/i],
  ["textSi", /sinhal|සිංහල|^((text|quote)[\W_]*)?si\W*$/i],
  ["textEn", /english|ඉංග්|^((text|quote)[\W_]*)?en\W*$/i],
  ["showOn", /\bdate\b|^show[\W_]*on$|දිනය/i],
];

/** Where each column is, if this row is the headings. */
function findColumns(row: string[]): Record<Column, number> | undefined {
  const named = row.map((cell) => HEADINGS.find(([, pattern]) => pattern.test(cell))?.[0]);
  if (!named.includes("showOn") || !named.includes("source")) return undefined;
  if (!named.includes("textSi") && !named.includes("textEn")) return undefined;
  return mapColumns((column) => named.indexOf(column));
}

function mapColumns<Value>(valueOf: (column: Column) => Value): Record<Column, Value> {
  return {
    showOn: valueOf("showOn"),
    textSi: valueOf("textSi"),
    textEn: valueOf("textEn"),
    source: valueOf("source"),
  };
}

function rowsBelowHeadings(text: string, delimiter: string): SheetRow[] | undefined {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: normaliseText });
  const headingIndex = data.findIndex(findColumns);
  const headings = data[headingIndex] ?? [];
  const columns = findColumns(headings);
  if (!columns) return undefined;

  const misquoted = new Set(errors.map((error) => error.row));
  return data.flatMap((row, index) => {
    if (index <= headingIndex || !row.some(Boolean)) return [];
    return {
      number: index + 1,
      cells: mapColumns((column) => row[columns[column]] ?? ""),
      isBroken: misquoted.has(index) || row.slice(headings.length).some(Boolean),
    };
  });
}

/** The separator is the one that reveals the headings, wherever titles above them have put them. */
export async function readSheet(file: File): Promise<SheetRow[]> {
  if (!SHEET_EXTENSIONS.split(",").includes(extensionOf(file))) throw new Problem("not_csv");
  const text = await readText(file);
  if (!text.trim()) throw new Problem("no_text");

  for (const separator of SEPARATORS) {
    const rows = rowsBelowHeadings(text, separator);
    if (!rows) continue;
    if (rows.length === 0) throw new Problem("no_rows");
    if (rows.length > MOST_QUOTES_AT_ONCE) throw new Problem("too_many_rows");
    return rows;
  }
  throw new Problem("no_headings");
}
