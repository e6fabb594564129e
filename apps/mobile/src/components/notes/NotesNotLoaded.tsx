import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { EmptyState } from "../common/EmptyState";
import { SkeletonRows } from "../common/SkeletonRows";

/** Stands in for "No notes yet" until this phone has pulled the whole account once. */
export function NotesNotLoaded(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  if (useStore(sync.status) === "syncing") return <SkeletonRows count={2} />;
  return (
    <EmptyState
      scene="forest"
      title={t("notes.notLoaded")}
      message={t("notes.notLoadedHint")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: () => sync.now() }}
    />
  );
}
