import { type ContentSummary, inLanguage, toMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useTalkCheck } from "../../hooks/listening/useTalkCheck";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";
import { PlayItemButton } from "../library/PlayItemButton";

/** The card opens the talk's page. Its button resumes the talk. */
export function ContinueCard({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openItem = useOpenItem();
  const { fraction, secondsLeft } = useTalkProgress(item);
  const isTextLarge = useIsTextLarge();
  useTalkCheck(item.id);
  return (
    <View className={isTextLarge ? "w-[250px]" : "w-[152px]"}>
      <Touchable onPress={() => openItem(item)}>
        <Cover item={item} isLarge className="h-28 rounded-control" />
        <ProgressBar fraction={fraction} className="my-1.5" />
        <Text variant="secondary" strong numberOfLines={2}>
          {inLanguage(item, "title", language)}
        </Text>
        <Text variant="secondary" tone="muted">
          {t("common.minutesLeft", { count: toMinutes(secondsLeft) })}
        </Text>
      </Touchable>
      <View className="absolute right-1.5 top-[58px]">
        <PlayItemButton item={item} variant="surface" />
      </View>
    </View>
  );
}
