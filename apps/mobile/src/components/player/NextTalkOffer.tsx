import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useSeries } from "../../hooks/listening/useSeries";
import { useUpNext } from "../../hooks/listening/useUpNext";
import { useTalkStatus } from "../../hooks/player/usePlayer";
import { useIsAtEnd } from "../../hooks/player/useTalkProgress";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { isSounding } from "../../services/playback/player";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";

function NextTalkCard({ next, heading }: { next: ContentSummary; heading: string }): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { player } = useServices().playback;
  const title = inLanguage(next, "title", useLanguage());
  return (
    <Card className="flex-row items-center pr-2.5">
      <Touchable
        onPress={() => openItem(next)}
        className="flex-1 flex-row items-center gap-3 p-2.5"
      >
        <Cover item={next} className="h-12 w-12 rounded-thumbnail" />
        <View className="flex-1">
          <Text variant="caption" strong tone="accentText">
            {heading}
          </Text>
          <Text variant="secondary" strong numberOfLines={2}>
            {title}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="primary"
        icon="play"
        label={t("library.playItem", { title })}
        onPress={() => {
          player.play(next);
          openItem(next);
        }}
      />
    </Card>
  );
}

function NextInSeries({ itemId, seriesId }: { itemId: string; seriesId: string }): ReactNode {
  const { t } = useTranslation();
  const talks = useSeries(seriesId).data?.items.filter(({ kind }) => isAudioKind(kind)) ?? [];
  const next = talks.find((_talk, index) => talks[index - 1]?.id === itemId);
  return next && <NextTalkCard next={next} heading={t("series.next")} />;
}

/** Once a talk is over: the queued talk that was held back, or else the next of its series. */
export function NextTalkOffer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const isAtEnd = useIsAtEnd(item);
  const status = useTalkStatus(item.id);
  const [queued] = useUpNext();
  if (!isAtEnd || isSounding(status)) return null;
  if (queued && status === "ended" && item.kind !== "meditation") {
    return <NextTalkCard next={queued} heading={t("upNext.title")} />;
  }
  return item.seriesId && <NextInSeries itemId={item.id} seriesId={item.seriesId} />;
}
