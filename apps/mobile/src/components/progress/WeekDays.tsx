import { formatDate, practiceSeconds, wholeMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Week } from "../../hooks/progress/useWeek";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";

// Seven labels share one line.
const MOST_TEXT_GROWTH = 1.2;

/** The chart in words: each day's name and minutes, which a screen reader reads in full. */
export function WeekDays({ days }: Pick<Week, "days">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const spoken = (seconds: number): string =>
    t("practice.minutes", { count: wholeMinutes(seconds) });

  return (
    <View className="mt-1 flex-row">
      {days.map(({ day, time }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={t("progress.daySpoken", {
            day: formatDate(day, language, "weekday"),
            listening: spoken(time.listeningSec),
            meditation: spoken(time.meditationSec),
          })}
          className="flex-1 items-center"
        >
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
            {formatDate(day, language, "shortWeekday")}
          </Text>
          <Text variant="caption" strong maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
            {wholeMinutes(practiceSeconds(time)) || "–"}
          </Text>
        </View>
      ))}
    </View>
  );
}
