import { useNavigation } from "@react-navigation/native";
import { type ContentItem, type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

interface TeacherLinkProps {
  item: ContentSummary;
  /** Takes the room of one line of text. Its target reaches over the lines above and below. */
  isInline?: boolean;
}

/** An item's teacher, leading to their page. */
export function TeacherLink({ item, isInline }: TeacherLinkProps): ReactNode {
  const language = useLanguage();
  const navigation = useNavigation();
  if (item.speaker === "") return null;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate("Teacher", { speaker: item.speaker, kind: item.kind })}
      className={`min-h-target max-w-full flex-row items-center self-start ${isInline ? "-my-3" : ""}`}
    >
      <Text variant="secondary" strong tone="accentText" className="shrink">
        {inLanguage(item, "speaker", language)}
      </Text>
      <Icon name="chevron-right" size={18} tone="accentText" />
    </Touchable>
  );
}

export function TeacherLinks({ items }: { items: ContentSummary[] }): ReactNode {
  const itemsBySpeaker = new Map(items.map((item) => [item.speaker, item]));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-3">
      {Array.from(itemsBySpeaker, ([speaker, item]) => (
        <TeacherLink key={speaker} item={item} />
      ))}
    </ScrollView>
  );
}

/** An item's topics, each leading to all that is filed under it. */
export function TopicLinks({ item }: { item: ContentItem }): ReactNode {
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {item.topicLabels.map((topic) => (
        <Pill
          key={topic.name}
          role="button"
          icon="tag-outline"
          label={inLanguage(topic, "name", language)}
          onPress={() => navigation.navigate("TopicOrYear", { topic, kind: item.kind })}
        />
      ))}
    </View>
  );
}
