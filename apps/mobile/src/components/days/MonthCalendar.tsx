import {
  formatDate,
  inLanguage,
  localDay,
  type MonasteryDay,
  practiceOn,
  practiceSeconds,
  toMinutes,
} from "@savana/core";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const WEEK = [0, 1, 2, 3, 4, 5, 6];
// Seven columns have no room for text of twice the size.
const MOST_TEXT_GROWTH = 1.3;

interface MonthCalendarProps {
  /** The selected day. Its month is shown. */
  day: string;
  today: string;
  /** Those in the month that is shown. */
  monasteryDays: MonasteryDay[];
  onSelect(day: string): void;
}

/** The weeks of a day's month, from Monday to Sunday. */
function weeksOf(day: string): string[][] {
  const first = dayjs(day).startOf("month");
  const daysBefore = (first.day() + 6) % 7;
  return Array.from({ length: Math.ceil((daysBefore + first.daysInMonth()) / 7) }, (_, week) =>
    WEEK.map((weekday) => localDay(first.add(week * 7 + weekday - daysBefore, "day").valueOf())),
  );
}

function DayCell({ date, ...calendar }: MonthCalendarProps & { date: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const seconds = useStore(useServices().practice.progress, ({ days }) =>
    practiceSeconds(practiceOn(days, date)),
  );
  const isSelected = date === calendar.day;
  const held = calendar.monasteryDays.filter(({ heldOn }) => heldOn === date);
  const resting = seconds > 0 ? ({ fill: "bg-selected", tone: "accentText" } as const) : null;
  const look = isSelected ? ({ fill: "bg-accent", tone: "onAccent" } as const) : resting;
  const spoken = [
    formatDate(date, language, "dayAndMonth"),
    seconds > 0 && t("practice.minutes", { count: toMinutes(seconds) }),
    ...held.map((each) => inLanguage(each, "title", language)),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => calendar.onSelect(date)}
      className="min-h-target flex-1 items-center justify-center"
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${look?.fill ?? ""}`}>
        <Text
          variant="secondary"
          strong={look !== null}
          tone={look?.tone}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        >
          {formatDate(date, language, "day")}
        </Text>
        {held.length > 0 && (
          <DayMark isPoya={held.some(({ isPoya }) => isPoya)} className="absolute -bottom-1.5" />
        )}
      </View>
    </Touchable>
  );
}

/** A full moon for a Poya day, and a diamond for any other day at the monastery. */
function DayMark({ isPoya, className = "" }: { isPoya: boolean; className?: string }): ReactNode {
  const shape = isPoya
    ? "h-3 w-3 rounded-full border-2 border-night bg-accent"
    : "m-0.5 h-2 w-2 rotate-45 bg-accentText";
  return <View className={`${shape} ${className}`} />;
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { day, today, monasteryDays, onSelect } = props;
  const weeks = weeksOf(day);

  function turnMonth(by: number): void {
    const lastDay = localDay(dayjs(day).add(by, "month").endOf("month").valueOf());
    onSelect(lastDay < today ? lastDay : today);
  }

  return (
    <Card className="mx-gutter mt-1 px-2 pb-2 pt-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t("myDays.earlierMonth")}
          onPress={() => turnMonth(-1)}
        />
        <Text variant="heading" role="heading" aria-live="polite" className="flex-1 text-center">
          {formatDate(day, language, "monthAndYear")}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t("myDays.laterMonth")}
          disabled={dayjs(day).isSame(today, "month")}
          onPress={() => turnMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            className="flex-1 text-center"
          >
            {formatDate(date, language, "shortWeekday")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            dayjs(date).isSame(day, "month") ? (
              <DayCell key={date} date={date} {...props} />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
      {monasteryDays.map((held) => (
        <View key={held.id} className="flex-row items-center gap-2 px-3 pb-1">
          <DayMark isPoya={held.isPoya} />
          <Text variant="caption" tone="muted" className="flex-1">
            {`${formatDate(held.heldOn, language, "dayAndMonth")} · ${inLanguage(held, "title", language)}`}
          </Text>
        </View>
      ))}
    </Card>
  );
}
