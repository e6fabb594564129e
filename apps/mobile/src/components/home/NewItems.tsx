import type { ContentKind, ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useLibrary } from "../../hooks/library/useLibrary";
import { useOpenLibrary } from "../../hooks/library/useOpenLibrary";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { PagedItems } from "../../hooks/usePagedQuery";
import { ErrorState } from "../common/ErrorState";
import { SectionHeading } from "../common/SectionHeading";
import { SkeletonRows } from "../common/SkeletonRows";
import { ItemRow } from "../library/ItemRow";
import { EmptyLibrary } from "../library/EmptyLibrary";
import { DownloadedItems } from "./DownloadedItems";

const ROWS_SHOWN = 4;

function NewestRows({ list }: { list: PagedItems<ContentSummary> }): ReactNode {
  if (!list.items && list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (!list.items) return <SkeletonRows count={ROWS_SHOWN} />;
  if (list.items.length === 0) return <EmptyLibrary onCheckAgain={list.refresh} />;
  return list.items.slice(0, ROWS_SHOWN).map((item) => <ItemRow key={item.id} item={item} />);
}

interface NewItemsProps {
  kind: ContentKind;
  title: string;
  /** Shown only when there is something to list. */
  isOptional?: boolean;
}

/** Nothing is new while offline, so the downloads take the place of the shelves. */
export function NewItems({ kind, title, isOptional }: NewItemsProps): ReactNode {
  const isOnline = useIsOnline();
  const openLibrary = useOpenLibrary();
  const list = useLibrary({ kind });
  if (isOptional && (!isOnline || !list.items?.length)) return null;
  if (!isOnline) return <DownloadedItems count={ROWS_SHOWN} />;
  return (
    <>
      <SectionHeading title={title} onSeeAll={() => openLibrary(kind)} />
      <NewestRows list={list} />
    </>
  );
}
