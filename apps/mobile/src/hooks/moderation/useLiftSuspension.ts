import type { Member } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useServices } from "../useServices";
import { useAttempt } from "./useAttempt";

export function useLiftSuspension(): (member: Member) => void {
  const { t } = useTranslation();
  const { suspensions } = useServices().community.moderation;
  const attempt = useAttempt();
  return ({ id, displayName: name }) =>
    void attempt({
      question: {
        title: t("suspensions.liftQuestion"),
        message: t("suspensions.liftHint", { name }),
        confirmLabel: t("suspensions.lift"),
      },
      work: () => suspensions.lift(id),
      doneMessage: t("suspensions.lifted", { name }),
    });
}
