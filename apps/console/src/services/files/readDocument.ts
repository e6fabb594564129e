import {
  BODY_MAX,
  itemFieldsSchema,
  lacksSinhalaLetters,
  type Language,
  type OldFontParagraph,
  oldFontParagraphs,
} from "@savana/core";
import type { Paragraph } from "mdast";
import { Problem } from "../api/apiError";
import { extensionOf, readBytes, readText } from "./readText";
import { writeMarkdown } from "./writeMarkdown";

// Word and Notepad save a whole paragraph as one long line, with no blank line after it.
const MAX_VERSE_LINE_LENGTH = 120;

export class OldFontProblem extends Problem {
  constructor(readonly paragraphs: OldFontParagraph[]) {
    super("old_font");
  }
}

function refuseOldFont(paragraphs: OldFontParagraph[]): void {
  if (paragraphs.length > 0) throw new OldFontProblem(paragraphs);
}

async function readWordFile(file: File): Promise<string> {
  const bytes = await readBytes(file);
  const { readWord } = await import("./word/readWord");
  const text = await readWord(bytes).catch(() => {
    throw new Problem("bad_docx");
  });
  refuseOldFont(text.oldFontParagraphs);
  return text.markdown;
}

/** An indent, a star or a verse's number is not taken as Markdown. */
async function readPlainText(file: File): Promise<string> {
  const text = await readText(file);
  // Escaping is slow, so a text that is far too long is refused first.
  if (text.length > 2 * BODY_MAX) throw new Problem("text_too_long");
  const lines = text.split("\n").map((line) => line.trim());
  const paragraphs = lines
    .map((line) => (line.length > MAX_VERSE_LINE_LENGTH ? `\n${line}\n` : line))
    .join("\n")
    .trim()
    .split(/\n{2,}/)
    .map((value): Paragraph => ({ type: "paragraph", children: [{ type: "text", value }] }));
  return writeMarkdown({ type: "root", children: paragraphs });
}

const READERS = new Map([
  [".md", readText],
  [".markdown", readText],
  [".txt", readPlainText],
  [".docx", readWordFile],
]);

/** A document as Markdown for the body in `language`. Throws a `Problem` that says what is wrong. */
export async function readDocument(file: File, language: Language): Promise<string> {
  const read = READERS.get(extensionOf(file));
  if (!read) throw new Problem(extensionOf(file) === ".pdf" ? "pdf" : "not_a_document");

  const { data: body, error } = itemFieldsSchema.shape.bodySi.safeParse(await read(file));
  if (error?.issues[0]?.message === "too_long") throw new Problem("text_too_long");
  if (error) throw new Problem("not_utf8");
  if (body === null) throw new Problem("no_text");
  refuseOldFont(oldFontParagraphs(body));
  if (language === "si" && lacksSinhalaLetters(body)) throw new Problem("old_font");
  return body;
}
