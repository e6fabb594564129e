import { normaliseText } from "@savana/core";
import Papa from "papaparse";
import type { ProblemCode } from "../../i18n/problems";
import { Problem } from "../api/apiError";
import { extensionOf, readText } from "../files/readText";

export const SHEET_EXTENSIONS = ".csv,.tsv,.txt";
const SEPARATORS = [",", ";", "\t", "|"];

export interface SheetRow<Column extends string> {
  /** As the spreadsheet numbers it. */
  number: number;
  /** Only the columns that the sheet has. */
  cells: Partial<Record<Column, string>>;
  /** A stray separator or quotation mark has moved its text out of place. */
  isBroken: boolean;
}

/** Returns the index of each column if the row is the headings, and otherwise nothing. */
type FindColumns<Column> = (row: string[]) => Map<Column, number> | undefined;

function rowsBelowHeadings<Column extends string>(
  text: string,
  delimiter: string,
  findColumns: FindColumns<Column>,
): SheetRow<Column>[] | undefined {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: normaliseText });
  const headingIndex = data.findIndex(findColumns);
  const headings = data[headingIndex] ?? [];
  const columns = findColumns(headings);
  if (!columns) return undefined;

  const misquoted = new Set(errors.map((error) => error.row));
  return data.flatMap((row, index) => {
    if (index <= headingIndex || !row.some(Boolean)) return [];
    const cells: SheetRow<Column>["cells"] = {};
    for (const [column, position] of columns) cells[column] = row[position] ?? "";
    const isBroken = misquoted.has(index) || row.slice(headings.length).some(Boolean);
    return { number: index + 1, cells, isBroken };
  });
}

/** Tries each separator until one gives a row of headings. Rows above the headings are ignored. */
export async function readSheet<Column extends string>(
  file: File,
  findColumns: FindColumns<Column>,
  noHeadingsProblem: ProblemCode,
): Promise<SheetRow<Column>[]> {
  if (!SHEET_EXTENSIONS.split(",").includes(extensionOf(file))) throw new Problem("not_csv");
  const text = await readText(file);
  if (!text.trim()) throw new Problem("no_text");

  for (const separator of SEPARATORS) {
    const rows = rowsBelowHeadings(text, separator, findColumns);
    if (rows?.length === 0) throw new Problem("no_rows");
    if (rows) return rows;
  }
  throw new Problem(noHeadingsProblem);
}
