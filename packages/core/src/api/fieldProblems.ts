import { type FieldProblem, toFieldProblem } from "./errors";

const MOST_PROBLEMS_NAMED = 20;

export interface SchemaIssue {
  path?: readonly unknown[];
  message: string;
}

/** A schema's complaints as the `fields` of an error. */
export function toFieldProblems(issues: readonly SchemaIssue[]): Record<string, FieldProblem> {
  return Object.fromEntries(
    issues
      .slice(0, MOST_PROBLEMS_NAMED)
      .map(({ path = [], message }) => [path.join(".") || "request", toFieldProblem(message)]),
  );
}
