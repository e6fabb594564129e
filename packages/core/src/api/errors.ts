import { z } from "zod";

/** What can be wrong with one field. Clients translate these. */
const FIELD_PROBLEMS = ["required", "too_short", "too_long", "invalid"] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** Our schemas name the problem as their message. Any of zod's own messages means "invalid". */
export function toFieldProblem(message: string | undefined): FieldProblem {
  return FIELD_PROBLEMS.find((problem) => problem === message) ?? "invalid";
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.enum(FIELD_PROBLEMS)).optional(),
  retryAfterSec: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
