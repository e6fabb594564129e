import { type ContentSummary, formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { CARD_SHADOW } from "../../constants/colors";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useServices } from "../../hooks/useServices";
import type { ReturnPoint } from "../../services/playback/returnPoints";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

function OfferBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      aria-live="polite"
      className="max-w-full flex-row items-center self-center rounded-3xl bg-card"
      style={CARD_SHADOW}
    >
      {children}
    </View>
  );
}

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

/** While a link's moment is showing, the listener's own place is the one to go back to. */
function OwnPlaceOffer({ item }: { item: ContentSummary }): ReactNode {
  const { player } = useServices().playback;
  const { isUnderWay, positionSec } = useTalkProgress(item);
  if (!isUnderWay) return null;
  return (
    <OfferBar>
      <BackButton point={{ positionSec, reason: "jump" }} onPress={() => player.dropCue(item.id)} />
    </OfferBar>
  );
}

export function ReturnOffer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player, returnPoints } = useServices().playback;
  const points = useStore(returnPoints.byItem.store, (offers) => offers[item.id]?.points);
  const isCued = useStore(player.cue, (cue) => cue?.itemId === item.id);

  if (isCued) return <OwnPlaceOffer item={item} />;
  if (!points) return null;
  return (
    <OfferBar>
      {/* The latest comes first. Half a row shows that there are more. */}
      <ScrollView nestedScrollEnabled className="max-h-[124px] grow-0 border-r border-control">
        {[...points].reverse().map((point) => (
          <BackButton
            key={point.positionSec}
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
        onPress={() => returnPoints.dismiss(item.id)}
      />
    </OfferBar>
  );
}
