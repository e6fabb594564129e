import { type Typeface, typefaceFor } from "./typography";

const DISPLAY_SIZE = typefaceFor("", "display").fontSize;

/** A quote is set in the lighter weight of whichever face it would have as a heading. */
export function quoteTypeface(text: string, size: number): Typeface {
  const { fontFamily, fontSize } = typefaceFor(text, "display");
  return {
    fontFamily:
      fontFamily === "AbhayaLibre_700Bold" ? "AbhayaLibre_500Medium" : "NotoSerif_400Regular",
    fontSize: (fontSize * size) / DISPLAY_SIZE,
    lineHeight: size * 1.35,
  };
}
