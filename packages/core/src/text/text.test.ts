import { expect, onTestFinished, test, vi } from "vitest";
import { countCharacters, lineSchema, normaliseText, textSchema } from "./text";

const shortText = textSchema({ min: 2, max: 5 });
const problemWith = (input) => shortText.safeParse(input).error?.issues[0].message;

test("trims text", () => {
  expect(shortText.parse("  Sati ")).toBe("Sati");
});

test("composes accents", () => {
  expect(shortText.parse("Pa\u0304li")).toBe("Pāli");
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
  ["\u200B\u200D\u2060", "required"],
  ["\u3164 \u2800\uFE0F", "required"],
  ["\u00AD\u202E\u0007", "required"],
  ["a", "too_short"],
  ["abcdef", "too_long"],
  ["a\u0000b", "invalid"],
  ["a\uD800b", "invalid"],
])("names the problem with %j as %s", (input, problem) => {
  expect(problemWith(input)).toBe(problem);
});

test("refuses oversize text without normalising it", () => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  expect(problemWith("a".repeat(1000))).toBe("too_long");
  expect(normalize).not.toHaveBeenCalled();
});

test("accepts decomposed text that fits once it is composed", () => {
  expect(shortText.parse("ᾂ".normalize("NFD").repeat(5))).toBe("ᾂ".repeat(5));
});

test("does not sort a run of 80,000 combining marks", () => {
  const text = `a${"\u0301".repeat(40_000)}${"\u0323".repeat(40_000)}`;
  expect(normaliseText(text) === text).toBe(true);
});

test.each(["\n", "\r", "\t", "\u0085", "\u2028"])("a line may not hold %j", (character) => {
  const { error } = lineSchema({ min: 2, max: 5 }).safeParse(`a${character}b`);
  expect(error.issues[0].message).toBe("invalid");
});
