import type { Member } from "@savana/core";
import { useTranslation } from "react-i18next";
import { authorName } from "../../services/community/authorName";
import { useRequireAccount } from "../account/useRequireAccount";
import { useServices } from "../useServices";
import { useAttempt } from "./useAttempt";

export function useBlockMember(): (member: Member, onBlocked?: () => void) => void {
  const { t } = useTranslation();
  const { community, owner } = useServices();
  const requireAccount = useRequireAccount();
  const attempt = useAttempt();

  async function block(member: Member, onBlocked?: () => void): Promise<void> {
    // A guest may have signed in as the very member.
    if (member.id === owner.id.get()) return;
    const name = authorName(member, t);
    const isBlocked = await attempt({
      question: {
        title: t("blocks.question", { name }),
        message: t("blocks.questionHint"),
        confirmLabel: t("blocks.block"),
        isDestructive: true,
      },
      work: () => community.moderation.blocks.add(member.id),
      doneMessage: t("blocks.blocked", { name }),
    });
    if (isBlocked) onBlocked?.();
  }

  return (member, onBlocked) => requireAccount(() => void block(member, onBlocked));
}
