import type { TextBlock } from "./blocks";
import { shownListNumbers } from "./listNumbers";

export const LONGEST_PARAGRAPH = 2000;
const LONGEST_STRUCTURE = 4000;
const LONGEST_SPAN = 3000;

// An escape, emphasis or a link. A cut inside one would leave its Markdown showing.
const SPANS = /\\.|\*{1,3}(?=\S)[^*]+\*{1,3}|_{1,3}(?=\S)[^_]+_{1,3}|\[[^[\]]*\]\([^()]*\)/g;
const ITEM_NUMBERS = /^\d{1,9}(?=[.)] )/gm;

/** Where to cut, best first. What follows a cut inside a line must not look like a list or a heading. */
const BREAKS = [
  /\n(?=([-*+]|\d+[.)]) )/,
  /\n(?=\S)/,
  /[.!?…෴][”’"')]? (?![-*+>#\d\s])/,
  /\s(?![-*+>#\d\s])/,
];
const BETWEEN_LETTERS = /[^\u0DCA\u200D](?![\u0300-\u036F\u0D81-\u0D83\u0DCA-\u0DF3\u200D])/u;

function maskSpans(markdown: string): string {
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
  const masked = maskSpans(markdown);
  const pieces: string[] = [];
  let start = 0;
  while (masked.length - start > longest) {
    const earliest = start + longest / 2;
    const further =
      firstBreak(masked.slice(earliest, start + longest), BREAKS) ??
      firstBreak(masked.slice(earliest, start + longest + LONGEST_SPAN), [
        /\s(?=\S)/,
        BETWEEN_LETTERS,
      ]);
    const end = earliest + (further ?? 0);
    pieces.push(markdown.slice(start, end));
    start = end;
  }
  return [...pieces, markdown.slice(start)];
}

/** A piece cannot count on from the one before it, so each item's number is written out. */
function withShownNumbers(pieces: string[]): string[] {
  const written = pieces.flatMap((piece) => piece.match(ITEM_NUMBERS) ?? []).map(Number);
  const shown = shownListNumbers(written).values();
  return pieces.map((piece) => piece.replace(ITEM_NUMBERS, () => String(shown.next().value)));
}

/** Gives each piece what it needs to be parsed alone, such as its table's header. */
function standalonePieces({ kind, markdown }: TextBlock, pieces: string[]): string[] {
  if (kind === "quote") return pieces.map((piece) => piece.replace(/^(?! *>)/, "> "));
  if (kind === "code" || kind === "table") {
    const opening = markdown.split("\n", kind === "code" ? 1 : 2).join("\n");
    if (opening.length > LONGEST_PARAGRAPH) return pieces;
    return pieces.map((piece, index) => (index === 0 ? piece : `${opening}\n${piece}`));
  }
  return kind === "list" ? withShownNumbers(pieces) : pieces;
}

/** A row of a list is laid out all at once, so none may be more than a few screens long. */
export function cutLongBlock(block: TextBlock): TextBlock[] {
  const kind = block.kind === "heading" ? "paragraph" : block.kind;
  const pieces = cutIntoPieces(
    block.markdown,
    kind === "paragraph" ? LONGEST_PARAGRAPH : LONGEST_STRUCTURE,
  );
  let end = block.start;
  return standalonePieces(block, pieces).map((markdown, index) => {
    const start = end;
    end += pieces[index]?.length ?? 0;
    return { kind, start, end, markdown, isCutShort: end < block.end };
  });
}
