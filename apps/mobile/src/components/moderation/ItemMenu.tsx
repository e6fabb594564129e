import type { ModerationItem } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/action";
import { useModeratorActions } from "../../hooks/moderation/useModeratorActions";
import { useOpenTarget } from "../../hooks/moderation/useOpenTarget";
import { authorName } from "../../services/community/authorName";
import { ActionSheet } from "../common/ActionSheet";

export function ItemMenu({ item, onClose }: { item: ModerationItem; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const open: Action = {
    label: t("moderation.open"),
    icon: "forum-outline",
    onPress: () => openTarget(item),
  };
  const decisions = useModeratorActions(item);
  const actions = item.status === "deleted" ? decisions : [open, ...decisions];
  return <ActionSheet title={authorName(item.author, t)} actions={actions} onClose={onClose} />;
}
