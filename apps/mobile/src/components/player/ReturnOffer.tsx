import { type ContentSummary, formatClock, type ReturnPoint } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { CARD_SHADOW } from "../../constants/colors";
import { useReturnPoints } from "../../hooks/player/useReturnPoints";
import { useServices } from "../../hooks/useServices";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

function BackButton({ point, onPress }: { point: ReturnPoint; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const isSleep = point.reason === "sleep";
  return (
    <Touchable onPress={onPress} className="min-h-target flex-row items-center gap-2 px-4 py-1">
      <Icon name={isSleep ? "weather-night" : "undo-variant"} size={20} tone="accentText" />
      <View className="shrink">
        <Text variant="secondary" strong tone="accentText">
          {t("player.backTo", { time: formatClock(point.positionSec) })}
        </Text>
        {isSleep && (
          <Text variant="caption" tone="muted">
            {t("sleep.setHere")}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ReturnOffer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player, returnPoints } = useServices().playback;
  const points = useReturnPoints(item);
  if (points.length === 0) return null;
  return (
    <View
      aria-live="polite"
      className="max-w-full flex-row items-center self-center rounded-3xl bg-card"
      style={CARD_SHADOW}
    >
      {/* Half a row shows that there are more. */}
      <ScrollView nestedScrollEnabled className="max-h-[124px] grow-0 border-r border-control">
        {points.map((point) => (
          <BackButton
            key={point.id}
            point={point}
            onPress={() => player.seek(item, point.positionSec)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="close"
        iconSize={20}
        tone="muted"
        label={t("player.stayHere")}
        onPress={() => returnPoints.dismiss(points)}
      />
    </View>
  );
}
