import { hasSinhalaLetters } from "@savana/core";
import { typefaceFor } from "../../src/constants/typography";
import { createI18n } from "../../src/i18n/createI18n";
import * as english from "../../src/i18n/en";
import * as sinhala from "../../src/i18n/si";

function flatten(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const PLACEHOLDER = /{{.+?}}/g;
const placeholdersIn = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]),
  );

test("each string has the same placeholders in both languages", () => {
  expect(placeholdersIn(sinhala)).toEqual(placeholdersIn(english));
});

test("no Sinhala string was left in English", () => {
  const isEnglish = (text) =>
    /[a-z]{3}/.test(text.replace(PLACEHOLDER, "")) && !hasSinhalaLetters(text);
  expect(flatten(sinhala).filter(([, text]) => isEnglish(text))).toEqual([]);
});

test("a Sinhala question's last letter is joined to its word, so that it never wraps alone", () => {
  expect(flatten(sinhala).filter(([, text]) => text.includes(" ද?"))).toEqual([]);
});

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  const missing = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("undefined is not a constructor");
  });
  const { t } = createI18n("en");
  const sentences = [1, 2].map((count) => t("errors.wait", { count }));
  missing.mockRestore();
  expect(sentences).toEqual([
    "Please wait 1 minute and try again.",
    "Please wait 2 minutes and try again.",
  ]);
});

test.each([
  ["සතිය", "body", "NotoSansSinhala_400Regular"],
  ["Mindfulness", "body", "Inter_400Regular"],
  ["Mindfulness", "heading", "AbhayaLibre_700Bold"],
  ["Satipaṭṭhāna", "heading", "NotoSerif_600SemiBold"],
])("%s as %s text is set in %s", (text, variant, fontFamily) => {
  expect(typefaceFor(text, variant).fontFamily).toBe(fontFamily);
});
