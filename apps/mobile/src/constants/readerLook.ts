import { hasSinhalaLetters } from "@savana/core";
import type { ColorName } from "./colors";
import type { FontFamily } from "./fonts";
import type { Typeface } from "./typography";

export const FONT_SIZES = [14, 16, 18, 20, 23, 26, 30];
export const DEFAULT_FONT_SIZE = 18;

export const READER_THEME_NAMES = ["light", "sepia", "dark"] as const;
export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

export interface ReaderTheme {
  page: ColorName;
  ink: ColorName;
  quiet: ColorName;
  link: ColorName;
  isDark?: boolean;
}

export const READER_THEMES: Record<ReaderThemeName, ReaderTheme> = {
  light: { page: "surface", ink: "ink", quiet: "muted", link: "accentText" },
  sepia: { page: "sepiaPage", ink: "sepiaInk", quiet: "accentText", link: "accentText" },
  dark: { page: "darkPage", ink: "darkInk", quiet: "muted", link: "emberText", isDark: true },
};

export interface ReaderLook extends ReaderTheme {
  fontSize: number;
  /** The ink, thinned for fills and for rules. */
  fillColor: string;
  ruleColor: string;
}

// Abhaya Libre draws small.
const SINHALA_SCALE = 1.2;
const HEADING_SCALES = [1.3, 1.15, 1.05];

export interface Emphasis {
  isBold?: boolean;
  isItalic?: boolean;
  headingLevel?: number;
}

function readingFamily(
  isSinhala: boolean,
  { isBold, isItalic, headingLevel }: Emphasis,
): FontFamily {
  const isHeavy = isBold || headingLevel !== undefined;
  // Sinhala has no italic, so its emphasis is bold.
  if (isSinhala) return isHeavy || isItalic ? "AbhayaLibre_700Bold" : "AbhayaLibre_500Medium";
  if (isHeavy) return "NotoSerif_600SemiBold";
  return isItalic ? "NotoSerif_400Regular_Italic" : "NotoSerif_400Regular";
}

export function readingTypeface(text: string, fontSize: number, emphasis: Emphasis = {}): Typeface {
  const isSinhala = hasSinhalaLetters(text);
  const { headingLevel = 0 } = emphasis;
  const size = fontSize * (isSinhala ? SINHALA_SCALE : 1) * (HEADING_SCALES[headingLevel - 1] ?? 1);
  return {
    fontFamily: readingFamily(isSinhala, emphasis),
    fontSize: size,
    lineHeight: Math.round(size * (headingLevel ? 1.4 : 1.7)),
  };
}
