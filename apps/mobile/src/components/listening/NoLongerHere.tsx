import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLibraryAction } from "../../hooks/listening/useLibraryAction";
import { EmptyState } from "../common/EmptyState";

export function NoLongerHere(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="bodhi"
      title={t("listening.gone")}
      message={t("listening.goneHint")}
      action={useLibraryAction()}
    />
  );
}
