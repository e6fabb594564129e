import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useNextTalk } from "../../hooks/player/useNextTalk";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";

export function NextTalkOffer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { player } = useServices().playback;
  const language = useLanguage();
  const offer = useNextTalk(item);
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
