import { expect, test } from "vitest";
import { readDocument } from "./readDocument";

const read = (name, content, language = "en") => readDocument(new File([content], name), language);

test("reads Markdown as Windows saves it", async () => {
  expect(await read("a.md", "\uFEFF# Title\r\n\r\nText\r\n")).toBe("# Title\n\nText");
});

test("takes nothing in plain text as Markdown", async () => {
  expect(await read("a.txt", "Verses\n\n    183. Do *no* evil\n184) Be patient")).toBe(
    "Verses\n\n183\\. Do \\*no\\* evil\n184\\) Be patient",
  );
});

test("only a long line of plain text becomes a paragraph of its own", async () => {
  const paragraph = "Patience is the highest austerity. ".repeat(5).trim();
  const verse = "Do no evil,\ndo what is good.";
  const parts = [paragraph, paragraph, verse, paragraph];
  expect(await read("a.txt", parts.join("\r\n"))).toBe(parts.join("\n\n"));
});

test.each([
  ["a PDF", "pdf", "a.pdf", "%PDF-1.7"],
  ["an old Word file", "not_a_document", "a.doc", "text"],
  ["a damaged Word file", "bad_docx", "a.docx", "text"],
  ["a text of 30 MB", "text_too_long", "a.txt", "*a\n".repeat(10_000_000)],
  ["a blank file", "no_text", "a.txt", " \n"],
  ["Latin-1 text", "not_utf8", "a.txt", Buffer.from("paññā", "latin1")],
  ["UTF-16 text", "not_utf8", "a.txt", Buffer.from("Patience", "utf16le")],
])("refuses %s as %s", async (_what, code, name, content) => {
  await expect(read(name, content)).rejects.toMatchObject({ code });
});

test("refuses English in the Sinhala box", async () => {
  await expect(read("a.txt", "Patience", "si")).rejects.toMatchObject({ code: "old_font" });
});

test("names the old-font paragraph under a Unicode heading", async () => {
  await expect(read("a.md", "# මෛත්‍රිය\n\nnqÿka jykafia", "si")).rejects.toMatchObject({
    paragraphs: [{ number: 2, start: "nqÿka jykafia" }],
  });
});
