import { useNavigation } from "@react-navigation/native";
import type { Comment, Post, Target } from "@savana/core";
import { useTranslation } from "react-i18next";
import { authorName } from "../../services/community/authorName";
import { refusalMessage } from "../../services/community/refusalMessage";
import { useProfile } from "../account/useProfile";
import { useRequireAccount } from "../account/useRequireAccount";
import type { Action } from "../action";
import { useBlockMember } from "../moderation/useBlockMember";
import { useModeratorActions } from "../moderation/useModeratorActions";
import { useServices } from "../useServices";

interface OwnActions {
  edit?(): void;
  delete(): Promise<void>;
}

/** What the "⋯" menu of a post or a comment offers this reader. */
export function useMenuActions(
  targetType: Target["targetType"],
  item: Post | Comment,
  own: OwnActions,
  onBlocked?: () => void,
): Action[] {
  const { id, author, status, editedAt } = item;
  const { t, i18n } = useTranslation();
  const { overlays } = useServices();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const isOwn = useProfile()?.id === author.id;
  const target = { targetType, targetId: id };
  const postId = "postId" in item ? item.postId : id;
  const blockMember = useBlockMember();
  const moderatorActions = useModeratorActions({ ...target, postId, author, status, editedAt });

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t(`community.deleteQuestion.${targetType}`),
      message: t(`community.deleteHint.${targetType}`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed)
      await own.delete().catch((error) => overlays.toast(refusalMessage(error, i18n)));
  }

  const actions: Action[] = [];
  if (isOwn && own.edit) {
    actions.push({ label: t("common.edit"), icon: "pencil-outline", onPress: own.edit });
  }
  if (isOwn) {
    const label = t("common.delete");
    actions.push({ label, icon: "trash-can-outline", isDestructive: true, onPress: confirmDelete });
  }
  if (!isOwn && status === "visible") {
    const report = (): void => requireAccount(() => navigation.navigate("Report", target));
    actions.push({ label: t("community.report"), icon: "flag-outline", onPress: report });
  }
  if (!isOwn && author.id !== null) {
    const member = { ...author, id: author.id };
    actions.push({
      label: t("community.block", { name: authorName(member, t) }),
      icon: "account-cancel-outline",
      onPress: () => blockMember(member, onBlocked),
    });
  }
  return [...actions, ...moderatorActions];
}
