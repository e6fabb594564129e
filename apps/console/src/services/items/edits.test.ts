import { BLANK_ITEM_FIELDS } from "@savana/core";
import { expect, test } from "vitest";
import { inSeriesOrder } from "./changeMany";
import { aroundDifference, conflictingFields, editsBetween } from "./edits";

const talk = (fields) => ({ ...BLANK_ITEM_FIELDS, kind: "talk", titleEn: "Patience", ...fields });

test("an empty box is no edit of a field that was null", () => {
  expect(editsBetween(talk(), talk({ titleSi: "", topics: [] }))).toEqual({});
});

test("a move to another series always sends the place", () => {
  const [before, after] = ["a", "b"].map((seriesId) => talk({ seriesId, seriesPosition: 3 }));
  expect(editsBetween(before, after)).toEqual({ seriesId: "b", seriesPosition: 3 });
});

test("only a field that both editors changed, and differently, conflicts", () => {
  const mine = { titleEn: "Mine", speaker: "The Abbot", topics: ["Joy"] };
  const theirs = talk({ titleEn: "Theirs", speaker: "The Abbot", titleSi: "ඉවසීම" });
  expect(conflictingFields(talk(), mine, theirs)).toEqual(["titleEn"]);
});

test("two long texts are shown where they differ", () => {
  const filler = "word ".repeat(500);
  const [mine, theirs] = aroundDifference(`${filler}lamp ${filler}`, `${filler}island ${filler}`);
  expect(mine).toMatch(/^… (word ){20}lamp (word ){39}…$/);
  expect(theirs).toContain("island");
});

test("a series is ordered by the day taught, then by the numbers in titles", () => {
  const talks = [
    talk({ titleEn: "Part 1", givenOn: "2020-01-02" }),
    talk({ titleEn: "Part 10", givenOn: "2020-01-01" }),
    talk({ titleEn: "Part 2", givenOn: "2020-01-01" }),
  ];
  expect(inSeriesOrder(talks).map((each) => each.titleEn)).toEqual(["Part 2", "Part 10", "Part 1"]);
});
