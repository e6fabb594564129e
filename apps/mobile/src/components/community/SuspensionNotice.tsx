import { useIsFocused } from "@react-navigation/native";
import { formatDate, PERMANENT_SUSPENSION } from "@savana/core";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSuspendedUntil } from "../../hooks/community/useSuspendedUntil";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Notice } from "../common/Notice";

/** Tells a suspended member why the controls are off, and until when. */
export function SuspensionNotice({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const language = useLanguage();
  const until = useSuspendedUntil();
  const isShowing = useIsFocused() && until !== null;

  // With the controls off, no request would ever find out that the suspension was lifted.
  useEffect(() => {
    if (isShowing) void account.refreshProfile();
  }, [account, isShowing]);

  if (!until) return null;
  const end = { date: formatDate(until, language), time: formatDate(until, language, "time") };
  return (
    <Notice
      icon="pause-circle-outline"
      title={
        until === PERMANENT_SUSPENSION
          ? t("community.suspendedForGood")
          : t("community.suspendedUntil", end)
      }
      message={t("community.suspendedHint")}
      className={className}
    />
  );
}
