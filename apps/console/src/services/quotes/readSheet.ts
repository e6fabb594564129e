import {
  hasSinhalaLetters,
  MOST_QUOTES_AT_ONCE,
  normaliseText,
  type QuoteFields,
} from "@savana/core";
import Papa from "papaparse";
import { Problem } from "../api/apiError";
import { extensionOf, readText } from "../files/readText";

/** `eitherText` is a column of quotes whose heading names no language. */
type Column = keyof QuoteFields | "eitherText";

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Record<keyof QuoteFields, string>;
  /** A stray separator or quotation mark has moved its text out of place. */
  isBroken: boolean;
}

export const SHEET_EXTENSIONS = ".csv,.tsv,.txt";
const SEPARATORS = [",", ";", "\t"];

// A heading is the first of these that it matches, so "Source (English)" is the source.
const HEADINGS: [Column, RegExp][] = [
  ["sourceSi", /(source|reference|මූලාශ්\S{1,4})[ (_-]{0,3}(si|සිංහල)|(sinhala|සිංහල) (source|මූලාශ්)/i],
  ["source", /source|reference|මූලාශ්/i],
  ["textSi", /sinhal|සිංහල|^((text|quote)[\W_]*)?si\W*$/i],
  ["textEn", /english|ඉංග්|^((text|quote)[\W_]*)?en\W*$/i],
  ["showOn", /\bdate\b|^show[\W_]*on$|දිනය/i],
  ["eitherText", /^(quot(e|ation)s?|text|දහම් පදය?)$/i],
];

function columnNamed(heading: string): Column | undefined {
  return HEADINGS.find(([, pattern]) => pattern.test(heading))?.[0];
}

/** Where each column is, if this row is the headings. */
function findColumns(row: string[]): Map<Column, number> | undefined {
  const columns = new Map<Column, number>();
  // The shortest comes last and wins, so "Date" is taken and not "Date added".
  for (const heading of row.toSorted((first, second) => second.length - first.length)) {
    const column = columnNamed(heading);
    if (column) columns.set(column, row.indexOf(heading));
  }
  if (columns.has("textSi") || columns.has("textEn")) columns.delete("eitherText");
  else if (!columns.has("eitherText")) return undefined;
  return columns.has("showOn") && columns.has("source") ? columns : undefined;
}

function cellsOf(row: string[], columns: Map<Column, number>): SheetRow["cells"] {
  const cell = (column: Column): string => row[columns.get(column) ?? -1] ?? "";
  const text = cell("eitherText");
  const isEnglish = /[a-z]/i.test(text) && !hasSinhalaLetters(text);
  return {
    showOn: cell("showOn"),
    textSi: text && !isEnglish ? text : cell("textSi"),
    textEn: isEnglish ? text : cell("textEn"),
    sourceSi: cell("sourceSi"),
    source: cell("source"),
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
      cells: cellsOf(row, columns),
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
