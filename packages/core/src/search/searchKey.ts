import { romanise } from "./romanise";

/** Spellings that people use for one sound, folded in this order. */
const LATIN_FOLDS: [RegExp, string][] = [
  [/w/g, "v"],
  [/f/g, "p"],
  [/ee/g, "i"],
  [/oo/g, "u"],
  [/ae/g, "a"],
  [/([kgcjtdpbs])h+/g, "$1"],
  [/gn|ny/g, "n"],
  [/m(?=[kgcjtdsvy])/g, "n"],
  [/([a-z])\1+/g, "$1"],
  [/sutra(ya)?/g, "suta"],
];

const LONG_TERM_LENGTH = 6;
const MOST_TERMS = 12;

function looseWords(text: string): string[] {
  const composed = text
    .replace(/[\u200B-\u200D\u2060\uFEFF]/g, "")
    .normalize("NFC")
    .replace(/\u0DD9\u0DD9/g, "\u0DDB");
  let latin = romanise(composed)
    .toLowerCase()
    .replace(/[ṃṁ]/g, "n")
    .normalize("NFD")
    .replace(/[\u0300-\u036F'’]/g, "");
  for (const [spelling, sound] of LATIN_FOLDS) latin = latin.replace(spelling, sound);
  return latin.match(/[a-z0-9]+/g) ?? [];
}

/**
 * One loose Latin key for an item's searchable fields. Spaces stand only between fields, because
 * people split Sinhala and Pali compounds in different places.
 */
export function searchKey(fields: (string | null)[]): string {
  const keys = fields.map((field) => looseWords(field ?? "").join(""));
  return Array.from(new Set(keys)).filter(Boolean).join(" ");
}

/** The parts of a query, all of which must occur in a key. Long ones lose a Sinhala noun ending. */
export function searchTerms(query: string): string[] {
  return looseWords(query)
    .slice(0, MOST_TERMS)
    .map((word) => (word.length >= LONG_TERM_LENGTH ? word.replace(/[yv]a$/, "") : word));
}
