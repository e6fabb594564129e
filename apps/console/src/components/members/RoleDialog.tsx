import type { MemberSummary, Role } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { signOut } from "../../services/account";
import { setRole } from "../../services/api/membersApi";
import { useSession } from "../../stores/session";
import { showToast } from "../../stores/toast";
import { ConfirmDialog } from "../common/ConfirmDialog";

interface RoleDialogProps {
  member: MemberSummary;
  role: Role;
  onClose: () => void;
}

export function RoleDialog({ member, role, onClose }: RoleDialogProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useSession(({ profile }) => profile?.id === member.id);
  const changing = useChange("members", async () => {
    await setRole(member.id, role);
    if (isSelf) signOut();
    else showToast(t("common.saved"));
  });

  return (
    <ConfirmDialog
      title={t("members.changeTitle", { role: t(`roles.${role}`) })}
      text={isSelf ? t("members.selfWarning") : `${member.email}: ${t(`roleDuties.${role}`)}`}
      action={t("members.change")}
      progress={changing}
      onConfirm={() => changing.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
