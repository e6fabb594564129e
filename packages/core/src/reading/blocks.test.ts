import fc from "fast-check";
import { expect, test } from "vitest";
import { splitIntoBlocks } from "./blocks";
import { toReadingText } from "./readingText";

const markdownOf = (text) => splitIntoBlocks(text).map((block) => block.markdown);
const withoutSpaces = (text) => text.replace(/\s/g, "");

test.each([
  ["a verse", "First line\nsecond line"],
  ["a list with gaps and nested parts", "1. One\n\n   More\n   - Inner\n\n2. Two"],
  ["a quote of two paragraphs", "> One\n>\n> Two"],
  ["code with a gap and a heading's sign", "```\none\n\n# two\n```"],
  ["a table", "| a | b |\n|---|---|\n| 1 | 2 |"],
])("%s stays whole", (_name, block) => {
  expect(markdownOf(`Before\n\n${block}\n\nAfter`)).toEqual(["Before", block, "After"]);
});

test.each(["\n", "\r\n"])("finds both kinds of heading in lines that end with %j", (ending) => {
  const bodyEn = ["Book", "====", "Words", "## Part", "#tag", "```", "# code", "```"].join(ending);
  const { headings } = toReadingText({ bodyEn, bodySi: null }, "en");
  expect(headings.map((heading) => heading.level)).toEqual([1, 2]);
});

test.each([
  ["one paragraph", "So I have heard. "],
  ["one word", "ශ්‍රී"],
  ["one verse", "A line\n"],
  ["one list", "- An item\n"],
  ["one quote", "> A line\n"],
  ["one heading", "# "],
  ["signs that never close", "*a [b _c "],
])("a book that is %s is cut into short blocks that lose nothing", (_name, unit) => {
  const book = unit.repeat(20_000);
  const blocks = markdownOf(book);
  expect(Math.max(...blocks.map((block) => block.length))).toBeLessThanOrEqual(4000);
  expect(withoutSpaces(blocks.join(""))).toBe(withoutSpaces(book));
});

test.each(["`", "~", " "])("a run of 300,000 of %j is split within a second", (character) => {
  const startedAt = performance.now();
  splitIntoBlocks(`${character.repeat(300_000)}x\`\nNext line`);
  expect(performance.now() - startedAt).toBeLessThan(1000);
});

test("a long paragraph is cut after a sentence, and never inside emphasis or a link", () => {
  const blocks = markdownOf("*One. Two.* and [Three. Four](https://example.org) end. ".repeat(500));
  expect(blocks.filter((block) => !block.endsWith(" end. "))).toEqual([]);
});

test("a cut never parts a Sinhala letter from its signs", () => {
  expect(markdownOf("ශ්‍රීක".repeat(2000)).join("|")).not.toMatch(/\|[^ශක]/);
});

test("a long numbered list goes on counting across its cuts", () => {
  const [first, second] = markdownOf("1. A verse of the book\n\n".repeat(500));
  expect(parseInt(second)).toBe(first.match(/verse/g).length + 1);
});

test("a long list of verses keeps their own numbers across its cuts", () => {
  const verses = Array.from({ length: 500 }, (_, index) => `${2 * index + 1}. A verse`).join(
    "\n\n",
  );
  expect(markdownOf(verses).join("")).toBe(verses);
});

test.each([
  ["table", "| a | b |\n|---|---|\n", "| 1 | 2 |\n"],
  ["piece of code", "```\n", "a line\n"],
  ["quote on one line", "> ", "So I have heard. "],
])("each part of a long %s opens as the first does", (_name, opening, unit) => {
  const blocks = markdownOf(opening + unit.repeat(2000));
  expect(blocks.length).toBeGreaterThan(1);
  expect(blocks.filter((block) => !block.startsWith(opening))).toEqual([]);
});

test("the blocks of any text cover all its words, once and in order", () => {
  const parts = ["\n", "\n\n", "# ", "> ", "- ", "1. ", "```", "---", "|", "  ", "*", "සිත "];
  const part = fc.constantFrom(...parts, "Words. ".repeat(200));
  fc.assert(
    fc.property(fc.array(part, { maxLength: 60, size: "max" }), (chosen) => {
      const text = chosen.join("");
      const covered = splitIntoBlocks(text).map(({ start, end }) => text.slice(start, end));
      expect(withoutSpaces(covered.join(""))).toBe(withoutSpaces(text));
    }),
    { seed: 1, numRuns: 300 },
  );
});
