import type { i18n as I18n } from "i18next";
import { errorMessage } from "../../i18n/errorMessage";
import { ApiError, hasCode } from "../api/apiError";
import { EarlierTryError } from "./drafts";

export function refusalMessage(error: unknown, i18n: I18n): string {
  const code = error instanceof ApiError && error.code;
  if (code === "suspended") return i18n.t("community.suspended");
  if (code === "not_visible") return i18n.t("community.closed");
  if (code === "own_content") return i18n.t("report.ownWords");
  if (code === "already_reviewed") return i18n.t("report.alreadyReviewed");
  if (code === "text_changed") return i18n.t("moderation.textChanged");
  if (code === "status_changed") return i18n.t("moderation.statusChanged");
  return errorMessage(error, i18n);
}

/** Why a member's own post or comment was not sent. */
export function notSentMessage(error: unknown, i18n: I18n): string {
  if (error instanceof EarlierTryError) {
    return i18n.t(error.earlier ? "community.earlierArrived" : "community.earlierRemoved");
  }
  if (hasCode(error, "text_changed")) return i18n.t("community.changedElsewhere");
  return refusalMessage(error, i18n);
}
