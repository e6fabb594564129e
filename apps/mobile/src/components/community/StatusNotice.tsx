import type { DiscussionStatus } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../common/Notice";

/** Says in words that others cannot see a post or a comment. */
export function StatusNotice({ status }: { status: DiscussionStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === "visible" || status === "deleted") return null;
  const isPending = status === "pending";
  return (
    <Notice
      icon={isPending ? "clock-outline" : "eye-off-outline"}
      variant={isPending ? "accent" : "neutral"}
      title={t(`community.status.${status}`)}
      message={t(`community.statusHint.${status}`)}
    />
  );
}
