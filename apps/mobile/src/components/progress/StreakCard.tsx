import { useNavigation } from "@react-navigation/native";
import { DAILY_GOAL_SEC, formatCount, wholeMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useStreak } from "../../hooks/progress/useStreak";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useServices } from "../../hooks/useServices";
import { Card } from "../common/Card";
import { Scene } from "../common/Scene";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

export function StreakCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const streak = useStreak();
  const isTextLarge = useIsTextLarge();
  const { total, talksCompleted } = useStore(useServices().practice.progress);
  const figures = [
    { value: wholeMinutes(total.listeningSec), label: t("progress.minutesListened") },
    { value: wholeMinutes(total.meditationSec), label: t("progress.minutesMeditated") },
    { value: talksCompleted, label: t("progress.talksFinished", { count: talksCompleted }) },
  ];

  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row items-center gap-3">
        {!isTextLarge && <Scene name="lamp" className="h-[60px] w-[60px] rounded-full" />}
        <View className="flex-1">
          <Text variant="heading">{streak.title}</Text>
          <Text variant="secondary" tone="muted">
            {streak.today}
          </Text>
          {streak.best > 0 && (
            <Text variant="secondary" tone="muted">
              {t("progress.best", { count: streak.best })}
            </Text>
          )}
        </View>
      </View>
      {streak.best === 0 && (
        <Text variant="secondary" tone="muted">
          {t("progress.howDaysCount", { count: wholeMinutes(DAILY_GOAL_SEC) })}
        </Text>
      )}
      <View className="flex-row gap-1">
        {figures.map(({ value, label }) => (
          <Touchable
            key={label}
            accessibilityHint={t("myDays.title")}
            onPress={() => navigation.navigate("MyDays")}
            className="min-h-target flex-1"
          >
            <Text variant="figure" strong maxFontSizeMultiplier={1.2} className="text-center">
              {formatCount(value)}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
