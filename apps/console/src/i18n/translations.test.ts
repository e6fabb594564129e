import { expect, test } from "vitest";
import { TRANSLATIONS } from ".";

function placeholdersOf(texts) {
  if (typeof texts === "string") return texts.match(/{{.+?}}/g)?.sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, placeholdersOf(text)]),
  );
}

test("each Sinhala text has the placeholders of its English one", () => {
  expect(placeholdersOf(TRANSLATIONS.si)).toEqual(placeholdersOf(TRANSLATIONS.en));
});
