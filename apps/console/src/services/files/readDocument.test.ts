import JSZip from "jszip";
import { expect, test, vi } from "vitest";
import { readDocument } from "./readDocument";

// The build that the console ships. The library's Node build takes its input another way.
vi.mock("mammoth", async () => (await import("mammoth/mammoth.browser.js")).default);

const read = (name, content, language = "en") => readDocument(new File([content], name), language);

function wordFile(paragraphs) {
  const namespace = "http://schemas.openxmlformats.org/wordprocessingml/2006/main";
  const document = `<w:document xmlns:w="${namespace}"><w:body>${paragraphs}</w:body></w:document>`;
  const quoteStyle = `<w:style w:type="paragraph" w:styleId="Quote"><w:name w:val="Quote"/></w:style>`;
  return new JSZip()
    .file("word/document.xml", document)
    .file("word/styles.xml", `<w:styles xmlns:w="${namespace}">${quoteStyle}</w:styles>`)
    .generateAsync({ type: "uint8array" });
}

test("keeps a Word document's headings and emphasis", async () => {
  const file = await wordFile(`
    <w:p><w:pPr><w:pStyle w:val="Heading1"/></w:pPr><w:r><w:t>මෛත්‍රිය</w:t></w:r></w:p>
    <w:p><w:r><w:rPr><w:i/></w:rPr><w:t>Mettā</w:t></w:r></w:p>`);
  expect(await read("Book.DOCX", file, "si")).toBe("# මෛත්‍රිය\n\n*Mettā*");
});

test("sets off a verse that has Word's Quote style", async () => {
  const file = await wordFile(
    `<w:p><w:pPr><w:pStyle w:val="Quote"/></w:pPr><w:r><w:t>Do no evil.</w:t></w:r></w:p>`,
  );
  expect(await read("a.docx", file)).toBe("> Do no evil.");
});

test("reads Markdown as Windows saves it", async () => {
  expect(await read("a.md", "\uFEFF# Title\r\n\r\nText\r\n")).toBe("# Title\n\nText");
});

test("takes nothing in plain text as Markdown", async () => {
  expect(await read("a.txt", "Verses\n\n    183. Do *no* evil\n184) Be patient")).toBe(
    "Verses\n\n183\\. Do \\*no\\* evil\n184\\) Be patient",
  );
});

test("parts the paragraphs that Word saves as single lines, and keeps a verse together", async () => {
  const paragraph = "Patience is the highest austerity. ".repeat(5).trim();
  const verse = "Do no evil,\ndo what is good.";
  const parts = [paragraph, paragraph, verse, paragraph];
  expect(await read("a.txt", parts.join("\r\n"))).toBe(parts.join("\n\n"));
});

test.each([
  ["a PDF", "pdf", "a.pdf", "%PDF-1.7"],
  ["an old Word file", "not_a_document", "a.doc", "text"],
  ["a damaged Word file", "bad_docx", "a.docx", "text"],
  ["a blank file", "no_text", "a.txt", " \n"],
  ["Latin-1 text", "not_utf8", "a.txt", Buffer.from("paññā", "latin1")],
  ["UTF-16 text", "not_utf8", "a.txt", Buffer.from("Patience", "utf16le")],
])("refuses %s as %s", async (_what, code, name, content) => {
  await expect(read(name, content)).rejects.toMatchObject({ code });
});

test("refuses a Sinhala text typed in an old font", async () => {
  await expect(read("a.txt", "nqÿka jykafia", "si")).rejects.toMatchObject({ code: "old_font" });
});
