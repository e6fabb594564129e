import { formatDate, type Language } from "@savana/core";
import dayjs from "dayjs";
import type { TFunction } from "i18next";

export interface TimeAgoWording {
  t: TFunction;
  language: Language;
  /** "2 hours ago", or "2 h" where a line is crowded. */
  length: "long" | "short";
}

/** Minutes and hours for a day, then calendar days for a week, then the date. */
export function timeAgo(moment: string, nowMs: number, wording: TimeAgoWording): string {
  const { t, language, length } = wording;
  const now = dayjs(nowMs);
  const minutes = now.diff(moment, "minute");
  const hours = now.diff(moment, "hour");
  const days = now.startOf("day").diff(dayjs(moment).startOf("day"), "day");

  if (minutes < 1) return t("timeAgo.now");
  if (hours < 1) return t(`timeAgo.${length}.minutes`, { count: minutes });
  if (hours < 24) return t(`timeAgo.${length}.hours`, { count: hours });
  if (days < 2) return t("timeAgo.yesterday");
  if (days < 7) return t(`timeAgo.${length}.days`, { count: days });
  return formatDate(moment, language, now.isSame(moment, "year") ? "dayAndMonth" : "date");
}
