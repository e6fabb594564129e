import { romanise } from "./romanise";

/** Spellings that people use for one sound, folded in this order. */
const LATIN_FOLDS: [RegExp, string][] = [
  [/w/g, "v"],
  [/f/g, "p"],
  [/ee/g, "i"],
  [/oo/g, "u"],
  [/ae/g, "a"],
  [/([kgcjtdpbs])h+/g, "$1"],
  [/m(?=[kgcjtdsvy])/g, "n"],
  [/gn|ny/g, "n"],
  [/([a-z])\1+/g, "$1"],
  [/sutra(ya)?/g, "suta"],
  // The marks keep 10 from matching inside 110.
  [/0*(\d+)/g, " #$1# "],
];

/** What the end of a half-typed word may fold to once its next letter is typed. */
const UNFINISHED_ENDINGS: [RegExp, string][] = [
  [/e$/, "i"],
  [/o$/, "u"],
  [/(gh?|m)$/, "n"],
  [/[ryvw]$/, "$&a"],
];

const FINAL_SINHALA_CONSONANT = /[\u0D9A-\u0DC6]$/;
const LONG_TERM_LENGTH = 6;
const MOST_TERMS = 12;

function toLatin(text: string): string {
  const composed = text
    .replace(/[\u200B-\u200D\u2060\uFEFF]/g, "")
    .normalize("NFC")
    .replace(/\u0DD9\u0DD9/g, "\u0DDB");
  return romanise(composed)
    .toLowerCase()
    .replace(/[ṃṁ]/g, "n")
    .normalize("NFD")
    .replace(/[\u0300-\u036F'’]/g, "");
}

function foldedWords(text: string): string[] {
  let latin = toLatin(text);
  for (const [spelling, sound] of LATIN_FOLDS) latin = latin.replace(spelling, sound);
  return latin.match(/[a-z]+|#\d+#/g) ?? [];
}

/**
 * One loose Latin key for an item's searchable fields. Spaces stand only between fields, because
 * people split Sinhala and Pali compounds in different places.
 */
export function searchKey(fields: (string | null)[]): string {
  const keys = fields.map((field) => foldedWords(field ?? "").join(""));
  return Array.from(new Set(keys)).filter(Boolean).join(" ");
}

/** The key of longer texts. It keeps words apart, or "metta" would be found in "some talks". */
export function wordsKey(texts: (string | null)[]): string {
  return Array.from(new Set(foldedWords(texts.join(" ")))).join(" ");
}

/**
 * The parts of a query, all of which must occur in a key. Long ones lose a Sinhala noun ending.
 * They hold only letters, digits and #, so none can act as a LIKE wildcard.
 */
export function searchTerms(query: string): string[] {
  return foldedWords(query)
    .slice(0, MOST_TERMS)
    .map((word) => (word.length >= LONG_TERM_LENGTH ? word.replace(/[yv]a$/, "") : word));
}

/** A folded query. Its last word may be half typed, and then has several spellings. */
export interface Search {
  /** The spellings of each term. A match holds one spelling of every term. */
  terms: string[][];
  /** The spellings of the whole query, as it would stand in one field's key. */
  phrases: string[];
}

/** A final m may stand for Pali's ṃ, which folds to n. */
function spellingsOf(term: string): string[] {
  return term.endsWith("m") ? [term, term.replace(/m$/, "n")] : [term];
}

export function parseSearch(query: string): Search {
  const latin = toLatin(query);
  // A Sinhala consonant carries an "a" only until its vowel sign is typed.
  const stem = FINAL_SINHALA_CONSONANT.test(query) ? latin.slice(0, -1) : latin;
  const finished = UNFINISHED_ENDINGS.map(([ending, next]) => stem.replace(ending, next));
  const lastTerms = [latin, stem, ...finished].flatMap((text) => searchTerms(text).slice(-1));
  const lastSpellings = Array.from(new Set(lastTerms));

  const terms = searchTerms(query);
  const lastIndex = terms.length - 1;
  const phraseStart = foldedWords(query).slice(0, lastIndex).join("");
  return {
    terms: terms.map((term, index) => (index === lastIndex ? lastSpellings : spellingsOf(term))),
    phrases: lastSpellings.map((spelling) => phraseStart + spelling),
  };
}

/** A query with no terms matches nothing. */
export function matchesSearch(key: string, { terms }: Search): boolean {
  const isFound = (spelling: string): boolean => key.includes(spelling);
  return terms.length > 0 && terms.every((spellings) => spellings.some(isFound));
}

/** Latin and Sinhala letters, their marks and the zero-width characters all lie below it. */
const SAMPLED_CODE_POINTS = 0x2100;

/** A text that changes whenever the folding does: its rules, and what it makes of each character. */
export function describeFolding(): string {
  const samples = Array.from(
    { length: SAMPLED_CODE_POINTS },
    (_sample, codePoint) => `ක${String.fromCodePoint(codePoint)}ත`,
  );
  return `${LATIN_FOLDS.join()} ${foldedWords(samples.join(" ")).join()}`;
}
