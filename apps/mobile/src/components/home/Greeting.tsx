import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Scene } from "../common/Scene";
import { Text } from "../common/Text";
import { StreakPill } from "../progress/StreakPill";

function partOfDay(hour: number): "morning" | "afternoon" | "evening" {
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

export function Greeting({ hour, isNight }: { hour: number; isNight: boolean }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View
      className={`overflow-hidden ${isNight ? "bg-night" : "bg-selected"}`}
      style={{ paddingTop: insets.top + 12 }}
    >
      <Text
        variant="display"
        role="heading"
        tone={isNight ? "onScene" : "ink"}
        className="z-10 px-gutter"
      >
        {t(`home.${partOfDay(hour)}`)}
      </Text>
      <View className="items-start px-gutter pb-16" style={{ minHeight: width * 0.42 }}>
        {/* A scene's top is sky. Only that lies behind the greeting, however tall it is. */}
        <View className="absolute inset-x-0" style={{ top: -width * 0.3, height: width }}>
          <Scene name={isNight ? "moon" : "dawn"} className="flex-1" />
        </View>
        <StreakPill />
      </View>
    </View>
  );
}
