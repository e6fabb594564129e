import { indexAtOffset, type ReadingText } from "./readingText";

// Scripture repeats whole sentences, so a short quotation would be found in many places.
const QUOTED_CHARACTERS = 120;
const LOCATOR = /^(si|en)\|(\d+)\/(\d+)\|(\d+\.\d+)\/(\d+)\|(reading|finished)\|([^]*)$/;

/** Where a reader is in a text that is open. */
export interface TextPosition {
  /** How many characters of the Markdown lie above the top of the screen. */
  offset: number;
  /** The last line has been in view. Scrolling back up does not undo this. */
  isFinished: boolean;
}

/** A saved position, with what is needed to find it after an edit or in the other language. */
export interface Locator extends TextPosition {
  language: string;
  length: number;
  /** 3.25 is a quarter of the way from the third heading to the fourth. */
  section: number;
  headingCount: number;
  /** The text that begins at `offset`. */
  quotation: string;
}

function sectionBounds({ headings, markdown }: ReadingText, section: number): [number, number] {
  return [headings[section - 1]?.start ?? 0, headings[section]?.start ?? markdown.length];
}

/** For example `en|5210/88000|3.250000/12|reading|So I have heard`. */
export function toLocator(text: ReadingText, { offset, isFinished }: TextPosition): string {
  const section = indexAtOffset(text.headings, offset) + 1;
  const [start, end] = sectionBounds(text, section);
  const quotation = text.markdown
    .slice(offset, offset + QUOTED_CHARACTERS)
    // Half of a surrogate pair cannot be stored.
    .replace(/[\uD800-\uDFFF][^]*/u, "");
  return [
    text.language,
    `${offset}/${text.markdown.length}`,
    `${(section + (offset - start) / Math.max(end - start, 1)).toFixed(6)}/${text.headings.length}`,
    isFinished ? "finished" : "reading",
    quotation.trimEnd(),
  ].join("|");
}

/** Null for a locator that this release cannot read. */
export function parseLocator(locator = ""): Locator | null {
  const [, language, offset, length, section, headingCount, state, quotation = ""] =
    LOCATOR.exec(locator) ?? [];
  if (!language || Number(length) === 0) return null;
  return {
    language,
    offset: Number(offset),
    length: Number(length),
    section: Number(section),
    headingCount: Number(headingCount),
    isFinished: state === "finished",
    quotation,
  };
}

/** 0 only at the very start, and 100 only at the very end. */
export function percentRead({ offset, isFinished }: TextPosition, length: number): number {
  return isFinished ? 100 : Math.min(Math.ceil((100 * offset) / Math.max(length, 1)), 99);
}

/** As far into the same section if the headings still agree, or else as far into the whole. */
function estimateOffset(text: ReadingText, saved: Locator): number {
  if (saved.headingCount !== text.headings.length) {
    return (saved.offset / saved.length) * text.markdown.length;
  }
  const [start, end] = sectionBounds(text, Math.floor(saved.section));
  return start + (saved.section % 1) * (end - start);
}

function findQuotation(
  { markdown }: ReadingText,
  saved: Locator,
  near: number,
): number | undefined {
  const { offset, quotation } = saved;
  // An edit below the position keeps its distance from the start, and one above it, from the end.
  const unmoved = [offset, offset + markdown.length - saved.length];
  const nearest = (): number[] =>
    [markdown.lastIndexOf(quotation, near), markdown.indexOf(quotation, near)].sort(
      (first, second) => Math.abs(first - near) - Math.abs(second - near),
    );
  const isMatch = (at: number): boolean =>
    at >= 0 && at < markdown.length && markdown.startsWith(quotation, at);
  return unmoved.find(isMatch) ?? nearest().find(isMatch);
}

/** The quoted words if they are still there. Otherwise, the start of the likeliest paragraph. */
export function findPosition(text: ReadingText, locator?: string): TextPosition {
  const saved = parseLocator(locator);
  if (!saved) return { offset: 0, isFinished: false };
  const { isFinished } = saved;
  if (saved.offset === 0) return { offset: 0, isFinished };

  const estimate = Math.round(estimateOffset(text, saved));
  const quoted =
    saved.language === text.language ? findQuotation(text, saved, estimate) : undefined;
  return {
    offset: quoted ?? text.blocks[indexAtOffset(text.blocks, estimate)]?.start ?? 0,
    isFinished,
  };
}
