import type { Member } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useRequireAccount } from "../account/useRequireAccount";
import { useServices } from "../useServices";
import { useAttempt } from "./useAttempt";

export function useBlockMember(): (member: Member, onBlocked?: () => void) => void {
  const { t } = useTranslation();
  const { community, owner } = useServices();
  const requireAccount = useRequireAccount();
  const attempt = useAttempt();

  async function block({ id, displayName: name }: Member, onBlocked?: () => void): Promise<void> {
    // A guest may have signed in as the very member.
    if (id === owner.id.get()) return;
    const isBlocked = await attempt({
      question: {
        title: t("blocks.question", { name }),
        message: t("blocks.questionHint"),
        confirmLabel: t("blocks.block"),
        isDestructive: true,
      },
      work: () => community.moderation.blocks.add(id),
      doneMessage: t("blocks.blocked", { name }),
    });
    if (isBlocked) onBlocked?.();
  }

  return (member, onBlocked) => requireAccount(() => void block(member, onBlocked));
}
