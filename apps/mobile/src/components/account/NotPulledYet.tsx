import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { EmptyState } from "../common/EmptyState";
import { SkeletonRows } from "../common/SkeletonRows";

/** Stands in for an empty list's "none yet" while `useIsAwaitingPull` is true. */
export function NotPulledYet({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  if (useStore(sync.status) === "syncing") return <SkeletonRows count={2} />;
  return (
    <EmptyState
      scene="forest"
      title={title}
      message={t("sync.notLoadedHint")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: () => sync.now() }}
    />
  );
}
