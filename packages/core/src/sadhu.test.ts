import { expect, test } from "vitest";
import { sadhuBars } from "./sadhu";

test("a short talk has a bar for each half minute, measured against the highest", () => {
  const counts = [
    { fromSec: 30, count: 2 },
    { fromSec: 90, count: 8 },
  ];
  expect(sadhuBars({ counts }, 100)).toEqual([0, 0.25, 0, 1]);
});

test("a long talk has 36 bars", () => {
  const bars = sadhuBars({ counts: [{ fromSec: 3600, count: 3 }] }, 7200);
  expect(bars).toEqual(Array(36).fill(0).with(18, 1));
});

test("a talk without counts has no bars", () => {
  expect(sadhuBars({ counts: [] }, 3600)).toEqual([]);
});
