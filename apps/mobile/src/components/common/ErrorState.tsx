import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { errorMessage } from "../../i18n/errorMessage";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <EmptyState
      scene="forest"
      title={t("errors.title")}
      message={errorMessage(error, i18n)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
