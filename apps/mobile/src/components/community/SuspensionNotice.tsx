import { useIsFocused } from "@react-navigation/native";
import { formatDate, PERMANENT_SUSPENSION } from "@savana/core";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStanding, useSuspendedUntil } from "../../hooks/community/useStanding";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Notice } from "../common/Notice";

function Suspension({ until, className }: { until: string; className?: string }): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const language = useLanguage();
  const reason = useStanding()?.suspensionReason;
  const isFocused = useIsFocused();

  // With the controls off, no request would ever find out that the suspension was lifted.
  useEffect(() => {
    if (isFocused) void account.refreshProfile();
  }, [account, isFocused]);

  const end = { date: formatDate(until, language), time: formatDate(until, language, "time") };
  const why = reason
    ? `${t("moderation.because", { reason: t(`moderation.reasons.${reason}`) })}\n`
    : "";
  return (
    <Notice
      icon="pause-circle-outline"
      title={
        until === PERMANENT_SUSPENSION
          ? t("community.suspendedForGood")
          : t("community.suspendedUntil", end)
      }
      message={why + t("community.suspendedHint")}
      className={className}
    />
  );
}

/** Tells a suspended member why the controls are off, and until when. */
export function SuspensionNotice({ className }: { className?: string }): ReactNode {
  const until = useSuspendedUntil();
  return until === null ? null : <Suspension until={until} className={className} />;
}
