import { formatDate, localDay } from "@savana/core";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../useLanguage";
import { useNow } from "../useNow";

/** Words a day as "Today", "Yesterday" or its date. */
export function useDayName(): (day: string) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useNow(localDay);
  return (day) => {
    if (day === today) return t("myDays.today");
    if (dayjs(today).diff(day, "day") === 1) return t("myDays.yesterday");
    return formatDate(day, language, dayjs(today).isSame(day, "year") ? "dayAndMonth" : "date");
  };
}
