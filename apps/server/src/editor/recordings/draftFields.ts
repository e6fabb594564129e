import path from "node:path";
import {
  daySchema,
  hasSinhalaLetters,
  type ItemFields,
  itemFieldsSchema,
  looksLikeOldFont,
} from "@savana/core";

// What CD rippers and recorders write by themselves.
const AUTOMATIC_NAME =
  /^((audio ?)?track|untitled|unknown|(new )?rec(ording)?|voice|audio)?\P{L}*$/iu;
// What a wrong encoding leaves: replacement marks, control characters, UTF-8 read as Latin-1
// ("à¶¸"), or UTF-16 read from the wrong byte, which gives Chinese characters.
const GARBLED = /\uFFFD|\?{3}|\p{Cc}|[Â-ï][\u00A1-\u00BF€]|\p{Script=Han}/u;

const YEAR_FIRST = /(?<!\d)((?:19|20)\d\d)([-_. ]?)(\d\d)\2(\d\d)(?!\d)/;
const YEAR_LAST = /(?<!\d)(\d\d?)([-_. ])(\d\d?)\2((?:19|20)\d\d)(?!\d)/;
const NAMED_MONTH =
  /(?<!\d)(\d\d?)(?:st|nd|rd|th)?[-_. ]?([a-z]{3,9})[-_., ]*((?:19|20)\d\d)(?!\d)/;
const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );

export type DraftTitle = Pick<ItemFields, "titleSi" | "titleEn">;

function toTitle(text: string): string | null {
  return itemFieldsSchema.shape.titleEn.safeParse(text).data ?? null;
}

/** The title in a recording's tag, or null if a listener could make nothing of it. */
export function readableTag(tag = ""): string | null {
  const text = tag.trim();
  const isUnreadable = AUTOMATIC_NAME.test(text) || GARBLED.test(text) || looksLikeOldFont(text);
  return isUnreadable ? null : toTitle(text);
}

/** The tag comes first. One that other files share names an album, so a real file name is better. */
export function draftTitle(fileName: string, tag: string | null, isTagShared = false): DraftTitle {
  const name = path.parse(fileName).name.replace(/[_\s]+/g, " ");
  const prefersName = tag === null || (isTagShared && !AUTOMATIC_NAME.test(name));
  const title = prefersName ? toTitle(name) : tag;
  return title !== null && hasSinhalaLetters(title)
    ? { titleSi: title, titleEn: null }
    : { titleSi: null, titleEn: title };
}

/** Every way of reading the date in a name, as year, month and day. */
function possibleDates(name: string): (string | undefined)[][] {
  const [, year, , month, day] = YEAR_FIRST.exec(name) ?? [];
  const [, first, , second, lastYear] = YEAR_LAST.exec(name) ?? [];
  const [, namedDay, monthName = "", namedYear] = NAMED_MONTH.exec(name.toLowerCase()) ?? [];
  const namedMonth = MONTHS.findIndex((each) => each.startsWith(monthName)) + 1;
  return [
    [year, month, day],
    [lastYear, second, first],
    [lastYear, first, second],
    [namedYear, String(namedMonth), namedDay],
  ];
}

/** The day in a file's name, if it can be read in only one way. */
export function dayInName(fileName: string): string | null {
  const days = possibleDates(fileName)
    .map((parts) => parts.map((part = "") => part.padStart(2, "0")).join("-"))
    .filter((day) => daySchema.safeParse(day).success);
  return new Set(days).size === 1 ? (days[0] ?? null) : null;
}
