import {
  type DayOrder,
  isUnreadableSinhala,
  possibleDays,
  provenOrder,
  type QuoteFields,
  quoteFieldsSchema,
  readDay,
} from "@savana/core";
import type { QuoteRow } from "./readQuoteSheet";

type RowProblem =
  | "broken"
  | "noDate"
  | "badDate"
  | "ambiguousDate"
  | "repeatedDay"
  | "takenDay"
  | "noText"
  | "noSource"
  | "tooLong"
  | "unreadable"
  | "notSinhala";

/** A row has either a quote to save, or a problem that keeps it out. */
export interface CheckedRow extends QuoteRow {
  /** The day that it names, or the two that it could name. */
  days: string[];
  quote?: QuoteFields;
  problem?: RowProblem;
}

function check(row: QuoteRow, days: string[]): Pick<CheckedRow, "quote" | "problem"> {
  if (row.isBroken) return { problem: "broken" };
  if (days.length === 0) return { problem: row.cells.showOn ? "badDate" : "noDate" };
  if (days.length > 1) return { problem: "ambiguousDate" };

  const { data: quote, error } = quoteFieldsSchema.safeParse({ ...row.cells, showOn: days[0] });
  if (quote) return { quote };
  if (isUnreadableSinhala(row.cells.textSi)) return { problem: "notSinhala" };
  if (!row.cells.textSi && !row.cells.textEn) return { problem: "noText" };
  if (!row.cells.sourceSi && !row.cells.source) return { problem: "noSource" };
  return { problem: error.issues[0]?.message === "too_long" ? "tooLong" : "unreadable" };
}

function leaveOut(row: CheckedRow, problem: RowProblem): CheckedRow {
  return { ...row, quote: undefined, problem };
}

/** `chosenOrder` is the editor's answer where the sheet's own dates do not settle it. */
export function checkRows(rows: QuoteRow[], chosenOrder?: DayOrder): CheckedRow[] {
  const order = chosenOrder ?? provenOrder(rows.map((row) => readDay(row.cells.showOn)));
  const filledDays = new Set<string>();
  return rows.map((row) => {
    const days = possibleDays(row.cells.showOn, order);
    const checked = { ...row, days, ...check(row, days) };
    if (!checked.quote) return checked;
    if (filledDays.has(checked.quote.showOn)) return leaveOut(checked, "repeatedDay");
    filledDays.add(checked.quote.showOn);
    return checked;
  });
}

export function leaveOutTakenDays(rows: CheckedRow[], takenDays: string[]): CheckedRow[] {
  const taken = new Set(takenDays);
  return rows.map((row) =>
    row.quote && taken.has(row.quote.showOn) ? leaveOut(row, "takenDay") : row,
  );
}

export function quotesIn(rows: CheckedRow[]): QuoteFields[] {
  return rows.flatMap((row) => row.quote ?? []);
}
