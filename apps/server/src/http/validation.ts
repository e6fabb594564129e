import { Param, StandardSchemaValidationPipe } from "@nestjs/common";
import { idSchema, toFieldProblems } from "@savana/core";
import { invalidInput } from "./refusal";

/** Checks each `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => invalidInput(toFieldProblems(issues)),
  });
}

/** A UUID in the route's path. */
export function IdParam(name = "id"): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

/** A parameter left blank, as in `?kind=&q=`, counts as not given. */
export function parseQueryString(query: string): Record<string, string> {
  return Object.fromEntries([...new URLSearchParams(query)].filter(([, value]) => value !== ""));
}
