import {
  type CatalogueChange,
  type CatalogueFields,
  type CatalogueItem,
  type DayOrder,
  isAudioKind,
  LANGUAGES,
  MAX_CATALOGUE_ROWS,
  type Names,
  normaliseText,
  provenOrder,
  readDay,
} from "@savana/core";
import { Problem } from "../api/apiError";
import { readSheet, type SheetRow } from "../sheets/readSheet";
import {
  cellOf,
  type Column,
  FIELD_COLUMNS,
  type FieldColumn,
  findColumns,
  unprotectText,
} from "./columns";
import { type CellProblem, hasLostLetters, readCell } from "./readCell";

export interface ChangedRow {
  number: number;
  item: CatalogueItem;
  edits: Partial<CatalogueFields>;
  /** The item was saved after the sheet was exported, so the row may undo that save. */
  isStale: boolean;
}

export interface RefusedRow {
  number: number;
  problem:
    | CellProblem
    | "broken"
    | "unknownId"
    | "repeatedId"
    | "neededToPublish"
    | "kind"
    | "positionTaken";
  column?: Column;
  cell?: string;
}

export interface ImportPreview {
  changed: ChangedRow[];
  refused: RefusedRow[];
  unchangedCount: number;
  /** These fields stay as they are. */
  missingColumns: FieldColumn[];
}

export interface Library {
  items: CatalogueItem[];
  names: Names;
}

/** Re-saving a sheet can change these, and nobody could see the difference in a preview. */
function withPlainSpaces(text: string): string {
  return normaliseText(text).replace(/\r\n?/g, "\n").replaceAll("\u00A0", " ");
}

function isAsExported(
  cell: string,
  item: CatalogueItem,
  column: FieldColumn,
  names: Names,
): boolean {
  return LANGUAGES.some(
    (language) => cell === withPlainSpaces(cellOf(item, column, names, language)),
  );
}

/** A rule about the whole item that the edits break. */
function brokenRule(
  item: CatalogueItem,
  edits: ChangedRow["edits"],
): "kind" | "neededToPublish" | undefined {
  const { kind, titleSi, titleEn } = { ...item, ...edits };
  if (edits.kind && !(isAudioKind(kind) && isAudioKind(item.kind))) return "kind";
  const isIncomplete = (!titleSi && !titleEn) || (isAudioKind(kind) && edits.speaker === "");
  return isIncomplete && (item.status === "published" || item.scheduledFor)
    ? "neededToPublish"
    : undefined;
}

function compareRow(
  { number, cells }: SheetRow<Column>,
  item: CatalogueItem,
  names: Names,
  dayOrder?: DayOrder,
): ChangedRow | RefusedRow {
  const edits: ChangedRow["edits"] = {};
  for (const column of FIELD_COLUMNS) {
    const cell = cells[column] && withPlainSpaces(unprotectText(cells[column]));
    if (cell === undefined || isAsExported(cell, item, column, names)) continue;
    if (hasLostLetters(cell, String(item[column])))
      return { number, column, cell, problem: "lostLetters" };
    const reading = readCell(column, cell, names, dayOrder);
    if ("problem" in reading) return { number, column, cell, problem: reading.problem };
    if (JSON.stringify(reading.value) !== JSON.stringify(item[column])) {
      Object.assign(edits, { [column]: reading.value });
    }
  }
  if (edits.seriesId === null) edits.seriesPosition = null;
  if (edits.seriesPosition && !(edits.seriesId ?? item.seriesId)) {
    return { number, problem: "unknownSeries" };
  }
  const problem = brokenRule(item, edits);
  return problem
    ? { number, problem }
    : { number, item, edits, isStale: Number(cells.version || item.version) < item.version };
}

function itemsAfter(rows: ChangedRow[], items: CatalogueItem[]): CatalogueItem[] {
  const editsById = new Map(rows.map(({ item, edits }) => [item.id, edits]));
  return items.map((item) => ({ ...item, ...editsById.get(item.id) }));
}

/** A row with a series and no position goes to the end of that series. */
function fillBlankPositions(rows: ChangedRow[], items: CatalogueItem[]): void {
  const lastPositions = new Map<string | null, number>();
  for (const { seriesId, seriesPosition } of itemsAfter(rows, items)) {
    lastPositions.set(seriesId, Math.max(lastPositions.get(seriesId) ?? 0, seriesPosition ?? 0));
  }
  for (const { item, edits } of rows) {
    const { seriesId, seriesPosition } = { ...item, ...edits };
    if (!seriesId || seriesPosition) continue;
    edits.seriesPosition = (lastPositions.get(seriesId) ?? 0) + 1;
    lastPositions.set(seriesId, edits.seriesPosition);
  }
}

/** The rows that move an item to a position which another item would also have. */
function rowsWithTies(rows: ChangedRow[], items: CatalogueItem[]): ChangedRow[] {
  const keyOf = (item: CatalogueFields): string => `${item.seriesId} ${item.seriesPosition}`;
  const counts = new Map<string, number>();
  for (const key of itemsAfter(rows, items).map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  const tied = rows.filter(
    ({ item, edits }) =>
      (edits.seriesId || edits.seriesPosition) && counts.get(keyOf({ ...item, ...edits })) !== 1,
  );
  if (tied.length === 0) return [];
  // A refused row's item keeps its old position, which another row may have asked for.
  const others = rows.filter((row) => !tied.includes(row));
  return [...tied, ...rowsWithTies(others, items)];
}

/** `chosenOrder` is the editor's answer where the sheet's own dates do not settle it. */
export async function previewImport(
  file: File,
  { items, names }: Library,
  chosenOrder?: DayOrder,
): Promise<ImportPreview> {
  const rows = await readSheet(file, findColumns, "no_catalogue_headings");
  if (rows.length > MAX_CATALOGUE_ROWS) throw new Problem("too_many_catalogue_rows");
  const dayOrder =
    chosenOrder ?? provenOrder(rows.map(({ cells }) => readDay(cells.givenOn ?? "")));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const seenIds = new Set<string>();

  const results = rows.map((row): ChangedRow | RefusedRow => {
    const { number, cells } = row;
    const item = itemsById.get(cells.id?.toLowerCase() ?? "");
    if (row.isBroken) return { number, problem: "broken" };
    if (!item) return { number, problem: "unknownId" };
    if (seenIds.has(item.id)) return { number, problem: "repeatedId" };
    seenIds.add(item.id);
    return compareRow(row, item, names, dayOrder);
  });

  const accepted = results.filter((row) => "edits" in row);
  const edited = accepted.filter(({ edits }) => Object.keys(edits).length > 0);
  fillBlankPositions(edited, items);
  const tied = rowsWithTies(edited, items);
  return {
    changed: edited.filter((row) => !tied.includes(row)),
    refused: [
      ...results.filter((row) => "problem" in row),
      ...tied.map(({ number }) => ({ number, problem: "positionTaken" as const })),
    ],
    unchangedCount: accepted.length - edited.length,
    missingColumns: FIELD_COLUMNS.filter((column) => rows[0]?.cells[column] === undefined),
  };
}

export function changesIn({ changed }: ImportPreview): CatalogueChange[] {
  return changed.map(({ item, edits }) => ({ ...edits, id: item.id, version: item.version }));
}
