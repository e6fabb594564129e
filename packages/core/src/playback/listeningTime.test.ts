import { expect, test } from "vitest";
import { secondsHeard, splitAtMidnight } from "./listeningTime";

const start = { positionSec: 100, atMs: 0 };

test("counts real time, whatever the speed", () => {
  expect(secondsHeard(start, { positionSec: 190, atMs: 60_000 }, 1.5)).toBe(60);
});

test("counts nothing while the audio stands still", () => {
  expect(secondsHeard(start, { positionSec: 100, atMs: 40_000 }, 1)).toBe(0);
});

test("counts no more than the clock across a jump forward", () => {
  expect(secondsHeard(start, { positionSec: 1300, atMs: 1000 }, 1)).toBe(1);
});

test("counts nothing across a jump back", () => {
  expect(secondsHeard(start, { positionSec: 20, atMs: 1000 }, 1)).toBe(0);
});

test("listening from 23:56 to 00:06 gives the two days 240 s and 360 s", () => {
  expect(splitAtMidnight(600, new Date(2027, 0, 5, 0, 6).getTime())).toEqual([
    { day: "2027-01-04", seconds: 240 },
    { day: "2027-01-05", seconds: 360 },
  ]);
});
