import type { Comment } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMenuActions } from "../../hooks/community/useMenuActions";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";

interface CommentMenuProps {
  comment: Comment;
  onEdit?(): void;
  onClose(): void;
}

export function CommentMenu({ comment, onEdit, onClose }: CommentMenuProps): ReactNode {
  const { t } = useTranslation();
  const { comments } = useServices().community;
  const actions = useMenuActions("comment", comment, {
    edit: onEdit,
    delete: () => comments.delete(comment),
  });
  return <ActionSheet title={t("comments.comment")} actions={actions} onClose={onClose} />;
}
