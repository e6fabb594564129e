import { expect, test } from "vitest";
import { countCharacters, textSchema } from "./text";

const shortText = textSchema({ min: 2, max: 5 });
const problemWith = (input) => shortText.safeParse(input).error?.issues[0].message;

test("trims text and composes its accents", () => {
  expect(shortText.parse("  Pa\u0304li ")).toBe("Pāli");
});

test("keeps the zero-width joiner", () => {
  expect(shortText.parse("ශ්\u200Dරී")).toBe("ශ්\u200Dරී");
});

test("counts an emoji as one character", () => {
  expect(countCharacters("🙏🙏🙏")).toBe(3);
});

test.each([
  ["   ", "required"],
  [undefined, "required"],
  ["a", "too_short"],
  ["abcdef", "too_long"],
  ["a\u0000b", "invalid"],
  ["a\uD800b", "invalid"],
])("names the problem with %j as %s", (input, problem) => {
  expect(problemWith(input)).toBe(problem);
});
