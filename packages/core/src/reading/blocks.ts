import { cutLongBlock, LONGEST_PARAGRAPH } from "./longBlocks";

type BlockKind = "paragraph" | "heading" | "rule" | "list" | "quote" | "code" | "table";

/** A part of a text that can be parsed and drawn without the rest. */
export interface TextBlock {
  kind: BlockKind;
  /** Where it lies in the whole text. */
  start: number;
  end: number;
  markdown: string;
  /** It was cut for its length, and the next block goes on from it. */
  isCutShort?: boolean;
}

const FENCE = /^ {0,3}(`{3,}(?=[^`]*$)|~{3,})/;
const CLOSING_FENCE = /^ {0,3}(`{3,}|~{3,})\s*$/;
const OPENINGS: [BlockKind, RegExp][] = [
  ["heading", /^ {0,3}#{1,6}(\s|$)/],
  ["code", FENCE],
  ["rule", /^ {0,3}(- *- *-[- ]*|\* *\* *\*[* ]*|_ *_ *_[_ ]*)\r?$/],
  ["list", /^ {0,3}([-*+]|\d{1,9}[.)])(\s|$)/],
  ["quote", /^ {0,3}>/],
];
const MAY_OPEN = /^ {0,3}[-#`~*_+>\d]/;
const INTERRUPTS_PARAGRAPH = /^ {0,3}(>|([-*+]|1[.)]) )/;
const HEADING_UNDERLINE = /^ {0,3}(=+|-+)\s*$/;
const TABLE_UNDERLINE = /^(?=.*\|)(?=.*-)[\s|:-]+$/;
const INDENTED = /^( {2}|\t)/;
const HAS_WORDS = /\S/;

function kindOpenedBy(line: string): BlockKind {
  if (!MAY_OPEN.test(line)) return "paragraph";
  return OPENINGS.find(([, opening]) => opening.test(line))?.[0] ?? "paragraph";
}

function goesOn(kind: BlockKind, line: string, isAfterBlank: boolean): boolean {
  if (kind === "list" && INDENTED.test(line)) return true;
  const opened = kindOpenedBy(line);
  if (isAfterBlank) return opened === "list";
  if (opened === "heading" || opened === "code" || opened === "rule") return false;
  return opened === kind || !INTERRUPTS_PARAGRAPH.test(line);
}

function closingFence(lines: string[], first: number): number {
  const opening = FENCE.exec(lines[first] ?? "")?.[1] ?? "";
  for (let index = first + 1; index < lines.length; index += 1) {
    if (CLOSING_FENCE.exec(lines[index] ?? "")?.[1]?.startsWith(opening)) return index;
  }
  return lines.length - 1;
}

/** The kind of the block that opens on line `first`, and its last line. */
function readBlock(lines: string[], first: number): { kind: BlockKind; last: number } {
  let kind = kindOpenedBy(lines[first] ?? "");
  if (kind === "heading" || kind === "rule") return { kind, last: first };
  if (kind === "code") return { kind, last: closingFence(lines, first) };
  if (kind === "paragraph" && TABLE_UNDERLINE.test(lines[first + 1] ?? "")) kind = "table";

  let last = first;
  for (let index = first + 1; index < lines.length; index += 1) {
    const line = lines[index] ?? "";
    if (!HAS_WORDS.test(line)) {
      if (kind === "list") continue;
      break;
    }
    if (kind === "paragraph" && HEADING_UNDERLINE.test(line))
      return { kind: "heading", last: index };
    if (!goesOn(kind, line, index > last + 1)) break;
    last = index;
  }
  return { kind, last };
}

/** Looks only at how each line begins. Parsing a whole book would hold a phone up for seconds. */
export function splitIntoBlocks(text: string): TextBlock[] {
  const lines = text.split("\n");
  const lineStarts = [0];
  lines.forEach((line, index) => lineStarts.push((lineStarts[index] ?? 0) + line.length + 1));

  const blocks: TextBlock[] = [];
  for (let first = 0; first < lines.length; first += 1) {
    if (!HAS_WORDS.test(lines[first] ?? "")) continue;
    const { kind, last } = readBlock(lines, first);
    const start = lineStarts[first] ?? 0;
    const end = (lineStarts[last + 1] ?? 0) - 1;
    const block = { kind, start, end, markdown: text.slice(start, end) };
    if (end - start > LONGEST_PARAGRAPH) blocks.push(...cutLongBlock(block));
    else blocks.push(block);
    first = last;
  }
  return blocks;
}
