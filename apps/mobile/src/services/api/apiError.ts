import { type ErrorBody, errorBodySchema } from "@savana/core";
import { type AxiosError } from "axios";

const SERVER_FAULTS = [500, 502, 503, 504];

export class ApiError extends Error {
  readonly code: string;
  readonly fields: ErrorBody["fields"];
  readonly retryAfterSec?: number;

  /** `status` is null when no reply came from our server. */
  constructor(
    readonly status: number | null,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
    this.retryAfterSec = body.retryAfterSec;
  }
}

export function unreachable(): ApiError {
  return new ApiError(null, { code: "unreachable", message: "Our server did not answer." });
}

export function signInEnded(): ApiError {
  return new ApiError(401, {
    code: "unauthorized",
    message: "Whoever asked is not signed in now.",
  });
}

/** Throws if the owner has changed since `abortSignal` was taken from `Owner`. */
export function requireSameOwner(abortSignal: AbortSignal): void {
  if (abortSignal.aborted) throw signInEnded();
}

/** A reply that is not in our error shape came from a proxy or a Wi-Fi login page, not from us. */
export function toApiError(error: AxiosError): ApiError {
  const { data: body } = errorBodySchema.safeParse(error.response?.data);
  if (error.response && body) return new ApiError(error.response.status, body);
  if (SERVER_FAULTS.includes(error.response?.status ?? 0)) {
    return new ApiError(null, { code: "unavailable", message: "Our server could not answer." });
  }
  if (error.code !== "ETIMEDOUT") return unreachable();
  return new ApiError(null, { code: "timeout", message: "Our server took too long." });
}

export function hasStatus(error: unknown, status: number | null): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** For a deletion's `catch`: an earlier try may have done the work, and its reply been lost. */
export function ignoreNotFound(error: unknown): void {
  if (!hasStatus(error, 404)) throw error;
}
