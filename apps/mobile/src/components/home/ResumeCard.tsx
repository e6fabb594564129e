import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useTalkCheck } from "../../hooks/listening/useTalkCheck";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";
import { PlayItemButton } from "../library/PlayItemButton";

/** The top of Home: the talk under way, or the next part of a series. */
export function ResumeCard({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openItem = useOpenItem();
  const isTextLarge = useIsTextLarge();
  const { fraction, isUnderWay, label } = useTalkProgress(item);
  useTalkCheck(item.id);
  return (
    <Card className="mx-gutter flex-row items-center pr-3">
      <Touchable onPress={() => openItem(item)} className="flex-1 flex-row items-center gap-3 p-3">
        {!isTextLarge && <Cover item={item} className="h-16 w-16 rounded-thumbnail" />}
        <View className="flex-1">
          <Text variant="secondary" strong tone="accentText">
            {t(isUnderWay ? "home.continueListening" : "home.nextInSeries")}
          </Text>
          <Text strong numberOfLines={2}>
            {inLanguage(item, "title", language)}
          </Text>
          <Text variant="secondary" tone="muted">
            {label}
          </Text>
          {isUnderWay && <ProgressBar fraction={fraction} className="mt-1" />}
        </View>
      </Touchable>
      <PlayItemButton item={item} variant="primary" />
    </Card>
  );
}
