import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { authorName } from "../../services/community/authorName";
import type { CommentDraft } from "../../services/community/comments";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

/** Says whom the composer answers, or that it holds an edit. */
export function ComposerSubject({ draft }: { draft: CommentDraft }): ReactNode {
  const { t } = useTranslation();
  const { comments } = useServices().community;
  const { answering } = draft;
  if (!answering && !draft.isEdit) return null;
  return (
    <View className="-mb-1 -mt-2 flex-row items-center gap-2 pl-1">
      <Icon name={answering ? "reply" : "pencil"} size={18} tone="accentText" />
      <Text variant="secondary" tone="accentText" numberOfLines={2} className="flex-1">
        {answering
          ? t("comments.replyingTo", { name: authorName(answering.author, t) })
          : t("comments.editing")}
      </Text>
      <IconButton
        icon="close"
        iconSize={20}
        tone="muted"
        label={t(answering ? "comments.cancelReply" : "comments.cancelEdit")}
        onPress={() =>
          answering ? comments.answer(draft.postId, null) : comments.drafts.discard(draft.id)
        }
      />
    </View>
  );
}
