import { useFocusEffect } from "@react-navigation/native";
import { wholeMinutes } from "@savana/core";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useBackEndsSitting } from "../../hooks/meditation/useBackEndsSitting";
import { useSitting } from "../../hooks/meditation/useSitting";
import { useServices } from "../../hooks/useServices";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

export function SittingControls(): ReactNode {
  const { t } = useTranslation();
  const { device, practice } = useServices();
  const { sitting } = practice;
  const status = useSitting((state) => state.status);
  const minutesSat = useSitting(({ elapsedSec }) => wholeMinutes(elapsedSec));
  const isResting = status === "paused" || status === "failed";

  // A sitting that is paused and forgotten must not run the battery down.
  useFocusEffect(
    useCallback(
      () => (isResting ? undefined : device.keepDisplayOn("sitting")),
      [device, isResting],
    ),
  );
  useBackEndsSitting();

  return (
    <View className="items-center gap-4">
      <Touchable
        aria-label={t(isResting ? "sitting.resume" : "sitting.pause")}
        disabled={status === "starting"}
        onPress={() => (isResting ? sitting.resume() : sitting.pause())}
        className="h-[76px] w-[76px] items-center justify-center rounded-full bg-emberRaised"
      >
        <Icon name={isResting ? "play" : "pause"} size={40} tone="onScene" />
      </Touchable>
      <Touchable onPress={() => sitting.endEarly()} className="min-h-target justify-center px-4">
        <Text strong tone="emberText" className="text-center">
          {minutesSat > 0 ? t("sitting.endAndSave", { count: minutesSat }) : t("sitting.end")}
        </Text>
      </Touchable>
    </View>
  );
}
