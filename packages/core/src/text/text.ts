import { z } from "zod";

// U+2800 is the blank Braille pattern, which draws nothing.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

// No script needs so many marks in a row, and normalising such a run takes quadratic time.
const OVERLONG_RUN_OF_MARKS = /\p{M}{31}/u;

/** Text with nothing visible is empty. NFC keeps the zero-width joiner, which Sinhala needs. */
export function normaliseText(text: string): string {
  if (!VISIBLE_CHARACTER.test(text)) return "";
  return OVERLONG_RUN_OF_MARKS.test(text) ? text.trim() : text.trim().normalize("NFC");
}

/** The length that limits and counters use: code points of the normalised text. */
export function countCharacters(text: string): number {
  return Array.from(normaliseText(text)).length;
}

// With the u flag, this matches only a surrogate that has lost its other half.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

function isStorable(text: string): boolean {
  return !text.includes("\u0000") && !LONE_SURROGATE.test(text);
}

export interface TextLimits {
  min: number;
  max: number;
}

// NFC joins at most this many UTF-16 units into one character.
const MAX_UNITS_PER_CHARACTER = 4;

/** Text that a person typed, checked in the same way by forms and by the server. */
export function textSchema({ min, max }: TextLimits): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input === undefined ? "required" : "invalid") })
    .refine((text) => text.trim().length <= max * MAX_UNITS_PER_CHARACTER, {
      error: "too_long",
      abort: true,
    })
    .overwrite(normaliseText)
    .superRefine((text, context) => {
      const length = Array.from(text).length;
      if (!isStorable(text)) context.addIssue("invalid");
      else if (length > max) context.addIssue("too_long");
      else if (length < min) context.addIssue(length === 0 ? "required" : "too_short");
    });
}

/** Text on one line, such as a name. */
export function lineSchema(limits: TextLimits): z.ZodString {
  return textSchema(limits).refine((text) => !/[\p{Cc}\u2028\u2029]/u.test(text), "invalid");
}

export function hasSinhalaLetters(text: string): boolean {
  return /[\u0D80-\u0DFF]/.test(text);
}
