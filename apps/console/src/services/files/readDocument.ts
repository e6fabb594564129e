import { itemFieldsSchema, lacksSinhalaLetters, type Language } from "@savana/core";
import Turndown from "turndown";
import { Problem } from "../api/apiError";
import { extensionOf, readBytes, readText } from "./readText";

// Word and Notepad save a whole paragraph as one long line, with no blank line after it.
const LONGEST_WRAPPED_LINE = 120;

const turndown = new Turndown({ headingStyle: "atx", bulletListMarker: "-", emDelimiter: "*" })
  .addRule("pictures", { filter: "img", replacement: () => "" })
  // Footnote marks and a table of contents link inside the document, which a phone cannot follow.
  .addRule("inner links", {
    filter: (node) => node.getAttribute("href")?.startsWith("#") ?? false,
    replacement: (text) => (text === "↑" ? "" : text),
  });

const WORD_STYLES = [
  "p[style-name='Quote'] => blockquote > p:fresh",
  "p[style-name='Intense Quote'] => blockquote > p:fresh",
];

async function readWord(file: File): Promise<string> {
  const bytes = await readBytes(file);
  const { convertToHtml } = await import("mammoth");
  try {
    const { value: html } = await convertToHtml({ arrayBuffer: bytes }, { styleMap: WORD_STYLES });
    return turndown.turndown(html);
  } catch {
    throw new Problem("bad_docx");
  }
}

/** An indent, a star or a verse's number is not taken as Markdown. */
function plainLineToMarkdown(line: string): string {
  const text = turndown.escape(line.trim()).replace(/^(\d+)\) /, "$1\\) ");
  return line.length > LONGEST_WRAPPED_LINE ? `\n${text}\n` : text;
}

async function readPlainText(file: File): Promise<string> {
  const lines = (await readText(file)).split("\n").map(plainLineToMarkdown);
  return lines.join("\n").replace(/\n{3,}/g, "\n\n");
}

const READERS = new Map([
  [".md", readText],
  [".markdown", readText],
  [".txt", readPlainText],
  [".docx", readWord],
]);

/** A document as Markdown for the body in `language`. Throws a `Problem` that says what is wrong. */
export async function readDocument(file: File, language: Language): Promise<string> {
  const read = READERS.get(extensionOf(file));
  if (!read) throw new Problem(extensionOf(file) === ".pdf" ? "pdf" : "not_a_document");

  const { data: body, error } = itemFieldsSchema.shape.bodySi.safeParse(await read(file));
  if (error?.issues[0]?.message === "too_long") throw new Problem("text_too_long");
  if (error) throw new Problem("not_utf8");
  if (body === null) throw new Problem("no_text");
  if (language === "si" && lacksSinhalaLetters(body)) throw new Problem("old_font");
  return body;
}
