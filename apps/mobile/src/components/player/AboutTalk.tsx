import { inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useContentItem } from "../../hooks/library/useContentItem";
import { useLanguage } from "../../hooks/useLanguage";
import { ErrorState } from "../common/ErrorState";
import { SkeletonRows } from "../common/SkeletonRows";
import { Text } from "../common/Text";
import { TopicLinks } from "../library/NameLinks";

export function AboutTalk({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: item, error, refetch } = useContentItem(itemId);
  if (!item)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={1} />;

  const description = inLanguage(item, "description", language);
  return (
    <View className="gap-3 px-gutter py-4">
      <Text tone={description ? "ink" : "muted"}>{description || t("player.noDescription")}</Text>
      <TopicLinks item={item} />
    </View>
  );
}
