import { useNavigation } from "@react-navigation/native";
import { BELL_INTERVALS, type SittingPlan } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSitting } from "../../hooks/meditation/useSitting";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { Button } from "../common/Button";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { ToggleRow } from "../common/ToggleRow";
import { LengthPicker } from "./LengthPicker";

export function TimerCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practice } = useServices();
  const plan = useStoredValue(practice.plan);
  const isUnderWay = useSitting(({ status }) => status !== "over");
  const change = (part: Partial<SittingPlan>): void => practice.plan.set({ ...plan, ...part });

  function begin(): void {
    practice.sitting.begin(plan);
    navigation.navigate("Sitting");
  }

  return (
    <View className="mx-gutter rounded-card bg-faint pb-4 pt-1">
      <View className="px-4">
        <LengthPicker minutes={plan.minutes} onChange={(minutes) => change({ minutes })} />
        <Text variant="secondary" tone="muted">
          {t("practice.intervalBell")}
        </Text>
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {BELL_INTERVALS.map((count) => (
            <Pill
              key={count}
              isOnTint
              label={count === 0 ? t("practice.intervalOff") : t("common.minutes", { count })}
              spokenLabel={
                count === 0
                  ? t("practice.intervalOffSpoken")
                  : t("practice.intervalSpoken", { count })
              }
              isSelected={count === plan.intervalMinutes}
              onPress={() => change({ intervalMinutes: count })}
              className="grow"
            />
          ))}
        </View>
      </View>
      <ToggleRow
        label={t("practice.startBell")}
        isOn={plan.hasStartBell}
        onChange={(hasStartBell) => change({ hasStartBell })}
      />
      <Button
        label={t(isUnderWay ? "practice.returnToSitting" : "practice.begin")}
        onPress={begin}
        className="mx-4"
      />
    </View>
  );
}
