import { formatDate, practiceSeconds, wholeMinutes } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWeek } from "../../hooks/progress/useWeek";
import { useLanguage } from "../../hooks/useLanguage";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { BARS_HEIGHT, WeekBars } from "./WeekBars";
import { WeekDays } from "./WeekDays";

const LEGEND = [
  { kind: "listening", dot: "bg-accent" },
  { kind: "meditation", dot: "bg-leaf" },
] as const;

export function WeekCard(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const { days, firstDay, lastDay, total, hasEarlier } = useWeek(weeksAgo);
  const dates = [firstDay, lastDay].map((day) => formatDate(day, language, "dayAndMonth"));

  return (
    <Card className="px-4 pb-4 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text strong role="heading" accessibilityLiveRegion="polite" className="flex-1">
          {weeksAgo === 0 ? t("progress.thisWeek") : dates.join(" – ")}
        </Text>
        <IconButton
          icon="chevron-left"
          tone="muted"
          label={t("progress.earlierWeek")}
          disabled={!hasEarlier}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon="chevron-right"
          tone="muted"
          label={t("progress.laterWeek")}
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </View>
      {practiceSeconds(total) > 0 ? (
        <WeekBars days={days} />
      ) : (
        <View className="justify-center px-4" style={{ minHeight: BARS_HEIGHT }}>
          <Text variant="secondary" tone="muted" className="text-center">
            {t(weeksAgo === 0 ? "progress.quietWeek" : "progress.quietEarlierWeek")}
          </Text>
        </View>
      )}
      <WeekDays days={days} />
      <View className="mt-2 flex-row flex-wrap justify-center gap-x-4">
        {LEGEND.map(({ kind, dot }) => (
          <View key={kind} className="max-w-full flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${dot}`} />
            <Text variant="caption" tone="muted" className="shrink">
              {t(`progress.${kind}`, { count: wholeMinutes(total[`${kind}Sec`]) })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
