import { useNavigation } from "@react-navigation/native";
import { type ModerationAction, takesReason } from "@savana/core";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { ACTION_ICONS } from "../../constants/moderationIcons";
import { offeredActions, type SeenItem } from "../../services/moderation/decisions";
import type { Action } from "../action";
import { useServices } from "../useServices";
import { useAttempt } from "./useAttempt";

export type DecisionAction = Action & { action: ModerationAction };

function labelOf(action: ModerationAction, { status, targetType }: SeenItem, t: TFunction): string {
  if (action === "hide" && status === "hidden") return t("moderation.keepHidden");
  // Under a report, "Approve" alone could be taken for agreeing with the report.
  if (action === "approve" && status !== "pending") {
    return t(`moderation.approveReported.${targetType}`);
  }
  return t(`moderation.actions.${action}`);
}

/** The decisions open to a moderator on this item, for buttons or for a menu. */
export function useDecisionActions(item: SeenItem): DecisionAction[] {
  const { t } = useTranslation();
  const { decisions } = useServices().community.moderation;
  const attempt = useAttempt();
  const navigation = useNavigation();

  function decide(action: ModerationAction): void {
    if (takesReason(action)) return navigation.navigate("Withhold", { action, item });
    void attempt({
      work: () => decisions.make(action, item),
      doneMessage: t(`moderation.done.${action}`),
    });
  }

  return offeredActions(item).map((action) => ({
    action,
    label: labelOf(action, item, t),
    hint: t(`moderation.actionHints.${action}`),
    icon: ACTION_ICONS[action],
    isDestructive: action === "remove",
    onPress: () => decide(action),
  }));
}
