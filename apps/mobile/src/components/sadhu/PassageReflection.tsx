import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePassageReflection } from "../../hooks/sadhu/usePassageReflection";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Avatar } from "../community/Avatar";

/** A reflection on the passage that is playing. It opens its discussion. */
export function PassageReflection({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const post = usePassageReflection(item);

  if (!post) return null;
  const time = formatClock(post.linkedPositionSec ?? 0);
  const text = post.title ?? post.body;
  return (
    <Touchable
      aria-label={t("sadhu.reflectionAt", { time, text })}
      onPress={() => navigation.navigate("Post", { postId: post.id })}
      className="mx-gutter mt-2 min-h-target flex-row items-center gap-3 rounded-card border border-line bg-card px-3 py-2"
    >
      <Avatar author={post.author} size="small" />
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        <Text variant="secondary" strong tone="accentText">{`${time}  `}</Text>
        {text}
      </Text>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
