import type { WordParagraph } from "./paragraphs";

const MAX_HEADING_LENGTH = 120;
const DEEPEST_LEVEL = 6;

/** The size that most of the text has. */
function bodySize(paragraphs: WordParagraph[]): number {
  const characters = new Map<number, number>();
  for (const { size, text, isBold } of paragraphs.flatMap(({ runs }) => runs)) {
    if (!isBold) characters.set(size, (characters.get(size) ?? 0) + text.length);
  }
  const [commonest] = [...characters].sort(([, first], [, second]) => second - first);
  return commonest?.[0] ?? Infinity;
}

function sizeOf({ runs }: WordParagraph): number {
  return Math.min(...runs.filter(({ text }) => text.trim()).map(({ size }) => size));
}

function isShortBoldLine({ element, text, runs, styleName }: WordParagraph): boolean {
  const isPlainParagraph = element.parentNode?.nodeName !== "w:tc" && !/^heading/i.test(styleName);
  const isShort = text.trim() !== "" && text.length <= MAX_HEADING_LENGTH;
  return isPlainParagraph && isShort && runs.every((run) => run.isBold || !run.text.trim());
}

/** The lines that were made large and bold in place of a heading style. The largest are level 1. */
export function typedHeadingLevels(paragraphs: WordParagraph[]): Map<WordParagraph, number> {
  const usualSize = bodySize(paragraphs);
  const headings = paragraphs.filter((line) => isShortBoldLine(line) && sizeOf(line) > usualSize);
  const sizes = [...new Set(headings.map(sizeOf))].sort((first, second) => second - first);
  return new Map(
    headings.map((line) => [line, Math.min(sizes.indexOf(sizeOf(line)) + 1, DEEPEST_LEVEL)]),
  );
}
