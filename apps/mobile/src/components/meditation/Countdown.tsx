import { formatClock, secondsToIntervalBell } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSitting } from "../../hooks/meditation/useSitting";
import { Text } from "../common/Text";

export function Countdown(): ReactNode {
  const { t } = useTranslation();
  const { plan, status, elapsedSec } = useSitting((sitting) => sitting);
  const time = formatClock(plan.minutes * 60 - elapsedSec);

  function caption(): string {
    if (status !== "running" && status !== "over") return t(`sitting.${status}`);
    const bellSec = secondsToIntervalBell(plan, elapsedSec);
    if (bellSec === null) return t("sitting.closingBell");
    return t("sitting.nextBell", { time: formatClock(bellSec) });
  }

  return (
    <View className="items-center gap-1">
      <Text
        role="timer"
        aria-label={t("sitting.timeLeft", { time })}
        tone="onScene"
        maxFontSizeMultiplier={1.1}
        style={{ fontSize: 60, lineHeight: 76, fontVariant: ["tabular-nums"] }}
      >
        {time}
      </Text>
      <Text tone="emberText" className="text-center" style={{ fontVariant: ["tabular-nums"] }}>
        {caption()}
      </Text>
    </View>
  );
}
