import type { Comment, ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCommentSadhu } from "../../hooks/community/useReactions";
import { useIsOnline } from "../../hooks/useIsOnline";
import { authorName } from "../../services/community/authorName";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { AuthorName } from "./AuthorName";
import { Avatar } from "./Avatar";
import { MemberText } from "./MemberText";
import { StatusNotice } from "./StatusNotice";
import { WrittenAt } from "./WrittenAt";

interface ActionsProps {
  comment: Comment;
  canRespond: boolean;
  onReply(): void;
  onOpenMenu(): void;
}

function CommentActions({ comment, canRespond, onReply, onOpenMenu }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sadhuCount, hasMySadhu, tap } = useCommentSadhu(comment);
  const name = authorName(comment.author, t);
  const isOff = !canRespond || comment.status !== "visible";
  return (
    <View className="flex-row flex-wrap items-center">
      <Pill
        role="checkbox"
        icon="hands-pray"
        label={sadhuCount > 0 ? String(sadhuCount) : t("reactions.types.sadhu")}
        spokenLabel={t("comments.sadhuFor", { name, number: sadhuCount })}
        isSelected={hasMySadhu}
        isOnTint={comment.author.isMonastery}
        isTight
        disabled={isOff}
        className={isOff ? "!opacity-70" : ""}
        onPress={tap}
      />
      <Touchable
        aria-label={t("comments.replyTo", { name })}
        disabled={isOff}
        onPress={onReply}
        className="mr-auto min-h-target min-w-target justify-center pl-3 pr-1"
      >
        <Text variant="secondary" strong tone="accentText">
          {t("comments.reply")}
        </Text>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        iconSize={20}
        tone="idle"
        label={t("comments.options", { name })}
        disabled={!isOnline}
        onPress={onOpenMenu}
      />
    </View>
  );
}

function CommentHeading({ comment, isNew }: { comment: Comment; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-0.5">
      <AuthorName author={comment.author}>
        <View className="flex-row items-center gap-1.5">
          <WrittenAt createdAt={comment.createdAt} editedAt={comment.editedAt} isShort />
          {isNew && <Icon name="circle" size={8} tone="accentIcon" label={t("inbox.new")} />}
        </View>
      </AuthorName>
      {comment.replyTo && (
        <Text variant="caption" tone="muted">
          {t("comments.answers", { name: authorName(comment.replyTo, t) })}
        </Text>
      )}
      <StatusNotice status={comment.status} />
    </View>
  );
}

interface CommentRowProps extends ActionsProps {
  talk: ContentSummary | null;
  isNew: boolean;
  isHighlighted: boolean;
}

export function CommentRow({ talk, isNew, isHighlighted, ...actions }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const { comment } = actions;
  const indent = comment.parentId ? "ml-[50px]" : "ml-2.5";
  const fill = comment.author.isMonastery ? "mb-1 bg-faint" : "bg-surface";
  const border = isHighlighted ? "border-accent" : "border-transparent";
  return (
    <View
      className={`mr-2.5 flex-row gap-2.5 rounded-control border-2 pl-2 pt-2 ${indent} ${fill} ${border}`}
    >
      <Avatar author={comment.author} size="small" />
      {comment.status === "deleted" ? (
        <Text variant="secondary" tone="muted" className="flex-1 pb-4 pt-1.5">
          {t("comments.placeholder")}
        </Text>
      ) : (
        <View className="flex-1">
          <View className="gap-0.5 pr-2">
            <CommentHeading comment={comment} isNew={isNew} />
            <MemberText text={comment.body} talk={talk} />
          </View>
          <CommentActions {...actions} />
        </View>
      )}
    </View>
  );
}
