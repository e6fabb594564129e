import {
  type CatalogueFields,
  catalogueFieldsSchema,
  CONTENT_KINDS,
  type DayOrder,
  isUnreadableSinhala,
  type LabelType,
  LANGUAGES,
  type Names,
  possibleDays,
  SPOKEN_LANGUAGES,
} from "@savana/core";
import { TRANSLATIONS } from "../../i18n";
import { type FieldColumn, simplify } from "./columns";

export type CellProblem =
  | "ambiguousDate"
  | "badDate"
  | "unknownSeries"
  | "lostLetters"
  | "notSinhala"
  | "tooLong"
  | "invalid";

type Reading<Value> = { value: Value } | { problem: CellProblem };

const LAST_ASCII_CODE = 127;
// In plain CSV, Excel writes "?" for each Sinhala or Pali letter. "#NAME?" is a failed formula.
const LOST_LETTERS = /\?{3}|\uFFFD|^#([A-Z/0]+[?!]|N\/A)$/;

export function hasLostLetters(cell: string, original: string): boolean {
  const isLost = (letter: string, index: number): boolean =>
    letter === "?" && original.charCodeAt(index) > LAST_ASCII_CODE;
  return (
    LOST_LETTERS.test(cell) || (cell.length === original.length && cell.split("").some(isLost))
  );
}

/** The stored name of a speaker or topic that is typed in either language. Any other name is new. */
function storedName(type: LabelType, typed: string, { labels }: Names): string {
  const ofType = labels.filter((label) => label.type === type);
  if (ofType.some(({ name }) => name === typed)) return typed;
  const label = ofType.find(({ name, nameSi, nameEn }) =>
    [name, nameSi, nameEn].some((each) => each?.toLowerCase() === typed.toLowerCase()),
  );
  return label?.name ?? typed;
}

/** The code of a kind or a spoken language that is typed in either language. */
function codeOf(typed: string): string {
  const isTyped = (word: string): boolean => simplify(word) === simplify(typed);
  for (const { kind, languages } of LANGUAGES.map((language) => TRANSLATIONS[language])) {
    const code =
      CONTENT_KINDS.find((each) => isTyped(kind[each])) ??
      SPOKEN_LANGUAGES.find((each) => isTyped(languages[each]));
    if (code) return code;
  }
  return typed;
}

function interpret(
  column: FieldColumn,
  cell: string,
  names: Names,
  dayOrder?: DayOrder,
): Reading<unknown> {
  if (column === "speaker") return { value: storedName("speaker", cell, names) };
  if (column === "topics") {
    const topics = cell.split(";").filter((topic) => topic.trim());
    return { value: topics.map((topic) => storedName("topic", topic.trim(), names)) };
  }
  if (cell === "") return { value: null };

  switch (column) {
    case "kind":
    case "spokenLanguage":
      return { value: codeOf(cell) };
    case "seriesPosition":
      return { value: Number(cell) };
    case "seriesId": {
      const [series, another] = names.series.filter(({ titleSi, titleEn }) =>
        [titleSi, titleEn].includes(cell),
      );
      return series && !another ? { value: series.id } : { problem: "unknownSeries" };
    }
    case "givenOn": {
      const [day, another] = possibleDays(cell, dayOrder);
      if (another) return { problem: "ambiguousDate" };
      return day ? { value: day } : { problem: "badDate" };
    }
    case "titleSi":
    case "descriptionSi":
      return isUnreadableSinhala(cell) ? { problem: "notSinhala" } : { value: cell };
    default:
      return { value: cell };
  }
}

/** The value that an edited cell gives its field, checked by the same rules as the item's form. */
export function readCell(
  column: FieldColumn,
  cell: string,
  names: Names,
  dayOrder?: DayOrder,
): Reading<CatalogueFields[FieldColumn]> {
  const reading = interpret(column, cell, names, dayOrder);
  if ("problem" in reading) return reading;
  const checked = catalogueFieldsSchema.shape[column].safeParse(reading.value);
  if (checked.success) return { value: checked.data };
  return { problem: checked.error.issues[0]?.message === "too_long" ? "tooLong" : "invalid" };
}
