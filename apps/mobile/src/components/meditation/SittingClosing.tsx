import { useNavigation } from "@react-navigation/native";
import { wholeMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSitting } from "../../hooks/meditation/useSitting";
import { useStreak } from "../../hooks/progress/useStreak";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

export function SittingClosing(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minutesSat = useSitting(({ elapsedSec }) => wholeMinutes(elapsedSec));
  const streak = useStreak();
  const facts = [
    { label: t("sitting.youSat"), value: t("practice.minutes", { count: minutesSat }) },
    { label: streak.today, value: streak.title },
  ];

  return (
    <View className="gap-5 self-stretch">
      <Text variant="display" role="heading" tone="onScene" className="text-center">
        {t("sitting.closing")}
      </Text>
      <View className="gap-3 rounded-card bg-emberRaised/50 p-4">
        {facts.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="secondary" tone="emberText" className="text-center">
              {label}
            </Text>
            <Text variant="figure" strong tone="onScene" className="text-center">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Button label={t("common.done")} onPress={() => navigation.goBack()} />
    </View>
  );
}
