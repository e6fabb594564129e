import { BELL_INTERVALS, type SittingPlan } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

// In pairs, so that four pills which do not fit on one line make two even ones.
const PAIRS = [BELL_INTERVALS.slice(0, 2), BELL_INTERVALS.slice(2)];

type Interval = SittingPlan["intervalMinutes"];

interface IntervalChoicesProps {
  minutes: Interval;
  onChange(minutes: Interval): void;
}

export function IntervalChoices({ minutes, onChange }: IntervalChoicesProps): ReactNode {
  const { t } = useTranslation();
  const pillFor = (count: Interval): ReactNode => (
    <Pill
      key={count}
      isOnTint
      label={count === 0 ? t("practice.intervalOff") : t("common.minutes", { count })}
      spokenLabel={
        count === 0 ? t("practice.intervalOffSpoken") : t("practice.intervalSpoken", { count })
      }
      isSelected={count === minutes}
      onPress={() => onChange(count)}
      className="shrink grow"
    />
  );
  return (
    <>
      <Text variant="secondary" tone="muted">
        {t("practice.intervalBell")}
      </Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {PAIRS.map((pair) => (
          <View key={pair[0]} className="max-w-full grow flex-row gap-2">
            {pair.map(pillFor)}
          </View>
        ))}
      </View>
    </>
  );
}
