import { useNavigation } from "@react-navigation/native";
import type { ContentKind, ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useLibrary } from "../../hooks/library/useLibrary";
import type { PagedItems } from "../../hooks/usePagedQuery";
import { ErrorState } from "../common/ErrorState";
import { SectionHeading } from "../common/SectionHeading";
import { SkeletonRows } from "../common/SkeletonRows";
import { ItemRow } from "../library/ItemRow";
import { NothingPublished } from "../library/NothingPublished";

const ROWS_SHOWN = 4;

function NewestRows({ list }: { list: PagedItems<ContentSummary> }): ReactNode {
  if (!list.items && list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (!list.items) return <SkeletonRows count={ROWS_SHOWN} />;
  if (list.items.length === 0) return <NothingPublished onCheckAgain={list.refresh} />;
  return list.items.slice(0, ROWS_SHOWN).map((item) => <ItemRow key={item.id} item={item} />);
}

interface NewItemsProps {
  kind: ContentKind;
  title: string;
  /** Shown only when there is something to list. */
  isOptional?: boolean;
}

export function NewItems({ kind, title, isOptional }: NewItemsProps): ReactNode {
  const navigation = useNavigation();
  const list = useLibrary({ kind });
  if (isOptional && !list.items?.length) return null;

  const openLibrary = (): void =>
    navigation.navigate("Tabs", {
      screen: "LibraryTab",
      params: { screen: "Library", params: { kind }, pop: true },
    });
  return (
    <>
      <SectionHeading title={title} onSeeAll={openLibrary} />
      <NewestRows list={list} />
    </>
  );
}
