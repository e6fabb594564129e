import type { i18n as I18n, ParseKeys } from "i18next";
import { ApiError } from "../services/api/apiError";

/** A sentence for any failure. An area translates the codes of its own before falling back on it. */
export function errorMessage(error: unknown, i18n: I18n): string {
  if (!(error instanceof ApiError)) return i18n.t("errors.unknown");
  if (error.retryAfterSec !== undefined) {
    return i18n.t("errors.wait", { count: Math.ceil(error.retryAfterSec / 60) });
  }
  const key = `errors.${error.code}`;
  return i18n.t(i18n.exists(key) ? (key as ParseKeys) : "errors.unknown");
}
