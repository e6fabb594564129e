import { expect, test } from "vitest";
import { draftTitle, readableTag } from "./draftFields";

test.each(["Loving-kindness", "Satipaṭṭhāna", "මෛත්‍රී භාවනාව", "Who am I??", "Café talk"])(
  "the tag %j is readable",
  (tag) => expect(readableTag(tag)).toBe(tag),
);

test.each([
  ["missing", undefined],
  ["a ripper's", "Track 01"],
  ["a recorder's", "New Recording 12"],
  ["too long", "x".repeat(300)],
  ["Sinhala turned to question marks", "???? ?? Part 2"],
  ["Sinhala read as Latin-1", Buffer.from("මෛත්‍රිය").toString("latin1")],
  ["Pali read as Latin-1", Buffer.from("Paññā").toString("latin1")],
  ["in an old font", "ffu;%S Ndjkdj"],
])("a tag that is %s is not readable", (_what, tag) => {
  expect(readableTag(tag)).toBeNull();
});

test("the tag is preferred to the file's name", () => {
  expect(draftTitle("metta.wav", "Loving-kindness").titleEn).toBe("Loving-kindness");
});

test("a file with no tag is titled by its name", () => {
  expect(draftTitle("Rains/The_second_arrow.mp3", null).titleEn).toBe("The second arrow");
});

test("a shared tag is still preferred to a recorder's file name", () => {
  expect(draftTitle("REC001.wav", "Dhamma talks", true).titleEn).toBe("Dhamma talks");
});

test("a Sinhala name goes in the Sinhala title", () => {
  expect(draftTitle("මෙත්තා.m4a", null)).toEqual({ titleSi: "මෙත්තා", titleEn: null });
});
