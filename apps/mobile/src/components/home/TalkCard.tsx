import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";
import { PlayItemButton } from "../library/PlayItemButton";

/** A talk on a shelf. The card opens its page, and the button plays it. */
export function TalkCard({ item }: { item: ContentSummary }): ReactNode {
  const language = useLanguage();
  const openItem = useOpenItem();
  const { fraction, isUnderWay, label } = useTalkProgress(item);
  return (
    <View className={useIsTextLarge() ? "w-[250px]" : "w-[140px]"}>
      <Touchable onPress={() => openItem(item)}>
        <Cover item={item} isLarge className="mb-1.5 h-24 rounded-control" />
        {isUnderWay && <ProgressBar fraction={fraction} className="mb-1.5" />}
        <Text variant="secondary" strong numberOfLines={2}>
          {inLanguage(item, "title", language)}
        </Text>
        <Text variant="secondary" tone="muted">
          {label}
        </Text>
      </Touchable>
      <View className="absolute right-1.5 top-[42px]">
        <PlayItemButton item={item} variant="surface" />
      </View>
    </View>
  );
}
