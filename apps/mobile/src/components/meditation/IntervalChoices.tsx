import { BELL_INTERVALS, type SittingPlan } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

/** On a narrower screen the four pills make two even rows, or four with large text. */
const WIDTH_FOR_ONE_ROW = { en: 350, si: 410 };

type Interval = SittingPlan["intervalMinutes"];

interface IntervalChoicesProps {
  minutes: Interval;
  onChange(minutes: Interval): void;
}

export function IntervalChoices({ minutes, onChange }: IntervalChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width / fontScale >= WIDTH_FOR_ONE_ROW[useLanguage()];
  const wrappedWidth = useIsTextLarge() ? "w-full" : "w-2/5 grow";
  const pillFor = (count: Interval): ReactNode => (
    <Pill
      key={count}
      isOnTint
      isTight
      label={count === 0 ? t("practice.intervalOff") : t("common.minutes", { count })}
      spokenLabel={
        count === 0 ? t("practice.intervalOffSpoken") : t("practice.intervalSpoken", { count })
      }
      isSelected={count === minutes}
      onPress={() => onChange(count)}
      className={fitsOneRow ? "grow" : wrappedWidth}
    />
  );
  return (
    <>
      <Text variant="secondary" tone="muted">
        {t("practice.intervalBell")}
      </Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {BELL_INTERVALS.map(pillFor)}
      </View>
    </>
  );
}
