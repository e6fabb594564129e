import { useNavigation } from "@react-navigation/native";
import type { Post } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { LinkedTalk } from "./LinkedTalk";
import { MemberText } from "./MemberText";
import { PostHeading } from "./PostHeading";
import { ReactionBar } from "./ReactionBar";
import { ReactionsSheet } from "./ReactionsSheet";
import { SuspensionNotice } from "./SuspensionNotice";

/** All that stands above a post's comments. */
export function PostInFull({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isShowingReactions, setIsShowingReactions] = useState(false);
  const hasReactions = Object.values(post.reactions).some((count) => count > 0);
  return (
    <>
      <View className="gap-1.5 border-b-8 border-grouped px-gutter pb-2.5">
        <SuspensionNotice />
        <PostHeading post={post} onGone={() => navigation.isFocused() && navigation.goBack()} />
        <View className="gap-0.5 pb-1">
          {post.title !== null && (
            <Text variant="heading" role="heading">
              {post.title}
            </Text>
          )}
          <MemberText selectable text={post.body} talk={post.linkedItem} />
        </View>
        <LinkedTalk post={post} />
        <ReactionBar post={post}>
          {hasReactions && (
            <Button
              variant="plain"
              size="small"
              label={t("reactions.seeWho")}
              onPress={() => setIsShowingReactions(true)}
            />
          )}
        </ReactionBar>
      </View>
      {isShowingReactions && (
        <ReactionsSheet post={post} onClose={() => setIsShowingReactions(false)} />
      )}
    </>
  );
}
