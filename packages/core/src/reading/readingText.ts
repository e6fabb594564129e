import { type Bilingual, inLanguage, type Language } from "../text/language";
import { splitIntoBlocks, type TextBlock } from "./blocks";

export interface Heading extends TextBlock {
  /** From 1 to 6. */
  level: number;
}

/** A book or an article in one language, ready to be shown. */
export interface ReadingText {
  language: Language;
  markdown: string;
  blocks: TextBlock[];
  headings: Heading[];
}

function levelOf({ markdown }: TextBlock): number {
  const underlinedLevel = /=\s*$/.test(markdown) ? 1 : 2;
  return /^ *(#{1,6})(\s|$)/.exec(markdown)?.[1]?.length ?? underlinedLevel;
}

export function toReadingText(bodies: Bilingual<"body">, wanted: Language): ReadingText {
  const markdown = inLanguage(bodies, "body", wanted);
  const [wantedBody, other] =
    wanted === "si" ? [bodies.bodySi, "en" as const] : [bodies.bodyEn, "si" as const];
  const blocks = splitIntoBlocks(markdown);
  const headings = blocks
    .filter((block) => block.kind === "heading" && /[^#\s]/.test(block.markdown))
    .map((block) => ({ ...block, level: levelOf(block) }));
  return { language: wantedBody ? wanted : other, markdown, blocks, headings };
}

/** The last of `blocks` that starts at or before `offset`, or -1. */
export function indexAtOffset(blocks: TextBlock[], offset: number): number {
  let [low, high] = [0, blocks.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((blocks[middle]?.start ?? 0) <= offset) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
