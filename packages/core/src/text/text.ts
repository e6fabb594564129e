import { z } from "zod";

/** NFC keeps the zero-width joiner, which Sinhala spelling needs. */
export function normaliseText(text: string): string {
  return text.trim().normalize("NFC");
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

/** Text that a person typed, checked in the same way by forms and by the server. */
export function textSchema({ min, max }: TextLimits): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input === undefined ? "required" : "invalid") })
    .overwrite(normaliseText)
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (!isStorable(text)) context.addIssue("invalid");
      else if (length > max) context.addIssue("too_long");
      else if (length < min) context.addIssue(length === 0 ? "required" : "too_short");
    });
}

export function hasSinhalaLetters(text: string): boolean {
  return /[\u0D80-\u0DFF]/.test(text);
}
