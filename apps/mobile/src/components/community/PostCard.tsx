import { useNavigation } from "@react-navigation/native";
import { cappedCount, hasSinhalaLetters, type Post } from "@savana/core";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { LinkedTalk } from "./LinkedTalk";
import { PostHeading } from "./PostHeading";
import { ReactionBar } from "./ReactionBar";

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate("Post", { postId: post.id });
  return (
    <Card className="mx-gutter mb-3 gap-1.5 px-4 py-3">
      {post.isPinned && (
        <View className="flex-row items-center gap-1">
          <Icon name="pin" size={16} tone="accentText" />
          <Text variant="caption" strong tone="accentText">
            {t("community.pinned")}
          </Text>
        </View>
      )}
      <PostHeading post={post} />
      <Touchable onPress={open} className="min-h-target justify-center pb-1">
        {post.title !== null && (
          <Text variant={hasSinhalaLetters(post.title) ? "heading" : "title"} numberOfLines={3}>
            {post.title}
          </Text>
        )}
        <Text numberOfLines={6}>{post.body}</Text>
        {post.newCommentCount > 0 && post.subscription !== "muted" && (
          <View className="flex-row pt-2">
            <Badge
              label={t("comments.new", {
                count: post.newCommentCount,
                number: cappedCount(post.newCommentCount),
              })}
            />
          </View>
        )}
      </Touchable>
      <LinkedTalk post={post} />
      <ReactionBar post={post} isCompact>
        <Touchable
          aria-label={t("comments.count", { count: post.commentCount })}
          onPress={open}
          className="ml-auto min-h-target min-w-target flex-row items-center justify-center gap-1"
        >
          <Icon name="comment-outline" size={20} tone="muted" />
          <Text variant="secondary" tone="muted">
            {post.commentCount}
          </Text>
        </Touchable>
      </ReactionBar>
    </Card>
  );
});
