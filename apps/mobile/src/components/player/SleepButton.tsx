import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSleepTimer } from "../../hooks/player/useSleepTimer";
import { useServices } from "../../hooks/useServices";
import { SLEEP_CHOICES, type SleepChoice } from "../../services/playback/sleepTimer";
import { Choice } from "../common/Choice";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { TransportPill } from "./TransportPill";

function SleepSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { sleepTimer } = useServices().playback;
  const { choice: current, minutesLeft, summary } = useSleepTimer();

  function choose(choice: SleepChoice | "off"): void {
    if (choice === "off") sleepTimer.cancel();
    else sleepTimer.set(choice);
    onClose();
  }

  return (
    <Sheet title={t("sleep.title")} onClose={onClose}>
      <Text variant="secondary" tone="muted" className="px-gutter pb-3">
        {t("sleep.hint")}
      </Text>
      <View role="radiogroup" className="gap-2 px-gutter">
        {(["off", ...SLEEP_CHOICES] as const).map((choice) => (
          <Choice
            key={choice}
            label={
              typeof choice === "number"
                ? t("sleep.minutes", { count: choice })
                : t(`sleep.${choice}`)
            }
            detail={choice === current && minutesLeft ? summary : undefined}
            isSelected={choice === current}
            onPress={() => choose(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function SleepButton(): ReactNode {
  const { t } = useTranslation();
  const { choice, minutesLeft, summary } = useSleepTimer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TransportPill
        icon="weather-night"
        label={minutesLeft?.toString()}
        spokenLabel={`${t("sleep.title")}: ${summary}`}
        isOn={choice !== "off"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SleepSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
