import { expect, test } from "vitest";
import { practiceHistory } from "./history";

const log = (day, seconds) => ({ itemId: "talk", day, seconds });
const sitting = (fields) => ({ itemId: null, day: "2027-01-02", actualSec: 600, ...fields });

test("two phones' logs of one talk on one day are one entry", () => {
  const entries = practiceHistory([log("2027-01-02", 100), log("2027-01-02", 50)], []);
  expect(entries).toMatchObject([{ itemId: "talk", seconds: 150 }]);
});

test("the latest day comes first", () => {
  const entries = practiceHistory([log("2027-01-01", 1), log("2027-01-03", 1)], [sitting()]);
  expect(entries.map(({ day }) => day)).toEqual(["2027-01-03", "2027-01-02", "2027-01-01"]);
});

test("a guided meditation is listed as its recording", () => {
  const entries = practiceHistory([], [sitting({ itemId: "guided" })]);
  expect(entries).toMatchObject([{ type: "heard", itemId: "guided", seconds: 600 }]);
});

test("a removed sitting is left out", () => {
  expect(practiceHistory([], [sitting({ deletedAt: "2027-01-03T00:00:00.000Z" })])).toEqual([]);
});
