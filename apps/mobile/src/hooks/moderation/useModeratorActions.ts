import { useNavigation } from "@react-navigation/native";
import { maySuspend, type Member, type Profile } from "@savana/core";
import { useTranslation } from "react-i18next";
import { ACTION_ICONS } from "../../constants/moderationIcons";
import { authorName } from "../../services/community/authorName";
import type { SeenItem } from "../../services/moderation/decisions";
import { isModerator } from "../../services/moderation/moderation";
import { useProfile } from "../account/useProfile";
import type { Action } from "../action";
import { useCanRespond } from "../community/useStanding";
import { useServices } from "../useServices";
import { useAttempt } from "./useAttempt";
import { useDecisionActions } from "./useDecisionActions";

export function useLiftSuspension(): (member: Member) => void {
  const { t } = useTranslation();
  const { suspensions } = useServices().community.moderation;
  const attempt = useAttempt();
  return (member) => {
    const name = authorName(member, t);
    void attempt({
      question: {
        title: t("suspensions.liftQuestion"),
        message: t("suspensions.liftHint", { name }),
        confirmLabel: t("suspensions.lift"),
      },
      work: () => suspensions.lift(member.id),
      doneMessage: t("suspensions.lifted", { name }),
    });
  };
}

/** The feed does not say who is a moderator, so there the server has the last word. */
function suspendableAuthor({ author, authorRecord }: SeenItem, moderator: Profile): Member | null {
  if (author.id === null || author.id === moderator.id) return null;
  const role = authorRecord?.role ?? (author.isMonastery ? "editor" : "listener");
  return maySuspend(moderator.role, role) ? { ...author, id: author.id } : null;
}

/** What a moderator finds in the menu of a post or a comment. Anyone else finds nothing. */
export function useModeratorActions(item: SeenItem): Action[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const canAct = useCanRespond();
  const decisions = useDecisionActions(item);
  const liftSuspension = useLiftSuspension();
  if (!profile || !isModerator(profile) || !canAct) return [];

  const actions: Action[] = decisions.map(({ action: _action, ...row }) => row);
  const member = suspendableAuthor(item, profile);
  if (member) {
    actions.push({
      label: t("suspensions.suspendMember", { name: authorName(member, t) }),
      icon: ACTION_ICONS.suspend,
      onPress: () =>
        navigation.navigate("Suspend", {
          member,
          target: { targetType: item.targetType, targetId: item.targetId },
        }),
    });
  }
  if (member && item.authorRecord?.suspendedUntil) {
    actions.push({
      label: t("suspensions.lift"),
      icon: ACTION_ICONS.lift_suspension,
      onPress: () => liftSuspension(member),
    });
  }
  return actions;
}
