import type { ContentKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/useIsOnline";
import { EmptyState } from "../common/EmptyState";
import { NothingDownloaded } from "./NothingDownloaded";

interface EmptyLibraryProps {
  kind?: ContentKind;
  onCheckAgain(): unknown;
}

export function EmptyLibrary({ kind, onCheckAgain }: EmptyLibraryProps): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return <NothingDownloaded kind={kind} />;
  return (
    <EmptyState
      scene="olaBook"
      title={t("library.empty")}
      message={t("library.emptyHint")}
      action={{ label: t("library.checkAgain"), icon: "refresh", onPress: onCheckAgain }}
    />
  );
}
