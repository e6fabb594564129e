import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, formatClock, type Post } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { typefaceFor } from "../../constants/typography";
import { usePassageReflection } from "../../hooks/sadhu/usePassageReflection";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Avatar } from "../community/Avatar";

const LINES = 2;
const TEXT_HEIGHT = LINES * typefaceFor("", "secondary").lineHeight;
const PADDING = 8;

function ReflectionCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = formatClock(post.linkedPositionSec ?? 0);
  const text = post.title ?? post.body;
  return (
    <Touchable
      aria-label={t("sadhu.reflectionAt", { time, text })}
      onPress={() => navigation.navigate("Post", { postId: post.id })}
      className="flex-1 flex-row items-center gap-3 rounded-card bg-card px-3"
    >
      <Avatar author={post.author} size="small" />
      <Text variant="secondary" numberOfLines={LINES} className="flex-1">
        <Text variant="secondary" strong tone="accentText">{`${time}  `}</Text>
        {text}
      </Text>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

/** A reflection on the passage that is playing. Its frame stays, so that nothing below it moves. */
export function PassageReflection({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { post, hasAny } = usePassageReflection(item);

  if (!hasAny) return null;
  return (
    <View
      className={`mx-gutter mt-2 justify-center rounded-card border border-line ${post ? "border-solid" : "border-dashed"}`}
      style={{ height: TEXT_HEIGHT * fontScale + 2 * PADDING }}
    >
      {post ? (
        <ReflectionCard post={post} />
      ) : (
        <Text variant="secondary" tone="muted" numberOfLines={LINES} className="px-3 text-center">
          {t("sadhu.noReflectionHere")}
        </Text>
      )}
    </View>
  );
}
