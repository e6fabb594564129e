import { StandardSchemaValidationPipe } from "@nestjs/common";
import { toFieldProblem } from "@savana/core";
import { invalidInput } from "./refusal";

const MOST_PROBLEMS_NAMED = 20;

/** Checks each `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const problems = issues.slice(0, MOST_PROBLEMS_NAMED).map(({ path = [], message }) => {
        const field = (path as PropertyKey[]).join(".") || "request";
        return [field, toFieldProblem(message)] as const;
      });
      return invalidInput(Object.fromEntries(problems));
    },
  });
}

/** A parameter left blank, as in `?kind=&q=`, counts as not given. */
export function parseQueryString(query: string): Record<string, string> {
  return Object.fromEntries([...new URLSearchParams(query)].filter(([, value]) => value !== ""));
}
