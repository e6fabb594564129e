import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PagedItems } from "../../hooks/usePagedQuery";
import { Button } from "../common/Button";
import { ErrorState } from "../common/ErrorState";
import { WritingSkeleton } from "./WritingSkeleton";

/** Ends a list that sits inside something else that scrolls, and so cannot page by itself. */
export function MoreOfList({ list }: { list: PagedItems<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!list.items && list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (!list.items) return <WritingSkeleton count={2} />;
  if (!list.hasMore) return null;
  return (
    <Button
      variant="plain"
      size="small"
      label={t(list.error ? "common.retry" : "community.showMore")}
      onPress={list.loadMore}
    />
  );
}
