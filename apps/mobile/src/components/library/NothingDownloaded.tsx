import type { ContentKind } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { EmptyState } from "../common/EmptyState";

/** An empty list while offline. */
export function NothingDownloaded({ kind }: { kind?: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const { connection } = useServices();
  const check = useMutation({ mutationFn: () => connection.check() });
  return (
    <EmptyState
      scene="forest"
      title={t(kind === "article" ? "library.articlesOffline" : "library.nothingDownloaded")}
      message={t("library.nothingDownloadedHint")}
      action={{
        label: t("library.checkAgain"),
        icon: "refresh",
        isBusy: check.isPending,
        onPress: () => check.mutate(),
      }}
    />
  );
}
