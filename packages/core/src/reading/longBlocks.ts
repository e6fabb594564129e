import type { TextBlock } from "./blocks";

export const LONGEST_PARAGRAPH = 2000;
const LONGEST_STRUCTURE = 4000;
const LONGEST_SPAN = 3000;

// An escaped sign, emphasis or a link. A cut inside one would leave its signs showing.
const SPANS = /\\.|\*{1,3}(?=\S)[^*]+\*{1,3}|_{1,3}(?=\S)[^_]+_{1,3}|\[[^[\]]*\]\([^()]*\)/g;
const NUMBERED_ITEMS = /^\d+[.)] /gm;

/** The best first. What follows a cut inside a line must not look like a list or a heading. */
const BREAKS = [
  /\n(?=([-*+]|\d+[.)]) )/,
  /\n(?=\S)/,
  /[.!?…෴][”’"')]? (?![-*+>#\d\s])/,
  /\s(?![-*+>#\d\s])/,
];
const BETWEEN_LETTERS = /[^\u0DCA\u200D](?![\u0300-\u036F\u0D81-\u0D83\u0DCA-\u0DF3\u200D])/u;

function withSpansCovered(markdown: string): string {
  return markdown.replace(SPANS, (span) =>
    span.length > LONGEST_SPAN ? span : "x".repeat(span.length),
  );
}

function firstBreak(text: string, breaks: RegExp[]): number | undefined {
  for (const pattern of breaks) {
    const match = pattern.exec(text);
    if (match) return match.index + match[0].length;
  }
  return undefined;
}

function cutIntoPieces(markdown: string, longest: number): string[] {
  const covered = withSpansCovered(markdown);
  const pieces: string[] = [];
  let start = 0;
  while (covered.length - start > longest) {
    const earliest = start + longest / 2;
    const further =
      firstBreak(covered.slice(earliest, start + longest), BREAKS) ??
      firstBreak(covered.slice(earliest, start + longest + LONGEST_SPAN), [
        /\s(?=\S)/,
        BETWEEN_LETTERS,
      ]);
    const end = earliest + (further ?? 0);
    pieces.push(markdown.slice(start, end));
    start = end;
  }
  return [...pieces, markdown.slice(start)];
}

/** Each later piece gets back what it needs to be read as a part of the same structure. */
function reopened({ kind, markdown }: TextBlock, pieces: string[]): string[] {
  if (kind === "quote") return pieces.map((piece) => piece.replace(/^(?! *>)/, "> "));
  if (kind === "code" || kind === "table") {
    const opening = markdown.split("\n", kind === "code" ? 1 : 2).join("\n");
    if (opening.length > LONGEST_PARAGRAPH) return pieces;
    return pieces.map((piece, index) => (index === 0 ? piece : `${opening}\n${piece}`));
  }
  let number = parseInt(markdown, 10);
  if (kind !== "list" || Number.isNaN(number)) return pieces;
  return pieces.map((piece) => {
    const renumbered = piece.replace(/^\d+(?=[.)] )/, String(number));
    number += piece.match(NUMBERED_ITEMS)?.length ?? 0;
    return renumbered;
  });
}

/** A row of a list is laid out all at once, so none may be more than a few screens long. */
export function cutLongBlock(block: TextBlock): TextBlock[] {
  const kind = block.kind === "heading" ? "paragraph" : block.kind;
  const pieces = cutIntoPieces(
    block.markdown,
    kind === "paragraph" ? LONGEST_PARAGRAPH : LONGEST_STRUCTURE,
  );
  let end = block.start;
  return reopened(block, pieces).map((markdown, index) => {
    const start = end;
    end += pieces[index]?.length ?? 0;
    return { kind, start, end, markdown, isCutShort: end < block.end };
  });
}
