import type { i18n as I18n } from "i18next";
import { errorMessage } from "../../i18n/errorMessage";
import { ApiError } from "../api/apiError";

export function refusalMessage(error: unknown, i18n: I18n): string {
  const code = error instanceof ApiError && error.code;
  if (code === "suspended") return i18n.t("community.suspended");
  if (code === "not_visible") return i18n.t("community.closed");
  if (code === "own_content") return i18n.t("report.ownWords");
  if (code === "text_changed") return i18n.t("moderation.textChanged");
  if (code === "status_changed") return i18n.t("moderation.statusChanged");
  return errorMessage(error, i18n);
}
