import { expect, test } from "vitest";
import { applyMark, splitForPreview } from "./markdown";

test.each([
  ["bold", "Be [kind ]now", "Be **kind** now"],
  ["italic", "Be ki[]nd now", "Be *kind* now"],
  ["heading", "One\nTw[]o", "One\n## Two"],
  ["heading", "## T[]wo", "Two"],
  ["quote", "O[ne\nTwo\n]Three", "> One\n> Two\nThree"],
])("%s turns %j into %j", (mark, selection, expected) => {
  const body = selection.replace(/[[\]]/g, "");
  const { start, end, text } = applyMark(
    mark,
    body,
    selection.indexOf("["),
    selection.indexOf("]") - 1,
  );
  expect(body.slice(0, start) + text + body.slice(end)).toBe(expected);
});

test("a long book is cut into parts that lose nothing", () => {
  const book = "A paragraph of the book.\n\n".repeat(1000);
  const parts = splitForPreview(book);
  expect(parts).toHaveLength(5);
  expect(parts.flat()).toHaveLength(1000);
});
