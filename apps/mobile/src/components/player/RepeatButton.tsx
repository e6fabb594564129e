import type { ContentSummary } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useSleepTimer } from "../../hooks/player/useSleepTimer";
import { useServices } from "../../hooks/useServices";
import {
  REPEAT_CHOICES,
  REPEAT_SLEEP_MINUTES,
  type RepeatChoice,
} from "../../services/playback/repeat";
import { Badge } from "../common/Badge";
import { Choice } from "../common/Choice";
import { IconButton } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

type Option = RepeatChoice | "off";

export function RepeatButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { repeat } = useServices().playback;
  const setting = useStore(repeat.store, (state) => (state?.itemId === item.id ? state : null));
  const { minutesLeft = REPEAT_SLEEP_MINUTES } = useSleepTimer();
  const [isOpen, setIsOpen] = useState(false);
  const current = setting?.choice ?? "off";
  // A guided meditation has no sleep timer.
  const options = (["off", ...REPEAT_CHOICES] as const).filter(
    (option) => option !== "untilSleep" || item.kind !== "meditation",
  );

  function labelOf(option: Option): string {
    return typeof option === "number"
      ? t("repeat.times", { count: option })
      : t(`repeat.${option}`);
  }

  function detailOf(option: Option): string | undefined {
    if (option === "untilSleep") return t("sleep.minutes", { count: minutesLeft });
    if (option === setting?.choice)
      return t("repeat.round", { round: setting.round, total: option });
  }

  function choose(option: Option): void {
    if (option === "off") repeat.cancel();
    else repeat.set(item.id, option);
    setIsOpen(false);
  }

  return (
    <View>
      <IconButton
        variant={setting ? "primary" : "overScene"}
        icon="repeat"
        iconSize={22}
        label={`${t("repeat.title")}: ${labelOf(current)}`}
        onPress={() => setIsOpen(true)}
      />
      {typeof setting?.choice === "number" && (
        <View className="absolute top-9 self-center" style={{ pointerEvents: "none" }}>
          <Badge label={`${setting.round}/${setting.choice}`} />
        </View>
      )}
      {isOpen && (
        <Sheet title={t("repeat.title")} onClose={() => setIsOpen(false)}>
          <Text variant="secondary" tone="muted" className="px-gutter pb-3">
            {t("repeat.hint")}
          </Text>
          <View role="radiogroup" className="gap-2 px-gutter">
            {options.map((option) => (
              <Choice
                key={option}
                label={labelOf(option)}
                detail={detailOf(option)}
                isSelected={option === current}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
