import { expect, test } from "vitest";
import { inLanguage } from "./language";

const article = { titleSi: "සතිය", titleEn: "Mindfulness", bodySi: null, bodyEn: "Begin here." };

test("gives a field in the reader's language", () => {
  expect(inLanguage(article, "title", "si")).toBe("සතිය");
});

test("falls back to the other language for the one field that has no translation", () => {
  expect(inLanguage(article, "body", "si")).toBe("Begin here.");
});
