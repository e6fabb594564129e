import { type ContentItem, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Cover } from "../library/Cover";
import { TeacherLink, TopicLinks } from "../library/NameLinks";

export function TitlePage({ item }: { item: ContentItem }): ReactNode {
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  const { ink, page, quiet, ruleColor } = useReaderLook();
  const description = inLanguage(item, "description", language);
  return (
    <View className="gap-3 border-b py-5" style={{ borderColor: ruleColor }}>
      <View className="flex-row items-center gap-4">
        {!isTextLarge && <Cover item={item} className="h-20 w-20 rounded-control" />}
        <View className="flex-1">
          <Text variant="heading" tone={ink}>
            {inLanguage(item, "title", language)}
          </Text>
          <TeacherLink item={item} />
        </View>
      </View>
      {description !== "" && (
        <Text variant="secondary" tone={quiet}>
          {description}
        </Text>
      )}
      {item.topicLabels.length > 0 && <TopicLinks item={item} isOnTint={page === "sepiaPage"} />}
    </View>
  );
}
