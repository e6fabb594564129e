import { mdiAlertCircleOutline } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toProblemCode } from "../../i18n/problems";
import { codeOf, refusalOf } from "../../services/api/apiError";
import { Icon } from "./Icon";

export function Alert({ children }: { children: ReactNode }): ReactElement {
  return (
    <div
      role="alert"
      className="flex gap-2 rounded-control bg-dangerSoft p-3 text-secondary text-danger"
    >
      <Icon path={mdiAlertCircleOutline} size={20} />
      <div className="min-w-0">{children}</div>
    </div>
  );
}

export function useErrorText(error: unknown): string {
  const { t } = useTranslation();
  const minutes = Math.ceil((refusalOf(error)?.retryAfterSec ?? 0) / 60);
  return t(`problems.${toProblemCode(codeOf(error))}`, { minutes });
}

/** Says what went wrong, if anything did. */
export function ErrorAlert({ error }: { error: unknown }): ReactElement | null {
  const text = useErrorText(error);
  return error ? <Alert>{text}</Alert> : null;
}
