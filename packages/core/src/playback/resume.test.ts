import { expect, test } from "vitest";
import { isNearEnd, startPosition } from "./resume";

test("resumes three seconds before the saved position", () => {
  expect(startPosition(750, 3600)).toBe(747);
});

test("never steps back past the beginning", () => {
  expect(startPosition(2, 3600)).toBe(0);
});

test("starts from the beginning once 95% has been heard", () => {
  expect(startPosition(3420, 3600)).toBe(0);
});

test.each([
  [3419, false],
  [3420, true],
])("at %i s of 3,600, near the end is %s", (position, expected) => {
  expect(isNearEnd(position, 3600)).toBe(expected);
});
