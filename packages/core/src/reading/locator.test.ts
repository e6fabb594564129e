import { expect, test } from "vitest";
import { readingPositionSchema } from "../sync";
import { findPosition, percentRead, toLocator } from "./locator";
import { toReadingText } from "./readingText";

const paragraphs = (word, count) =>
  Array.from({ length: count }, (_, index) => `${word} ${index} of the teaching.\n\n`).join("");
const BOOK = `# One\n\n${paragraphs("First", 40)}# Two\n\n${paragraphs("Second", 10)}`;

const english = (bodyEn) => toReadingText({ bodyEn, bodySi: null }, "en");
const locatorAt = (book, words) =>
  toLocator(english(book), { offset: book.indexOf(words), isFinished: false });
const readFrom = (text, locator) => text.markdown.slice(findPosition(text, locator).offset);

test.each([
  ["is unchanged", BOOK],
  ["gains a preface", `# Preface\n\n${paragraphs("New", 30)}${BOOK}`],
  ["loses its first chapter", BOOK.slice(BOOK.indexOf("# Two"))],
  ["is edited above and below", `${paragraphs("New", 30)}${BOOK}# Notes\n\nMore.`],
])("finds the same words when the book %s", (_name, edited) => {
  expect(readFrom(english(edited), locatorAt(BOOK, "cond 3"))).toMatch(/^cond 3/);
});

test("finds the paragraph when its own words were corrected", () => {
  const edited = english(BOOK.replace("Second 3 of the", "Second 3 in the"));
  expect(readFrom(edited, locatorAt(BOOK, "cond 3"))).toMatch(/^Second 3/);
});

test("tells one repeat of a refrain from the others after an edit above it", () => {
  const refrains = "All that arises passes away. ".repeat(60);
  const locator = toLocator(english(refrains), { offset: 290, isFinished: false });
  expect(findPosition(english(`${"A preface. ".repeat(20)}${refrains}`), locator).offset).toBe(510);
});

test("opens the other language as far into the same chapter", () => {
  const bodySi = `# එක\n\n${paragraphs("පළමු", 5)}# දෙක\n\n${paragraphs("දෙවන", 10)}`;
  const sinhala = toReadingText({ bodySi, bodyEn: BOOK }, "si");
  expect(readFrom(sinhala, locatorAt(BOOK, "nd 6 of"))).toMatch(/^දෙවන 6/);
});

test("opens as far into the whole when neither the words nor the headings agree", () => {
  const locator = locatorAt(`# Title\n\n${paragraphs("Old", 10)}`, "5 of");
  expect(readFrom(english(paragraphs("Rewritten", 10)), locator)).toMatch(/^Rewritten 5/);
});

test.each([undefined, "page 3", "en|5/0|0.0/0|reading|"])(
  "opens at the start for the locator %j",
  (locator) => {
    expect(findPosition(english(BOOK), locator)).toEqual({ offset: 0, isFinished: false });
  },
);

test("the server stores a locator unchanged, wherever in a text it points", () => {
  const text = english("# සූත්‍රය 🙏|\n\nsatipaṭṭhāna සූත්‍රය ".repeat(8));
  for (let offset = 0; offset <= text.markdown.length; offset += 1) {
    const locator = toLocator(text, { offset, isFinished: true });
    expect(readingPositionSchema.shape.locator.parse(locator)).toBe(locator);
  }
});

test.each([
  [0, false, 0],
  [1, false, 1],
  [9999, false, 99],
  [9000, true, 100],
])("character %i of 10,000 (finished: %s) reads as %i%%", (offset, isFinished, percent) => {
  expect(percentRead({ offset, isFinished }, 10_000)).toBe(percent);
});
