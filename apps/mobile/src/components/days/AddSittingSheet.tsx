import { localDay, SITTING_MINUTES } from "@savana/core";
import dayjs from "dayjs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDayName } from "../../hooks/days/useDayName";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { IconButton, type IconButtonProps } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const FIRST_MINUTES = 20;
const STEP_MINUTES = 5;

interface StepperProps {
  value: string;
  less: IconButtonProps;
  more: IconButtonProps;
}

function Stepper({ value, less, more }: StepperProps): ReactNode {
  return (
    <View className="min-h-button flex-row items-center rounded-control bg-control px-1">
      <IconButton tone="accentText" {...less} />
      <Text variant="figure" strong aria-live="polite" className="flex-1 text-center">
        {value}
      </Text>
      <IconButton tone="accentText" {...more} />
    </View>
  );
}

interface AddSittingSheetProps {
  firstDay: string;
  today: string;
  onAdded(day: string): void;
  onClose(): void;
}

export function AddSittingSheet({
  firstDay,
  today,
  onAdded,
  onClose,
}: AddSittingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { manualSittings } = useServices();
  const dayName = useDayName();
  const [day, setDay] = useState(firstDay < today ? firstDay : today);
  const [minutes, setMinutes] = useState(FIRST_MINUTES);
  const moveDay = (by: number): void => setDay(localDay(dayjs(day).add(by, "day").valueOf()));

  function save(): void {
    manualSittings.add(day, minutes);
    onAdded(day);
    onClose();
  }

  return (
    <Sheet title={t("myDays.addSitting")} onClose={onClose}>
      <View className="gap-3 px-gutter">
        <Text tone="muted">{t("myDays.addSittingHint")}</Text>
        <Stepper
          value={dayName(day)}
          less={{ icon: "chevron-left", label: t("myDays.earlierDay"), onPress: () => moveDay(-1) }}
          more={{
            icon: "chevron-right",
            label: t("myDays.laterDay"),
            disabled: day === today,
            onPress: () => moveDay(1),
          }}
        />
        <Stepper
          value={t("practice.minutes", { count: minutes })}
          less={{
            icon: "minus",
            label: t("practice.shorter"),
            disabled: minutes === STEP_MINUTES,
            onPress: () => setMinutes(minutes - STEP_MINUTES),
          }}
          more={{
            icon: "plus",
            label: t("practice.longer"),
            disabled: minutes === SITTING_MINUTES.max,
            onPress: () => setMinutes(minutes + STEP_MINUTES),
          }}
        />
        <Button label={t("common.save")} onPress={save} />
      </View>
    </Sheet>
  );
}
