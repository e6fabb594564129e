import { expect, test } from "vitest";
import { draftFields } from "./draftFields";

test("prefers the title tag to the file's name", () => {
  expect(draftFields("REC001.wav", "Loving-kindness").titleEn).toBe("Loving-kindness");
});

test.each(["", "Track 01", "AudioTrack 3", "New Recording 12", "???? ??", "x".repeat(300)])(
  "takes the file's name when the tag is %j",
  (tag) => {
    expect(draftFields("The_second_arrow.mp3", tag).titleEn).toBe("The second arrow");
  },
);

test("puts a Sinhala name in the Sinhala title", () => {
  expect(draftFields("මෙත්තා.m4a")).toMatchObject({ titleSi: "මෙත්තා", titleEn: null });
});

test.each([
  ["2019-03-21 Evening talk.mp3", "2019-03-21"],
  ["REC_20190321_1830.wav", "2019-03-21"],
  ["03-04-2019.mp3", null],
  ["2019-13-40.mp3", null],
])("reads the day taught from %s only where it is certain", (fileName, givenOn) => {
  expect(draftFields(fileName).givenOn).toBe(givenOn);
});
