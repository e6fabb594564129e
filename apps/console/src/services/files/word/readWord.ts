import {
  hasSinhalaLetters,
  looksLikeOldFont,
  type OldFontParagraph,
  toOldFontParagraph,
} from "@savana/core";
import JSZip from "jszip";
import { convertToHtml, images } from "mammoth";
import { htmlToMarkdown } from "./htmlToMarkdown";
import { WordNumbering } from "./numbering";
import { readParagraphs, type WordParagraph, type WordRun } from "./paragraphs";
import { WordStyles } from "./styles";
import { typedHeadingLevels } from "./typedHeadings";
import { childNamed, descendantsNamed, prependElement, setProperty } from "./xml";

const OLD_FONT_FAMILIES =
  /^(FM|DL[-_ ]|4u[-_ ]?|MI[-_]|Kaputa(?!.*unicode)|Thibus|Amalee|Sandaya|Wijeya|Tipitaka_Sinhala)/i;

const MAMMOTH_OPTIONS = {
  styleMap: [
    "p[style-name='Quote'] => blockquote > p:fresh",
    "p[style-name='Intense Quote'] => blockquote > p:fresh",
    "r[style-name='Strong'] =>",
  ],
  // Pictures are dropped, so their bytes need not be read.
  convertImage: images.imgElement(() => Promise.resolve({ src: "" })),
};

export interface WordText {
  markdown: string;
  oldFontParagraphs: OldFontParagraph[];
}

async function readXml(zip: JSZip, path: string): Promise<Document> {
  const text = (await zip.file(path)?.async("string")) ?? "<absent/>";
  const xml = new DOMParser().parseFromString(text.trimStart(), "application/xml");
  if (xml.getElementsByTagName("parsererror").length > 0) throw new Error(`${path} is damaged`);
  return xml;
}

function isInOldFont({ font, text }: WordRun): boolean {
  return OLD_FONT_FAMILIES.test(font) && /[a-z]/i.test(text) && !hasSinhalaLetters(text);
}

/** An old font is known by its name, or else by the spelling of what is typed in it. */
function findOldFontParagraphs(paragraphs: WordParagraph[]): OldFontParagraph[] {
  return paragraphs
    .filter(({ text }) => text.trim())
    .flatMap(({ text, runs }, index) => {
      const run = runs.find(isInOldFont);
      if (!run && !looksLikeOldFont(text)) return [];
      return { ...toOldFontParagraph(text, index), font: (run ?? runs[0])?.font };
    });
}

/** mammoth reads only the emphasis that is set on a run itself, and keeps hidden text. */
function writeEmphasis({ element, isBold, isItalic, isStruck, isHidden }: WordRun): void {
  if (isBold) setProperty(element, "w:b", "true");
  if (isItalic) setProperty(element, "w:i", "true");
  if (isStruck) setProperty(element, "w:strike", "true");
  if (isHidden) element.parentNode?.removeChild(element);
}

/** mammoth does not count, so each number is written into its paragraph as text. */
function writeNumbers(paragraphs: WordParagraph[], numbering: WordNumbering): void {
  for (const { element, text, isDeleted } of paragraphs) {
    if (isDeleted) continue;
    const label = numbering.nextLabel(element);
    if (!label || !text.trim()) continue;
    prependElement(prependElement(element, "w:r"), "w:t").textContent = `${label} `;
  }
}

function writeTypedHeadings(paragraphs: WordParagraph[]): void {
  for (const [{ element, runs }, level] of typedHeadingLevels(paragraphs)) {
    setProperty(element, "w:pStyle", `Heading${level}`);
    for (const run of runs) setProperty(run.element, "w:b", "false");
  }
}

/** Few writers mark a header row, so a first row is one if it looks like one. */
function writeHeaderRows(xml: Document, runs: WordRun[], styles: WordStyles): void {
  const plainRuns = new Set(
    runs.filter(({ text, isBold }) => text.trim() && !isBold).map(({ element }) => element),
  );
  for (const table of descendantsNamed(xml, "w:tbl")) {
    const row = childNamed(table, "w:tr");
    if (!row) continue;
    const isBold = !descendantsNamed(row, "w:r").some((run) => plainRuns.has(run));
    if (isBold || styles.setsOffFirstRow(table)) setProperty(row, "w:tblHeader", "true");
  }
}

/** Writes into the document what Word works out as it draws, and then has mammoth convert it. */
export async function readWord(bytes: ArrayBuffer): Promise<WordText> {
  const zip = await JSZip.loadAsync(bytes);
  const [main] = zip.file(/^word\/document\d*\.xml$/);
  if (!main) throw new Error("The archive holds no Word document");
  const xml = await readXml(zip, main.name);
  const styles = new WordStyles(await readXml(zip, "word/styles.xml"));
  const paragraphs = readParagraphs(xml, styles);
  const runs = paragraphs.flatMap((paragraph) => paragraph.runs);

  runs.forEach(writeEmphasis);
  writeHeaderRows(xml, runs, styles);
  writeNumbers(paragraphs, new WordNumbering(await readXml(zip, "word/numbering.xml"), styles));
  writeTypedHeadings(paragraphs);
  zip.file(main.name, new XMLSerializer().serializeToString(xml));

  const arrayBuffer = await zip.generateAsync({ type: "arraybuffer" });
  const { value: html } = await convertToHtml({ arrayBuffer }, MAMMOTH_OPTIONS);
  return { markdown: htmlToMarkdown(html), oldFontParagraphs: findOldFontParagraphs(paragraphs) };
}
