import { hasSinhalaLetters } from "../text/text";

// Old fonts such as FM Abhaya draw Sinhala over Latin letters: "Ndjkdj" is භාවනාව. These patterns are
// common in such text, and rare in English and romanised Pali.
const OLD_FONT_PATTERNS = [
  /[;%=][a-z;,]|,[a-z]{1,2}$/, // Punctuation inside a word
  /^[a-z]{2,}[A-Z]/, // A capital inside a word
  /[¾¿ÈÉßïðõøùúÿþ]/,
  /q[^u.]|[a-z]q$/,
  /j[dfgklmrsq]|[ade]j$/,
  /f[cdghjkmnpvw]|f[;,.][a-z]/,
  /k[dfgjq]|h[dgjkq]|dk/,
  /^(wd|w[klmnux]|l[dmrs]|m[dhjlq]|ks|Nd|y[dkrs])/,
  /[imnry]dj|[my]d[mr]|lr[^ey]/,
];
const ADDRESS = /:\/\/|www\.|@/;
const CHARACTER_REFERENCE = /&#?\w+;/g;
const MIN_MATCHES = 2;
const MIN_SHARE_OF_WORDS = 0.4;
const QUOTED_CHARACTERS = 40;

export interface OldFontParagraph {
  /** Counted from 1, without blank lines. */
  number: number;
  /** Its first words, for the editor to search for. */
  start: string;
  /** Known only for a Word file. */
  font?: string;
}

/** Judges by the spelling alone, so it can miss a line of a few words. */
export function looksLikeOldFont(text: string): boolean {
  const matchCounts = text
    .replace(CHARACTER_REFERENCE, " ")
    .split(/\s+/)
    .filter((word) => /[A-Za-z\u00C0-\u00FF\u0D80-\u0DFF]/.test(word) && !ADDRESS.test(word))
    .map((word) => OLD_FONT_PATTERNS.filter((pattern) => pattern.test(word)).length);
  const matches = matchCounts.reduce((sum, count) => sum + count, 0);
  const matchingWords = matchCounts.filter((count) => count > 0).length;
  return matches >= MIN_MATCHES && matchingWords >= MIN_SHARE_OF_WORDS * matchCounts.length;
}

export function toOldFontParagraph(text: string, index: number): OldFontParagraph {
  return { number: index + 1, start: text.trim().slice(0, QUOTED_CHARACTERS) };
}

export function oldFontParagraphs(text: string | null): OldFontParagraph[] {
  const paragraphs = (text ?? "").split("\n").filter((line) => line.trim());
  return paragraphs.flatMap((paragraph, index) =>
    looksLikeOldFont(paragraph) ? toOldFontParagraph(paragraph, index) : [],
  );
}

export function lacksSinhalaLetters(text: string | null): boolean {
  return text !== null && text.trim() !== "" && !hasSinhalaLetters(text);
}

/** Whether a phone would show all or part of this Sinhala text as Latin letters. */
export function isUnreadableSinhala(text: string | null): boolean {
  return lacksSinhalaLetters(text) || oldFontParagraphs(text).length > 0;
}
