import dayjs from "dayjs";
import { daySchema } from "../api/values";
import { searchKey, searchTerms } from "../search/searchKey";
import { formatDate } from "../text/format";
import { LANGUAGES } from "../text/language";

export type DayOrder = "dayFirst" | "monthFirst";

/** The day that a cell names in each order. Where the order does not matter, both are the same. */
type DayReadings = Partial<Record<DayOrder, string>>;

// Longer cells are no date, and the patterns below would be slow on them.
const MAX_CELL_LENGTH = 100;
const TIME_OF_DAY = /[T ]+\d{1,2}:\d\d.*$/;
// A cell that has lost its date format holds the days since this one.
const SPREADSHEET_DAY_ZERO = "1899-12-30";
const SERIAL_NUMBER = /^[3-6]\d{4}$/;
const YEAR_FIRST = /^(\d{4})(?:\W+(\d\d?)\W+(\d\d?)\.?|(\d\d)(\d\d))$/;
// A short year is last only between slashes: 27.02.03 could well be 2027.
const YEAR_LAST = /^(\d\d?)\W+(\d\d?)(?:\W+(\d{4})\.?|\/(\d\d))$/;

function toDay(year = "", month = "", day = ""): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return daySchema.safeParse(`${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`).data;
}

function numbersIn(text: string, pattern: RegExp): string[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean);
}

/** Each month's name in every language. */
export const MONTH_NAMES: string[][] = Array.from({ length: 12 }, (_names, month) =>
  LANGUAGES.map((language) => formatDate(new Date(2000, month), language, "month")),
);

/** From 1 to 12, or else 0. It goes by a word's first sounds, because Sinhala spellings vary. */
function monthNamed(word: string): number {
  const soundsAlike = (name: string): boolean => searchKey([name]).slice(0, 3) === word.slice(0, 3);
  return MONTH_NAMES.findIndex((names) => names.some(soundsAlike)) + 1;
}

/** Such as "3rd Feb 2027", "Wednesday, February 3, 2027" or "2027 පෙබරවාරි 3". */
function readNamedMonth(text: string): string | undefined {
  const words = searchTerms(text.replace(/\d/g, " "));
  const month = words.map(monthNamed).find(Boolean);
  const [first, second, extra] = text.match(/\d+/g) ?? [];
  if (!month || extra) return undefined;
  const [year, day] = first?.length === 4 ? [first, second] : [second, first];
  return toDay(year, String(month), day);
}

function readCertainDay(text: string): string | undefined {
  if (SERIAL_NUMBER.test(text)) {
    return dayjs(SPREADSHEET_DAY_ZERO).add(Number(text), "day").format("YYYY-MM-DD");
  }
  const numbers = numbersIn(text, YEAR_FIRST);
  return numbers ? toDay(...numbers) : readNamedMonth(text);
}

export function readDay(cell: string): DayReadings {
  if (cell.length > MAX_CELL_LENGTH) return {};
  const text = cell.replace(TIME_OF_DAY, "");
  const [first, second, year] = numbersIn(text, YEAR_LAST) ?? [];
  if (year) return { dayFirst: toDay(year, second, first), monthFirst: toDay(year, first, second) };
  const day = readCertainDay(text);
  return { dayFirst: day, monthFirst: day };
}

/** The order that a sheet's own dates prove, as 25/03/2027 does, unless others disagree. */
export function provenOrder(readings: DayReadings[]): DayOrder | undefined {
  const provesDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const provesMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (provesDayFirst === provesMonthFirst) return undefined;
  return provesDayFirst ? "dayFirst" : "monthFirst";
}

/** The day that a cell names, none if it is no date, or two if `order` does not settle it. */
export function possibleDays(cell: string, order?: DayOrder): string[] {
  const readings = readDay(cell);
  const chosen = order && readings[order];
  return chosen ? [chosen] : [...new Set(Object.values(readings))].filter(Boolean);
}
