import { hasSinhalaLetters } from "@savana/core";
import type { FontFamily } from "./fonts";

const DISPLAY_SIZES = { display: 30, heading: 23, title: 20 };
const SIZES = { ...DISPLAY_SIZES, figure: 20, body: 16, secondary: 14, caption: 12 };
// Abhaya Libre's Sinhala is smaller than its Latin, and would be outweighed by the body text.
const SINHALA_SIZES = { ...SIZES, heading: 25, title: 23 };
const LINE_HEIGHT = 1.5;
// Noto Serif draws larger than Abhaya Libre at the same size.
const SERIF_SCALE = 0.85;

// Latin Extended Additional holds Pali's ṃ, ṅ, ṭ and their kin, which Abhaya Libre lacks.
const DOTTED_PALI = /[\u1E00-\u1EFF]/;

/** A prompt in a one-line field cannot wrap, so it grows less than what is typed there. */
export const MOST_PROMPT_GROWTH = 1.4;

export type TextVariant = keyof typeof SIZES;

export interface Typeface {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
}

export function isDisplayVariant(variant: TextVariant): boolean {
  return variant in DISPLAY_SIZES;
}

function familyFor(text: string, variant: TextVariant, strong: boolean): FontFamily {
  const isSinhala = hasSinhalaLetters(text);
  if (isDisplayVariant(variant)) {
    return !isSinhala && DOTTED_PALI.test(text) ? "NotoSerif_600SemiBold" : "AbhayaLibre_700Bold";
  }
  if (isSinhala) return strong ? "NotoSansSinhala_600SemiBold" : "NotoSansSinhala_400Regular";
  return strong ? "Inter_600SemiBold" : "Inter_400Regular";
}

/** The face follows the text and not the interface language, since either holds both scripts. */
export function typefaceFor(text: string, variant: TextVariant, strong = false): Typeface {
  const fontFamily = familyFor(text, variant, strong);
  const size = (hasSinhalaLetters(text) ? SINHALA_SIZES : SIZES)[variant];
  return {
    fontFamily,
    fontSize: fontFamily === "NotoSerif_600SemiBold" ? size * SERIF_SCALE : size,
    // The display face draws small, so its lines sit closer.
    lineHeight: Math.round(size * (isDisplayVariant(variant) ? 1.3 : LINE_HEIGHT)),
  };
}
