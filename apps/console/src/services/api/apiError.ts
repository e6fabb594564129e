import { type ErrorBody, errorBodySchema } from "@savana/core";
import { isAxiosError } from "axios";
import type { ProblemCode } from "../../i18n/problems";

/** Something that the console itself refuses. It is translated like the server's refusals. */
export class Problem extends Error {
  constructor(readonly code: ProblemCode) {
    super(code);
  }
}

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function refusalOf(error: unknown): ErrorBody | undefined {
  return isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined;
}

export function codeOf(error: unknown): string | undefined {
  if (error instanceof Problem) return error.code;
  return isAxiosError(error) && !error.response ? "unreachable" : refusalOf(error)?.code;
}
