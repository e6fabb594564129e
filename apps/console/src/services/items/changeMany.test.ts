import { dayInName } from "@savana/core";
import { expect, test } from "vitest";
import { inSeriesOrder } from "./changeMany";

test.each([
  ["numbers", ["Part 2.mp3", "Part 10.mp3"]],
  ["folders", ["CD 1/Track 1.mp3", "CD 1/Track 2.mp3", "CD 2/Track 1.mp3"]],
  ["day-first dates", ["28.03.2018.mp3", "11.04.2018.mp3", "18.04.2018.mp3", "02.05.2018.mp3"]],
  ["month-first dates", ["3-28-2018.mp3", "4-11-2018.mp3", "4-18-2018.mp3"]],
])("recordings join a series in the order of their %s", (_what, fileNames) => {
  const drafts = fileNames.map((fileName) => ({ fileName, givenOn: dayInName(fileName) }));
  expect(inSeriesOrder(drafts.toReversed())).toEqual(drafts);
});
