import { type ContentSummary, formatClock, SKIP_SEC } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { usePosition, useSpeed, useTalkStatus } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";
import { useColors } from "../../hooks/useTheme";
import { Text } from "../common/Text";
import { SeekTrack } from "./SeekTrack";

const STEPS = [{ name: "increment" }, { name: "decrement" }];

/** It slides from one edge to the other with the thumb, so it never leaves the screen. */
function TimeBubble({ positionSec, leftSec }: { positionSec: number; leftSec: number }): ReactNode {
  return (
    <View className="absolute -inset-x-3 bottom-12 flex-row" style={{ pointerEvents: "none" }}>
      <View style={{ flexGrow: positionSec }} />
      <View className="rounded-control bg-ink px-3 py-1.5">
        <Text strong variant="figure" tone="surface" style={{ fontVariant: ["tabular-nums"] }}>
          {formatClock(positionSec)}
        </Text>
      </View>
      <View style={{ flexGrow: leftSec }} />
    </View>
  );
}

function Buffering(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <ActivityIndicator aria-hidden color={colors.accentIcon} />
      <Text variant="secondary" strong tone="accentText" numberOfLines={1} className="shrink">
        {t("player.buffering")}
      </Text>
    </View>
  );
}

export function SeekBar({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const status = useTalkStatus(item.id);
  const speed = useSpeed(item);
  const durationSec = item.durationSec ?? 0;
  const positionSec = Math.min(usePosition(item), durationSec);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  // A screen reader speaks each change, and once a second it would drown the talk.
  const spokenSec = status === "playing" ? positionSec - (positionSec % SKIP_SEC) : positionSec;

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("player.position")}
        aria-valuetext={t("player.positionOf", {
          position: formatClock(spokenSec),
          duration: formatClock(durationSec),
        })}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          player.skip(item, nativeEvent.actionName === "increment" ? SKIP_SEC : -SKIP_SEC)
        }
      >
        <SeekTrack
          positionSec={shownSec}
          durationSec={durationSec}
          onDrag={setDraggedSec}
          onSeek={(toSec) => player.seek(item, toSec)}
        />
        {draggedSec !== null && (
          <TimeBubble positionSec={shownSec} leftSec={durationSec - shownSec} />
        )}
      </View>
      <View
        className="-mt-3 flex-row items-center justify-between gap-2"
        style={{ pointerEvents: "none" }}
      >
        <Text variant="secondary" tone="muted">
          {formatClock(shownSec)}
        </Text>
        {status === "buffering" && <Buffering />}
        <Text variant="secondary" tone="muted">
          {`−${formatClock(Math.round((durationSec - shownSec) / speed))}`}
        </Text>
      </View>
    </View>
  );
}
