import { useNavigation } from "@react-navigation/native";
import type { SittingPlan } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSitting } from "../../hooks/meditation/useSitting";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { Button } from "../common/Button";
import { ToggleRow } from "../common/ToggleRow";
import { IntervalChoices } from "./IntervalChoices";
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
        <IntervalChoices
          minutes={plan.intervalMinutes}
          onChange={(intervalMinutes) => change({ intervalMinutes })}
        />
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
