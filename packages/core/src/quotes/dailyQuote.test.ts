import { expect, test } from "vitest";
import { quoteSource } from "./dailyQuote";
import { quoteSchema } from "./schemas";

const RELEASE_1_QUOTE = {
  id: "00000000-0000-4000-8000-000000000001",
  showOn: "2027-01-07",
  textSi: null,
  textEn: "Mind leads.",
  source: "Dhammapada 1",
};

test.each([
  ["si", "ධම්මපදය 1"],
  ["en", "Dhammapada 1"],
])("a quote's source in %s is %s", (language, source) => {
  expect(quoteSource({ ...RELEASE_1_QUOTE, sourceSi: "ධම්මපදය 1" }, language)).toBe(source);
});

test("a quote that release 1 saved shows its one source to a Sinhala reader", () => {
  expect(quoteSource(quoteSchema.parse(RELEASE_1_QUOTE), "si")).toBe("Dhammapada 1");
});
