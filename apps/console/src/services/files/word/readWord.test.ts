import { DOMParser, XMLSerializer } from "@xmldom/xmldom";
import JSZip from "jszip";
import { createElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { describe, expect, test, vi } from "vitest";
import { PreviewBlock } from "../../../components/item/PreviewBlock";
import { readDocument } from "../readDocument";

// The build that the console ships. The library's Node build takes its input another way.
vi.mock("mammoth", async () => (await import("mammoth/mammoth.browser.js")).default);
vi.stubGlobal("DOMParser", DOMParser);
vi.stubGlobal("XMLSerializer", XMLSerializer);

const NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const BOLD = "<w:b/>";
const BREAK = "</w:t><w:br/><w:t>";

const run = (text, look = "") => `<w:r><w:rPr>${look}</w:rPr><w:t>${text}</w:t></w:r>`;
const paragraph = (runs, settings = "") => `<w:p><w:pPr>${settings}</w:pPr>${runs}</w:p>`;
const plain = (text) => paragraph(run(text));
const styled = (id, text) => paragraph(run(text), `<w:pStyle w:val="${id}"/>`);
const style = (type, id, content = "") =>
  `<w:style w:type="${type}" w:styleId="${id}"><w:name w:val="${id}"/>${content}</w:style>`;

async function read(body, parts = {}) {
  const zip = new JSZip();
  for (const [name, xml] of Object.entries({ document: `<w:body>${body}</w:body>`, ...parts })) {
    zip.file(`word/${name}.xml`, `<w:${name} ${NAMESPACE}>${xml}</w:${name}>`);
  }
  return readDocument(new File([await zip.generateAsync({ type: "uint8array" })], "A.DOCX"), "en");
}

const visible = (text) => text.replaceAll("\u2060", "");

async function preview(body) {
  const markdown = await read(body);
  return visible(renderToStaticMarkup(createElement(PreviewBlock, { markdown })));
}

describe("numbering", () => {
  const item = (text, depth = 0, list = 1) =>
    paragraph(run(text), `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${list}"/></w:numPr>`);
  const level = (depth, format, template, start = 1) =>
    `<w:lvl w:ilvl="${depth}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/></w:lvl>`;

  /** List 2 is what Word's "Restart at 1" makes of list 1. */
  const lists = (...levels) => ({
    numbering: `<w:abstractNum w:abstractNumId="0">${levels.join("")}</w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
      <w:num w:numId="2"><w:abstractNumId w:val="0"/>
        <w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`,
  });
  const DECIMAL = level(0, "decimal", "%1.");

  test("goes on past the paragraphs between items", async () => {
    const verses = item("Verse") + plain("Meaning") + item("Verse");
    expect(await read(verses, lists(level(0, "decimal", "%1.", 21)))).toBe(
      "21. Verse\n\nMeaning\n\n22. Verse",
    );
  });

  test("starts again where the writer restarted it", async () => {
    const items = item("A") + item("B") + item("C", 0, 2) + item("D", 0, 2);
    expect(await read(items, lists(DECIMAL))).toBe("1. A\n\n2. B\n\n1. C\n\n2. D");
  });

  test("of an inner level starts again under each outer item", async () => {
    const items = item("A") + item("B", 1) + item("C") + item("D", 1);
    expect(await read(items, lists(DECIMAL, level(1, "decimal", "%1.%2")))).toBe(
      "1. A\n\n   1.1 B\n\n2. C\n\n   2.1 D",
    );
  });

  test("of an inner level gains no bullet after a paragraph", async () => {
    const items = plain("Text") + item("A", 1);
    expect(await read(items, lists(DECIMAL, level(1, "lowerLetter", "%2.")))).toBe("Text\n\na. A");
  });

  test.each([
    ["lowerLetter", "(%1)", "(d) A"],
    ["upperRoman", "%1.", "IV. A"],
    ["decimalZero", "%1)", "04) A"],
    ["bullet", "•", "- A"],
  ])("keeps the format %s", async (format, template, expected) => {
    expect(await read(item("A"), lists(level(0, format, template, 4)))).toBe(expected);
  });

  test("can come from a heading's style", async () => {
    const numbered = '<w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>';
    const parts = {
      ...lists(level(0, "decimal", "Chapter %1:")),
      styles: style("paragraph", "Heading1", numbered),
    };
    expect(await read(styled("Heading1", "Giving"), parts)).toBe("# Chapter 1: Giving");
  });
});

describe("a table", () => {
  const cell = (content) => `<w:tc>${content}</w:tc>`;
  const table = (...rows) =>
    `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map(cell).join("")}</w:tr>`).join("")}</w:tbl>`;
  const HEADINGS = [plain("Pali"), plain("Meaning")];

  test("has no header if its first row looks like the others", async () => {
    expect(await read(table(HEADINGS, [plain("Sabbe"), plain("All | every")]))).toBe(
      "| | |\n| - | - |\n| Pali | Meaning |\n| Sabbe | All \\| every |",
    );
  });

  test("is headed by a bold first row", async () => {
    expect(await read(table([paragraph(run("Pali", BOLD))], [plain("Sabbe")]))).toBe(
      "| **Pali** |\n| - |\n| Sabbe |",
    );
  });

  test("is headed by a first row that its style sets off", async () => {
    const styles = style("table", "Grid", '<w:tblStylePr w:type="firstRow"/>');
    const inStyle = '<w:tbl><w:tblPr><w:tblStyle w:val="Grid"/></w:tblPr>';
    const body = table([plain("Pali")], [plain("Sabbe")]).replace("<w:tbl>", inStyle);
    expect(await read(body, { styles })).toBe("| Pali |\n| - |\n| Sabbe |");
  });

  test("keeps the lines of a cell", async () => {
    const verse = plain("Sabbe sattā") + plain("bhavantu");
    expect(await preview(table(HEADINGS, [verse, plain("All")]))).toContain(
      "<td>Sabbe sattā\nbhavantu</td>",
    );
  });

  test("keeps every column under a merged heading", async () => {
    const merged = `<w:tcPr><w:gridSpan w:val="2"/></w:tcPr>${plain("Chant")}`;
    expect(await preview(table([merged], HEADINGS))).toContain("<td>Pali</td><td>Meaning</td>");
  });
});

describe("emphasis", () => {
  test.each([
    ["ends in a space", run("Be ", BOLD) + run("kind"), "<strong>Be</strong> kind"],
    ["ends in a line break", run(`One${BREAK}`, BOLD) + run("two"), "<strong>One</strong>\ntwo"],
    [
      "spans a blank line",
      run(`One${BREAK}${BREAK}two`, BOLD),
      "<strong>One</strong></p>\n<p><strong>two</strong>",
    ],
    ["ends in a colon", run("Question:", BOLD) + run("Why?"), "<strong>Question:</strong>Why?"],
    ["is in quotation marks", run("“නිවන”", BOLD) + run("යනු"), "<strong>“නිවන”</strong>යනු"],
    ["touches other emphasis", run("a", BOLD) + run("b", "<w:i/>"), "<strong>a</strong><em>b</em>"],
    ["strikes words", run("Old.", "<w:strike/>") + run("New"), "<del>Old.</del>New"],
    ["is an underline", run("Heed", '<w:u w:val="single"/>'), "<em>Heed</em>"],
    ["strikes only a comma", run("a") + run(",", "<w:strike/>") + run("b"), "a<del>,</del>b"],
    ["strikes words twice", run("Old", "<w:dstrike/>"), "<del>Old</del>"],
  ])("is shown when it %s", async (_what, runs, expected) => {
    expect(await preview(paragraph(runs))).toContain(`<p>${expected}</p>`);
  });

  test.each([
    ["**“නිවන”**යනු", run("“නිවන”", BOLD) + run("යනු")],
    ["**a***b*c", run("a", BOLD) + run("b", "<w:i/>") + run("c")],
  ])("is written for the editor as %s, with no codes", async (expected, runs) => {
    expect(visible(await read(paragraph(runs)))).toBe(expected);
  });

  test("keeps a struck tilde apart from its markers", async () => {
    expect(await read(paragraph(run("~", "<w:strike/>")))).toBe("~~\u2060\\~\u2060~~");
  });

  test("can come from a character style", async () => {
    const styles = style("character", "Pali", "<w:rPr><w:i/></w:rPr>");
    const word = paragraph(run("mettā", '<w:rStyle w:val="Pali"/>'));
    expect(await read(word, { styles })).toBe("*mettā*");
  });
});

describe("a heading", () => {
  const large = (text, size) => paragraph(run(text, `${BOLD}<w:sz w:val="${size}"/>`));

  test("comes from a heading style", async () => {
    const styles = style("paragraph", "Heading1", `<w:rPr>${BOLD}</w:rPr>`);
    expect(await read(styled("Heading1", "මෛත්‍රිය"), { styles })).toBe("# මෛත්‍රිය");
  });

  test("comes from a large bold line, at a level that follows its size", async () => {
    expect(await read(large("Chapter", 36) + large("Section", 28) + plain("Text"))).toBe(
      "# Chapter\n\n## Section\n\nText",
    );
  });

  test("stays whole when it has a blank line in it", async () => {
    const heading = large(`One${BREAK}${BREAK}Giving`, 36);
    expect(await preview(heading + plain("Text"))).toContain("<h1>One\nGiving</h1>");
  });

  test("does not come from a bold line of the usual size", async () => {
    expect(await read(paragraph(run("Note", BOLD)) + plain("Text"))).toBe("**Note**\n\nText");
  });
});

test("the Quote style sets off a verse", async () => {
  const styles = style("paragraph", "Quote");
  expect(await read(styled("Quote", "Do no evil."), { styles })).toBe("> Do no evil.");
});

test("hidden text is left out", async () => {
  expect(await read(paragraph(run("Shown") + run(" hidden", "<w:vanish/>")))).toBe("Shown");
});

test("a footnote is listed at the end under the number of its mark", async () => {
  const text = paragraph(`${run("Dukkha")}<w:r><w:footnoteReference w:id="7"/></w:r>`);
  const footnotes = `<w:footnote w:id="7">${plain("Suffering.")}</w:footnote>`;
  expect(await read(text, { footnotes })).toBe("Dukkha\\[1]\n\n1. Suffering.");
});

test.each([
  ["FMAbhaya", "iy"],
  ["An unknown font", "nqoaO Ndjkdj"],
])("a paragraph in %s is refused by its number and font", async (font, text) => {
  const body = plain("පළමු ඡේදය") + paragraph(run(text, `<w:rFonts w:ascii="${font}"/>`));
  await expect(read(body)).rejects.toMatchObject({ paragraphs: [{ number: 2, font }] });
});
