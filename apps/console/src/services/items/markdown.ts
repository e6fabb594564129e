import { splitIntoBlocks, type TextBlock } from "@savana/core";

const PREVIEW_CHARACTERS = 6000;

export type Mark = "heading" | "bold" | "italic" | "quote" | "list";

export interface Replacement {
  start: number;
  end: number;
  text: string;
}

const AROUND_WORDS = { bold: "**", italic: "*" };
const BEFORE_LINES = { heading: "## ", quote: "> ", list: "- " };

function wordAt(body: string, caret: number): { start: number; end: number } {
  let [start, end] = [caret, caret];
  while (body[start - 1]?.trim()) start -= 1;
  while (body[end]?.trim()) end += 1;
  return { start, end };
}

/** What a toolbar button does to the selected part of `body`. */
export function applyMark(mark: Mark, body: string, start: number, end: number): Replacement {
  if (mark === "bold" || mark === "italic") {
    const sign = AROUND_WORDS[mark];
    const words = start < end ? { start, end } : wordAt(body, start);
    // Markdown ignores a marker beside a space, and a double click often selects a space.
    const text = body.slice(words.start, words.end).replace(/\S(.*\S)?/g, `${sign}$&${sign}`);
    return { ...words, text };
  }
  const sign = BEFORE_LINES[mark];
  const lineStart = body.slice(0, start).lastIndexOf("\n") + 1;
  const lineEnd = `${body}\n`.indexOf("\n", Math.max(start, end - 1));
  const lines = body.slice(lineStart, lineEnd).split("\n");
  const isMarked = lines.every((line) => line.startsWith(sign));
  const toggled = lines.map((line) => (isMarked ? line.slice(sign.length) : sign + line));
  return { start: lineStart, end: lineEnd, text: toggled.join("\n") };
}

/** Groups the app's own blocks, so that the preview draws one part of a long book at a time. */
export function splitForPreview(body: string): TextBlock[][] {
  const parts: TextBlock[][] = [];
  for (const block of splitIntoBlocks(body)) {
    if (block.start >= parts.length * PREVIEW_CHARACTERS) parts.push([]);
    parts.at(-1)?.push(block);
  }
  return parts;
}
