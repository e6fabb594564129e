import { formatDate, type Language, PERMANENT_SUSPENSION } from "@savana/core";
import type { TFunction } from "i18next";

export function suspensionWording(until: string, language: Language, t: TFunction): string {
  return until === PERMANENT_SUSPENSION
    ? t("suspensions.forGood")
    : t("suspensions.until", { date: formatDate(until, language) });
}
