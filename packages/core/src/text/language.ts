import { z } from "zod";

export const LANGUAGES = ["si", "en"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** An object with a field in both languages, such as `titleSi` and `titleEn`. */
export type Bilingual<Field extends string> = Record<`${Field}Si` | `${Field}En`, string | null>;

/** A field in the reader's language, or in the other one where it has no translation. */
export function inLanguage<Field extends string>(
  source: Bilingual<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  const sinhala = source[`${field}Si`];
  const english = source[`${field}En`];
  return (language === "si" ? sinhala || english : english || sinhala) ?? "";
}
