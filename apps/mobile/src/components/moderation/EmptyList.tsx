import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ItemListName } from "../../services/api/moderationApi";
import { EmptyState } from "../common/EmptyState";

export function EmptyList({ name }: { name: ItemListName | "suspended" | "history" }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene={name === "waiting" ? "lotus" : "bodhi"}
      title={t(`moderation.empty.${name}`)}
      message={t(`moderation.emptyHint.${name}`)}
    />
  );
}
