import type { ErrorBody, FieldProblem } from "@savana/core";

/** A reply other than success. Clients translate `code`; `message` is for whoever reads the JSON. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function unauthorized(code = "unauthorized", message = "Sign in first."): Refusal {
  return new Refusal(401, { code, message });
}

export function forbidden(code = "forbidden", message = "This account may not do that."): Refusal {
  return new Refusal(403, { code, message });
}

export function notFound(): Refusal {
  return new Refusal(404, { code: "not_found", message: "There is nothing at this address." });
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, { code, message });
}

export function invalidInput(fields: Record<string, FieldProblem>): Refusal {
  const problems = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new Refusal(422, { code: "invalid_input", message: problems.join(", "), fields });
}

export function tooManyRequests(retryAfterSec: number): Refusal {
  const message = `Too many requests. Try again in ${retryAfterSec} seconds.`;
  return new Refusal(429, { code: "too_many_requests", message, retryAfterSec });
}

export function unavailable(code = "unavailable", message = "Try again in a moment."): Refusal {
  return new Refusal(503, { code, message });
}
