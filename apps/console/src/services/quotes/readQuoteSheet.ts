import { hasSinhalaLetters, MAX_QUOTES_AT_ONCE, type QuoteFields } from "@savana/core";
import { Problem } from "../api/apiError";
import { readSheet, type SheetRow } from "../sheets/readSheet";

/** `eitherText` is a column of quotes whose heading names no language. */
type Column = keyof QuoteFields | "eitherText";

export interface QuoteRow extends SheetRow<Column> {
  cells: Record<keyof QuoteFields, string>;
}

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
  // The shortest matching heading is used, so "Date" is taken and not "Date added".
  for (const heading of row.toSorted((first, second) => second.length - first.length)) {
    const column = columnNamed(heading);
    if (column) columns.set(column, row.indexOf(heading));
  }
  if (columns.has("textSi") || columns.has("textEn")) columns.delete("eitherText");
  else if (!columns.has("eitherText")) return undefined;
  return columns.has("showOn") && columns.has("source") ? columns : undefined;
}

function quoteCells({ cells }: SheetRow<Column>): QuoteRow["cells"] {
  const cell = (column: Column): string => cells[column] ?? "";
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

export async function readQuoteSheet(file: File): Promise<QuoteRow[]> {
  const rows = await readSheet(file, findColumns, "no_headings");
  if (rows.length > MAX_QUOTES_AT_ONCE) throw new Problem("too_many_rows");
  return rows.map((row) => ({ ...row, cells: quoteCells(row) }));
}
