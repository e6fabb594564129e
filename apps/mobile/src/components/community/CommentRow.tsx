import type { Comment } from "@savana/core";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";
import { authorName } from "../../services/community/authorName";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { AuthorName } from "./AuthorName";
import { Avatar } from "./Avatar";
import { StatusNotice } from "./StatusNotice";
import { WrittenAt } from "./WrittenAt";

interface CommentProps {
  comment: Comment;
  canReply: boolean;
  onReply(): void;
  onOpenMenu(): void;
}

function CommentContent({ comment, canReply, onReply, onOpenMenu }: CommentProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = authorName(comment.author, t);
  return (
    <View className="flex-1">
      <View accessible className="gap-0.5">
        <AuthorName author={comment.author}>
          <WrittenAt createdAt={comment.createdAt} editedAt={comment.editedAt} isShort />
        </AuthorName>
        {comment.replyTo && (
          <Text variant="caption" tone="muted">
            {t("comments.answers", { name: authorName(comment.replyTo, t) })}
          </Text>
        )}
        <StatusNotice status={comment.status} />
        <Text>{comment.body}</Text>
      </View>
      <View className="-mt-2.5 flex-row items-center justify-between">
        <Touchable
          aria-label={t("comments.replyTo", { name })}
          disabled={!canReply || comment.status !== "visible"}
          onPress={onReply}
          className="min-h-target min-w-target shrink justify-center pr-4"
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
    </View>
  );
}

export function CommentRow({
  isHighlighted,
  ...props
}: CommentProps & { isHighlighted: boolean }): ReactNode {
  const { t } = useTranslation();
  const { comments } = useServices().community;
  const { comment } = props;
  useEffect(() => comments.noticeArrived(comment), [comments, comment]);

  const indent = comment.parentId ? "pl-[62px]" : "pl-gutter";
  const fill = isHighlighted ? "bg-soft" : "bg-surface";
  return (
    <View className={`flex-row gap-2.5 pr-gutter pt-2 ${indent} ${fill}`}>
      <Avatar author={comment.author} size="small" />
      {comment.status === "deleted" ? (
        <Text variant="secondary" tone="muted" className="flex-1 pb-4 pt-1.5">
          {t("comments.placeholder")}
        </Text>
      ) : (
        <CommentContent {...props} />
      )}
    </View>
  );
}
