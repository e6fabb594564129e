import { useNavigation } from "@react-navigation/native";
import { type ContentItem, type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "../../hooks/action";
import { useNameActions } from "../../hooks/library/useNameActions";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

/** The name at the foot of a row. It is plainer than the other links, since every row has one. */
export function RowLink({ label, onPress, className }: Action & { className: string }): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} className={className}>
      <Text variant="secondary" tone="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

interface TeacherLinkProps {
  item: ContentSummary;
  /** Takes only the room of its text. Its target reaches over the lines above and below. */
  isInline?: boolean;
}

/** An item's teacher, leading to their page. */
export function TeacherLink({ item, isInline }: TeacherLinkProps): ReactNode {
  const { teacher } = useNameActions(item);
  if (!teacher) return null;
  return (
    <Touchable
      role="link"
      onPress={teacher.onPress}
      className={`min-h-target max-w-full flex-row items-center self-start ${isInline ? "-my-3 py-3" : ""}`}
    >
      <Text variant="secondary" strong tone="accentText" className="shrink">
        {teacher.label}
      </Text>
      <Icon name="chevron-right" size={18} tone="accentText" />
    </Touchable>
  );
}

/** An item's topics, each leading to all that is filed under it. */
export function TopicLinks({
  item,
  isOnTint,
}: {
  item: ContentItem;
  isOnTint?: boolean;
}): ReactNode {
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {item.topicLabels.map((topic) => (
        <Pill
          key={topic.name}
          role="button"
          icon="tag-outline"
          isOnTint={isOnTint}
          label={inLanguage(topic, "name", language)}
          onPress={() => navigation.navigate("TopicOrYear", { topic, kind: item.kind })}
        />
      ))}
    </View>
  );
}
