import { type ContentSummary, SPEEDS, toMinutes } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSpeed } from "../../hooks/player/usePlayer";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useServices } from "../../hooks/useServices";
import { Choice } from "../common/Choice";
import { Sheet } from "../common/Sheet";
import { TransportPill } from "./TransportPill";

function SpeedSheet({ item, onClose }: { item: ContentSummary; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const current = useSpeed(item);
  const secondsToHear = useTalkProgress(item).secondsLeft * current;
  return (
    <Sheet title={t("player.speed")} onClose={onClose}>
      <View role="radiogroup" className="gap-2 px-gutter">
        {SPEEDS.map((speed) => (
          <Choice
            key={speed}
            label={`${speed}×`}
            detail={t("common.minutesLeft", { count: toMinutes(secondsToHear / speed) })}
            isSelected={speed === current}
            onPress={() => {
              player.setSpeed(item, speed);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function SpeedButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const speed = useSpeed(item);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TransportPill
        label={`${speed}×`}
        spokenLabel={t("player.speedNow", { speed })}
        isOn={speed !== 1}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SpeedSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
