import { type DayOrder, MONTH_NAMES, possibleDays } from "./readDay";

const FOLDERS_AND_EXTENSION = /^.*\/|\.\w+$/g;
const YEAR = "(?:19|20)\\d\\d";
const DAY = "\\d\\d?(?:st|nd|rd|th)?";
const SHORT_MONTHS = "jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec";
export const MONTH_PATTERN = `(?<![a-z])(?:${MONTH_NAMES.flat().join("|")}|${SHORT_MONTHS})`;

// A date stands apart from other digits, except that recorders add the time: 20180214183000.
const DATE_PATTERNS = [
  `${YEAR}([-. ]?)\\d\\d\\1\\d\\d`,
  `${YEAR}([-.])\\d\\d?\\1\\d\\d?`,
  `\\d\\d?([-. ])\\d\\d?\\1${YEAR}`,
  `(?<!part )${DAY}[-. ]?${MONTH_PATTERN}[-., ]*${YEAR}`,
  `${MONTH_PATTERN}[-. ]?${DAY}[-., ]+${YEAR}`,
  `${YEAR}[-. ]?${MONTH_PATTERN}[-. ]?${DAY}`,
].map((pattern) => new RegExp(`(?<!\\d)${pattern}(?=(\\d{6})?(\\D|$))`, "i"));

/** The parts of a file's name that look like dates. Its folders may be dated for other reasons. */
export function datesInName(filePath: string): string[] {
  const name = filePath.replace(FOLDERS_AND_EXTENSION, "").replaceAll("_", " ");
  return DATE_PATTERNS.flatMap((pattern) => pattern.exec(name)?.[0] ?? []);
}

/** The day in a file's name, if it can be read in only one way or `order` settles it. */
export function dayInName(filePath: string, order?: DayOrder): string | null {
  const [day, another] = new Set(
    datesInName(filePath).flatMap((date) => possibleDays(date, order)),
  );
  return day && !another ? day : null;
}
