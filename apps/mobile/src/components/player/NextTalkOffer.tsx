import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { usePartsAfter } from "../../hooks/listening/usePartsAfter";
import { type TalkOffer, useCurrentTalk, useNextTalkOffer } from "../../hooks/player/usePlayer";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";

/** Up next follows only the current talk. Any other that is over offers its series' next part. */
function useOfferAfter(item: ContentSummary): TalkOffer | undefined {
  const isCurrent = useCurrentTalk()?.id === item.id;
  const afterCurrent = useNextTalkOffer();
  const [part] = usePartsAfter(useTalkProgress(item).isAtEnd ? [item] : []);
  return isCurrent ? afterCurrent : part && { item: part, source: "series" };
}

export function NextTalkOffer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { player } = useServices().playback;
  const language = useLanguage();
  const offer = useOfferAfter(item);
  if (!offer) return null;

  const { item: next, source } = offer;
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
            {t(`player.next.${source}`)}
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
