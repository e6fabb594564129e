import { hasSinhalaLetters } from "@savana/core";
import type { WordStyles } from "./styles";
import { childNamed, descendantsNamed, isOn, textOf, valueOf } from "./xml";

const DEFAULT_HALF_POINTS = 20;
// The Reader draws headings and quotes in its own way, so their style's bold or italic is dropped.
const HEADING_OR_QUOTE = /^heading|quote$/i;

/** A stretch of text with one look, as the writer sees it. */
export interface WordRun {
  element: Element;
  text: string;
  font: string;
  size: number;
  isBold: boolean;
  isItalic: boolean;
  isStruck: boolean;
  isHidden: boolean;
}

export interface WordParagraph {
  element: Element;
  text: string;
  styleName: string;
  /** By a tracked change. */
  isDeleted: boolean;
  runs: WordRun[];
}

function readRun(run: Element, paragraph: Element, styles: WordStyles): WordRun {
  const text = textOf(run);
  const settingsOf = (name: string): Element[] => styles.runProperties(paragraph, run, name);
  const inheritsEmphasis = !HEADING_OR_QUOTE.test(styles.nameOf(paragraph));
  const has = (name: string): boolean =>
    isOn((inheritsEmphasis ? settingsOf(name) : styles.ownRunProperties(run, name))[0]);
  // Word has a second set of properties, ending in Cs, for complex scripts such as Sinhala.
  const isSinhala = hasSinhalaLetters(text);
  const [size] = [...(isSinhala ? settingsOf("w:szCs") : []), ...settingsOf("w:sz")];
  const fonts = settingsOf("w:rFonts").map(
    (setting) => setting.getAttribute("w:asciiTheme") || setting.getAttribute("w:ascii"),
  );
  // Markdown has no underline, so it becomes italic. The Reader underlines links itself.
  const isUnderlined = has("w:u") && run.parentNode?.nodeName !== "w:hyperlink";
  return {
    element: run,
    text,
    font: fonts.find(Boolean) ?? "",
    size: Number(valueOf(size) ?? DEFAULT_HALF_POINTS),
    isBold: has("w:b") || (isSinhala && has("w:bCs")),
    isItalic: has("w:i") || (isSinhala && has("w:iCs")) || isUnderlined,
    isStruck: has("w:strike") || has("w:dstrike"),
    isHidden: has("w:vanish"),
  };
}

export function readParagraphs(xml: Document, styles: WordStyles): WordParagraph[] {
  return descendantsNamed(xml, "w:p").map((element) => ({
    element,
    text: textOf(element),
    styleName: styles.nameOf(element),
    isDeleted: isOn(childNamed(childNamed(childNamed(element, "w:pPr"), "w:rPr"), "w:del")),
    runs: descendantsNamed(element, "w:r").map((run) => readRun(run, element, styles)),
  }));
}
