import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../common/EmptyState";

export function NothingPublished({ onCheckAgain }: { onCheckAgain(): unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="olaBook"
      title={t("library.empty")}
      message={t("library.emptyHint")}
      action={{ label: t("library.checkAgain"), icon: "refresh", onPress: onCheckAgain }}
    />
  );
}
