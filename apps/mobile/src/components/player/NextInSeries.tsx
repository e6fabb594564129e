import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useSeries } from "../../hooks/listening/useSeries";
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

/** Only an offer. Were it to start by itself, falling asleep would spend the listener's data. */
export function NextInSeries({
  item,
  seriesId,
}: {
  item: ContentSummary;
  seriesId: string;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openItem = useOpenItem();
  const { player } = useServices().playback;
  const isAtEnd = useIsAtEnd(item);
  const status = useTalkStatus(item.id);
  const talks = useSeries(seriesId).data?.items.filter(({ kind }) => isAudioKind(kind)) ?? [];
  const next = talks.find((_talk, index) => talks[index - 1]?.id === item.id);
  if (!next || !isAtEnd || isSounding(status)) return null;

  const title = inLanguage(next, "title", language);
  return (
    <Card className="flex-row items-center pr-2.5">
      <Touchable
        onPress={() => openItem(next)}
        className="flex-1 flex-row items-center gap-3 p-2.5"
      >
        <Cover item={next} className="h-12 w-12 rounded-thumbnail" />
        <View className="flex-1">
          <Text variant="caption" strong tone="accentText">
            {t("series.next")}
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
