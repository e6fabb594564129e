import { type ItemFields, itemFieldsSchema } from "@savana/core";

export type FieldName = keyof ItemFields;
export type Edits = Partial<ItemFields>;

const FIELD_NAMES = itemFieldsSchema.keyof().options;

/** An input gives "" where the server has null. */
function isSame(first: Edits[FieldName], second: Edits[FieldName]): boolean {
  if (Array.isArray(first)) return JSON.stringify(first) === JSON.stringify(second);
  return (first ?? "") === (second ?? "");
}

export function namesIn(edits: Edits): FieldName[] {
  return FIELD_NAMES.filter((name) => name in edits);
}

export function pickFields(source: Edits, names: FieldName[]): Edits {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

export function fieldsOf(item: ItemFields): ItemFields {
  return pickFields(item, FIELD_NAMES) as ItemFields;
}

export function editsBetween(before: ItemFields, after: ItemFields): Edits {
  const changed = FIELD_NAMES.filter((name) => !isSame(before[name], after[name]));
  // A change of series needs its position too, even if the number is the same.
  if (changed.includes("seriesId")) changed.push("seriesPosition");
  return pickFields(after, changed);
}

/** The fields that this editor and another have both changed, each to something different. */
export function conflictingFields(
  before: ItemFields,
  mine: Edits,
  theirs: ItemFields,
): FieldName[] {
  return namesIn(mine).filter(
    (name) => !isSame(theirs[name], before[name]) && !isSame(theirs[name], mine[name]),
  );
}

const EXCERPT_WORDS = 60;

/** Two texts from a little before the first word that differs, so that two books can be compared. */
export function aroundDifference(...texts: [string, string]): string[] {
  const [first = [], second = []] = texts.map((text) => text.split(" "));
  const differing = first.findIndex((word, index) => word !== second[index]);
  const start = Math.max(0, (differing === -1 ? first.length : differing) - EXCERPT_WORDS / 3);
  const end = start + EXCERPT_WORDS;
  return [first, second].map((words) =>
    [start > 0 && "…", ...words.slice(start, end), words.length > end && "…"]
      .filter(Boolean)
      .join(" "),
  );
}
