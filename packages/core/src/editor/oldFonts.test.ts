import { expect, test } from "vitest";
import { looksLikeOldFont, oldFontParagraphs } from "./oldFonts";
import { publishingGaps } from "./publishing";

test.each(["nqoaO Ndjkdj iy lreKdj", "nqÿka jykafia", "O¾u foaYkdj", "ffu;%S Ndjkdj"])(
  "%j looks like an old font",
  (text) => expect(looksLikeOldFont(text)).toBe(true),
);

test.each([
  "Kakusandhassa namatthu",
  "rūpakkhandho,vedanākkhandho saññākkhandho,saṅkhārakkhandho",
  "Hundreds of hindrances",
  "YouTube, WhatsApp",
  "https://example.org/?q=kdj;a www.kdj.lk",
  "AN 3.65; SN 56.11, Dhp 183",
  "බුදුන් වහන්සේ (the Buddha)",
])("%j does not look like an old font", (text) => expect(looksLikeOldFont(text)).toBe(false));

test("paragraphs are counted without the blank lines between them", () => {
  expect(oldFontParagraphs("මෛත්‍රිය\n\n\nකරුණාව\n\nO¾u foaYkdj")).toEqual([
    { number: 3, start: "O¾u foaYkdj" },
  ]);
});

test("one Unicode heading does not make an old-font book publishable", () => {
  const book = { kind: "book", titleSi: "පොත", titleEn: null, bodyEn: null };
  expect(publishingGaps({ ...book, bodySi: "# මෛත්‍රිය\n\nnqÿka jykafia" })).toEqual([
    "sinhalaLetters",
  ]);
});
