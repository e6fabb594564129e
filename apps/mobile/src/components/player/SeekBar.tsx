import Slider from "@react-native-community/slider";
import { type ContentSummary, formatClock } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../constants/colors";
import { usePosition } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";
import { Text } from "../common/Text";

export function SeekBar({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const positionSec = usePosition(item);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const durationSec = item.durationSec ?? 0;

  return (
    <View>
      <Slider
        accessibilityLabel={t("player.position")}
        value={shownSec}
        maximumValue={durationSec}
        step={1}
        onSlidingStart={setDraggedSec}
        onValueChange={(value) => setDraggedSec((dragged) => (dragged === null ? null : value))}
        onSlidingComplete={(value) => {
          player.seek(item, value);
          setDraggedSec(null);
        }}
        minimumTrackTintColor={colors.progress}
        maximumTrackTintColor={colors.selected}
        thumbTintColor={colors.progress}
        style={{ height: 48 }}
      />
      <View className="-mt-3 flex-row justify-between">
        <Text variant="secondary" tone="muted">
          {formatClock(shownSec)}
        </Text>
        <Text variant="secondary" tone="muted">
          {`−${formatClock(durationSec - shownSec)}`}
        </Text>
      </View>
    </View>
  );
}
