import type { Comment } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/action";
import { useMenuActions } from "../../hooks/community/useMenuActions";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";

interface CommentMenuProps {
  comment: Comment;
  onEdit?(): void;
  onShowSadhus(): void;
  onClose(): void;
}

export function CommentMenu({
  comment,
  onEdit,
  onShowSadhus,
  onClose,
}: CommentMenuProps): ReactNode {
  const { t } = useTranslation();
  const { comments } = useServices().community;
  const actions = useMenuActions("comment", comment, {
    edit: onEdit,
    delete: () => comments.delete(comment),
  });
  const seeWho: Action = {
    label: t("reactions.seeWho"),
    icon: "hands-pray",
    onPress: onShowSadhus,
  };
  return (
    <ActionSheet
      title={t("comments.comment")}
      actions={comment.sadhuCount > 0 ? [seeWho, ...actions] : actions}
      onClose={onClose}
    />
  );
}
