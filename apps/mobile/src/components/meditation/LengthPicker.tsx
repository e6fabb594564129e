import { SITTING_MINUTES } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { IconButton } from "../common/IconButton";
import { MinuteWheel, type MinuteWheelProps } from "./MinuteWheel";

const { min, max } = SITTING_MINUTES;
const STEP = 5;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

/**
 * Three ways to one value: the wheel, two buttons that go by fives for an unsteady thumb, and a
 * screen reader's swipe up or down.
 */
export function LengthPicker({ minutes, onChange }: MinuteWheelProps): ReactNode {
  const { t } = useTranslation();
  const shorter = minutes <= STEP ? minutes - 1 : (Math.ceil(minutes / STEP) - 1) * STEP;
  const longer = minutes < STEP ? minutes + 1 : (Math.floor(minutes / STEP) + 1) * STEP;

  function stepTo(count: number): void {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t("practice.minutes", { count }));
  }

  return (
    <View className="justify-center">
      <View className="absolute inset-x-0 h-button rounded-control bg-surface" />
      <View className="flex-row items-center">
        <IconButton
          icon="minus"
          tone="accentText"
          label={t("practice.shorter")}
          disabled={minutes === min}
          onPress={() => stepTo(shorter)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t("practice.length")}
          aria-valuetext={t("practice.minutes", { count: minutes })}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onChange(
              actionName === "increment" ? Math.min(minutes + 1, max) : Math.max(minutes - 1, min),
            )
          }
          className="flex-1"
        >
          <MinuteWheel minutes={minutes} onChange={onChange} />
        </View>
        <IconButton
          icon="plus"
          tone="accentText"
          label={t("practice.longer")}
          disabled={minutes === max}
          onPress={() => stepTo(longer)}
        />
      </View>
    </View>
  );
}
